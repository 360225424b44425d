import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  AppContext,
  useAdapters,
  useSessionService,
  useSessionState,
  type AppContextValue,
} from '../../hooks/useAppContext';
import { AppLockContext } from '../../hooks/useAppLock';
import { AppLock } from '../../services/appLock';
import { LockGate } from './LockGate';

/** Runs the signed-in member's app lock, and routes permission prompts through it. */
export function AppLockProvider({ children }: { children: ReactNode }) {
  const adapters = useAdapters();
  const sessionService = useSessionService();
  const session = useSessionState();
  const [appLock] = useState(() => new AppLock(adapters));
  const status = useStore(appLock.store);
  const appStatus = useSyncExternalStore(adapters.appState.subscribe, adapters.appState.getStatus);

  const database = session.status === 'signedIn' ? session.workspace.database : null;
  useEffect(() => (database ? appLock.start(database) : undefined), [appLock, database]);

  const isOpen = status === 'disabled' || (status === 'unlocked' && appStatus === 'active');
  const isCovered = database !== null && !isOpen;
  const lockContext = useMemo(() => ({ appLock, status, isCovered }), [appLock, status, isCovered]);
  const appContext = useMemo(
    (): AppContextValue => ({
      sessionService,
      adapters: {
        ...adapters,
        permissions: {
          ...adapters.permissions,
          requestPermission: kind => appLock.requestPermission(kind),
        },
      },
    }),
    [adapters, appLock, sessionService],
  );

  return (
    <AppContext value={appContext}>
      <AppLockContext value={lockContext}>
        <LockGate>{children}</LockGate>
      </AppLockContext>
    </AppContext>
  );
}
