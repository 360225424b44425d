import { computeClientTimeMs, measureServerClock } from './clientTime';

// The device's clock read 1,000 when the server's read 5,000.
const serverClock = measureServerClock(new Date(5_000).toISOString(), new Date(1_000));

test.each([
  ['is corrected by the server’s offset', 1_200, null, 5_200],
  ['follows the last server time after the clock was set back', 0, null, 5_001],
  ['follows the newest pending mutation', 1_200, new Date(9_000).toISOString(), 9_001],
])('the client time %s', (_name, deviceTimeMs, newestPendingTime, expected) => {
  expect(computeClientTimeMs({ ...serverClock, deviceTimeMs, newestPendingTime })).toBe(expected);
});
