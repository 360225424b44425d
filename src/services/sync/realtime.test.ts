import { HEARTBEAT_INTERVAL_MS, RealtimeConnection } from './realtime';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function openConnection() {
  const sockets = [];
  const options = {
    url: 'wss://api.test/ws',
    getAccessToken: () => `token-${sockets.length}`,
    onChange: jest.fn(),
    onGap: jest.fn(),
    network: {
      openSocket(_url, handlers) {
        sockets.push({ ...handlers, send: jest.fn(), close: jest.fn() });
        return sockets.at(-1);
      },
    },
  };
  const connection = new RealtimeConnection(options);
  connection.connect();
  return { ...options, connection, sockets };
}

function acceptSocket(socket) {
  socket.onOpen();
  socket.onMessage('{"type":"pong"}');
}

/** Closes the newest socket, and returns the fake time until the next one opens. */
function measureReconnectDelayMs(sockets) {
  const closedAtMs = Date.now();
  sockets.at(-1).onClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

test('each socket first sends the current access token', () => {
  const { sockets } = openConnection();
  measureReconnectDelayMs(sockets);

  sockets[1].onOpen();

  expect(sockets[1].send).toHaveBeenNthCalledWith(1, '{"type":"auth","accessToken":"token-2"}');
});

test('a change is reported with its cursor, and other messages are ignored', () => {
  const { sockets, onChange } = openConnection();

  for (const text of ['<html>', 'null', '{"type":"changed","cursor":"7"}'])
    sockets[0].onMessage(text);

  expect(onChange.mock.calls).toEqual([['7']]);
});

test('only the first pong of a socket reports a gap', () => {
  const { sockets, onGap } = openConnection();

  acceptSocket(sockets[0]);
  sockets[0].onMessage('{"type":"pong"}');

  expect(onGap).toHaveBeenCalledTimes(1);
});

test('the reconnect delay doubles up to a minute, and the outage is reported once', () => {
  const { sockets, onGap } = openConnection();

  const delaysSec = Array.from({ length: 8 }, () => measureReconnectDelayMs(sockets) / 1_000);

  expect(delaysSec).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  expect(onGap).toHaveBeenCalledTimes(1);
});

test('an authenticated socket resets the reconnect delay', () => {
  const { sockets } = openConnection();
  measureReconnectDelayMs(sockets);
  measureReconnectDelayMs(sockets);

  acceptSocket(sockets.at(-1));

  expect(measureReconnectDelayMs(sockets)).toBe(1_000);
});

test('a socket that answers each ping stays open', () => {
  const { sockets } = openConnection();
  acceptSocket(sockets[0]);

  for (let pingCount = 0; pingCount < 3; pingCount += 1) {
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    sockets[0].onMessage('{"type":"pong"}');
  }

  expect(sockets[0].send).toHaveBeenNthCalledWith(5, '{"type":"ping"}');
  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('a socket that misses a pong is replaced', () => {
  const { sockets } = openConnection();
  acceptSocket(sockets[0]);

  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS + 1_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('no socket opens after disconnect', () => {
  const { connection, sockets } = openConnection();

  connection.disconnect();
  sockets[0].onClose();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
