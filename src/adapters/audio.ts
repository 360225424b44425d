export interface RecordingStatus {
  /** The system pauses a recording during a call or in the background, and ends it on an error. */
  state: 'recording' | 'paused' | 'ended';
  /** Excludes pauses, and can be 0 once the recording has ended. */
  durationMs: number;
  /** From -160 (silence) to 0. */
  levelDb: number;
}

export interface Recording {
  /** The `Files` path of the output. What it holds is playable even if the app is killed. */
  path: string;
  /** Starts or resumes. */
  record: () => void;
  /** Also keeps the system from resuming a recording that it has paused. */
  pause: () => void;
  getStatus: () => RecordingStatus;
  /** Releases the microphone. No method may be called afterwards. */
  stop: () => Promise<void>;
}

export interface SoundStatus {
  state: 'loading' | 'paused' | 'playing' | 'ended' | 'failed';
  positionMs: number;
}

export interface Sound {
  /** Must not be called while the state is `loading`. */
  play: () => void;
  pause: () => void;
  /** No method may be called afterwards. */
  release: () => void;
  subscribe: (listener: (status: SoundStatus) => void) => void;
}

export interface Audio {
  /** Rejects without the microphone permission. */
  prepareRecording: () => Promise<Recording>;
  /** Routes sound to the loudspeaker, also in silent mode. It ends a running recording on iOS. */
  preparePlayback: () => Promise<void>;
  loadSound: (uri: string) => Sound;
}
