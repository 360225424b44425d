import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportSave } from '../../components/feedback';
import { Dialog } from '../../components/ui/Dialog';
import {
  ArrowCounterClockwiseIcon,
  DeviceMobileIcon,
  ShieldCheckIcon,
  UserMinusIcon,
  UserSwitchIcon,
} from '../../components/ui/icons';
import { LinkRow } from '../../components/ui/LinkRow';
import { Row } from '../../components/ui/Row';
import type { MemberLoad } from '../../db/queries/members';
import { canChangeActivation, canChangeRoles } from '../../domain/teamRules';
import { useMembership, useWorkspace } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { updateMember } from '../../services/account/team';
import { showSnackbar } from '../../stores/snackbarStore';
import { ReplacementSheet } from './ReplacementSheet';
import { RoleSheet } from './RoleSheet';
import { useIsOffline } from './useIsOffline';

type OverlayName = 'role' | 'deactivate' | 'reassign' | 'reactivate';

/** What the signed-in leader or staff member may do to `member`. */
export function MemberActions({ member }: { member: MemberLoad }) {
  const { t } = useTranslation(['team', 'settings', 'common']);
  const workspace = useWorkspace();
  const { memberId, role } = useMembership();
  const isOffline = useIsOffline();
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = () => setOverlay(null);

  const isActivationEditable =
    member.id !== memberId && member.authUid !== null && canChangeActivation(role, member.role);
  const reactivateMember = () =>
    reportSave(updateMember(workspace, member.id, { active: true }), () =>
      showSnackbar(t('reactivate.done', { name: member.displayName })),
    );

  return (
    <View>
      {member.active && canChangeRoles(role) && (
        <Row
          icon={ShieldCheckIcon}
          title={t('role.change')}
          disabled={isOffline}
          onPress={() => setOverlay('role')}
        />
      )}
      {!member.active && member.personCount > 0 && (
        <Row
          icon={UserSwitchIcon}
          title={t('reassign.title')}
          subtitle={t('unassignedCount', { count: member.personCount })}
          disabled={isOffline}
          onPress={() => setOverlay('reassign')}
        />
      )}
      <LinkRow
        icon={DeviceMobileIcon}
        title={t('settings:devices.title')}
        disabled={isOffline}
        href={hrefs.devices(member.id)}
      />
      {isActivationEditable && member.active && (
        <Row
          icon={UserMinusIcon}
          title={t('deactivate.action')}
          color="danger"
          disabled={isOffline}
          onPress={() => setOverlay('deactivate')}
        />
      )}
      {isActivationEditable && !member.active && (
        <Row
          icon={ArrowCounterClockwiseIcon}
          title={t('reactivate.action')}
          disabled={isOffline}
          onPress={() => setOverlay('reactivate')}
        />
      )}
      {overlay === 'role' && <RoleSheet member={member} onClose={closeOverlay} />}
      {(overlay === 'deactivate' || overlay === 'reassign') && (
        <ReplacementSheet member={member} mode={overlay} onClose={closeOverlay} />
      )}
      {overlay === 'reactivate' && (
        <Dialog
          title={t('reactivate.title', { name: member.displayName })}
          message={t('reactivate.message', { role: t(`common:roles.${member.role}`) })}
          confirmLabel={t('reactivate.submit')}
          onConfirm={reactivateMember}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}
