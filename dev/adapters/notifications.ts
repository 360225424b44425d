import type { Clock } from '../../src/adapters/clock';
import type { Notifications, Reminder, ReminderTarget } from '../../src/adapters/notifications';
import { createEmitter } from '../../src/utils/emitter';

/** The number of pending notifications that iOS keeps. */
const MAX_SCHEDULED_COUNT = 64;

export interface FakeNotifications extends Notifications {
  tapReminder: (target: ReminderTarget) => void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const reminders = new Map<string, Reminder>();
  const taps = createEmitter<ReminderTarget>();
  return {
    listReminders: async () => [...reminders.values()],
    async scheduleReminder(reminder) {
      if (new Date(reminder.triggerAt) <= clock.now()) {
        throw new Error(`triggerAt must be in the future, received ${reminder.triggerAt}`);
      }
      if (reminders.size >= MAX_SCHEDULED_COUNT && !reminders.has(reminder.id)) {
        throw new Error(`the scheduled count must be <= ${MAX_SCHEDULED_COUNT}`);
      }
      reminders.set(reminder.id, reminder);
    },
    async cancelReminder(id) {
      reminders.delete(id);
    },
    subscribeToTaps: taps.subscribe,
    tapReminder: taps.emit,
  };
}
