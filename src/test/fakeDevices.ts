import { FAKE_TOKENS, FakeBackend, type FakeBackendOptions } from './FakeBackend';
import { TestDevice, type TestDeviceOptions } from './TestDevice';

type Options = FakeBackendOptions & Pick<TestDeviceOptions, 'syncsAutomatically'>;

export interface DeviceAndBackend {
  device: TestDevice;
  backend: FakeBackend;
}

export function createSignedOutDevice(options: Options = {}): DeviceAndBackend {
  const backend = new FakeBackend(options);
  const device = new TestDevice({
    ...options,
    transport: backend.transport,
    apiBaseUrl: 'https://api.test',
  });
  return { device, backend };
}

/** Returns a device that is signed in to a new fake backend and has pulled `options.rows`. */
export async function createSignedInDevice(options: Options = {}): Promise<DeviceAndBackend> {
  const { device, backend } = createSignedOutDevice(options);
  await device.sessionService.startSession(FAKE_TOKENS);
  await device.synchronize();
  return { device, backend };
}
