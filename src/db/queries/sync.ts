import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { SyncSummary } from '../../domain/syncBadge';
import type { Db } from '../database';
import type { OutboxEntry } from '../outbox';
import { mediaFiles, outbox, syncState } from '../schema';
import { getSyncState } from '../syncState';
import { defineQuery } from './defineQuery';

const hasFailedPermanently = and(
  eq(mediaFiles.uploadState, 'failed'),
  isNull(mediaFiles.nextAttemptAt),
);

/**
 * Counts user actions, not mutations. An action counts as rejected if one of its mutations was, or
 * if its upload has failed permanently.
 */
export const syncSummaryQuery = defineQuery(
  'syncSummary',
  [outbox, mediaFiles, syncState],
  async (db): Promise<SyncSummary> => {
    const selectActionIds = (status: OutboxEntry['status']) =>
      db
        .selectDistinct({ actionId: outbox.actionId })
        .from(outbox)
        .where(eq(outbox.status, status));
    const selectFileActionIds = (condition: SQL | undefined) =>
      db.select({ actionId: mediaFiles.actionId }).from(mediaFiles).where(condition);
    const pendingActionIds = selectFileActionIds(ne(mediaFiles.uploadState, 'uploaded'))
      .union(selectActionIds('pending'))
      .except(selectFileActionIds(hasFailedPermanently))
      .except(selectActionIds('rejected'));
    const rejectedActionIds = selectFileActionIds(hasFailedPermanently).union(
      selectActionIds('rejected'),
    );
    return {
      pendingCount: await db.$count(pendingActionIds.as('pending')),
      rejectedCount: await db.$count(rejectedActionIds.as('rejected')),
      lastSyncedAt: (await getSyncState(db)).lastSyncedAt,
    };
  },
);

export async function hasUnsentChanges(db: Db): Promise<boolean> {
  const { pendingCount, rejectedCount } = await syncSummaryQuery.run(db, undefined);
  return pendingCount + rejectedCount > 0;
}
