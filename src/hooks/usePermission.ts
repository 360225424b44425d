import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { PermissionKind, PermissionStatus } from '../adapters/permissions';
import { logError } from '../utils/logError';
import { useAdapters } from './useAppContext';

interface Permission {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  isRefused: boolean;
  /** Shows the system's prompt if it still can, and resolves with whether access is granted. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => void;
}

/** Reads a permission without asking for it, and again on return from the system's settings. */
export function usePermission(kind: PermissionKind): Permission {
  const { appState, links, permissions } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus>();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const readStatus = () => {
      permissions
        .getStatus(kind)
        .then(setStatus, (error: unknown) => logError('Reading a permission', error));
    };
    readStatus();
    return appState.subscribe(readStatus);
  }, [appState, isFocused, kind, permissions]);

  return {
    status,
    isRefused: status === 'denied' || status === 'blocked',
    async requestPermission() {
      const result = await permissions.requestPermission(kind);
      setStatus(result);
      return result === 'granted';
    },
    openSettings() {
      links.openSettings().catch((error: unknown) => logError('Opening the settings', error));
    },
  };
}
