import { useState } from 'react';
import { upcomingRemindersQuery } from '../../db/queries/reminders';
import { tasksQuery } from '../../db/queries/tasks';
import { formatLocalDate, getDayStart } from '../../domain/calendarDays';
import { isTaskOverdue } from '../../domain/tasks';
import { useAssigneeScope } from '../../hooks/useAssigneeScope';
import { useCurrentMinute } from '../../hooks/useCurrentTime';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';

export type TaskTab = 'open' | 'overdue' | 'done';

export function useTaskList() {
  const now = useCurrentMinute();
  const today = formatLocalDate(now);
  const [tab, setTab] = useState<TaskTab>('open');
  const { memberId, scope, setScope } = useAssigneeScope();

  // With `now` as a parameter, the list would return to its first page every minute.
  const dueBefore = tab === 'overdue' ? getDayStart(today, 1) : undefined;
  const result = usePagedQuery(tasksQuery, { memberId, scope, done: tab === 'done', dueBefore });
  const items = result.items?.filter(task => tab !== 'overdue' || isTaskOverdue(task, now));

  const after = getDayStart(today);
  const reminders = useLocalQuery(upcomingRemindersQuery, { memberId, after, limit: 1 });
  const hasReminders = Boolean(reminders.data?.length);

  return { tasks: { ...result, items }, hasReminders, tab, setTab, scope, setScope };
}
