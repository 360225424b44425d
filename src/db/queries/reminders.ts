import { and, eq, gt, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { PersonName } from '../../domain/names';
import type { Db } from '../database';
import { people, tasks } from '../schema';
import { defineQuery } from './defineQuery';

/** One of the member's open tasks that has a due time and a reminder offset. */
export interface TaskReminder {
  taskId: string;
  personId: string | null;
  person: PersonName | null;
  title: string;
  dueAt: string;
  triggerAt: string;
}

const triggerAt = sql<string>`strftime('%Y-%m-%dT%H:%M:%fZ', ${tasks.dueAt}, -${tasks.reminderMinutesBefore} || ' minutes')`;

/** The member's reminders that trigger after the time `after`, soonest first. */
export const upcomingRemindersQuery = defineQuery(
  'upcomingReminders',
  [people, tasks],
  (db, params: { memberId: string; after: string; limit: number }): Promise<TaskReminder[]> =>
    selectReminders(db, params.memberId, gt(triggerAt, params.after))
      .orderBy(triggerAt, tasks.id)
      .limit(params.limit),
);

/** The member's reminders for `taskIds`, whenever they trigger. */
export const taskRemindersQuery = defineQuery(
  'taskReminders',
  [people, tasks],
  (db, params: { memberId: string; taskIds: string[] }): Promise<TaskReminder[]> =>
    selectReminders(db, params.memberId, inArray(tasks.id, params.taskIds)),
);

function selectReminders(db: Db, memberId: string, condition: SQL) {
  return db
    .select({
      taskId: tasks.id,
      personId: tasks.personId,
      person: { firstName: people.firstName, lastName: people.lastName },
      title: tasks.title,
      dueAt: sql<string>`${tasks.dueAt}`,
      triggerAt,
    })
    .from(tasks)
    .leftJoin(people, eq(people.id, tasks.personId))
    .where(
      and(eq(tasks.assigneeId, memberId), eq(tasks.done, false), condition, isNotNull(triggerAt)),
    );
}
