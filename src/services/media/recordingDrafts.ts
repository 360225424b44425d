import type { MediaFile } from '../../db/queries/mediaFiles';
import { deleteMediaFile } from '../../db/repositories/mediaFiles';
import { addVoiceNote, type DraftFile } from '../../db/repositories/voiceNotes';
import type { ServiceContext } from '../serviceContext';
import type { MediaStorage } from './mediaStorage';

/** Moves a stopped recording into the media directory, unless it is already there. */
export async function storeRecordedFile(
  { adapters: { files } }: ServiceContext,
  storage: MediaStorage,
  { fileName, draft }: DraftFile,
): Promise<void> {
  if (files.findSize(draft.recorderPath) === null) return;
  await files.moveFile(draft.recorderPath, storage.getPath(fileName));
}

/** Saves `file` as a voice note if it is a draft that a killed app or a failed save left behind. */
export async function recoverDraft(
  context: ServiceContext,
  storage: MediaStorage,
  { id, fileName, draft }: MediaFile,
): Promise<void> {
  if (!draft) return;
  await storeRecordedFile(context, storage, { id, fileName, draft });
  if (storage.hasContent(fileName)) await addVoiceNote(context, { id, fileName, draft });
  else await context.database.write(db => deleteMediaFile(db, id));
}
