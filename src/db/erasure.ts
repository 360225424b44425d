import { inArray } from 'drizzle-orm';
import type { Db } from './database';
import { deleteRows } from './rows';
import { mediaFiles, outbox } from './schema';

/** Deletes everything about erased people, including what this device has not yet sent. */
export async function purgeErasedPeople(db: Db, personIds: string[]): Promise<void> {
  if (personIds.length === 0) return;
  await deleteRows(db, 'people', personIds);
  await db.delete(outbox).where(inArray(outbox.personId, personIds));
  await db.delete(mediaFiles).where(inArray(mediaFiles.personId, personIds));
}
