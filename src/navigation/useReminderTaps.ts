import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../hooks/useAppContext';
import { hrefs } from './hrefs';

/** Opens the person of a tapped reminder, or its task if it has no person. */
export function useReminderTaps(): void {
  const { notifications } = useAdapters();
  useEffect(
    () =>
      notifications.subscribeToTaps(({ personId, taskId }) =>
        router.push(personId ? hrefs.person(personId) : hrefs.task(taskId)),
      ),
    [notifications],
  );
}
