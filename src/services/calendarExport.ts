import dayjs from 'dayjs';
import type { CalendarEvent } from '../adapters/calendar';
import {
  disableCalendarExports,
  listCalendarExports,
  recordEventRemoval,
  recordEventWrite,
  type CalendarExport,
  type CalendarExportDetail,
} from '../db/repositories/calendarExports';
import { getSyncState } from '../db/syncState';
import { formatFullName } from '../domain/names';
import type { Unsubscribe } from '../utils/emitter';
import { createReconciler, reconcileEach, type Reconciler } from './reconciler';
import type { DeviceServiceContext, ServiceContext } from './serviceContext';

const EVENT_DURATION_MINUTES = 30;
const TABLE_NAMES = ['calendarExports', 'people', 'tasks'];

/** Keeps one event in the device's calendar for each exported task. */
export function createCalendarExportService(context: DeviceServiceContext): Reconciler {
  const { adapters, database, sync } = context;
  let isAwaitingPull = false;
  let unsubscribe: Unsubscribe | undefined;

  const reconciler = createReconciler(context, TABLE_NAMES, async () => {
    const { details, lastSyncedAt } = await database.read(async db => ({
      details: await listCalendarExports(db),
      lastSyncedAt: (await getSyncState(db)).lastSyncedAt,
    }));
    // Until a pull from the beginning has ended, a missing task can still arrive.
    isAwaitingPull = lastSyncedAt === null;
    const obsoleteIds = isAwaitingPull ? [] : listObsoleteTaskIds(details);
    if (obsoleteIds.length > 0) {
      await database.write(db => disableCalendarExports(db, obsoleteIds));
      await database.truncateLog();
    }

    if (details.length === 0) return;
    if ((await adapters.permissions.getStatus('calendar')) !== 'granted') return;
    await reconcileEach(details, async detail => {
      const { calendarExport } = detail;
      const event = buildEvent(detail);
      if (!calendarExport.enabled || obsoleteIds.includes(calendarExport.taskId)) {
        await removeEvent(context, calendarExport);
      } else if (event) {
        await writeEvent(context, calendarExport, event);
      }
    });
  });

  return {
    ...reconciler,
    start() {
      reconciler.start();
      unsubscribe = sync.subscribeToCycles(() => {
        if (isAwaitingPull) void reconciler.reconcile();
      });
    },
    stop() {
      unsubscribe?.();
      return reconciler.stop();
    },
    async removeOrphans() {
      await database.write(async db =>
        disableCalendarExports(db, listObsoleteTaskIds(await listCalendarExports(db))),
      );
      await reconciler.reconcile();
    },
  };
}

/** Returns the ids of the exported tasks that are missing or have no due time. */
function listObsoleteTaskIds(details: CalendarExportDetail[]): string[] {
  return details
    .filter(({ calendarExport, task }) => calendarExport.enabled && !task?.dueAt)
    .map(({ calendarExport }) => calendarExport.taskId);
}

function buildEvent({ task, person }: CalendarExportDetail): CalendarEvent | null {
  if (!task?.dueAt) return null;
  return {
    title: task.title,
    notes: person ? formatFullName(person) : '',
    startsAt: task.dueAt,
    endsAt: dayjs(task.dueAt).add(EVENT_DURATION_MINUTES, 'minute').toISOString(),
  };
}

async function writeEvent(
  { adapters: { calendar }, database }: ServiceContext,
  { taskId, calendarEventId, writtenEvent }: CalendarExport,
  event: CalendarEvent,
): Promise<void> {
  const eventJson = JSON.stringify(event);
  if (eventJson === writtenEvent) return;
  const recordWrite = (eventId: string) =>
    database.write(db =>
      recordEventWrite(db, taskId, { calendarEventId: eventId, writtenEvent: eventJson }),
    );

  // Android reports success for an update of an event that the member has deleted.
  if (calendarEventId !== null && (await calendar.hasEvent(calendarEventId))) {
    await calendar.updateEvent(calendarEventId, event);
    return recordWrite(calendarEventId);
  }
  const eventId = await calendar.createEvent(event);
  try {
    await recordWrite(eventId);
  } catch (error) {
    // The next run would create a second event, since it cannot know of this one.
    await calendar.deleteEvent(eventId);
    throw error;
  }
}

async function removeEvent(
  { adapters: { calendar }, database }: ServiceContext,
  { taskId, calendarEventId }: CalendarExport,
): Promise<void> {
  if (calendarEventId !== null && (await calendar.hasEvent(calendarEventId))) {
    await calendar.deleteEvent(calendarEventId);
  }
  await database.write(db => recordEventRemoval(db, taskId));
}
