import { uploadsQuery, type Upload } from '../../db/queries/mediaFiles';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { MediaService } from '../../services/media/mediaService';

export function useMedia(): MediaService {
  return useWorkspace().services.media;
}

/** Returns the person's photo that is not yet uploaded. All callers share one small query. */
export function usePhotoUpload(personId: string): Upload | undefined {
  const { data: uploads } = useLocalQuery(uploadsQuery);
  return uploads?.find(upload => upload.kind === 'photo' && upload.personId === personId);
}
