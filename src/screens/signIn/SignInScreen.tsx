import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EMAIL_INPUT_PROPS } from '../../components/form/credentials';
import { FormActions } from '../../components/form/FormActions';
import { FormTextField } from '../../components/form/FormTextField';
import { PasswordField } from '../../components/form/PasswordField';
import { useNextField } from '../../components/form/useNextField';
import { Heading } from '../../components/layout/Heading';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Flex } from '../../components/ui/Flex';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useSessionState } from '../../hooks/useAppContext';
import { hrefs } from '../../navigation/hrefs';
import { spacing } from '../../theme/tokens';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const session = useSessionState();
  const form = useSignIn();
  const [passwordRef, toPasswordProps] = useNextField();
  const reason = session.status === 'signedOut' ? session.reason : undefined;
  const openForgotPassword = () =>
    router.navigate({ pathname: hrefs.forgotPassword, params: { email: form.values.email } });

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
          {...EMAIL_INPUT_PROPS}
          {...toPasswordProps}
        />
        <PasswordField ref={passwordRef} form={form} name="password" label={t('password')} />
        <Flex gap="xs">
          <FormActions form={form} submitLabel={t('signIn')} />
          <TextButton label={t('reset.link')} onPress={openForgotPassword} />
        </Flex>
        <Flex gap="sm">
          <Text color="textSecondary" align="center">
            {t('join.firstTime')}
          </Text>
          <Button
            label={t('join.link')}
            variant="secondary"
            onPress={() => router.navigate(hrefs.join)}
          />
        </Flex>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: spacing.xxl, paddingBottom: spacing.sm },
});
