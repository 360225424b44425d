import { eq } from 'drizzle-orm';
import type { Db } from '../database';
import { calendarExports, tasks } from '../schema';
import type { Task } from '../tables';

export type CalendarExport = typeof calendarExports.$inferSelect;

export function listCalendarExports(
  db: Db,
): Promise<{ calendarExport: CalendarExport; task: Task | null }[]> {
  return db
    .select({ calendarExport: calendarExports, task: tasks })
    .from(calendarExports)
    .leftJoin(tasks, eq(tasks.id, calendarExports.taskId));
}

export async function updateCalendarExport(
  db: Db,
  taskId: string,
  values: Partial<CalendarExport>,
): Promise<void> {
  await db.update(calendarExports).set(values).where(eq(calendarExports.taskId, taskId));
}

export async function deleteCalendarExport(db: Db, taskId: string): Promise<void> {
  await db.delete(calendarExports).where(eq(calendarExports.taskId, taskId));
}
