import type { Clock } from '../../src/adapters/clock';
import type { Notifications, Reminder, ReminderTarget } from '../../src/adapters/notifications';
import { createEmitter } from '../../src/utils/emitter';

/** The number of pending notifications that iOS keeps. */
const MAX_SCHEDULED_COUNT = 64;

export interface FakeNotifications extends Notifications {
  allowsExactAlarms: boolean;
  /** Fires a scheduled reminder. Until then it is pending, however late, like an inexact alarm. */
  deliverReminder: (taskId: string) => void;
  /** A tap while nothing is subscribed is kept for the next subscriber, as at a cold start. */
  tapReminder: (target: ReminderTarget) => void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const scheduled = new Map<string, Reminder & { isExact: boolean }>();
  const delivered = new Map<string, Reminder>();
  const taps = createEmitter();
  let unreportedTap: ReminderTarget | null = null;

  const fake: FakeNotifications = {
    allowsExactAlarms: true,
    listScheduledReminders: async () => [...scheduled.values()],
    async scheduleReminder(reminder) {
      if (new Date(reminder.triggerAt) <= clock.now()) {
        throw new Error(`triggerAt must be in the future, received ${reminder.triggerAt}`);
      }
      if (scheduled.size >= MAX_SCHEDULED_COUNT && !scheduled.has(reminder.taskId)) {
        throw new Error(`the scheduled count must be <= ${MAX_SCHEDULED_COUNT}`);
      }
      scheduled.set(reminder.taskId, { ...reminder, isExact: fake.allowsExactAlarms });
    },
    async cancelReminder(taskId) {
      scheduled.delete(taskId);
    },
    deliverReminder(taskId) {
      const reminder = scheduled.get(taskId);
      if (!reminder) throw new Error(`task ${taskId} has no scheduled reminder`);
      scheduled.delete(taskId);
      delivered.set(taskId, reminder);
    },
    listDeliveredReminders: async () => [...delivered.values()],
    async dismissReminder(taskId) {
      delivered.delete(taskId);
    },
    canUseExactAlarms: async () => fake.allowsExactAlarms,
    async requestExactAlarms() {
      fake.allowsExactAlarms = true;
      return true;
    },
    subscribeToTaps(listener) {
      function reportTap(): void {
        const target = unreportedTap;
        unreportedTap = null;
        if (target) listener(target);
      }
      reportTap();
      return taps.subscribe(reportTap);
    },
    tapReminder(target) {
      unreportedTap = target;
      taps.emit();
    },
  };
  return fake;
}
