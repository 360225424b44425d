import type { Reminder } from '../adapters/notifications';
import {
  taskRemindersQuery,
  upcomingRemindersQuery,
  type TaskReminder,
} from '../db/queries/reminders';
import { formatLocalDate } from '../domain/calendarDays';
import { formatFullName } from '../domain/names';
import { formatDayAndTime } from '../i18n/dates';
import { createReconciler, reconcileEach, type Reconciler } from './reconciler';
import type { ServiceContext } from './serviceContext';

/** iOS keeps 64 pending notifications. Later reminders are scheduled as earlier ones pass. */
const MAX_REMINDER_COUNT = 60;

/** Keeps one local notification scheduled for each of the member's upcoming reminders. */
export function createReminderService(context: ServiceContext): Reconciler {
  const { adapters, database, memberId } = context;
  const { clock, notifications, permissions } = adapters;
  /** Whether this launch scheduled its alarms as exact; undefined until it has scheduled them. */
  let areAlarmsExact: boolean | undefined;

  return createReconciler(context, upcomingRemindersQuery.tableNames, async () => {
    const now = clock.now().toISOString();
    const params = { memberId, after: now, limit: MAX_REMINDER_COUNT };
    const upcoming = (await database.runQuery(upcomingRemindersQuery, params)).map(buildReminder);
    const scheduled = await notifications.listScheduledReminders();
    const delivered = await notifications.listDeliveredReminders();

    // An inexact alarm can still be pending after its time, and must be left to fire.
    const late = scheduled.filter(({ triggerAt }) => triggerAt <= now);
    const cancellations = [
      ...subtractReminders(scheduled, [...upcoming, ...late]),
      ...(await filterObsolete(context, late)),
    ];
    await reconcileEach(cancellations, ({ taskId }) => notifications.cancelReminder(taskId));
    const dismissals = await filterObsolete(context, delivered);
    await reconcileEach(dismissals, ({ taskId }) => notifications.dismissReminder(taskId));

    if ((await permissions.getStatus('notifications')) !== 'granted') return;
    // An alarm keeps the precision that it was set with, and Android still lists the alarms that a
    // forced stop has cleared. So all are set again at launch, and when the precision changes.
    const canUseExactAlarms = await notifications.canUseExactAlarms();
    const unchanged = canUseExactAlarms === areAlarmsExact ? scheduled : [];
    await reconcileEach(subtractReminders(upcoming, unchanged), notifications.scheduleReminder);
    areAlarmsExact = canUseExactAlarms;
  });
}

function buildReminder({ person, dueAt, ...reminder }: TaskReminder): Reminder {
  // "Today" and "Tomorrow" are relative to the day of delivery.
  const dueText = formatDayAndTime(dueAt, formatLocalDate(reminder.triggerAt));
  return { ...reminder, body: person ? `${formatFullName(person)} · ${dueText}` : dueText };
}

/** Returns the `reminders` whose task is gone, done or reassigned, or has a new time or person. */
async function filterObsolete(
  { database, memberId }: ServiceContext,
  reminders: Reminder[],
): Promise<Reminder[]> {
  const taskIds = reminders.map(({ taskId }) => taskId);
  const rows = await database.runQuery(taskRemindersQuery, { memberId, taskIds });
  return reminders.filter(({ taskId, personId, triggerAt }) => {
    const row = rows.find(candidate => candidate.taskId === taskId);
    return row?.triggerAt !== triggerAt || row.personId !== personId;
  });
}

function subtractReminders(reminders: Reminder[], excluded: Reminder[]): Reminder[] {
  const serializeReminder = ({ taskId, personId, title, body, triggerAt }: Reminder) =>
    JSON.stringify([taskId, personId, title, body, triggerAt]);
  const excludedKeys = new Set(excluded.map(serializeReminder));
  return reminders.filter(reminder => !excludedKeys.has(serializeReminder(reminder)));
}
