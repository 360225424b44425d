import { eq, ne } from 'drizzle-orm';
import type { SyncSummary } from '../../domain/syncBadge';
import type { Db } from '../database';
import type { OutboxEntry } from '../outbox';
import { mediaFiles, outbox, syncState } from '../schema';
import { getSyncState } from '../syncState';
import { defineQuery } from './defineQuery';

/** Counts user actions, not mutations. An action with a rejected mutation counts as rejected. */
export const syncSummaryQuery = defineQuery(
  'syncSummary',
  [outbox, mediaFiles, syncState],
  async (db): Promise<SyncSummary> => {
    const selectActionIds = (status: OutboxEntry['status']) =>
      db
        .selectDistinct({ actionId: outbox.actionId })
        .from(outbox)
        .where(eq(outbox.status, status));
    const pendingActionIds = db
      .select({ actionId: mediaFiles.actionId })
      .from(mediaFiles)
      .where(ne(mediaFiles.uploadState, 'uploaded'))
      .union(selectActionIds('pending'))
      .except(selectActionIds('rejected'));
    return {
      pendingCount: await db.$count(pendingActionIds.as('pending')),
      rejectedCount: await db.$count(selectActionIds('rejected').as('rejected')),
      lastSyncedAt: (await getSyncState(db)).lastSyncedAt,
    };
  },
);

export async function hasUnsentChanges(db: Db): Promise<boolean> {
  const { pendingCount, rejectedCount } = await syncSummaryQuery.run(db, undefined);
  return pendingCount + rejectedCount > 0;
}
