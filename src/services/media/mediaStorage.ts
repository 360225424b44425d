import { Mutex } from 'async-mutex';
import { MissingRowError } from '../../db/action';
import {
  findMediaFile,
  listMediaFileNames,
  type MediaReference,
} from '../../db/queries/mediaFiles';
import { saveDownload } from '../../db/repositories/mediaFiles';
import type { ServiceContext } from '../serviceContext';
import { downloadMedia } from './transfer';

/** One member's media directory. A file in it is kept for as long as it has a `mediaFiles` row. */
export class MediaStorage {
  /** Keeps `deleteOrphanedFiles` from seeing a new file before its row. */
  private readonly mutex = new Mutex();
  private isStopped = false;

  constructor(private readonly context: ServiceContext) {}

  private get directoryPath(): string {
    return `media/${this.context.memberId}`;
  }

  getPath(fileName: string): string {
    return `${this.directoryPath}/${fileName}`;
  }

  getUri(fileName: string): string {
    return this.context.adapters.files.getUri(this.getPath(fileName));
  }

  hasContent(fileName: string): boolean {
    return Boolean(this.context.adapters.files.findSize(this.getPath(fileName)));
  }

  async findLocalUri(reference: MediaReference): Promise<string | null> {
    const file = await this.context.database.read(db => findMediaFile(db, reference));
    return file && this.hasContent(file.fileName) ? this.getUri(file.fileName) : null;
  }

  /** Returns the URI of a file, which is first downloaded and kept if this device lacks it. */
  async loadFile(reference: MediaReference): Promise<string> {
    const { adapters, database } = this.context;
    const localUri = await this.findLocalUri(reference);
    if (localUri) return localUri;
    if (!reference.mediaKey) throw new MissingRowError(`file ${reference.id} has no mediaKey`);

    const { content, extension } = await downloadMedia(this.context, reference.mediaKey);
    const fileName = `${adapters.device.generateId()}.${extension}`;
    await this.addFile(fileName, content, () =>
      database.write(db => saveDownload(db, reference, fileName)),
    );
    return this.getUri(fileName);
  }

  /** Writes the file before its row, so that a row never names a partial file. */
  addFile(fileName: string, content: Uint8Array, writeRow: () => Promise<void>): Promise<void> {
    const { files } = this.context.adapters;
    return this.mutex.runExclusive(async () => {
      if (this.isStopped) throw new Error('the media storage has been stopped');
      try {
        await files.writeFile(this.getPath(fileName), content);
        await writeRow();
      } catch (error) {
        files.deleteFile(this.getPath(fileName));
        throw error;
      }
    });
  }

  deleteOrphanedFiles(): Promise<void> {
    const { adapters, database } = this.context;
    return this.mutex.runExclusive(async () => {
      const storedNames = adapters.files.listFileNames(this.directoryPath);
      if (storedNames.length === 0) return;
      const usedNames = new Set(await database.read(listMediaFileNames));
      for (const fileName of storedNames) {
        if (!usedNames.has(fileName)) adapters.files.deleteFile(this.getPath(fileName));
      }
    });
  }

  /** Refuses further files, so that a late download cannot outlast a sign-out. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.mutex.runExclusive(() => undefined);
  }
}
