import { useState } from 'react';
import { upcomingRemindersQuery } from '../../db/queries/reminders';
import { tasksQuery } from '../../db/queries/tasks';
import { getDayStart } from '../../domain/calendarDays';
import { useAssigneeScope } from '../../hooks/useAssigneeScope';
import { useCurrentMinute, useToday } from '../../hooks/useCurrentTime';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';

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
  const after = getDayStart(useToday());
  const reminders = useLocalQuery(upcomingRemindersQuery, { memberId, after, limit: 1 });
  return { tasks, hasReminders: Boolean(reminders.data?.length), tab, setTab, scope, setScope };
}
