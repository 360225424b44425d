const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Returns a delay that doubles with each failure. Jitter keeps devices from retrying together. */
export function getRetryDelayMs(failureCount: number, jitter = Math.random()): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - jitter / 4);
}
