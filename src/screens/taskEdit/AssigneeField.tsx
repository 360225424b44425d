import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/ui/SelectField';
import { listTaskAssignees } from '../../domain/tasks';
import { useMembers } from '../../hooks/useMembers';
import type { TaskForm } from './useTaskForm';

export function AssigneeField({ form }: { form: TaskForm }) {
  const { t } = useTranslation(['tasks', 'common']);
  const { activeMembers, getAuthorName } = useMembers();
  const { assigneeId, person } = form.values;
  const members = listTaskAssignees(activeMembers, person);
  const name = getAuthorName(assigneeId);
  const isUnavailable = name !== '' && !members.some(({ id }) => id === assigneeId);
  return (
    <SelectField
      label={t('form.assignee')}
      options={members.map(({ id, displayName, role }) => ({
        value: id,
        label: displayName,
        description: t(`common:roles.${role}`),
      }))}
      value={assigneeId}
      onChange={value => form.setValue('assigneeId', value)}
      hint={isUnavailable ? t('form.assigneeUnavailable', { name }) : undefined}
      error={form.getError('assigneeId')}
    />
  );
}
