import type { DeviceService, DeviceServiceContext } from '../serviceContext';
import { MediaCleanup } from './mediaCleanup';
import { MediaStorage } from './mediaStorage';
import { PhotoService } from './photoService';
import { UploadQueue } from './uploadQueue';
import { VoicePlayer } from './voicePlayer';
import { VoiceRecorder } from './voiceRecorder';

/** One member's photos and voice notes: their capture, files, uploads and playback. */
export class MediaService implements DeviceService {
  readonly storage: MediaStorage;
  readonly cleanup: MediaCleanup;
  readonly uploads: UploadQueue;
  readonly photos: PhotoService;
  readonly recorder: VoiceRecorder;
  readonly player: VoicePlayer;

  constructor(context: DeviceServiceContext) {
    this.storage = new MediaStorage(context);
    this.cleanup = new MediaCleanup(context, this.storage);
    this.uploads = new UploadQueue(context, this.storage);
    this.photos = new PhotoService(context, this.storage, this.uploads);
    this.recorder = new VoiceRecorder(context, this.storage);
    this.player = new VoicePlayer(context, this.storage);
  }

  start(): void {
    for (const part of [this.cleanup, this.uploads, this.photos, this.recorder, this.player]) {
      part.start();
    }
  }

  async stop(): Promise<void> {
    this.player.stop();
    await Promise.all(
      [this.cleanup, this.uploads, this.photos, this.recorder].map(part => part.stop()),
    );
    await this.storage.stop();
  }

  removeOrphans(): Promise<void> {
    return this.cleanup.removeOrphans();
  }
}
