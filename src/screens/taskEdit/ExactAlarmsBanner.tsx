import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { useAdapters } from '../../hooks/useAppContext';
import { logError } from '../../utils/logError';

const logFailure = (error: unknown) => logError('Reading the exact alarm setting', error);

/** Offers Android's setting for exact alarms while it is off. Returning reschedules reminders. */
export function ExactAlarmsBanner() {
  const { t } = useTranslation(['tasks', 'common']);
  const { notifications } = useAdapters();
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    notifications.canUseExactAlarms().then(setIsAllowed, logFailure);
  }, [notifications]);

  if (isAllowed) return null;
  const openSetting = () => {
    notifications.requestExactAlarms().then(setIsAllowed, logFailure);
  };
  return (
    <Banner
      message={t('reminder.inexact')}
      action={{ label: t('common:actions.openSettings'), onPress: openSetting }}
    />
  );
}
