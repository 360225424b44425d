export interface ServerClock {
  lastServerTimeMs: number;
  clockOffsetMs: number;
}

interface ClockReadings extends ServerClock {
  deviceTimeMs: number;
  newestPendingTime: string | null;
}

export function measureServerClock(serverTime: string, deviceTime: Date): ServerClock {
  const lastServerTimeMs = Date.parse(serverTime);
  return { lastServerTimeMs, clockOffsetMs: lastServerTimeMs - deviceTime.getTime() };
}

/**
 * Returns the time of a new mutation. However wrong the device's clock is, the result is later
 * than everything that the device has pulled or written, so an edit replaces what its author saw.
 */
export function computeClientTimeMs(readings: ClockReadings): number {
  const { deviceTimeMs, clockOffsetMs, lastServerTimeMs, newestPendingTime } = readings;
  return Math.max(
    deviceTimeMs + clockOffsetMs,
    lastServerTimeMs + 1,
    newestPendingTime === null ? 0 : Date.parse(newestPendingTime) + 1,
  );
}
