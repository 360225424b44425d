import type { Adapters } from '../adapters';
import type { LocalDatabase } from '../db/database';
import type { AuthorizedClient } from './api/authorizedClient';
import type { SyncService } from './sync/syncService';

/** What every service of a signed-in member depends on. */
export interface ServiceContext {
  memberId: string;
  adapters: Adapters;
  api: AuthorizedClient;
  database: LocalDatabase;
}

export interface DeviceServiceContext extends ServiceContext {
  sync: SyncService;
}

/** A service that mirrors synced rows outside the database: in files, reminders or events. */
export interface DeviceService {
  start: () => void;
  /** Stops reacting to changes, and resolves once the work in progress has ended. */
  stop: () => Promise<void>;
  /** Called once the church's data is cleared, also after `stop`: removes whatever has no row. */
  removeOrphans: () => Promise<void>;
}
