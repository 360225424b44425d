import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { DeviceMobileIcon } from '../../components/ui/icons';
import { ServerQueryStatus } from '../../components/ui/ServerQueryStatus';
import { Text } from '../../components/ui/Text';
import { useMembers } from '../../hooks/useMembers';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useMembership } from '../../hooks/useWorkspace';
import { RedirectToToday } from '../../navigation/RedirectToToday';
import { useRouteParameter } from '../../navigation/useRouteParameter';
import { listDevices } from '../../services/account/devices';
import { DeviceCard } from './DeviceCard';

export function DevicesScreen() {
  const { t } = useTranslation('settings');
  const memberId = useRouteParameter('memberId');
  const membership = useMembership();
  const { getAuthorName } = useMembers();
  const isSelf = memberId === membership.memberId;

  if (!isSelf && !membership.isManager) return <RedirectToToday />;
  return (
    <Screen header={<StackHeader title={t('devices.title')} />}>
      <ScrollContent>
        {!isSelf && <Text variant="subheading">{getAuthorName(memberId)}</Text>}
        <DeviceList memberId={memberId} />
      </ScrollContent>
    </Screen>
  );
}

function DeviceList({ memberId }: { memberId: string }) {
  const { t } = useTranslation('settings');
  const devices = useServerQuery(['devices', memberId], workspace =>
    listDevices(workspace, memberId),
  );

  if (!devices.data) return <ServerQueryStatus query={devices} />;
  if (devices.data.length === 0) {
    return (
      <EmptyState
        icon={DeviceMobileIcon}
        title={t('devices.emptyTitle')}
        message={t('devices.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Text color="textSecondary">{t('devices.introduction')}</Text>
      {devices.data.map(device => (
        <DeviceCard key={device.id} device={device} />
      ))}
    </>
  );
}
