import type { Unsubscribe } from '../utils/emitter';

export interface ReminderTarget {
  taskId: string;
  personId: string | null;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** Must be in the future. */
  triggerAt: string;
  target: ReminderTarget;
}

export interface Notifications {
  listReminders: () => Promise<Reminder[]>;
  /** Replaces the scheduled reminder that has the same id. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps: (listener: (target: ReminderTarget) => void) => Unsubscribe;
}
