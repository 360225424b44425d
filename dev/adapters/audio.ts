import type {
  Audio,
  Recording,
  RecordingStatus,
  Sound,
  SoundStatus,
} from '../../src/adapters/audio';
import type { Clock } from '../../src/adapters/clock';
import type { Files } from '../../src/adapters/files';
import { createEmitter } from '../../src/utils/emitter';
import { readFileUri } from './files';
import type { FakePermissions } from './permissions';
import { buildWav, findWavDurationMs, getAmplitude } from './sampleMedia';

/** Android writes nothing for a shorter recording. */
const MIN_RECORDING_MS = 500;
const STATUS_INTERVAL_MS = 50;

/** The state that a recorder and a player share: a position that advances on the fake clock. */
abstract class FakeAudioObject {
  isReleased = false;
  private isPausedBySystem = false;
  private elapsedMs = 0;
  private resumedAtMs: number | null = null;

  constructor(private readonly clock: Clock) {}

  get isRunning(): boolean {
    return this.resumedAtMs !== null;
  }

  protected get positionMs(): number {
    const nowMs = this.clock.now().getTime();
    return this.elapsedMs + nowMs - (this.resumedAtMs ?? nowMs);
  }

  pause(): void {
    this.setRunning(false);
  }

  /** Pauses as the system does for a call. */
  beginInterruption(): void {
    const wasRunning = this.isRunning;
    this.pause();
    this.isPausedBySystem = wasRunning;
  }

  /** Resumes, unless the app has called `pause` since the interruption began. */
  endInterruption(): void {
    if (this.isPausedBySystem) this.setRunning(true);
  }

  protected setRunning(isRunning: boolean): void {
    this.assertNotReleased();
    this.isPausedBySystem = false;
    this.elapsedMs = this.positionMs;
    this.resumedAtMs = isRunning ? this.clock.now().getTime() : null;
  }

  protected assertNotReleased(): void {
    if (this.isReleased) throw new Error('the native object has been released');
  }
}

class FakeRecording extends FakeAudioObject implements Recording {
  readonly path = `Audio/recording-${crypto.randomUUID()}.wav`;
  private hasFailed = false;

  constructor(
    clock: Clock,
    private readonly files: Files,
  ) {
    super(clock);
  }

  record(): void {
    if (this.isRunning) throw new Error('the recorder is already recording');
    this.setRunning(true);
  }

  override pause(): void {
    super.pause();
    const content = this.positionMs < MIN_RECORDING_MS ? null : buildWav(this.positionMs);
    void this.files.writeFile(this.path, content ?? new Uint8Array());
  }

  /** Ends the recording as an encoder error does. */
  fail(): void {
    this.pause();
    this.hasFailed = true;
  }

  getStatus(): RecordingStatus {
    this.assertNotReleased();
    if (this.hasFailed) return { state: 'ended', durationMs: 0, levelDb: -160 };
    return {
      state: this.isRunning ? 'recording' : 'paused',
      durationMs: this.positionMs,
      levelDb: 20 * Math.log10(getAmplitude(this.positionMs)),
    };
  }

  async stop(): Promise<void> {
    this.pause();
    this.isReleased = true;
  }
}

class FakeSound extends FakeAudioObject implements Sound {
  private readonly statuses = createEmitter<SoundStatus>();
  private readonly timer = setInterval(() => this.emitStatus(), STATUS_INTERVAL_MS);
  private readonly durationMs: number | null;
  /** Makes the sound audible in the preview. */
  private readonly element: HTMLAudioElement | null;
  private isLoaded = false;

  readonly subscribe = this.statuses.subscribe;

  constructor(clock: Clock, uri: string) {
    super(clock);
    this.durationMs = findWavDurationMs(readFileUri(uri));
    const wavUri = uri.replace('application/octet-stream', 'audio/wav');
    this.element = 'Audio' in globalThis ? new globalThis.Audio(wavUri) : null;
  }

  play(): void {
    if (!this.isLoaded) throw new Error('the sound has not loaded');
    this.setRunning(true);
    // A browser rejects this call when `pause` follows it closely.
    this.element?.play().catch(() => undefined);
  }

  override pause(): void {
    super.pause();
    this.element?.pause();
  }

  release(): void {
    this.pause();
    this.isReleased = true;
    clearInterval(this.timer);
  }

  private emitStatus(): void {
    this.isLoaded = true;
    this.statuses.emit({ state: this.getState(), positionMs: this.positionMs });
  }

  private getState(): SoundStatus['state'] {
    if (this.durationMs === null) return 'failed';
    if (this.positionMs >= this.durationMs) return 'ended';
    return this.isRunning ? 'playing' : 'paused';
  }
}

export interface FakeAudio extends Audio {
  recordings: FakeRecording[];
  sounds: FakeSound[];
}

export function createFakeAudio(
  clock: Clock,
  files: Files,
  permissions: FakePermissions,
): FakeAudio {
  const recordings: FakeRecording[] = [];
  const sounds: FakeSound[] = [];
  return {
    recordings,
    sounds,
    async prepareRecording() {
      permissions.assertGranted('microphone');
      const recording = new FakeRecording(clock, files);
      recordings.push(recording);
      await files.writeFile(recording.path, new Uint8Array());
      return recording;
    },
    async preparePlayback() {
      for (const recording of recordings) if (recording.isRunning) recording.fail();
    },
    loadSound(uri) {
      const sound = new FakeSound(clock, uri);
      sounds.push(sound);
      return sound;
    },
  };
}
