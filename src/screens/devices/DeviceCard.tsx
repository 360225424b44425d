import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { reportSave } from '../../components/feedback';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Dialog } from '../../components/ui/Dialog';
import { Flex } from '../../components/ui/Flex';
import { ClockIcon, KeyIcon, SignOutIcon, WarningIcon } from '../../components/ui/icons';
import { IconText } from '../../components/ui/IconText';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { useToday } from '../../hooks/useCurrentTime';
import { useWorkspace } from '../../hooks/useWorkspace';
import { formatDay, formatDayAndTime } from '../../i18n/dates';
import { revokeDevice, type MemberDevice } from '../../services/account/devices';
import { showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme/tokens';

/** The current device has no button: it signs out from Settings, which checks for unsent changes. */
export function DeviceCard({ device }: { device: MemberDevice }) {
  const { t } = useTranslation('settings');
  const workspace = useWorkspace();
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = device.deviceName ?? t('devices.unnamed');
  const signOutDevice = () =>
    reportSave(revokeDevice(workspace, device.id), () =>
      showSnackbar(t('devices.revoked', { name })),
    );

  return (
    <Card>
      <Flex row wrap gap="sm" justify="space-between">
        <Text variant="title">{name}</Text>
        {device.current && <Badge label={t('sections.phone')} tone="accent" />}
      </Flex>
      <IconText
        icon={ClockIcon}
        text={t('devices.lastSeen', { time: formatDayAndTime(device.lastSeenAt, today) })}
      />
      {device.signedIn ? (
        <IconText
          icon={KeyIcon}
          text={t('devices.signedIn', { day: formatDay(device.signedInAt, today) })}
        />
      ) : (
        <IconText icon={WarningIcon} color="warning" text={t('devices.sessionEnded')} />
      )}
      {!device.current && (
        <TextButton
          label={t('devices.revoke')}
          aria-label={`${t('devices.revoke')}, ${name}`}
          icon={SignOutIcon}
          color="danger"
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      )}
      {isConfirming && (
        <Dialog
          title={t('devices.revokeTitle', { name })}
          message={t('devices.revokeMessage')}
          confirmLabel={t('devices.revokeConfirm')}
          destructive
          onConfirm={signOutDevice}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
});
