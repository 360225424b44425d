import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../hooks/useAppContext';
import { hrefs } from './hrefs';

/** Opens the person of a tapped reminder, or its task if it has no person. */
export function useReminderTaps(): void {
  const { notifications } = useAdapters();
  // The imported `router` throws during the first render, when a launching tap is reported.
  const router = useRouter();
  useEffect(
    () =>
      notifications.subscribeToTaps(({ personId, taskId }) =>
        router.push(personId ? hrefs.person(personId) : hrefs.task(taskId)),
      ),
    [notifications, router],
  );
}
