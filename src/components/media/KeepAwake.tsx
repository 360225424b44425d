import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted, because locking it would pause the audio. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
