import type { Unsubscribe } from '../utils/emitter';

/** `inactive` covers system dialogs and the task switcher on iOS. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus: () => AppStatus;
  subscribe: (listener: (status: AppStatus) => void) => Unsubscribe;
}
