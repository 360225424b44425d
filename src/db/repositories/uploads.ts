import { commitAction, type Action, type WriteContext } from '../action';
import { deleteRejectedAction } from '../outbox';
import { uploadsQuery, type Upload } from '../queries/mediaFiles';
import { findRow } from '../rows';
import { deleteMediaFile } from './mediaFiles';
import { writeVoiceNoteRetraction } from './voiceNotes';

export function discardUpload(context: WriteContext, id: string): Promise<void> {
  return commitAction(context, action => writeUploadDiscards(action, upload => upload.id === id));
}

/** Gives up the matching uploads with their rejected mutations, as part of `action`. */
export async function writeUploadDiscards(
  action: Action,
  predicate: (upload: Upload) => boolean,
): Promise<void> {
  const uploads = await uploadsQuery.run(action.db, undefined);
  for (const { id, actionId } of uploads.filter(predicate)) {
    if (actionId) await deleteRejectedAction(action.db, actionId);
    // A voice note would otherwise stay on the team's timeline, with nothing to play.
    if (await findRow(action.db, 'voiceNotes', id)) await writeVoiceNoteRetraction(action, id);
    else await deleteMediaFile(action.db, id);
  }
}
