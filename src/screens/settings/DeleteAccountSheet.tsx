import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { passwordSchema } from '../../components/form/credentials';
import { FormSheet } from '../../components/form/FormSheet';
import { PasswordField } from '../../components/form/PasswordField';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/ui/Text';
import { useSessionService } from '../../hooks/useAppContext';
import { useWorkspace } from '../../hooks/useWorkspace';
import { deleteAccount } from '../../services/account/account';

interface DeleteAccountSheetProps {
  /** Called instead of deleting while a change is unsent. */
  onBlocked: () => void;
  onClose: () => void;
}

const schema = object({ password: passwordSchema });

export function DeleteAccountSheet({ onBlocked, onClose }: DeleteAccountSheetProps) {
  const { t } = useTranslation('settings');
  const sessionService = useSessionService();
  const workspace = useWorkspace();
  const form = useForm({
    schema,
    initialValues: { password: '' },
    onSubmit: ({ password }) => deleteAccount(sessionService, workspace, password),
    onSaved(outcome) {
      if (outcome === 'blocked') onBlocked();
    },
  });
  return (
    <FormSheet
      title={t('deleteAccount.title')}
      form={form}
      submitLabel={t('deleteAccount.confirm')}
      destructive
      onClose={onClose}
    >
      <Text>{t('deleteAccount.message')}</Text>
      <PasswordField
        form={form}
        name="password"
        label={t('password.current')}
        // Only the labelled button deletes.
        returnKeyType="done"
        onSubmitEditing={undefined}
      />
    </FormSheet>
  );
}
