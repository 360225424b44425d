import { AppState as NativeAppState } from 'react-native';
import type { AppState, AppStatus } from '../appState';

function parseStatus(status: string | null | undefined): AppStatus {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const nativeAppState: AppState = {
  getStatus: () => parseStatus(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', status =>
      listener(parseStatus(status)),
    );
    return () => subscription.remove();
  },
};
