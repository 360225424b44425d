import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportSave } from '../../components/feedback';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import {
  DotsThreeIcon,
  EnvelopeSimpleIcon,
  PaperPlaneTiltIcon,
  ProhibitIcon,
} from '../../components/ui/icons';
import { MenuSheet, type MenuItem } from '../../components/ui/MenuSheet';
import { Row } from '../../components/ui/Row';
import { membersQuery } from '../../db/queries/members';
import { canChangeInvite } from '../../domain/teamRules';
import { useCurrentMinute, useToday } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembership, useWorkspace } from '../../hooks/useWorkspace';
import { formatDate } from '../../i18n/dates';
import { resendInvite, revokeInvite, type Invite } from '../../services/account/invites';
import { showSnackbar } from '../../stores/snackbarStore';
import { useIsOffline } from './useIsOffline';

export function InviteRow({ invite }: { invite: Invite }) {
  const { t } = useTranslation(['team', 'common']);
  const workspace = useWorkspace();
  const { role } = useMembership();
  const { data: members = [] } = useLocalQuery(membersQuery);
  const isOffline = useIsOffline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasMenu = !isOffline && canChangeInvite(role, invite, members);

  const { id, email } = invite;
  const menuItems: MenuItem[] = [
    {
      icon: PaperPlaneTiltIcon,
      label: t('invite.resend'),
      description: t('invite.resendDescription'),
      onPress: () =>
        reportSave(resendInvite(workspace, id), () => showSnackbar(t('invite.sent', { email }))),
    },
    {
      icon: ProhibitIcon,
      label: t('invite.revoke'),
      description: t('invite.revokeDescription'),
      destructive: true,
      onPress: () =>
        reportSave(revokeInvite(workspace, id), () => showSnackbar(t('invite.revoked'))),
    },
  ];

  return (
    <>
      <Row
        icon={EnvelopeSimpleIcon}
        title={email}
        subtitle={t(`common:roles.${invite.role}`)}
        trailing={hasMenu && <Icon source={DotsThreeIcon} weight="bold" />}
        onPress={hasMenu ? () => setIsMenuOpen(true) : undefined}
      >
        <InviteBadge invite={invite} />
      </Row>
      {isMenuOpen && (
        <MenuSheet title={email} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

function InviteBadge({ invite: { sentAt, expiresAt } }: { invite: Invite }) {
  const { t } = useTranslation('team');
  const today = useToday();
  const currentMinute = useCurrentMinute();
  if (sentAt === null) return <Badge tone="danger" label={t('invite.notSent')} />;
  if (expiresAt <= currentMinute) return <Badge tone="warning" label={t('invite.expired')} />;
  return <Badge label={t('invite.validUntil', { date: formatDate(expiresAt, today) })} />;
}
