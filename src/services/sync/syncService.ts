import { Mutex } from 'async-mutex';
import { commitAction } from '../../db/action';
import type { Db } from '../../db/database';
import {
  deleteRejectedAction,
  findNewestPendingTime,
  requeueRejectedActions,
} from '../../db/outbox';
import { writeUploadDiscards } from '../../db/repositories/uploads';
import { getSyncState } from '../../db/syncState';
import type { Connection } from '../../domain/syncBadge';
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
  private announcedCursor: string | undefined;
  private isStopped = false;
  private mayLogHoldDeletedRows = true;

  /** Calls the listener after each cycle, with whether it completed. */
  readonly subscribeToCycles = this.cycleResults.subscribe;

  /** Runs a cycle, and resolves with whether it completed. It never rejects. */
  readonly synchronize = createSingleFlight(() => this.runCycle(), this.mutex);

  private readonly checkIfBehind = createSingleFlight(() => this.runCycleIfBehind(), this.mutex);

  constructor(private readonly context: ServiceContext) {
    context.database.subscribe(tableNames => {
      this.mayLogHoldDeletedRows ||= [...tableNames].some(name => name !== 'syncState');
    });
  }

  /**
   * Waits for the current cycle, and runs another only if a mutation is still pending or the device
   * has not reached `serverCursor`. It never rejects.
   */
  synchronizeIfBehind(serverCursor?: string): Promise<void> {
    this.announcedCursor = serverCursor ?? this.announcedCursor;
    return this.checkIfBehind().catch((error: unknown) =>
      logError('Reading the sync state', error),
    );
  }

  /** Sends rejected actions again, by default all. Their rows return with the pull if accepted. */
  async retryActions(actionIds?: string[]): Promise<void> {
    await this.writeBetweenCycles(db => requeueRejectedActions(db, actionIds));
    await this.synchronize();
  }

  /** Deletes the rejected mutations of an action, and gives up its file. */
  async discardAction(actionId: string): Promise<void> {
    await commitAction(this.context, async action => {
      await writeUploadDiscards(action, upload => upload.actionId === actionId);
      await deleteRejectedAction(action.db, actionId);
    });
    await this.context.database.truncateLog();
  }

  /** Runs a transaction that must not overlap a push or a pull. */
  writeBetweenCycles(operation: (db: Db) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => this.context.database.write(operation));
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.mutex.runExclusive(() => undefined);
  }

  private async runCycleIfBehind(): Promise<void> {
    if (this.isStopped) return;
    const { announcedCursor } = this;
    this.announcedCursor = undefined;
    const isBehind = await this.context.database.read(async db => {
      if (await findNewestPendingTime(db)) return true;
      return announcedCursor !== undefined && announcedCursor !== (await getSyncState(db)).cursor;
    });
    if (isBehind) await this.runCycle();
  }

  private async runCycle(): Promise<boolean> {
    if (this.isStopped) return false;
    this.store.setState({ isSyncing: true });
    const connection = await this.pushAndPull().then((): Connection => 'online', classifyFailure);
    this.store.setState({ isSyncing: false, connection });
    this.cycleResults.emit(connection === 'online');
    return connection === 'online';
  }

  private async pushAndPull(): Promise<void> {
    try {
      await pushMutations(this.context);
      const { cursor } = await this.context.database.read(getSyncState);
      await pullChanges(this.context, cursor, progress =>
        this.store.setState({ connection: 'online', progress }),
      );
      this.store.setState({ progress: null });
    } finally {
      // Either step can have deleted the rows of a removal, a retraction or an erasure.
      await this.truncateLogAfterWrites();
    }
  }

  private async truncateLogAfterWrites(): Promise<void> {
    if (!this.mayLogHoldDeletedRows) return;
    this.mayLogHoldDeletedRows = false;
    await this.context.database.truncateLog();
  }
}

function classifyFailure(error: unknown): Connection {
  if (error instanceof NetworkError) return 'offline';
  if (!(error instanceof ApiError)) logError('Sync', error);
  return 'failing';
}
