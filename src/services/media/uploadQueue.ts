import { Mutex } from 'async-mutex';
import { uploadsQuery, type MediaFile, type Upload } from '../../db/queries/mediaFiles';
import {
  completeUpload,
  requeueFailedUpload,
  updateMediaFile,
} from '../../db/repositories/mediaFiles';
import { discardUpload } from '../../db/repositories/uploads';
import type { Unsubscribe } from '../../utils/emitter';
import { logError } from '../../utils/logError';
import { createSingleFlight } from '../../utils/singleFlight';
import { NetworkError } from '../api/errors';
import type { DeviceServiceContext } from '../serviceContext';
import type { MediaStorage } from './mediaStorage';
import { recoverDraft } from './recordingDrafts';
import { uploadMedia } from './transfer';
import { buildFailure, getDueTimeMs, MAX_RETRY_DELAY_MS } from './uploadSchedule';

/** Uploads files one at a time, each after its row. Sync cycles never wait for it. */
export class UploadQueue {
  private readonly mutex = new Mutex();
  private readonly stopController = new AbortController();
  private subscriptions: Unsubscribe[] = [];
  private mayHaveUploads = true;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves once no upload is due, or the server is out of reach. It never rejects. */
  readonly uploadDueFiles = createSingleFlight(
    () =>
      this.drainQueue().catch((error: unknown) => {
        this.mayHaveUploads = true;
        logError('Uploading', error);
      }),
    this.mutex,
  );

  constructor(
    private readonly context: DeviceServiceContext,
    private readonly storage: MediaStorage,
  ) {}

  start(): void {
    this.mutex
      .runExclusive(() => this.recoverUploads())
      .catch((error: unknown) => logError('Recovering uploads', error));
    this.subscriptions = [
      this.context.database.subscribe(tableNames => {
        this.mayHaveUploads ||= tableNames.has('mediaFiles');
      }),
      // A cycle follows every save and every reconnection.
      this.context.sync.subscribeToCycles(isComplete => {
        if (isComplete && this.mayHaveUploads) void this.uploadDueFiles();
      }),
    ];
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.stopController.abort();
    await this.mutex.runExclusive(() => clearTimeout(this.timer));
  }

  /** Makes `upload` due now, and sends the rejected mutations that it depends on again. */
  async retryUpload(upload: Upload): Promise<void> {
    await recoverDraft(this.context, this.storage, upload);
    await this.context.database.write(db => requeueFailedUpload(db, upload.id));
    await this.context.sync.retryActions(upload.dependencies.map(({ actionId }) => actionId));
    void this.uploadDueFiles();
  }

  async discardUpload(id: string): Promise<void> {
    await discardUpload(this.context, id);
    await this.storage.deleteOrphanedFiles();
  }

  shareUpload({ fileName }: Upload): Promise<void> {
    return this.context.adapters.files.shareFile(this.storage.getPath(fileName));
  }

  /** Resumes the recordings and uploads that were in progress when the app last ended. */
  private async recoverUploads(): Promise<void> {
    for (const upload of await this.listUploads()) {
      if (upload.uploadState === 'uploading')
        await this.updateUpload(upload, { uploadState: 'local' });
      await recoverDraft(this.context, this.storage, upload);
    }
  }

  private async drainQueue(): Promise<void> {
    clearTimeout(this.timer);
    while (!this.stopController.signal.aborted) {
      this.mayHaveUploads = false;
      const uploads = await this.listUploads();
      this.mayHaveUploads ||= uploads.length > 0;
      const nowMs = this.context.adapters.clock.now().getTime();
      const upload = uploads.find(candidate => getDueTimeMs(candidate) <= nowMs);
      if (!upload) return this.scheduleRun(Math.min(...uploads.map(getDueTimeMs)) - nowMs);
      if ((await this.attemptUpload(upload)) === 'offline') return;
    }
  }

  private scheduleRun(delayMs: number): void {
    if (delayMs === Infinity) return;
    const timeoutMs = Math.min(delayMs, MAX_RETRY_DELAY_MS);
    this.timer = setTimeout(() => void this.uploadDueFiles(), timeoutMs);
  }

  private async attemptUpload(upload: Upload): Promise<'uploaded' | 'failed' | 'offline'> {
    const { context, storage } = this;
    const { signal } = this.stopController;
    if (!storage.hasContent(upload.fileName)) {
      await this.updateUpload(upload, {
        uploadState: 'failed',
        nextAttemptAt: null,
        errorCode: 'missing_file',
      });
      return 'failed';
    }

    await this.updateUpload(upload, { uploadState: 'uploading' });
    try {
      const mediaKey = await uploadMedia(context, upload, storage.getPath(upload.fileName), signal);
      await completeUpload(context, upload.id, mediaKey);
      return 'uploaded';
    } catch (error) {
      // If a sync cycle fails too, the phone is offline and the attempt does not count.
      if (
        signal.aborted ||
        (error instanceof NetworkError && !(await context.sync.synchronize()))
      ) {
        await this.updateUpload(upload, { uploadState: 'local' });
        return 'offline';
      }
      await this.updateUpload(upload, buildFailure(upload, error, context.adapters.clock.now()));
      return 'failed';
    }
  }

  private listUploads(): Promise<Upload[]> {
    return this.context.database.runQuery(uploadsQuery, undefined);
  }

  private updateUpload({ id }: Upload, values: Partial<MediaFile>): Promise<void> {
    return this.context.database.write(db => updateMediaFile(db, id, values));
  }
}
