import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { accountEmailSchema, EMAIL_INPUT_PROPS } from '../../components/form/credentials';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useSessionService } from '../../hooks/useAppContext';
import { requestResetCode } from '../../services/account/accessCodes';

interface CodeRequestFormProps {
  initialEmail: string;
  onRequested: (email: string) => void;
  onSkip: () => void;
}

const schema = object({ email: accountEmailSchema });

export function CodeRequestForm({ initialEmail, onRequested, onSkip }: CodeRequestFormProps) {
  const { t } = useTranslation(['auth', 'common']);
  const sessionService = useSessionService();
  const form = useForm({
    schema,
    initialValues: { email: initialEmail },
    async onSubmit(values) {
      const email = values.email.trim();
      await requestResetCode(sessionService, email);
      return email;
    },
    onSaved: onRequested,
  });
  return (
    <FormScreen title={t('reset.title')} form={form} submitLabel={t('reset.sendCode')}>
      <Text>{t('reset.introduction')}</Text>
      <FormTextField
        form={form}
        name="email"
        label={t('common:fields.email')}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
        {...EMAIL_INPUT_PROPS}
      />
      <TextButton label={t('reset.haveCode')} onPress={onSkip} />
    </FormScreen>
  );
}
