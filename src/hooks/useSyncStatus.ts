import { useStore } from 'zustand';
import type { SyncStatus } from '../stores/syncStore';
import { useWorkspace } from './useWorkspace';

export function useSyncStatus<Key extends keyof SyncStatus>(key: Key): SyncStatus[Key] {
  return useStore(useWorkspace().sync.store, status => status[key]);
}
