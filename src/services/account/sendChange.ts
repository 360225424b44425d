import type { ApiCall } from '../api/httpClient';
import type { Workspace } from '../workspace';

/** Sends a change that bypasses the outbox, then syncs so that this device shows its result. */
export async function sendChange({ api, sync }: Workspace, call: ApiCall<unknown>): Promise<void> {
  try {
    await api.request(call);
  } catch (error) {
    // A failed request can have had an effect: its response was lost, or only its e-mail failed.
    void sync.synchronize();
    throw error;
  }
  await sync.synchronize();
}
