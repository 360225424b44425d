import dayjs from 'dayjs';
import type { CalendarEvent } from '../adapters/calendar';
import {
  deleteCalendarExport,
  listCalendarExports,
  updateCalendarExport,
  type CalendarExport,
} from '../db/repositories/calendarExports';
import { createReconciler, type Reconciler } from './reconciler';
import type { ServiceContext } from './serviceContext';

const EVENT_DURATION_MINUTES = 30;

/** Keeps one event in the device's calendar for each exported task. */
export function createCalendarExportService(context: ServiceContext): Reconciler {
  const { database } = context;
  const { calendar, permissions } = context.adapters;

  async function writeEvent(calendarExport: CalendarExport, event: CalendarEvent): Promise<void> {
    const writtenEvent = JSON.stringify(event);
    if (writtenEvent === calendarExport.writtenEvent) return;
    let { calendarEventId } = calendarExport;
    if (calendarEventId !== null && (await calendar.hasEvent(calendarEventId))) {
      await calendar.updateEvent(calendarEventId, event);
    } else {
      calendarEventId = await calendar.createEvent(event);
    }
    await database.write(db =>
      updateCalendarExport(db, calendarExport.taskId, { calendarEventId, writtenEvent }),
    );
  }

  async function removeEvent({ taskId, calendarEventId }: CalendarExport): Promise<void> {
    if (calendarEventId !== null && (await calendar.hasEvent(calendarEventId))) {
      await calendar.deleteEvent(calendarEventId);
    }
    await database.write(db => deleteCalendarExport(db, taskId));
  }

  return createReconciler(context, ['calendarExports', 'tasks'], async () => {
    const rows = await database.read(listCalendarExports);
    if (rows.length === 0 || (await permissions.getStatus('calendar')) !== 'granted') return;
    for (const { calendarExport, task } of rows) {
      if (calendarExport.enabled && task?.dueAt) {
        const endsAt = dayjs(task.dueAt).add(EVENT_DURATION_MINUTES, 'minute').toISOString();
        await writeEvent(calendarExport, { title: task.title, startsAt: task.dueAt, endsAt });
      } else {
        await removeEvent(calendarExport);
      }
    }
  });
}
