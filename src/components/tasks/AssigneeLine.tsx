import { useMembers } from '../../hooks/useMembers';
import { useMembership } from '../../hooks/useWorkspace';
import { UserIcon } from '../ui/icons';
import { IconText } from '../ui/IconText';

/** Names the assignee of a task or a person, unless that is the signed-in member. */
export function AssigneeLine({ assigneeId }: { assigneeId: string | null }) {
  const { memberId } = useMembership();
  const { getAssigneeName } = useMembers();
  if (assigneeId === memberId) return null;
  return <IconText icon={UserIcon} text={getAssigneeName(assigneeId)} numberOfLines={1} />;
}
