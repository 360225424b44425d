import { useTranslation } from 'react-i18next';
import { syncSummaryQuery } from '../../db/queries/sync';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Flex } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Shows that the lists are incomplete, for as long as a first or a long pull has not ended. */
export function DownloadProgress() {
  const { t } = useTranslation('sync');
  const progress = useSyncStatus('progress');
  const isOffline = useSyncStatus('connection') === 'offline';
  const { data: summary } = useLocalQuery(syncSummaryQuery);
  if (progress === null && summary?.lastSyncedAt !== null) return null;

  const label = isOffline ? t('downloadPaused') : t('downloading');
  return (
    <Flex gap="xs">
      <Text variant="metadata" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <ProgressBar label={label} progress={progress ?? 0} />
    </Flex>
  );
}
