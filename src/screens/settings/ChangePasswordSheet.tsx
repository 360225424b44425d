import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { newPasswordSchema, passwordSchema } from '../../components/form/credentials';
import { FormSheet } from '../../components/form/FormSheet';
import { PasswordField } from '../../components/form/PasswordField';
import { useForm } from '../../components/form/useForm';
import { useNextField } from '../../components/form/useNextField';
import { Text } from '../../components/ui/Text';
import { useWorkspace } from '../../hooks/useWorkspace';
import { changePassword } from '../../services/account/account';
import { showSnackbar } from '../../stores/snackbarStore';

const schema = object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['settings', 'auth']);
  const workspace = useWorkspace();
  const [newPasswordRef, toNewPasswordProps] = useNextField();
  const form = useForm({
    schema,
    initialValues: { currentPassword: '', newPassword: '' },
    onSubmit: values => changePassword(workspace, values),
    onSaved() {
      onClose();
      showSnackbar(t('password.changed'));
    },
  });
  return (
    <FormSheet title={t('password.title')} form={form} onClose={onClose}>
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('password.current')}
        autoFocus
        {...toNewPasswordProps}
      />
      <PasswordField
        ref={newPasswordRef}
        form={form}
        name="newPassword"
        label={t('auth:newPassword')}
        isNew
      />
      <Text color="textSecondary">{t('password.consequence')}</Text>
    </FormSheet>
  );
}
