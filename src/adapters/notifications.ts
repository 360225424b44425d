import type { Unsubscribe } from '../utils/emitter';

export interface ReminderTarget {
  taskId: string;
  personId: string | null;
}

/** A task has at most one reminder, so `taskId` identifies it. */
export interface Reminder extends ReminderTarget {
  title: string;
  body: string;
  triggerAt: string;
}

export interface Notifications {
  /** Includes a reminder whose time has passed while its inexact alarm has not yet fired. */
  listScheduledReminders: () => Promise<Reminder[]>;
  /** Replaces the task's scheduled reminder. `triggerAt` must be in the future. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (taskId: string) => Promise<void>;
  /** The reminders that the system still shows. */
  listDeliveredReminders: () => Promise<Reminder[]>;
  dismissReminder: (taskId: string) => Promise<void>;
  /** Without this, Android can deliver a reminder late. It is always true on iOS. */
  canUseExactAlarms: () => Promise<boolean>;
  /** Opens the system's setting, and resolves with its value when the member returns. */
  requestExactAlarms: () => Promise<boolean>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps: (listener: (target: ReminderTarget) => void) => Unsubscribe;
}
