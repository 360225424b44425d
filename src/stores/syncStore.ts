import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncAttempt } from '../domain/syncBadge';

export interface SyncStatus extends SyncAttempt {
  isSyncing: boolean;
}

export type SyncStore = StoreApi<SyncStatus>;

export function createSyncStore(): SyncStore {
  return createStore<SyncStatus>(() => ({
    connection: 'unknown',
    isSyncing: false,
    progress: null,
  }));
}
