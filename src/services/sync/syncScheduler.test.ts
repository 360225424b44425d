import { capturePerson } from '../../db/repositories/people';
import { buildPerson } from '../../test/factories';
import { FAKE_TOKENS } from '../../test/FakeBackend';
import { createSignedOutDevice } from '../../test/fakeDevices';
import { PULL_PATH, PUSH_PATH, recordRequestPaths } from '../../test/interceptors';
import { POLL_INTERVAL_MS } from './syncScheduler';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Returns a synced device whose sockets answer each ping, and deliver only what a test sends. */
async function startScheduledDevice() {
  const { device, backend } = createSignedOutDevice({ syncsAutomatically: true });
  const sockets = [];
  backend.transport.openSocket = (_url, handlers) => {
    const send = () => queueMicrotask(() => handlers.onMessage('{"type":"pong"}'));
    sockets.push({ ...handlers, send, close: jest.fn() });
    queueMicrotask(handlers.onOpen);
    return sockets.at(-1);
  };
  await device.sessionService.startSession(FAKE_TOKENS);
  await device.synchronize();
  return { device, backend, sockets, paths: recordRequestPaths(device) };
}

/** Advances the fake time, and waits for the cycles that have been started. */
async function advanceTime(device, durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await device.workspace.sync.writeBetweenCycles(async () => {});
}

test('a local write is pushed at once', async () => {
  const { device, backend } = await startScheduledDevice();

  await capturePerson(device.workspace, { firstName: 'Anna' });
  await advanceTime(device);

  expect(backend.listRows('people')).toHaveLength(1);
});

test('the event for the device’s own push causes no second pull', async () => {
  const { device, sockets, paths } = await startScheduledDevice();

  await capturePerson(device.workspace, { firstName: 'Anna' });
  // The church and the member have the versions 1 and 2.
  sockets[0].onMessage('{"type":"changed","cursor":"3"}');
  await advanceTime(device);

  expect(paths).toEqual([PUSH_PATH, PULL_PATH]);
});

test.each([
  ['an event', ({ sockets }) => sockets[0].onMessage('{"type":"changed","cursor":"3"}')],
  ['a return to the foreground', ({ device }) => device.adapters.appState.setStatus('active')],
  ['a change of connectivity', ({ device }) => device.adapters.network.setAirplaneMode(false)],
  ['a closed socket', ({ sockets }) => sockets[0].onClose()],
])('%s starts a pull', async (_name, trigger) => {
  const { device, backend, sockets } = await startScheduledDevice();
  backend.writeRows('people', [buildPerson()]);

  trigger({ device, sockets });
  await advanceTime(device);

  expect(await device.listRows('people')).toHaveLength(1);
});

test('without a socket, the device pulls every minute', async () => {
  const { device, backend, sockets } = await startScheduledDevice();
  backend.transport.openSocket = () => ({ send() {}, close() {} });
  sockets[0].onClose();
  await advanceTime(device);
  const paths = recordRequestPaths(device);

  await advanceTime(device, POLL_INTERVAL_MS);
  await advanceTime(device, POLL_INTERVAL_MS);

  expect(paths).toEqual([PULL_PATH, PULL_PATH]);
});

test('a failing push is retried after 1, 2 and 4 seconds', async () => {
  const { device, backend, paths } = await startScheduledDevice();
  backend.setResponse('POST /sync/push', 503, { code: 'unavailable' });
  await capturePerson(device.workspace, { firstName: 'Anna' });
  await advanceTime(device);

  const requestCounts = [];
  for (let second = 1; second <= 7; second += 1) {
    await advanceTime(device, 1_000);
    requestCounts.push(paths.length);
  }

  expect(requestCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
});

test('the socket closes in the background, and opens again in the foreground', async () => {
  const { device, sockets } = await startScheduledDevice();

  device.adapters.appState.setStatus('background');
  device.adapters.appState.setStatus('active');

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('on return to the foreground, the last success no longer counts', async () => {
  const { device } = await startScheduledDevice();

  device.adapters.appState.setStatus('active');

  expect(device.workspace.sync.store.getState().connection).toBe('unknown');
});
