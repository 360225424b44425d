import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Person } from '../../db/tables';
import { formatFullName } from '../../domain/names';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useMedia, usePhotoUpload } from '../media/useMedia';
import { Avatar } from '../ui/Avatar';

interface PersonAvatarProps {
  person: Pick<Person, 'id' | 'firstName' | 'lastName' | 'photoKey'>;
  size?: number;
}

/** The person's photo, or their initials for as long as this device has none. */
export function PersonAvatar({ person, size }: PersonAvatarProps) {
  const { storage } = useMedia();
  const upload = usePhotoUpload(person.id);
  if (!upload && person.photoKey) {
    return <UploadedPhotoAvatar person={person} photoKey={person.photoKey} size={size} />;
  }
  const photoUri = upload && storage.getUri(upload.fileName);
  return <Avatar name={formatFullName(person)} photoUri={photoUri} size={size} />;
}

function UploadedPhotoAvatar({ person, photoKey, size }: PersonAvatarProps & { photoKey: string }) {
  const { sync } = useWorkspace();
  const { photos } = useMedia();
  // The file of a key never changes, so no write to the database runs this again.
  const { data, isError, refetch } = useQuery({
    queryKey: ['photoUri', person.id, photoKey],
    queryFn: ({ signal }) => photos.loadPhoto(person.id, photoKey, signal),
  });
  useEffect(() => {
    if (!isError) return;
    return sync.subscribeToCycles(isComplete => {
      if (isComplete) void refetch();
    });
  }, [isError, refetch, sync]);

  return <Avatar name={formatFullName(person)} photoUri={data} size={size} />;
}
