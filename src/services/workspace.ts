import type { Adapters } from '../adapters';
import type { Db, LocalDatabase } from '../db/database';
import { rejectPendingMutations } from '../db/outbox';
import { deleteAllRows } from '../db/rows';
import { updateMembership, updateSyncState } from '../db/syncState';
import type { Unsubscribe } from '../utils/emitter';
import type { AuthorizedClient } from './api/authorizedClient';
import { createDeviceServices, type DeviceServices } from './deviceServices';
import type { DeviceService, ServiceContext } from './serviceContext';
import { SyncService } from './sync/syncService';

export type SyncScheduler = (context: ServiceContext, sync: SyncService) => Unsubscribe;

/** One member's open database, and the services that work on it. */
export class Workspace implements ServiceContext {
  readonly memberId: string;
  readonly adapters: Adapters;
  readonly api: AuthorizedClient;
  readonly database: LocalDatabase;
  readonly sync: SyncService;
  readonly services: DeviceServices;
  private stopScheduler: Unsubscribe | undefined;

  constructor(context: ServiceContext) {
    this.memberId = context.memberId;
    this.adapters = context.adapters;
    this.api = context.api;
    this.database = context.database;
    this.sync = new SyncService(context);
    this.services = createDeviceServices({ ...context, sync: this.sync });
  }

  start(startScheduler: SyncScheduler): void {
    this.adapters.sharing.deleteSharedFiles();
    for (const service of this.listDeviceServices()) service.start();
    this.stopScheduler = startScheduler(this, this.sync);
  }

  /** Ends all network and background work. The database stays open. */
  async stop(): Promise<void> {
    this.stopScheduler?.();
    const services = [this.sync, ...this.listDeviceServices()];
    await Promise.all([this.api.close(), ...services.map(service => service.stop())]);
  }

  /** Clears the church's data, and rejects the pending mutations so that the member sees them. */
  deactivateMembership(): Promise<void> {
    return this.clearChurchData(async db => {
      await rejectPendingMutations(db, 'no_membership');
      await updateMembership(db, { active: false });
    });
  }

  /**
   * Deletes the synced rows, with their files, reminders and calendar events. The outbox and the
   * files that are not yet uploaded remain. `writeMore` joins the same transaction.
   */
  async clearChurchData(writeMore?: (db: Db) => Promise<void>): Promise<void> {
    await this.sync.writeBetweenCycles(async db => {
      await deleteAllRows(db);
      await updateSyncState(db, { cursor: null, lastSyncedAt: null });
      await writeMore?.(db);
    });
    for (const service of this.listDeviceServices()) await service.removeOrphans();
    this.adapters.sharing.deleteSharedFiles();
    await this.database.truncateLog();
  }

  private listDeviceServices(): DeviceService[] {
    return Object.values(this.services);
  }
}
