import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SyncedEmptyState } from '../../components/sync/SyncedEmptyState';
import { Button } from '../../components/ui/Button';
import { KanbanIcon } from '../../components/ui/icons';
import { isManagerRole } from '../../domain/membership';
import { useMembers } from '../../hooks/useMembers';
import { useMembership } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';

const MAX_MANAGER_NAMES = 2;

/** Offers leaders and staff a first pipeline, and tells a volunteer whom to ask for one. */
export function NoPipelines() {
  const { t } = useTranslation('pipelines');
  const { isManager } = useMembership();
  const { activeMembers } = useMembers();

  if (!isManager) {
    const names = activeMembers
      .filter(member => isManagerRole(member.role))
      .slice(0, MAX_MANAGER_NAMES)
      .map(member => member.displayName)
      .join(t('empty.nameSeparator'));
    const message = names ? t('empty.volunteerMessage', { names }) : t('noOpenPipeline');
    return <SyncedEmptyState icon={KanbanIcon} title={t('empty.title')} message={message} />;
  }
  return (
    <SyncedEmptyState
      icon={KanbanIcon}
      title={t('empty.title')}
      message={t('empty.managerMessage')}
    >
      <Button
        label={t('empty.useTemplate')}
        onPress={() => router.navigate(hrefs.newcomersPipeline)}
      />
      <Button
        label={t('empty.startBlank')}
        variant="secondary"
        onPress={() => router.navigate(hrefs.newPipeline)}
      />
    </SyncedEmptyState>
  );
}
