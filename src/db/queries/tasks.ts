import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database';
import { calendarExports, members, people, tasks } from '../schema';
import type { Task } from '../tables';
import { buildScopeCondition, type ScopeParams } from './assigneeScope';
import { defineQuery, type PageParams } from './defineQuery';
import { personSummaryColumns, type PersonSummary } from './people';

export type TaskWithPerson = Task & { person: PersonSummary | null };
export type TaskDetail = TaskWithPerson & { isExported: boolean; hasCalendarEvent: boolean };

export interface TaskFilter extends ScopeParams {
  done: boolean;
  /** Keeps the tasks that are due before this ISO time. */
  dueBefore?: string;
  /** Lists the tasks that are due before this ISO time after the others. */
  overdueBefore?: string;
}

/** Open tasks, soonest first and undated last, or done tasks, last completed first. */
export const tasksQuery = defineQuery(
  'tasks',
  [members, people, tasks],
  async (db, params: TaskFilter & PageParams): Promise<TaskWithPerson[]> => {
    const order = [
      ...(params.overdueBefore ? [lt(tasks.dueAt, params.overdueBefore)] : []),
      params.done ? desc(tasks.doneAt) : sql`${tasks.dueAt} nulls last`,
      tasks.createdAt,
      tasks.id,
    ];
    // The page is selected first, so that only its rows are joined.
    const pageIds = db
      .select({ id: tasks.id })
      .from(tasks)
      .where(buildFilterCondition(db, params))
      .orderBy(...order)
      .limit(params.limit)
      .offset(params.offset);
    const rows = await selectTasks(db)
      .where(inArray(tasks.id, pageIds))
      .orderBy(...order);
    return rows.map(({ task, person }) => ({ ...task, person }));
  },
);

export const taskQuery = defineQuery(
  'task',
  [calendarExports, people, tasks],
  async (db, taskId: string): Promise<TaskDetail | null> => {
    const [row] = await selectTasks(db).where(eq(tasks.id, taskId));
    if (!row) return null;
    const [calendarExport] = await db
      .select()
      .from(calendarExports)
      .where(eq(calendarExports.taskId, taskId));
    return {
      ...row.task,
      person: row.person,
      isExported: Boolean(calendarExport?.enabled),
      hasCalendarEvent: Boolean(calendarExport?.calendarEventId),
    };
  },
);

function selectTasks(db: Db) {
  return db
    .select({ task: tasks, person: personSummaryColumns })
    .from(tasks)
    .leftJoin(people, eq(people.id, tasks.personId));
}

function buildFilterCondition(db: Db, filter: TaskFilter): SQL | undefined {
  const { done, dueBefore, memberId, scope } = filter;
  return and(
    eq(tasks.done, done),
    dueBefore === undefined ? undefined : lt(tasks.dueAt, dueBefore),
    // The done tasks of an inactive member need nobody's attention.
    done && scope === 'mine'
      ? eq(tasks.assigneeId, memberId)
      : buildScopeCondition(db, tasks.assigneeId, filter),
  );
}
