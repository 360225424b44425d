import { getTestServer, type Login } from '../../dev/testServer';
import { nativeTransport } from '../../src/adapters/native/transport';
import { TestDevice, type TestDeviceOptions } from '../../src/test/TestDevice';

/** Returns a device that has signed in to the real server as `login`, and has synced once. */
export async function signInDevice(
  login: Login,
  options?: Partial<TestDeviceOptions>,
): Promise<TestDevice> {
  const device = new TestDevice({
    transport: nativeTransport,
    apiBaseUrl: getTestServer().url,
    ...options,
  });
  await device.sessionService.signIn(login.email, login.password);
  await device.synchronize();
  return device;
}
