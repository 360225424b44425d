import { Semaphore } from 'async-mutex';
import { addPhoto } from '../../db/repositories/photos';
import { defineStoredValue } from '../../db/storedValues';
import type { Unsubscribe } from '../../utils/emitter';
import { logError } from '../../utils/logError';
import type { ServiceContext } from '../serviceContext';
import type { MediaStorage } from './mediaStorage';
import type { UploadQueue } from './uploadQueue';

const MAX_DIMENSION = 1024;
const SIZE_LIMIT_BYTES = 500_000;
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];
const MAX_CONCURRENT_DOWNLOADS = 3;

/** The person for whom the photo library is open. */
const pickerPersonId = defineStoredValue<string>('pickerPersonId');

export class PhotoService {
  private readonly downloadSemaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  private recovery = Promise.resolve();
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly storage: MediaStorage,
    private readonly uploads: UploadQueue,
  ) {}

  start(): void {
    this.scheduleRecovery();
    // While the photo library is open, Android can destroy the activity and keep the process.
    this.unsubscribe = this.context.adapters.appState.subscribe(status => {
      if (status === 'active') this.scheduleRecovery();
    });
  }

  async stop(): Promise<void> {
    this.unsubscribe?.();
    await this.recovery;
  }

  /** Returns the URI of a photo. Aborting `signal` cancels a download that has not started. */
  async loadPhoto(personId: string, photoKey: string, signal?: AbortSignal): Promise<string> {
    const reference = { id: photoKey, kind: 'photo', personId, mediaKey: photoKey } as const;
    return (
      (await this.storage.findLocalUri(reference)) ??
      this.downloadSemaphore.runExclusive(() => {
        if (signal?.aborted) throw new Error(`the download of ${photoKey} was cancelled`);
        return this.storage.loadFile(reference);
      })
    );
  }

  /** Opens the photo library, saves the member's choice, and returns whether they made one. */
  async pickPhoto(personId: string): Promise<boolean> {
    const { adapters, database } = this.context;
    await database.write(db => pickerPersonId.set(db, personId));
    return this.savePickerResult(personId, await adapters.images.pickImage());
  }

  /** Makes the temporary image `uri` the person's photo. */
  async savePhoto(personId: string, uri: string): Promise<void> {
    const { device, images } = this.context.adapters;
    const id = device.generateId();
    const fileName = `${id}.jpg`;
    const content = await this.compressPhoto(uri).finally(images.deleteTemporaryImages);
    await this.storage.addFile(fileName, content, () =>
      addPhoto(this.context, { id, personId, fileName }),
    );
    void this.uploads.uploadDueFiles();
  }

  private scheduleRecovery(): void {
    this.recovery = this.recovery
      .then(() => this.recoverPickedPhoto())
      .catch((error: unknown) => logError('Recovering a picked photo', error));
  }

  private async recoverPickedPhoto(): Promise<void> {
    const { adapters, database } = this.context;
    const personId = await database.read(pickerPersonId.get);
    if (!personId) return;
    const uri = await adapters.images.recoverPickedImage();
    // `pickerPersonId` is otherwise kept, because the result can arrive after the `active` event.
    if (uri !== null) await this.savePickerResult(personId, uri);
  }

  private async savePickerResult(personId: string, uri: string | null): Promise<boolean> {
    await this.context.database.write(pickerPersonId.clear);
    if (uri !== null) await this.savePhoto(personId, uri);
    return uri !== null;
  }

  private async compressPhoto(uri: string): Promise<Uint8Array> {
    for (const quality of JPEG_QUALITIES) {
      const options = { maxDimension: MAX_DIMENSION, quality };
      const content = await this.context.adapters.images.compressImage(uri, options);
      if (content.length < SIZE_LIMIT_BYTES) return content;
    }
    throw new Error(`the compressed photo must be < ${SIZE_LIMIT_BYTES} bytes`);
  }
}
