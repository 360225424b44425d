import { useTranslation } from 'react-i18next';
import { memberLoadsQuery } from '../../db/queries/members';
import { assignPeople } from '../../db/repositories/people';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';
import { reportSave } from '../feedback';
import { OptionSheet } from '../ui/OptionSheet';
import { QueryErrorSheet } from '../ui/QueryErrorSheet';

interface AssignSheetProps {
  personIds: string[];
  /** The current assignee, who gets a check mark. */
  assigneeId?: string | null;
  onAssigned?: () => void;
  onClose: () => void;
}

/** Assigns people to an active member, showing how many people each member already follows. */
export function AssignSheet({ personIds, assigneeId, onAssigned, onClose }: AssignSheetProps) {
  const { t } = useTranslation(['people', 'common']);
  const workspace = useWorkspace();
  const members = useLocalQuery(memberLoadsQuery);
  const count = personIds.length;
  const title = t('assign.title', { count });
  if (!members.data) return <QueryErrorSheet title={title} query={members} onClose={onClose} />;

  const options = members.data
    .filter(member => member.active)
    .map(({ id, displayName, role, personCount }) => ({
      value: id,
      label: displayName,
      description: `${t(`common:roles.${role}`)} · ${t('personCount', { count: personCount })}`,
    }));
  const assignToMember = (memberId: string) =>
    reportSave(assignPeople(workspace, personIds, memberId), () => {
      const name = options.find(option => option.value === memberId)?.label;
      showSnackbar(t('assign.saved', { count, name }));
      onAssigned?.();
    });
  return (
    <OptionSheet
      title={title}
      options={options}
      value={assigneeId ?? undefined}
      onSelect={assignToMember}
      onClose={onClose}
    />
  );
}
