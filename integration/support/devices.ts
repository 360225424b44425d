import { getTestServer, type Login } from '../../dev/testServer';
import { nativeTransport } from '../../src/adapters/native/transport';
import { TestDevice, type TestDeviceOptions } from '../../src/test/TestDevice';
import { waitUntil } from '../../src/test/waitUntil';

type Options = Partial<TestDeviceOptions>;

/** Returns a signed-out device that uses the real server. */
export function createDevice(options?: Options): TestDevice {
  return new TestDevice({
    transport: nativeTransport,
    apiBaseUrl: getTestServer().url,
    ...options,
  });
}

/** Returns a device that has signed in as `login`, with a session of its own, and has synced once. */
export async function signInDevice(login: Login, options?: Options): Promise<TestDevice> {
  const device = createDevice(options);
  await signInAndSynchronize(device, login);
  return device;
}

/** Like `signInDevice`, but shares the session of `login.tokens`, which avoids a password hash. */
export async function startDevice(login: Login, options?: Options): Promise<TestDevice> {
  const device = createDevice(options);
  await device.sessionService.startSession(login.tokens);
  await device.synchronize();
  return device;
}

export async function signInAndSynchronize(device: TestDevice, login: Login): Promise<void> {
  await device.sessionService.signIn(login.email, login.password);
  await device.synchronize();
}

export async function synchronizeInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) expect(await device.synchronize()).toBe(true);
}

/** Ensures that the server's next timestamp is later than every unsent write of `device`. */
export async function waitUntilWritesArePast(device: TestDevice): Promise<void> {
  const timesMs = (await device.listOutbox()).map(entry => Date.parse(entry.clientTime));
  await waitUntil(() => expect(Date.now()).toBeGreaterThan(Math.max(...timesMs)));
}
