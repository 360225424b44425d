import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAdapters } from '../hooks/useAppContext';
import { overlayStore } from '../stores/overlayStore';
import { hrefs } from './hrefs';

/** A sheet that a menu opens mounts only after its query has loaded. */
const NEXT_OVERLAY_TIMEOUT_MS = 300;

/**
 * Opens the person of a tapped reminder, or its task if it has no person. An open sheet or dialog
 * would stay above the new screen, so the navigation waits until all of them have closed.
 */
export function useReminderTaps(): void {
  const { notifications } = useAdapters();
  // The imported `router` throws during the first render, when a launching tap is reported.
  const router = useRouter();
  const [deferredHref, setDeferredHref] = useState<string | null>(null);
  const readyHref = useStore(overlayStore, ({ ids }) => (ids.length === 0 ? deferredHref : null));

  useEffect(
    () =>
      notifications.subscribeToTaps(({ personId, taskId }) => {
        const href = personId ? hrefs.person(personId) : hrefs.task(taskId);
        if (overlayStore.getState().ids.length === 0) router.push(href);
        else setDeferredHref(href);
      }),
    [notifications, router],
  );

  useEffect(() => {
    if (readyHref === null) return;
    const timer = setTimeout(() => {
      setDeferredHref(null);
      router.push(readyHref);
    }, NEXT_OVERLAY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [readyHref, router]);
}
