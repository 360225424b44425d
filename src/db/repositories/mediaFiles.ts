import { and, eq, exists, isNull, notExists, notInArray, or, type SQL } from 'drizzle-orm';
import { formatFullName } from '../../domain/names';
import { commitAction, type Action, type WriteContext } from '../action';
import type { Db } from '../database';
import { findMediaFile, type MediaFile, type MediaReference } from '../queries/mediaFiles';
import { applyMutation } from '../rows';
import { mediaFiles, outbox, people, voiceNotes } from '../schema';
import type { RowMutation } from '../tables';

/** Adds a file that the member has made to the upload queue, as part of `action`. */
export async function writeNewMediaFile(
  action: Action,
  file: Pick<MediaFile, 'id' | 'kind' | 'personId' | 'fileName' | 'draft'>,
): Promise<void> {
  await action.db.insert(mediaFiles).values({
    ...file,
    subject: formatFullName(await action.getRow('people', file.personId)),
    actionId: action.id,
    createdAt: action.time,
    uploadState: 'local',
  });
}

export async function updateMediaFile(
  db: Db,
  id: string,
  values: Partial<MediaFile>,
): Promise<void> {
  await db.update(mediaFiles).set(values).where(eq(mediaFiles.id, id));
}

export async function requeueFailedUpload(db: Db, id: string): Promise<void> {
  await db
    .update(mediaFiles)
    .set({ uploadState: 'local' })
    .where(and(eq(mediaFiles.id, id), eq(mediaFiles.uploadState, 'failed')));
}

export async function deleteMediaFile(db: Db, id: string): Promise<void> {
  await db.delete(mediaFiles).where(eq(mediaFiles.id, id));
}

export async function saveDownload(
  db: Db,
  reference: MediaReference,
  fileName: string,
): Promise<void> {
  const existingFile = await findMediaFile(db, reference);
  if (existingFile) return updateMediaFile(db, existingFile.id, { fileName });
  const { id, kind, personId, mediaKey } = reference;
  await db
    .insert(mediaFiles)
    .values({ id, kind, personId, mediaKey, fileName, uploadState: 'uploaded' });
}

/** Marks a file as uploaded and writes `mediaKey` to its row, unless the file was discarded. */
export function completeUpload(context: WriteContext, id: string, mediaKey: string): Promise<void> {
  return commitAction(context, async action => {
    const file = await findMediaFile(action.db, { id });
    if (!file) return;
    const mutation: RowMutation =
      file.kind === 'voice'
        ? { table: 'voiceNotes', op: 'update', fields: { id, mediaKey } }
        : { table: 'people', op: 'update', fields: { id: file.personId, photoKey: mediaKey } };
    await enqueueFileMutation(action, file, mutation);
    await updateMediaFile(action.db, id, {
      uploadState: 'uploaded',
      mediaKey,
      actionId: action.id,
    });
  });
}

/**
 * Enqueues `mutation` with the time at which `file` was made, not that of `action`: a recording must
 * precede a later reassignment, and a photo must not replace a newer one. Unlike `Action.updateRow`,
 * this does not need the row, which can already have left this device.
 */
export async function enqueueFileMutation(
  action: Action,
  file: MediaFile,
  mutation: RowMutation,
): Promise<void> {
  await action.db.insert(outbox).values({
    ...mutation,
    id: action.generateId(),
    actionId: action.id,
    clientTime: file.createdAt,
    personId: file.personId,
    subject: file.subject,
    status: 'pending',
  });
  await applyMutation(action.db, mutation);
}

/**
 * Deletes the rows of uploaded files that no synced row or mutation refers to, and of recordings
 * that their author has retracted. The synced rows must be complete.
 */
export async function deleteUnusedMediaFiles(db: Db): Promise<void> {
  const selectVoiceNote = (condition: SQL) =>
    db
      .select({ id: voiceNotes.id })
      .from(voiceNotes)
      .where(and(eq(voiceNotes.id, mediaFiles.id), condition));
  const personWithPhoto = db
    .select({ id: people.id })
    .from(people)
    .where(and(eq(people.id, mediaFiles.personId), eq(people.photoKey, mediaFiles.mediaKey)));
  const outboxActionIds = db.select({ actionId: outbox.actionId }).from(outbox);

  const isUnreferenced = and(
    eq(mediaFiles.uploadState, 'uploaded'),
    notExists(personWithPhoto),
    notExists(selectVoiceNote(isNull(voiceNotes.retractedAt))),
    or(isNull(mediaFiles.actionId), notInArray(mediaFiles.actionId, outboxActionIds)),
  );
  const isRetractedByAuthor = exists(
    selectVoiceNote(eq(voiceNotes.retractedBy, voiceNotes.byMemberId)),
  );
  const isUnused = or(isUnreferenced, isRetractedByAuthor);
  // Counted first, because even a `delete` that matches nothing is reported as a table change.
  if ((await db.$count(mediaFiles, isUnused)) > 0) await db.delete(mediaFiles).where(isUnused);
}
