import { and, eq, inArray, max } from 'drizzle-orm';
import type { Db } from './database';
import { applyMutation } from './rows';
import { outbox } from './schema';

export type OutboxEntry = typeof outbox.$inferSelect;

const isPending = eq(outbox.status, 'pending');
const isRejected = eq(outbox.status, 'rejected');

/** Returns the pending mutations, oldest first. SQLite reads a `limit` of -1 as no limit. */
export function listPendingMutations(db: Db, limit = -1): Promise<OutboxEntry[]> {
  return db.select().from(outbox).where(isPending).orderBy(outbox.sequence).limit(limit);
}

export async function findNewestPendingTime(db: Db): Promise<string | null> {
  const [newest] = await db
    .select({ clientTime: max(outbox.clientTime) })
    .from(outbox)
    .where(isPending);
  return newest?.clientTime ?? null;
}

/** Restores the member's unsent edits after the server's rows have replaced local ones. */
export async function reapplyPendingMutations(db: Db): Promise<void> {
  for (const mutation of await listPendingMutations(db)) await applyMutation(db, mutation);
}

export async function deleteMutations(db: Db, entries: OutboxEntry[]): Promise<void> {
  const sequences = entries.map(entry => entry.sequence);
  await db.delete(outbox).where(inArray(outbox.sequence, sequences));
}

export async function rejectMutation(db: Db, entry: OutboxEntry, errorCode: string): Promise<void> {
  await db
    .update(outbox)
    .set({ status: 'rejected', errorCode })
    .where(eq(outbox.sequence, entry.sequence));
}

export async function rejectPendingMutations(db: Db, errorCode: string): Promise<void> {
  await db.update(outbox).set({ status: 'rejected', errorCode }).where(isPending);
}

/** Makes the rejected mutations of `actionIds`, or of every action, pending again. */
export async function requeueRejectedActions(db: Db, actionIds?: string[]): Promise<void> {
  await db
    .update(outbox)
    .set({ status: 'pending', errorCode: null })
    .where(and(isRejected, actionIds && inArray(outbox.actionId, actionIds)));
}

export async function deleteRejectedAction(db: Db, actionId: string): Promise<void> {
  await db.delete(outbox).where(and(isRejected, eq(outbox.actionId, actionId)));
}
