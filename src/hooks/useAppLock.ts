import { createContext, use } from 'react';
import type { AppLock, LockStatus } from '../services/appLock';

interface AppLockContextValue {
  appLock: AppLock;
  status: LockStatus;
  /** Whether the app's content must be hidden: it is locked, or in the task switcher. */
  isCovered: boolean;
}

export const AppLockContext = createContext<AppLockContextValue | null>(null);

export function useAppLock(): AppLockContextValue {
  const value = use(AppLockContext);
  if (!value) throw new Error('AppLockContext has no provider');
  return value;
}

/** Also works outside the provider, where nothing is covered. */
export function useIsCovered(): boolean {
  return use(AppLockContext)?.isCovered ?? false;
}
