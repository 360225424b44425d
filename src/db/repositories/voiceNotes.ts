import { roundDurationSec } from '../../domain/recordingDuration';
import { sanitizeOptionalText } from '../../domain/text';
import { commitAction, MissingRowError, type Action, type WriteContext } from '../action';
import { findMediaFile } from '../queries/mediaFiles';
import type { RecordingDraft } from '../schema';
import type { VoiceNote } from '../tables';
import {
  deleteMediaFile,
  enqueueFileMutation,
  updateMediaFile,
  writeNewMediaFile,
} from './mediaFiles';

export interface DraftFile {
  id: string;
  fileName: string;
  draft: RecordingDraft;
}

/** Registers a recording before it starts, so that it is found even if the app is killed. */
export function addRecordingDraft(
  context: WriteContext,
  personId: string,
  recorderPath: string,
): Promise<DraftFile> {
  return commitAction(context, async action => {
    const id = action.generateId();
    const extension = recorderPath.slice(recorderPath.lastIndexOf('.'));
    const file = {
      id,
      fileName: id + extension,
      draft: { recorderPath, durationMs: 0, caption: '' },
    };
    await writeNewMediaFile(action, { ...file, kind: 'voice', personId });
    return file;
  });
}

/** Turns a draft into a voice note. The server never changes a caption, so this happens once. */
export function addVoiceNote(context: WriteContext, { id, draft }: DraftFile): Promise<void> {
  return commitAction(context, async action => {
    const file = await findMediaFile(action.db, { id });
    if (!file) throw new MissingRowError(`mediaFiles has no row ${id}`);
    if (!file.draft) return;
    const fields: VoiceNote = {
      id,
      personId: file.personId,
      mediaKey: null,
      durationSec: roundDurationSec(draft.durationMs),
      caption: sanitizeOptionalText(draft.caption),
      byMemberId: action.memberId,
      createdAt: file.createdAt,
      retractedAt: null,
      retractedBy: null,
    };
    await enqueueFileMutation(action, file, { table: 'voiceNotes', op: 'create', fields });
    await updateMediaFile(action.db, id, { draft: null, actionId: action.id });
  });
}

export function retractVoiceNote(context: WriteContext, voiceNoteId: string): Promise<void> {
  return commitAction(context, action => writeVoiceNoteRetraction(action, voiceNoteId));
}

/** Retracts a voice note and gives up its file, uploaded or not, as part of `action`. */
export async function writeVoiceNoteRetraction(action: Action, voiceNoteId: string): Promise<void> {
  await action.updateRow('voiceNotes', voiceNoteId, {
    retractedAt: action.time,
    retractedBy: action.memberId,
    mediaKey: null,
    caption: null,
  });
  await deleteMediaFile(action.db, voiceNoteId);
}
