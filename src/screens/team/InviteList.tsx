import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { EnvelopeSimpleIcon } from '../../components/ui/icons';
import { ServerQueryStatus } from '../../components/ui/ServerQueryStatus';
import { useServerQuery } from '../../hooks/useServerQuery';
import { listInvites } from '../../services/account/invites';
import { InviteRow } from './InviteRow';

export function InviteList() {
  const { t } = useTranslation('team');
  const invites = useServerQuery(['invites'], listInvites);

  if (!invites.data) return <ServerQueryStatus query={invites} />;
  if (invites.data.length === 0) {
    return (
      <EmptyState
        icon={EnvelopeSimpleIcon}
        title={t('invite.emptyTitle')}
        message={t('invite.emptyMessage')}
      />
    );
  }
  return (
    <View>
      {invites.data.map(invite => (
        <InviteRow key={invite.id} invite={invite} />
      ))}
    </View>
  );
}
