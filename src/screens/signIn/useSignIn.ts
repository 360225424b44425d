import { object } from 'yup';
import { passwordSchema } from '../../components/form/credentials';
import { useForm, type Form } from '../../components/form/useForm';
import { buildRequiredTextSchema } from '../../components/form/validation';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { useSessionService } from '../../hooks/useAppContext';

const schema = object({
  email: buildRequiredTextSchema(fieldLimits.SignInRequest.email),
  password: passwordSchema,
});

export function useSignIn(): Form<{ email: string; password: string }> {
  const sessionService = useSessionService();
  return useForm({
    initialValues: { email: '', password: '' },
    schema,
    onSubmit: ({ email, password }) => sessionService.signIn(email, password),
  });
}
