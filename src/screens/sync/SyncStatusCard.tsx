import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DownloadProgress } from '../../components/sync/DownloadProgress';
import { useSyncBadge } from '../../components/sync/useSyncBadge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Flex } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import { ArrowsClockwiseIcon } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { syncSummaryQuery } from '../../db/queries/sync';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useWorkspace } from '../../hooks/useWorkspace';
import { formatDayAndTime } from '../../i18n/dates';
import { TONES } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

export function SyncStatusCard() {
  const { t } = useTranslation('sync');
  const { sync } = useWorkspace();
  const today = useToday();
  const { icon, tone, status, label } = useSyncBadge();
  const isSyncing = useSyncStatus('isSyncing');
  const lastSyncedAt = useLocalQuery(syncSummaryQuery).data?.lastSyncedAt;
  useAnnouncement(label);
  return (
    <Card>
      <Flex row gap="md">
        <Icon
          source={icon}
          size="lg"
          color={status === 'synced' ? 'accent' : TONES[tone].foreground}
        />
        <Text variant="section">{label}</Text>
      </Flex>
      <Text>{t(`explanations.${status}`)}</Text>
      {lastSyncedAt && (
        <Text variant="metadata" color="textSecondary">
          {t('lastSynced', { time: formatDayAndTime(lastSyncedAt, today) })}
        </Text>
      )}
      <DownloadProgress />
      <Button
        label={t('syncNow')}
        icon={ArrowsClockwiseIcon}
        busy={isSyncing}
        onPress={() => void sync.synchronize()}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
