import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { accountEmailSchema, EMAIL_INPUT_PROPS } from '../../components/form/credentials';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/ui/Text';
import type { Role } from '../../domain/membership';
import { canChangeRoles } from '../../domain/teamRules';
import { useMembership, useWorkspace } from '../../hooks/useWorkspace';
import { translateErrorCode } from '../../i18n/errors';
import { createInvite } from '../../services/account/invites';
import { showSnackbar } from '../../stores/snackbarStore';
import { RoleOptions } from './RoleOptions';

interface InviteSheetProps {
  onCreated: () => void;
  onClose: () => void;
}

const schema = object({ email: accountEmailSchema });
const initialValues: { email: string; role: Role } = { email: '', role: 'volunteer' };

export function InviteSheet({ onCreated, onClose }: InviteSheetProps) {
  const { t } = useTranslation(['team', 'common']);
  const workspace = useWorkspace();
  const membership = useMembership();
  const form = useForm({
    schema,
    initialValues,
    async onSubmit(values) {
      const email = values.email.trim();
      return { email, ...(await createInvite(workspace, { email, role: values.role })) };
    },
    onSaved({ email, isMailSent }) {
      onClose();
      onCreated();
      showSnackbar(
        isMailSent ? t('invite.sent', { email }) : translateErrorCode('mail_unavailable'),
      );
    },
  });
  return (
    <FormSheet
      title={t('invite.title')}
      form={form}
      submitLabel={t('invite.submit')}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="email"
        label={t('common:fields.email')}
        hint={t('invite.emailHint')}
        autoFocus
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      {canChangeRoles(membership.role) ? (
        <RoleOptions value={form.values.role} onChange={role => form.setValue('role', role)} />
      ) : (
        <Text color="textSecondary">{t('invite.volunteerOnly')}</Text>
      )}
    </FormSheet>
  );
}
