import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportSave } from '../../components/feedback';
import { Dialog } from '../../components/ui/Dialog';
import { DeviceMobileIcon, KeyIcon, SignOutIcon, TrashIcon } from '../../components/ui/icons';
import { LinkRow } from '../../components/ui/LinkRow';
import { Row } from '../../components/ui/Row';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { syncSummaryQuery } from '../../db/queries/sync';
import { useSessionService } from '../../hooks/useAppContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useMembership } from '../../hooks/useWorkspace';
import { hrefs } from '../../navigation/hrefs';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';

type OverlayName = 'changePassword' | 'signOut' | 'deleteAccount' | 'unsentChanges';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const sessionService = useSessionService();
  const { memberId } = useMembership();
  const { data: summary } = useLocalQuery(syncSummaryQuery);
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = () => setOverlay(null);

  // This check only warns early. The services check again before they delete anything.
  const openGuardedOverlay = (name: OverlayName) =>
    setOverlay(
      summary && summary.pendingCount + summary.rejectedCount > 0 ? 'unsentChanges' : name,
    );
  const signOut = () =>
    reportSave(sessionService.signOut(), outcome => {
      if (outcome === 'blocked') setOverlay('unsentChanges');
    });

  return (
    <View>
      <SectionHeader title={t('sections.account')} />
      <LinkRow icon={DeviceMobileIcon} title={t('devices.title')} href={hrefs.devices(memberId)} />
      <Row
        icon={KeyIcon}
        title={t('password.title')}
        onPress={() => setOverlay('changePassword')}
      />
      <Row
        icon={SignOutIcon}
        title={t('signOut.action')}
        onPress={() => openGuardedOverlay('signOut')}
      />
      <Row
        icon={TrashIcon}
        title={t('deleteAccount.action')}
        color="danger"
        onPress={() => openGuardedOverlay('deleteAccount')}
      />
      {overlay === 'changePassword' && <ChangePasswordSheet onClose={closeOverlay} />}
      {overlay === 'deleteAccount' && (
        <DeleteAccountSheet onBlocked={() => setOverlay('unsentChanges')} onClose={closeOverlay} />
      )}
      {overlay === 'signOut' && (
        <Dialog
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.confirm')}
          onConfirm={signOut}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'unsentChanges' && (
        <Dialog
          title={t('unsentChanges.title')}
          message={t('unsentChanges.message')}
          confirmLabel={t('unsentChanges.review')}
          onConfirm={() => router.navigate(hrefs.sync)}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}
