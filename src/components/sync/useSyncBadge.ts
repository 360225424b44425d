import { useTranslation } from 'react-i18next';
import { syncSummaryQuery } from '../../db/queries/sync';
import { getSyncBadgeParts, type SyncBadgePart } from '../../domain/syncBadge';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { Tone } from '../../theme/colors';
import type { IconSource } from '../ui/Icon';
import {
  ArrowsClockwiseIcon,
  CloudArrowUpIcon,
  CloudCheckIcon,
  CloudSlashIcon,
  CloudWarningIcon,
} from '../ui/icons';

interface Appearance {
  icon: IconSource;
  tone: Tone;
}

const APPEARANCES: Record<SyncBadgePart['status'], Appearance> = {
  rejected: { icon: CloudWarningIcon, tone: 'danger' },
  failing: { icon: CloudWarningIcon, tone: 'warning' },
  offline: { icon: CloudSlashIcon, tone: 'warning' },
  pending: { icon: CloudArrowUpIcon, tone: 'neutral' },
  syncing: { icon: ArrowsClockwiseIcon, tone: 'neutral' },
  synced: { icon: CloudCheckIcon, tone: 'neutral' },
};

export function useSyncBadge(): Appearance & { status: SyncBadgePart['status']; label: string } {
  const { t } = useTranslation('sync');
  const summary = useLocalQuery(syncSummaryQuery);
  const parts = getSyncBadgeParts(
    { connection: useSyncStatus('connection'), progress: useSyncStatus('progress') },
    summary.isError ? undefined : summary.data,
  );
  const label = parts.map(({ status, count = 0 }) => t(`badge.${status}`, { count })).join(' · ');
  return { ...APPEARANCES[parts[0].status], status: parts[0].status, label };
}
