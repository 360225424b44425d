import { and, eq, inArray } from 'drizzle-orm';
import type { PersonName } from '../../domain/names';
import type { Db } from '../database';
import { calendarExports, people, tasks } from '../schema';
import type { Task } from '../tables';

export type CalendarExport = typeof calendarExports.$inferSelect;

export interface CalendarExportDetail {
  calendarExport: CalendarExport;
  task: Task | null;
  person: PersonName | null;
}

export function listCalendarExports(db: Db): Promise<CalendarExportDetail[]> {
  return db
    .select({
      calendarExport: calendarExports,
      task: tasks,
      person: { firstName: people.firstName, lastName: people.lastName },
    })
    .from(calendarExports)
    .leftJoin(tasks, eq(tasks.id, calendarExports.taskId))
    .leftJoin(people, eq(people.id, tasks.personId));
}

export async function enableCalendarExport(db: Db, taskId: string): Promise<void> {
  await db
    .insert(calendarExports)
    .values({ taskId, enabled: true })
    .onConflictDoUpdate({ target: calendarExports.taskId, set: { enabled: true } });
}

/** Marks the events for removal, and clears the copy of their text, which can name a person. */
export async function disableCalendarExports(db: Db, taskIds: string[]): Promise<void> {
  await db
    .update(calendarExports)
    .set({ enabled: false, writtenEvent: null })
    .where(inArray(calendarExports.taskId, taskIds));
}

export async function recordEventWrite(
  db: Db,
  taskId: string,
  values: Pick<CalendarExport, 'calendarEventId' | 'writtenEvent'>,
): Promise<void> {
  await db.update(calendarExports).set(values).where(eq(calendarExports.taskId, taskId));
}

/** Deletes the export, unless the member enabled it again while its event was being removed. */
export async function recordEventRemoval(db: Db, taskId: string): Promise<void> {
  await recordEventWrite(db, taskId, { calendarEventId: null, writtenEvent: null });
  await db
    .delete(calendarExports)
    .where(and(eq(calendarExports.taskId, taskId), eq(calendarExports.enabled, false)));
}
