import { and, eq, inArray, ne, or } from 'drizzle-orm';
import type { Db } from '../database';
import type { OutboxEntry } from '../outbox';
import { mediaFiles, outbox } from '../schema';
import { defineQuery } from './defineQuery';

export type MediaFile = typeof mediaFiles.$inferSelect;

/** Names a file whether or not it is on this device. */
export type MediaReference = Pick<MediaFile, 'id' | 'kind' | 'personId' | 'mediaKey'>;

export interface Upload extends MediaFile {
  /** The unaccepted mutations that the file depends on: its own, and its person's creation. */
  dependencies: Pick<OutboxEntry, 'actionId' | 'status' | 'errorCode' | 'fields'>[];
}

/** The files that have not reached their row on the server, oldest first. */
export const uploadsQuery = defineQuery(
  'uploads',
  [mediaFiles, outbox],
  async (db): Promise<Upload[]> => {
    const rejectedActionIds = db
      .select({ actionId: outbox.actionId })
      .from(outbox)
      .where(eq(outbox.status, 'rejected'));
    const hasRejectedKey = and(
      eq(mediaFiles.uploadState, 'uploaded'),
      inArray(mediaFiles.actionId, rejectedActionIds),
    );
    const files = await db
      .select()
      .from(mediaFiles)
      .where(ne(mediaFiles.uploadState, 'uploaded'))
      .unionAll(db.select().from(mediaFiles).where(hasRejectedKey));
    files.sort((left, right) => left.createdAt.localeCompare(right.createdAt));

    const uploads: Upload[] = [];
    for (const file of files) {
      uploads.push({ ...file, dependencies: await listDependencies(db, file) });
    }
    return uploads;
  },
);

function listDependencies(db: Db, file: MediaFile): Promise<Upload['dependencies']> {
  const createsPerson = and(
    eq(outbox.table, 'people'),
    eq(outbox.op, 'create'),
    eq(outbox.personId, file.personId),
  );
  return db
    .select({
      actionId: outbox.actionId,
      status: outbox.status,
      errorCode: outbox.errorCode,
      fields: outbox.fields,
    })
    .from(outbox)
    .where(or(createsPerson, file.actionId ? eq(outbox.actionId, file.actionId) : undefined))
    .orderBy(outbox.sequence);
}

export function findMediaFile(
  db: Db,
  { id, mediaKey }: { id: string; mediaKey?: string | null },
): Promise<MediaFile | undefined> {
  return db
    .select()
    .from(mediaFiles)
    .where(or(eq(mediaFiles.id, id), mediaKey ? eq(mediaFiles.mediaKey, mediaKey) : undefined))
    .get();
}

export async function listMediaFileNames(db: Db): Promise<string[]> {
  const rows = await db.select({ fileName: mediaFiles.fileName }).from(mediaFiles);
  return rows.map(row => row.fileName);
}
