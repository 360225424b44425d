import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { syncSummaryQuery } from '../../db/queries/sync';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { EmptyState } from '../ui/EmptyState';
import { ArrowsClockwiseIcon } from '../ui/icons';
import { QueryStatus } from '../ui/QueryStatus';

/** Says that a list of synced rows is empty only once the first pull has shown that to be true. */
export function SyncedEmptyState(props: ComponentProps<typeof EmptyState>) {
  const { t } = useTranslation();
  const summary = useLocalQuery(syncSummaryQuery);
  if (!summary.data) return <QueryStatus queries={[summary]} />;
  if (summary.data.lastSyncedAt !== null) return <EmptyState {...props} />;
  return (
    <EmptyState
      icon={ArrowsClockwiseIcon}
      title={t('states.downloadingTitle')}
      message={t('states.downloadingMessage')}
    />
  );
}
