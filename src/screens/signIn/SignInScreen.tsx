import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormActions } from '../../components/form/FormActions';
import { FormTextField } from '../../components/form/FormTextField';
import { Heading } from '../../components/layout/Heading';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Banner } from '../../components/ui/Banner';
import { Flex } from '../../components/ui/Flex';
import { Logo } from '../../components/ui/Logo';
import { useSessionState } from '../../hooks/useAppContext';
import { spacing } from '../../theme/tokens';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const session = useSessionState();
  const form = useSignIn();
  const reason = session.status === 'signedOut' ? session.reason : undefined;
  return (
    <Screen>
      <ScrollContent>
        <Flex gap="lg" style={styles.brand}>
          <Logo />
          <Heading title="Alongside" subtitle={t('tagline')} />
        </Flex>
        {reason && <Banner tone="warning" message={t(`signedOut.${reason}`)} />}
        <FormTextField
          form={form}
          name="email"
          label={t('common:fields.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="password"
          label={t('password')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
        <FormActions form={form} submitLabel={t('signIn')} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.xxl * 2, paddingBottom: spacing.lg },
});
