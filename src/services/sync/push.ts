import type { Db } from '../../db/database';
import { purgeErasedPeople } from '../../db/erasure';
import {
  deleteMutations,
  listPendingMutations,
  reapplyPendingMutations,
  rejectMutation,
  type OutboxEntry,
} from '../../db/outbox';
import { deleteRows, upsertRows } from '../../db/rows';
import { updateSyncState } from '../../db/syncState';
import type { MutationFields } from '../../db/tables';
import { measureServerClock } from '../../domain/clientTime';
import { NetworkError } from '../api/errors';
import type { ApiSchemas } from '../api/types';
import type { ServiceContext } from '../serviceContext';

type MutationResult = ApiSchemas['MutationResult'];

const MAX_BATCH_MUTATIONS = 500;
/** Far below the server's limit, so that a batch completes within the timeout on a slow link. */
const MAX_BATCH_CHARACTERS = 256_000;
const PUSH_TIMEOUT_MS = 90_000;

/** Sends the pending mutations in order, until none is left. */
export async function pushMutations(context: ServiceContext): Promise<void> {
  for (;;) {
    const entries = await context.database.read(db =>
      listPendingMutations(db, MAX_BATCH_MUTATIONS),
    );
    if (entries.length === 0) return;
    await pushBatch(context, limitBatchSize(entries));
  }
}

function limitBatchSize(entries: OutboxEntry[]): OutboxEntry[] {
  let characterCount = 0;
  for (const [index, entry] of entries.entries()) {
    characterCount += JSON.stringify(entry.fields).length;
    if (characterCount > MAX_BATCH_CHARACTERS) return entries.slice(0, index + 1);
  }
  return entries;
}

async function pushBatch(context: ServiceContext, entries: OutboxEntry[]): Promise<void> {
  const mutations = entries.map(({ id, table, op, fields, clientTime }) => ({
    id,
    table,
    op,
    fields,
    clientTime,
  }));
  const { results, serverTime } = await context.api.request(
    client => client.POST('/sync/push', { body: { mutations } }),
    PUSH_TIMEOUT_MS,
  );
  const serverClock = measureServerClock(serverTime, context.adapters.clock.now());
  const outcomes = entries.map((entry, index) => {
    const result = Array.isArray(results) ? results[index] : undefined;
    if (result?.id !== entry.id) throw new NetworkError(`mutation ${entry.id} has no result`);
    return { entry, result };
  });

  const accepted = outcomes.filter(({ result }) => result.statusCode === 200);
  const rejected = outcomes.filter(({ result }) => result.statusCode !== 200);
  await context.database.writeRepeatable(async db => {
    await deleteMutations(
      db,
      accepted.map(({ entry }) => entry),
    );
    await updateSyncState(db, serverClock);
    if (rejected.length === 0) return;

    for (const { entry, result } of rejected) await rollBackMutation(db, entry, result);
    await reapplyPendingMutations(db);
  });
}

async function rollBackMutation(db: Db, entry: OutboxEntry, result: MutationResult): Promise<void> {
  if (result.serverRow) {
    await upsertRows(db, entry.table, [result.serverRow as MutationFields]);
    // The rows that were deleted with a person return only with a pull from the beginning.
    if (entry.table === 'people' && entry.op === 'delete') {
      await updateSyncState(db, { cursor: null });
    }
  } else {
    await deleteRows(db, entry.table, [entry.fields.id]);
  }

  if (result.errorCode === 'erased') {
    await deleteMutations(db, [entry]);
    // An edit can have moved an erased person's task to a person who was not erased.
    const isTaskEdit = entry.table === 'tasks' && entry.op !== 'create';
    if (entry.personId && !isTaskEdit) await purgeErasedPeople(db, [entry.personId]);
  } else {
    await rejectMutation(db, entry, result.errorCode ?? 'unknown');
  }
}
