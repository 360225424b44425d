import { Mutex } from 'async-mutex';
import type { Db } from '../../db/database';
import { requeueRejectedActions } from '../../db/outbox';
import { createSyncStore } from '../../stores/syncStore';
import { createEmitter } from '../../utils/emitter';
import { logError } from '../../utils/logError';
import { createSingleFlight } from '../../utils/singleFlight';
import { ApiError, NetworkError } from '../api/errors';
import type { ServiceContext } from '../serviceContext';
import { pullChanges } from './pull';
import { pushMutations } from './push';

/** Runs sync cycles, one at a time: a push, then a pull. `startSyncScheduler` decides when. */
export class SyncService {
  readonly store = createSyncStore();
  private readonly mutex = new Mutex();
  private readonly cycleResults = createEmitter<boolean>();
  private isStopped = false;

  /** Calls the listener after each cycle, with whether it completed. */
  readonly subscribeToCycles = this.cycleResults.subscribe;

  /** Runs a cycle, and resolves with whether it completed. It never rejects. */
  readonly synchronize = createSingleFlight(() => this.runCycle(), this.mutex);

  constructor(private readonly context: ServiceContext) {}

  /** Sends rejected actions again. Their rows return with the pull, once they are accepted. */
  async retryActions(actionIds: string[]): Promise<void> {
    await this.writeBetweenCycles(db => requeueRejectedActions(db, actionIds));
    await this.synchronize();
  }

  /** Runs a transaction that must not overlap a push or a pull. */
  writeBetweenCycles(operation: (db: Db) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => this.context.database.write(operation));
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.mutex.waitForUnlock();
  }

  private async runCycle(): Promise<boolean> {
    if (this.isStopped) return false;
    this.store.setState({ isSyncing: true });
    try {
      await pushMutations(this.context);
      await pullChanges(this.context, progress =>
        this.store.setState({ connection: 'online', progress }),
      );
      this.store.setState({ isSyncing: false, connection: 'online', progress: null });
    } catch (error) {
      const isOffline = error instanceof NetworkError;
      if (!isOffline && !(error instanceof ApiError)) logError('Sync', error);
      this.store.setState({ isSyncing: false, connection: isOffline ? 'offline' : 'failing' });
    }
    const isComplete = this.store.getState().connection === 'online';
    this.cycleResults.emit(isComplete);
    return isComplete;
  }
}
