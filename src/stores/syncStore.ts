import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Connection } from '../domain/syncBadge';

export interface SyncStatus {
  /** The outcome of the last sync attempt. */
  connection: Connection;
  isSyncing: boolean;
  /** From 0 to 1 while a pull of several pages is incomplete, and otherwise null. */
  progress: number | null;
}

export type SyncStore = StoreApi<SyncStatus>;

export function createSyncStore(): SyncStore {
  return createStore<SyncStatus>(() => ({
    connection: 'unknown',
    isSyncing: false,
    progress: null,
  }));
}
