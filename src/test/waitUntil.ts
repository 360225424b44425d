// Imported from Node, so that Jest's fake timers do not replace it.
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAX_ATTEMPT_COUNT = 2_000;

/** Runs `assertion` until it passes, and throws its last error after 20 seconds or more. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
