import { useTranslation } from 'react-i18next';
import { reportSave } from '../../components/feedback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useSessionService } from '../../hooks/useAppContext';
import { translateErrorCode } from '../../i18n/errors';

export function NoMembershipScreen() {
  const { t } = useTranslation('auth');
  const sessionService = useSessionService();
  return (
    <Screen>
      <ScrollContent>
        <Banner tone="warning" message={translateErrorCode('no_membership')} />
        <Button label={t('signIn')} onPress={() => reportSave(sessionService.leaveSession())} />
      </ScrollContent>
    </Screen>
  );
}
