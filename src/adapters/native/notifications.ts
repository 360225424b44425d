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

function parseReminder(request: NativeNotifications.NotificationRequest): Reminder {
  return request.content.data?.reminder as Reminder;
}

export const nativeNotifications: Notifications = {
  listReminders: async () =>
    (await NativeNotifications.getAllScheduledNotificationsAsync()).map(parseReminder),
  async scheduleReminder(reminder) {
    await createReminderChannel();
    await NativeNotifications.scheduleNotificationAsync({
      identifier: reminder.id,
      content: { title: reminder.title, body: reminder.body, sound: true, data: { reminder } },
      trigger: {
        type: NativeNotifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(reminder.triggerAt),
        channelId: CHANNEL_ID,
      },
    });
  },
  cancelReminder: NativeNotifications.cancelScheduledNotificationAsync,
  subscribeToTaps(listener) {
    function handleResponse(response: NativeNotifications.NotificationResponse | null): void {
      if (!response) return;
      NativeNotifications.clearLastNotificationResponse();
      listener(parseReminder(response.notification.request).target);
    }
    handleResponse(NativeNotifications.getLastNotificationResponse());
    const subscription =
      NativeNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
