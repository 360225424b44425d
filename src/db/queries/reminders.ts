import { and, eq, gt, sql } from 'drizzle-orm';
import { tasks } from '../schema';
import { defineQuery } from './defineQuery';

const triggerAt = sql<string>`strftime('%Y-%m-%dT%H:%M:%fZ', ${tasks.dueAt}, -${tasks.reminderMinutesBefore} || ' minutes')`;

/** The member's open tasks whose reminder is due after the time `after`, soonest first. */
export const upcomingRemindersQuery = defineQuery(
  'upcomingReminders',
  [tasks],
  (db, params: { memberId: string; after: string; limit: number }) =>
    db
      .select({ taskId: tasks.id, personId: tasks.personId, title: tasks.title, triggerAt })
      .from(tasks)
      .where(
        and(
          eq(tasks.assigneeId, params.memberId),
          eq(tasks.done, false),
          gt(triggerAt, params.after),
        ),
      )
      .orderBy(triggerAt)
      .limit(params.limit),
);
