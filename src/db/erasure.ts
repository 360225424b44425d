import { and, eq, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import type { Db } from './database';
import { deleteRows } from './rows';
import { mediaFiles, outbox } from './schema';

// The server answers a task's move to an erased person with the task as it was, which restores it.
const isNotPendingTaskMove = or(
  eq(outbox.status, 'rejected'),
  ne(outbox.table, 'tasks'),
  ne(outbox.op, 'update'),
  isNull(sql`${outbox.fields} ->> 'personId'`),
);

/** Deletes everything about erased people, including what this device has not yet sent. */
export async function purgeErasedPeople(db: Db, personIds: string[]): Promise<void> {
  if (personIds.length === 0) return;
  await deleteRows(db, 'people', personIds);
  const isAboutPeople = inArray(outbox.personId, personIds);
  await db.delete(outbox).where(and(isAboutPeople, isNotPendingTaskMove));
  await db.update(outbox).set({ subject: '' }).where(isAboutPeople);
  await db.delete(mediaFiles).where(inArray(mediaFiles.personId, personIds));
}
