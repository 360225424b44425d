import { useTranslation } from 'react-i18next';
import { CODE_INPUT_PROPS } from '../../components/form/credentials';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { PasswordField } from '../../components/form/PasswordField';
import { useNextField } from '../../components/form/useNextField';
import { Text } from '../../components/ui/Text';
import { useJoin } from './useJoin';

export function JoinScreen() {
  const { t } = useTranslation('auth');
  const form = useJoin();
  const [nameRef, toNameProps] = useNextField();
  const [passwordRef, toPasswordProps] = useNextField();
  return (
    <FormScreen title={t('join.title')} form={form} submitLabel={t('join.submit')}>
      <FormTextField
        form={form}
        name="inviteCode"
        label={t('join.code')}
        hint={t('join.codeHint')}
        autoFocus
        {...CODE_INPUT_PROPS}
        {...toNameProps}
      />
      <FormTextField
        ref={nameRef}
        form={form}
        name="displayName"
        label={t('displayName')}
        hint={t('displayNameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...toPasswordProps}
      />
      <PasswordField
        ref={passwordRef}
        form={form}
        name="password"
        label={t('join.password')}
        isNew
      />
      <Text color="textSecondary">{t('join.nextSignIn')}</Text>
    </FormScreen>
  );
}
