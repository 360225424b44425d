import { t } from 'i18next';
import { object, string } from 'yup';
import { useForm, type Form } from '../../components/form/useForm';
import { buildRequiredTextSchema } from '../../components/form/validation';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { useSessionService } from '../../hooks/useAppContext';

const schema = object({
  email: buildRequiredTextSchema(fieldLimits.SignInRequest.email),
  password: string().required(() => t('validation.required')),
});

export function useSignIn(): Form<{ email: string; password: string }> {
  const sessionService = useSessionService();
  return useForm({
    initialValues: { email: '', password: '' },
    schema,
    onSubmit: ({ email, password }) => sessionService.signIn(email, password),
  });
}
