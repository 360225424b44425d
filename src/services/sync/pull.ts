import type { Db } from '../../db/database';
import { purgeErasedPeople } from '../../db/erasure';
import { reapplyPendingMutations } from '../../db/outbox';
import { deleteAllRows, deleteRows, upsertRows } from '../../db/rows';
import { updateMembership, updateSyncState } from '../../db/syncState';
import { SYNCED_TABLE_NAMES, type SyncedRow, type SyncedTableName } from '../../db/tables';
import { measureServerClock, type ServerClock } from '../../domain/clientTime';
import { pickMemberDetails } from '../../domain/membership';
import { NetworkError } from '../api/errors';
import type { ApiSchemas } from '../api/types';
import type { ServiceContext } from '../serviceContext';

type Page = ApiSchemas['PullResponse'] & { serverClock: ServerClock; isFirstPage: boolean };

/** Assigning the API's changes to this type checks the local schema against the server's. */
type Changes = { [Name in SyncedTableName]: SyncedRow<Name>[] };

const PULL_TIMEOUT_MS = 90_000;

/** Pulls to the end. Each page commits with its cursor, so an interrupted pull resumes. */
export async function pullChanges(
  context: ServiceContext,
  cursor: string | null,
  onProgress: (progress: number) => void,
): Promise<void> {
  let page = await fetchPage(context, cursor);
  while (page.hasMore) {
    // The next page downloads while this one is stored.
    const nextPage = fetchPage(context, page.cursor);
    const storedPage = storePage(context, page);
    await Promise.allSettled([nextPage, storedPage]);
    await storedPage;
    onProgress(page.progress);
    page = await nextPage;
  }
  await storePage(context, page);
}

async function fetchPage({ api, adapters }: ServiceContext, cursor: string | null): Promise<Page> {
  const response = await api.request(
    client => client.GET('/sync/pull', { params: { query: { since: cursor } } }),
    PULL_TIMEOUT_MS,
  );
  if (!response.cursor) throw new NetworkError('the response has no cursor');
  return {
    ...response,
    serverClock: measureServerClock(response.serverTime, adapters.clock.now()),
    isFirstPage: cursor === null || response.resetRequired,
  };
}

async function storePage({ database, memberId }: ServiceContext, page: Page): Promise<void> {
  const hasChanges = SYNCED_TABLE_NAMES.some(tableName => page.changes[tableName].length > 0);
  await database.writeRepeatable(async db => {
    if (page.isFirstPage) {
      await deleteAllRows(db);
      await updateSyncState(db, { lastSyncedAt: null });
    }
    await applyChanges(db, page.changes, memberId);
    if (hasChanges || page.isFirstPage) await reapplyPendingMutations(db);
    await applyRemovals(db, page.removals);
    await updateSyncState(db, {
      ...page.serverClock,
      cursor: page.cursor,
      lastSyncedAt: page.hasMore ? undefined : page.serverTime,
    });
  });
}

async function applyChanges(db: Db, changes: Changes, memberId: string): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) {
    if (changes[tableName].length > 0) await upsertRows(db, tableName, changes[tableName]);
  }
  const member = changes.members.find(({ id }) => id === memberId);
  if (member) await updateMembership(db, pickMemberDetails(member));
  const [church] = changes.churches;
  if (church) await updateMembership(db, { churchName: church.name });
}

async function applyRemovals(db: Db, removals: Page['removals']): Promise<void> {
  const listIds = (predicate: (removal: Page['removals'][number]) => boolean) =>
    removals.filter(predicate).map(removal => removal.id);
  await deleteRows(
    db,
    'tasks',
    listIds(({ table }) => table === 'tasks'),
  );
  await deleteRows(
    db,
    'people',
    listIds(({ table, erased }) => table === 'people' && !erased),
  );
  await purgeErasedPeople(
    db,
    listIds(({ table, erased }) => table === 'people' && erased === true),
  );
}
