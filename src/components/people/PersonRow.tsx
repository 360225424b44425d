import type { ListedPerson } from '../../db/queries/peopleSearch';
import { formatFullName } from '../../domain/names';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { extractPhoneDigits } from '../../domain/searchText';
import { useMembers } from '../../hooks/useMembers';
import { useMembership } from '../../hooks/useWorkspace';
import { Row, type RowProps } from '../ui/Row';
import { PersonAvatar } from './PersonAvatar';

interface PersonRowProps extends Omit<RowProps, 'title'> {
  person: ListedPerson;
  /** The search that listed the person. A search for digits shows the number that it matched. */
  search: string;
}

/** A person with their step, or else their number, and their assignee unless it is the member. */
export function PersonRow({ person, search, ...rowProps }: PersonRowProps) {
  const { memberId } = useMembership();
  const { getAssigneeName } = useMembers();
  const { assigneeId, phone, stepName } = person;
  const prefersPhone = stepName === null || extractPhoneDigits(search) !== null;
  const details = [
    prefersPhone && phone ? formatPhoneNumber(phone) : stepName,
    assigneeId !== memberId && getAssigneeName(assigneeId),
  ];
  return (
    <Row
      {...rowProps}
      leading={<PersonAvatar person={person} />}
      title={formatFullName(person)}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}
