import { useState } from 'react';
import { tasksQuery } from '../../db/queries/tasks';
import { useAssigneeScope } from '../../hooks/useAssigneeScope';
import { useCurrentMinute } from '../../hooks/useCurrentTime';
import { usePagedQuery } from '../../hooks/useLocalQuery';

export type TaskTab = 'open' | 'overdue' | 'done';

export function useTaskList() {
  const now = useCurrentMinute();
  const [tab, setTab] = useState<TaskTab>('open');
  const { memberId, scope, setScope } = useAssigneeScope();
  const tasks = usePagedQuery(tasksQuery, {
    memberId,
    scope,
    done: tab === 'done',
    dueBefore: tab === 'overdue' ? now : undefined,
  });
  return { tasks, tab, setTab, scope, setScope };
}
