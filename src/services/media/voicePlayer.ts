import { createStore } from 'zustand/vanilla';
import type { Sound, SoundStatus } from '../../adapters/audio';
import type { VoiceNote } from '../../db/tables';
import type { Unsubscribe } from '../../utils/emitter';
import type { ServiceContext } from '../serviceContext';
import type { MediaStorage } from './mediaStorage';

export type VoiceReference = Pick<VoiceNote, 'id' | 'personId' | 'mediaKey'>;

interface PlayerState {
  voiceNoteId: string | null;
  /** `loading` includes the download. `starting` lasts until the system reports sound. */
  phase: 'idle' | 'loading' | 'starting' | 'playing' | 'paused' | 'failed';
  positionMs: number;
  /** Why the file could not be loaded, in the phase `failed`. */
  error: unknown;
}

export const IDLE_PLAYER_STATE: PlayerState = {
  voiceNoteId: null,
  phase: 'idle',
  positionMs: 0,
  error: null,
};

/** Plays one voice note at a time. */
export class VoicePlayer {
  readonly store = createStore<PlayerState>(() => IDLE_PLAYER_STATE);
  private sound: Sound | null = null;
  /** Changes whenever the sound is unloaded, which makes a load in progress obsolete. */
  private generation = 0;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly storage: MediaStorage,
  ) {}

  start(): void {
    this.unsubscribe = this.context.adapters.appState.subscribe(status => {
      const { voiceNoteId } = this.store.getState();
      if (status === 'background' && voiceNoteId) this.pauseVoiceNote(voiceNoteId);
    });
  }

  stop(): void {
    this.unsubscribe?.();
    this.unloadSound();
  }

  /** Plays from where it was paused, or from the start. A failure is reported in the store. */
  async playVoiceNote(voiceNote: VoiceReference): Promise<void> {
    const { voiceNoteId, positionMs } = this.store.getState();
    if (this.sound && voiceNoteId === voiceNote.id && positionMs > 0) {
      this.store.setState({ phase: 'starting' });
      return this.sound.play();
    }

    this.unloadSound({ voiceNoteId: voiceNote.id, phase: 'loading' });
    const { generation } = this;
    const { audio } = this.context.adapters;
    try {
      await audio.preparePlayback();
      const uri = await this.storage.loadFile({ ...voiceNote, kind: 'voice' });
      if (generation !== this.generation) return;
      const sound = audio.loadSound(uri);
      sound.subscribe(status => this.handleStatus(sound, status));
      this.sound = sound;
      this.store.setState({ phase: 'starting' });
    } catch (error) {
      if (generation === this.generation) this.store.setState({ phase: 'failed', error });
    }
  }

  /** Does nothing unless `voiceNoteId` is the current voice note. Its download continues. */
  pauseVoiceNote(voiceNoteId: string): void {
    if (this.store.getState().voiceNoteId !== voiceNoteId) return;
    if (!this.sound) return this.unloadSound();
    this.sound.pause();
    this.store.setState({ phase: 'paused' });
  }

  private handleStatus(sound: Sound, { state, positionMs }: SoundStatus): void {
    const { phase, voiceNoteId } = this.store.getState();
    if (state === 'loading') return;
    if (state === 'ended') return this.unloadSound();
    if (state === 'failed') return this.unloadSound({ voiceNoteId, phase: 'failed' });
    if (state === 'paused' && phase === 'starting') return sound.play();
    // The system resumes after a call or on return to the app, when others may be listening.
    if (state === 'playing' && phase === 'paused') return sound.pause();
    this.store.setState({ phase: state, positionMs });
  }

  private unloadSound(nextState?: Partial<PlayerState>): void {
    this.generation += 1;
    this.sound?.release();
    this.sound = null;
    this.store.setState({ ...IDLE_PLAYER_STATE, ...nextState });
  }
}
