import type { Person } from '../../db/tables';
import { formatFullName } from '../../domain/names';
import { Avatar } from '../ui/Avatar';

interface PersonAvatarProps {
  person: Pick<Person, 'id' | 'firstName' | 'lastName' | 'photoKey'>;
  size?: number;
}

export function PersonAvatar({ person, size }: PersonAvatarProps) {
  return <Avatar name={formatFullName(person)} size={size} />;
}
