import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { CODE_INPUT_PROPS, newPasswordSchema } from '../../components/form/credentials';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { PasswordField } from '../../components/form/PasswordField';
import { useForm } from '../../components/form/useForm';
import { useNextField } from '../../components/form/useNextField';
import { buildRequiredTextSchema } from '../../components/form/validation';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSessionService } from '../../hooks/useAppContext';
import { resetPassword } from '../../services/account/accessCodes';

interface NewPasswordFormProps {
  instructions: string;
  onRequestCode: () => void;
}

const schema = object({
  resetCode: buildRequiredTextSchema(fieldLimits.ResetPasswordRequest.resetCode),
  password: newPasswordSchema,
});

export function NewPasswordForm({ instructions, onRequestCode }: NewPasswordFormProps) {
  const { t } = useTranslation('auth');
  const sessionService = useSessionService();
  const [passwordRef, toPasswordProps] = useNextField();
  const form = useForm({
    schema,
    initialValues: { resetCode: '', password: '' },
    onSubmit: values => resetPassword(sessionService, values),
  });
  useAnnouncement(instructions);
  return (
    <FormScreen title={t('reset.title')} form={form} submitLabel={t('reset.submit')}>
      <Text>{instructions}</Text>
      <FormTextField
        form={form}
        name="resetCode"
        label={t('reset.code')}
        autoFocus
        {...CODE_INPUT_PROPS}
        {...toPasswordProps}
      />
      <PasswordField ref={passwordRef} form={form} name="password" label={t('newPassword')} isNew />
      <TextButton label={t('reset.newCode')} onPress={onRequestCode} />
    </FormScreen>
  );
}
