import { Mutex } from 'async-mutex';
import { deleteUnusedMediaFiles } from '../../db/repositories/mediaFiles';
import type { Unsubscribe } from '../../utils/emitter';
import { logError } from '../../utils/logError';
import type { DeviceService, DeviceServiceContext } from '../serviceContext';
import type { MediaStorage } from './mediaStorage';

const REFERENCING_TABLE_NAMES = ['mediaFiles', 'people', 'voiceNotes'];

/** Deletes unused files after each sync cycle. It reads nothing unless a relevant table changed. */
export class MediaCleanup implements DeviceService {
  private readonly mutex = new Mutex();
  private subscriptions: Unsubscribe[] = [];
  // True at launch, because the app may have been killed between a change and its cleanup.
  private mayHaveUnusedRows = true;
  private mayHaveOrphanedFiles = true;

  constructor(
    private readonly context: DeviceServiceContext,
    private readonly storage: MediaStorage,
  ) {}

  start(): void {
    this.subscriptions = [
      this.context.database.subscribe(tableNames => {
        this.mayHaveUnusedRows ||= REFERENCING_TABLE_NAMES.some(name => tableNames.has(name));
        this.mayHaveOrphanedFiles ||= tableNames.has('mediaFiles');
      }),
      this.context.sync.subscribeToCycles(isComplete => {
        void this.mutex.runExclusive(() => this.cleanUpAfterCycle(isComplete));
      }),
    ];
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await this.waitUntilIdle();
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  async removeOrphans(): Promise<void> {
    const { adapters, database } = this.context;
    await database.write(deleteUnusedMediaFiles);
    await this.storage.deleteOrphanedFiles();
    adapters.images.deleteTemporaryImages();
    await adapters.images.clearMemoryCache();
  }

  private async cleanUpAfterCycle(isComplete: boolean): Promise<void> {
    try {
      // After an incomplete pull, the row of a file may be on a page that has not arrived.
      if (isComplete && this.mayHaveUnusedRows) {
        this.mayHaveUnusedRows = false;
        await this.context.database.write(deleteUnusedMediaFiles);
      }
      if (this.mayHaveOrphanedFiles) {
        this.mayHaveOrphanedFiles = false;
        await this.storage.deleteOrphanedFiles();
      }
    } catch (error) {
      this.mayHaveUnusedRows = true;
      this.mayHaveOrphanedFiles = true;
      logError('Deleting unused media', error);
    }
  }
}
