import { object } from 'yup';
import { newPasswordSchema } from '../../components/form/credentials';
import { useForm } from '../../components/form/useForm';
import { buildRequiredTextSchema } from '../../components/form/validation';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { useSessionService } from '../../hooks/useAppContext';
import { acceptInvite } from '../../services/account/accessCodes';

const schema = object({
  inviteCode: buildRequiredTextSchema(fieldLimits.AcceptInviteRequest.inviteCode),
  displayName: buildRequiredTextSchema(fieldLimits.AcceptInviteRequest.displayName),
  password: newPasswordSchema,
});

export function useJoin() {
  const sessionService = useSessionService();
  return useForm({
    schema,
    initialValues: { inviteCode: '', displayName: '', password: '' },
    onSubmit: values =>
      acceptInvite(sessionService, { ...values, displayName: values.displayName.trim() }),
  });
}
