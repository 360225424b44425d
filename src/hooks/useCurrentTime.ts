import { useCallback, useSyncExternalStore } from 'react';
import { formatLocalDate } from '../domain/calendarDays';
import { useAdapters } from './useAppContext';

const CHECK_INTERVAL_MS = 10_000;
const MINUTE_MS = 60_000;

function useClockValue(formatTime: (time: Date) => string): string {
  const { appState, clock } = useAdapters();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CHECK_INTERVAL_MS);
      const unsubscribe = appState.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appState],
  );
  return useSyncExternalStore(subscribe, () => formatTime(clock.now()));
}

/** Returns the local date as YYYY-MM-DD, and renders again when it changes. */
export function useToday(): string {
  return useClockValue(formatLocalDate);
}

/** Returns the start of the current minute as an ISO time, and renders again when it changes. */
export function useCurrentMinute(): string {
  return useClockValue(time =>
    new Date(Math.floor(time.getTime() / MINUTE_MS) * MINUTE_MS).toISOString(),
  );
}
