import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Recording, RecordingStatus } from '../../adapters/audio';
import { deleteMediaFile, updateMediaFile } from '../../db/repositories/mediaFiles';
import { addRecordingDraft, addVoiceNote, type DraftFile } from '../../db/repositories/voiceNotes';
import { MAX_RECORDING_MS } from '../../domain/recordingDuration';
import type { Unsubscribe } from '../../utils/emitter';
import { logError } from '../../utils/logError';
import type { ServiceContext } from '../serviceContext';
import type { MediaStorage } from './mediaStorage';
import { storeRecordedFile } from './recordingDrafts';

export const LEVEL_COUNT = 36;
const POLL_INTERVAL_MS = 100;
/** A recording that is recovered after a crash shows a duration that is short by at most this. */
const CHECKPOINT_INTERVAL_MS = 5_000;
/** The level of a quiet room, which the meter shows as zero. */
const NOISE_FLOOR_DB = -50;

interface RecorderState {
  phase: 'idle' | 'recording' | 'paused' | 'stopped';
  /** The id of the file, and of the voice note that it will become. */
  draftId: string | null;
  durationMs: number;
  /** The latest input levels, oldest first, each from 0 to 1. */
  levels: number[];
  caption: string;
  /** Why the recorder left the phase that the member chose. */
  notice: 'interrupted' | 'limitReached' | 'endedEarly' | 'tooShort' | null;
}

const IDLE_STATE: RecorderState = {
  phase: 'idle',
  draftId: null,
  durationMs: 0,
  levels: [],
  caption: '',
  notice: null,
};

/** Records one voice note at a time. The recording is a stored draft from its first moment. */
export class VoiceRecorder {
  readonly store = createStore<RecorderState>(() => IDLE_STATE);
  /** Orders the commands, so that a double tap or a tap during a stop finds a settled phase. */
  private readonly mutex = new Mutex();
  private recording: Recording | null = null;
  private file: DraftFile | null = null;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly storage: MediaStorage,
  ) {}

  start(): void {
    this.unsubscribe = this.context.adapters.appState.subscribe(status => {
      if (status === 'background') void this.runUnattended(() => this.pauseDraft('interrupted'));
    });
  }

  /** Releases the microphone. An unsaved recording becomes a voice note at the next start. */
  stop(): Promise<void> {
    this.unsubscribe?.();
    return this.runUnattended(() => this.finishDraft(null).finally(() => this.resetState()));
  }

  /** Starts a recording about `personId`, or resumes the paused one. */
  startRecording(personId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { phase } = this.store.getState();
      if (phase === 'recording' || phase === 'stopped') return;
      const recording = this.recording ?? (await this.prepareDraft(personId));
      recording.record();
      this.store.setState({ phase: 'recording', notice: null });
      this.pollTimer = setInterval(
        () => void this.runUnattended(() => this.pollStatus()),
        POLL_INTERVAL_MS,
      );
    });
  }

  pauseRecording(): Promise<void> {
    return this.mutex.runExclusive(() => this.pauseDraft(null));
  }

  stopRecording(): Promise<void> {
    return this.mutex.runExclusive(() => this.finishDraft(null));
  }

  setCaption(caption: string): void {
    this.store.setState({ caption });
  }

  /** Stops and saves the recording, and returns whether there was one. A failure keeps it open. */
  saveRecording(): Promise<boolean> {
    return this.mutex.runExclusive(() => this.saveDraft());
  }

  /** Like `saveRecording`, but a failure frees the recorder and leaves the draft in the queue. */
  closeRecording(): Promise<boolean> {
    return this.mutex.runExclusive(() => this.saveDraft().finally(() => this.resetState()));
  }

  discardRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.finishDraft(null);
      await this.deleteDraft();
    });
  }

  private async prepareDraft(personId: string): Promise<Recording> {
    const { audio, files } = this.context.adapters;
    const recording = await audio.prepareRecording();
    try {
      this.file = await addRecordingDraft(this.context, personId, recording.path);
    } catch (error) {
      await recording.stop();
      files.deleteFile(recording.path);
      throw error;
    }
    this.recording = recording;
    this.store.setState({ draftId: this.file.id });
    return recording;
  }

  private async pollStatus(): Promise<void> {
    if (!this.recording || !this.file || this.store.getState().phase !== 'recording') return;
    const state = this.readStatus(this.recording);
    const { durationMs } = this.store.getState();
    if (durationMs === MAX_RECORDING_MS) return this.finishDraft('limitReached');
    if (state === 'ended') return this.finishDraft('endedEarly');
    if (state === 'paused') return this.pauseDraft('interrupted');
    if (durationMs - this.file.draft.durationMs >= CHECKPOINT_INTERVAL_MS) {
      await this.writeCheckpoint();
    }
  }

  /** Copies the duration and the level into the store, and returns the recording's state. */
  private readStatus(recording: Recording): RecordingStatus['state'] {
    const status = recording.getStatus();
    const level = Math.min(1, Math.max(0, 1 - status.levelDb / NOISE_FLOOR_DB));
    this.store.setState(({ durationMs, levels }) => ({
      durationMs: Math.min(MAX_RECORDING_MS, Math.max(durationMs, status.durationMs)),
      levels: [...levels, level].slice(-LEVEL_COUNT),
    }));
    return status.state;
  }

  private async pauseDraft(notice: RecorderState['notice']): Promise<void> {
    if (this.recording && this.store.getState().phase === 'recording') {
      this.recording.pause();
      clearInterval(this.pollTimer);
      this.readStatus(this.recording);
      this.store.setState({ phase: 'paused', notice });
    }
    await this.writeCheckpoint();
  }

  private async finishDraft(notice: RecorderState['notice']): Promise<void> {
    const { recording, file } = this;
    if (!file) return;
    if (recording) {
      clearInterval(this.pollTimer);
      this.readStatus(recording);
      this.recording = null;
      // The frames written so far are playable even if the recorder fails to stop.
      await recording.stop().catch((error: unknown) => logError('Stopping the recorder', error));
      this.store.setState({ phase: 'stopped', notice });
    }
    await storeRecordedFile(this.context, this.storage, file);
    if (this.storage.hasContent(file.fileName)) return this.writeCheckpoint();
    await this.deleteDraft();
    this.store.setState({ notice: 'tooShort' });
  }

  private async saveDraft(): Promise<boolean> {
    await this.finishDraft(null);
    if (!this.file) return false;
    await addVoiceNote(this.context, this.file);
    this.resetState();
    return true;
  }

  /** A failure is only logged, because it must neither end the recording nor prevent its save. */
  private async writeCheckpoint(): Promise<void> {
    const { file } = this;
    if (!file) return;
    const { durationMs, caption } = this.store.getState();
    file.draft = { ...file.draft, durationMs, caption };
    await this.context.database
      .write(db => updateMediaFile(db, file.id, { draft: file.draft }))
      .catch((error: unknown) => logError('Updating the draft', error));
  }

  private async deleteDraft(): Promise<void> {
    const { file } = this;
    if (file) {
      await this.context.database.write(db => deleteMediaFile(db, file.id));
      this.context.adapters.files.deleteFile(this.storage.getPath(file.fileName));
    }
    this.resetState();
  }

  private resetState(): void {
    this.file = null;
    this.store.setState(IDLE_STATE);
  }

  /** Runs a command whose failure has no caller to report it. */
  private runUnattended(command: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(command).catch((error: unknown) => logError('Recording', error));
  }
}
