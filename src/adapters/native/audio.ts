import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  setAudioModeAsync,
  type AudioStatus,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Audio, Recording, Sound, SoundStatus } from '../audio';

const SILENCE_DB = -160;

// AAC in ADTS frames is playable up to any point, whereas an .m4a file needs its closing index.
const RECORDING_OPTIONS = {
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  directory: 'document',
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios'
    ? RecordingPresets.HIGH_QUALITY.ios
    : { outputFormat: 'aac_adts', audioEncoder: 'aac' }),
} as const;

// iOS resets every field that is omitted.
function setAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

async function prepareRecording(): Promise<Recording> {
  await setAudioMode(true);
  // `useAudioRecorder` would release the recorder with its screen, without stopping it.
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  let hasEnded = false;
  recorder.addListener('recordingStatusUpdate', status => {
    hasEnded ||= status.isFinished;
  });
  await recorder.prepareToRecordAsync().catch((error: unknown) => {
    recorder.release();
    throw error;
  });

  const file = new File(String(recorder.uri));
  return {
    path: `${file.parentDirectory.name}/${file.name}`,
    record: () => recorder.record(),
    pause: () => recorder.pause(),
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      const activeState = isRecording ? 'recording' : 'paused';
      return {
        state: hasEnded ? 'ended' : activeState,
        durationMs: durationMillis,
        levelDb: metering,
      };
    },
    stop: () => recorder.stop().finally(() => recorder.release()),
  };
}

function parseSoundState(status: AudioStatus): SoundStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'ended';
  if (!status.isLoaded) return 'loading';
  return status.playing ? 'playing' : 'paused';
}

function loadSound(uri: string): Sound {
  const player = createAudioPlayer({ uri }, { updateInterval: 200 });
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    release() {
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.remove();
      player.release();
    },
    subscribe(listener) {
      player.addListener('playbackStatusUpdate', status =>
        listener({ state: parseSoundState(status), positionMs: status.currentTime * 1000 }),
      );
    },
  };
}

export const nativeAudio: Audio = {
  prepareRecording,
  preparePlayback: () => setAudioMode(false),
  loadSound,
};
