import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionalRouteParameter } from '../../navigation/useRouteParameter';
import { CodeRequestForm } from './CodeRequestForm';
import { NewPasswordForm } from './NewPasswordForm';

export function ForgotPasswordScreen() {
  const { t } = useTranslation('auth');
  const [email, setEmail] = useState(useOptionalRouteParameter('email') ?? '');
  const [stage, setStage] = useState<'request' | 'codeSent' | 'requestSkipped'>('request');

  if (stage === 'request') {
    return (
      <CodeRequestForm
        initialEmail={email}
        onSkip={() => setStage('requestSkipped')}
        onRequested={requestedEmail => {
          setEmail(requestedEmail);
          setStage('codeSent');
        }}
      />
    );
  }
  return (
    <NewPasswordForm
      instructions={stage === 'codeSent' ? t('reset.codeSent', { email }) : t('reset.enterCode')}
      onRequestCode={() => setStage('request')}
    />
  );
}
