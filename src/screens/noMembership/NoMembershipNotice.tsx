import { useTranslation } from 'react-i18next';
import { reportSave } from '../../components/feedback';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ChurchIcon } from '../../components/ui/icons';
import { TextButton } from '../../components/ui/TextButton';
import { useSessionService } from '../../hooks/useAppContext';
import { useMembership } from '../../hooks/useWorkspace';
import { translateErrorCode } from '../../i18n/errors';
import { useMembershipCheck } from './useMembershipCheck';

export function NoMembershipNotice() {
  const { t } = useTranslation('sync');
  const sessionService = useSessionService();
  const { email, churchName } = useMembership();
  const { isChecking, checkMembership } = useMembershipCheck();
  return (
    <EmptyState
      icon={ChurchIcon}
      title={translateErrorCode('no_membership')}
      message={t('noMembership.message', { email, churchName })}
    >
      <Button
        label={t('noMembership.checkAgain')}
        busy={isChecking}
        onPress={() => void checkMembership()}
      />
      <TextButton
        label={t('noMembership.switchAccount')}
        onPress={() => reportSave(sessionService.leaveSession())}
      />
    </EmptyState>
  );
}
