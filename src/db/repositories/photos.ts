import { commitAction, type Action, type WriteContext } from '../action';
import type { MediaFile } from '../queries/mediaFiles';
import { writeNewMediaFile } from './mediaFiles';
import { writeUploadDiscards } from './uploads';

/** Queues a person's new photo. `photoKey` changes once it is uploaded. */
export function addPhoto(
  context: WriteContext,
  file: Pick<MediaFile, 'id' | 'personId' | 'fileName'>,
): Promise<void> {
  return commitAction(context, async action => {
    await discardQueuedPhotos(action, file.personId);
    await writeNewMediaFile(action, { ...file, kind: 'photo', draft: null });
  });
}

export function removePhoto(context: WriteContext, personId: string): Promise<void> {
  return commitAction(context, async action => {
    await discardQueuedPhotos(action, personId);
    await action.updateRow('people', personId, { photoKey: null });
  });
}

function discardQueuedPhotos(action: Action, personId: string): Promise<void> {
  return writeUploadDiscards(
    action,
    upload => upload.kind === 'photo' && upload.personId === personId,
  );
}
