import type { Membership } from '../domain/membership';
import type { Db } from './database';
import { syncState } from './schema';
import { defineStoredValue } from './storedValues';

type SyncState = typeof syncState.$inferSelect;

/** The signed-in member. It is kept apart from the synced rows, which a reset deletes. */
export const storedMembership = defineStoredValue<Membership>('membership');

export async function initializeSyncState(db: Db, membership: Membership): Promise<void> {
  await db.insert(syncState).values({ id: 1 }).onConflictDoNothing();
  await storedMembership.set(db, membership);
}

export async function getSyncState(db: Db): Promise<SyncState> {
  const state = await db.select().from(syncState).get();
  if (!state) throw new Error('syncState has no row; call initializeSyncState first');
  return state;
}

export async function updateSyncState(db: Db, values: Partial<SyncState>): Promise<void> {
  await db.update(syncState).set(values);
}

export async function updateMembership(db: Db, values: Partial<Membership>): Promise<void> {
  const membership = await storedMembership.get(db);
  if (membership) await storedMembership.set(db, { ...membership, ...values });
}
