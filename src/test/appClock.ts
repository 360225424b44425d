import type { TestDevice } from './TestDevice';

/** Moves the device's clock to `time`, as if the member returned to the app then. */
export function resumeAppAt(device: TestDevice, time: string): void {
  device.adapters.clock.setTime(time);
  device.adapters.appState.setStatus('active');
}
