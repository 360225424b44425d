import { useSyncStatus } from '../../hooks/useSyncStatus';

export function useIsOffline(): boolean {
  return useSyncStatus('connection') === 'offline';
}
