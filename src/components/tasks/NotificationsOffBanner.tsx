import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { BellIcon } from '../ui/icons';
import type { ReminderPermission } from './useReminderPermission';

export function NotificationsOffBanner({ permission }: { permission: ReminderPermission }) {
  const { t } = useTranslation('tasks');
  return (
    <Banner
      tone="warning"
      icon={BellIcon}
      message={t('reminder.notificationsOff')}
      action={{ label: t('reminder.turnOn'), onPress: permission.requestAgain }}
    />
  );
}
