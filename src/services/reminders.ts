import type { Reminder } from '../adapters/notifications';
import { upcomingRemindersQuery } from '../db/queries/reminders';
import { createReconciler, type Reconciler } from './reconciler';
import type { ServiceContext } from './serviceContext';

/** iOS keeps 64 pending notifications. Later reminders are scheduled as earlier ones pass. */
const MAX_REMINDER_COUNT = 60;

/** Keeps one local notification scheduled for each of the member's upcoming reminders. */
export function createReminderService(context: ServiceContext): Reconciler {
  const { adapters, database, memberId } = context;

  return createReconciler(context, upcomingRemindersQuery.tableNames, async () => {
    const params = {
      memberId,
      after: adapters.clock.now().toISOString(),
      limit: MAX_REMINDER_COUNT,
    };
    const expected = (await database.runQuery(upcomingRemindersQuery, params)).map(
      ({ title, triggerAt, ...target }): Reminder => ({
        id: target.taskId,
        title,
        body: '',
        triggerAt,
        target,
      }),
    );
    const scheduled = await adapters.notifications.listReminders();
    for (const { id } of subtractReminders(scheduled, expected))
      await adapters.notifications.cancelReminder(id);
    if ((await adapters.permissions.getStatus('notifications')) !== 'granted') return;
    for (const reminder of subtractReminders(expected, scheduled))
      await adapters.notifications.scheduleReminder(reminder);
  });
}

function subtractReminders(reminders: Reminder[], excluded: Reminder[]): Reminder[] {
  const serializeReminder = ({ id, title, body, triggerAt, target }: Reminder) =>
    JSON.stringify([id, title, body, triggerAt, target.personId]);
  const excludedKeys = new Set(excluded.map(serializeReminder));
  return reminders.filter(reminder => !excludedKeys.has(serializeReminder(reminder)));
}
