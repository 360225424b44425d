import * as NativeNotifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Notifications, Reminder } from '../notifications';

const CHANNEL_ID = 'reminders';

export async function createReminderChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await NativeNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders'),
    importance: NativeNotifications.AndroidImportance.HIGH,
  });
}

/** Returns the reminder in `request`, or none for a notification that something else posted. */
function parseReminders(request: NativeNotifications.NotificationRequest): Reminder[] {
  const json = request.content.data?.reminder;
  return typeof json === 'string' ? [JSON.parse(json) as Reminder] : [];
}

export const nativeNotifications: Notifications = {
  listScheduledReminders: async () =>
    (await NativeNotifications.getAllScheduledNotificationsAsync()).flatMap(parseReminders),
  async scheduleReminder(reminder) {
    const { taskId, title, body, triggerAt } = reminder;
    await createReminderChannel();
    await NativeNotifications.scheduleNotificationAsync({
      identifier: taskId,
      // iOS stores `data` as a property list, which has no null, so it holds JSON text.
      content: { title, body, sound: true, data: { reminder: JSON.stringify(reminder) } },
      trigger: {
        type: NativeNotifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(triggerAt),
        channelId: CHANNEL_ID,
      },
    });
  },
  cancelReminder: NativeNotifications.cancelScheduledNotificationAsync,
  listDeliveredReminders: async () =>
    (await NativeNotifications.getPresentedNotificationsAsync()).flatMap(({ request }) =>
      parseReminders(request),
    ),
  dismissReminder: NativeNotifications.dismissNotificationAsync,
  canUseExactAlarms: async () =>
    (await NativeNotifications.getExactAlarmPermissionsAsync()).granted,
  requestExactAlarms: async () =>
    (await NativeNotifications.requestExactAlarmPermissionsAsync()).granted,
  subscribeToTaps(listener) {
    function handleResponse(response: NativeNotifications.NotificationResponse | null): void {
      if (!response) return;
      NativeNotifications.clearLastNotificationResponse();
      for (const reminder of parseReminders(response.notification.request)) listener(reminder);
    }
    const subscription =
      NativeNotifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(NativeNotifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
