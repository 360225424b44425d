import type { AppState, AppStatus } from '../../src/adapters/appState';
import { createEmitter } from '../../src/utils/emitter';

export interface FakeAppState extends AppState {
  setStatus: (status: AppStatus) => void;
}

export function createFakeAppState(): FakeAppState {
  const changes = createEmitter<AppStatus>();
  let currentStatus: AppStatus = 'active';
  return {
    getStatus: () => currentStatus,
    subscribe: changes.subscribe,
    setStatus(status) {
      currentStatus = status;
      changes.emit(status);
    },
  };
}
