import type { Unsubscribe } from '../../utils/emitter';
import type { ServiceContext } from '../serviceContext';
import { getRetryDelayMs } from './backoff';
import { RealtimeConnection } from './realtime';
import type { SyncService } from './syncService';

export const POLL_INTERVAL_MS = 60_000;

/**
 * Starts a sync cycle after a local write, a realtime event, a change of connectivity or a return
 * to the foreground, and otherwise every minute. A failed cycle is retried with backoff.
 */
export function startSyncScheduler(context: ServiceContext, sync: SyncService): Unsubscribe {
  const { adapters, api, database } = context;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const startCycle = () => void sync.synchronize();
  const realtime = new RealtimeConnection({
    network: adapters.network,
    url: `${api.baseUrl.replace(/^http/, 'ws')}/ws`,
    getAccessToken: () => api.tokens.accessToken,
    onChange: cursor => void sync.synchronizeIfBehind(cursor),
    onGap: startCycle,
  });
  const resumeSync = () => {
    if (adapters.appState.getStatus() !== 'background') realtime.connect();
    // The last success no longer shows that the device is up to date.
    if (sync.store.getState().connection === 'online')
      sync.store.setState({ connection: 'unknown' });
    startCycle();
  };

  const subscriptions = [
    sync.subscribeToCycles(isComplete => {
      failureCount = isComplete ? 0 : failureCount + 1;
      clearTimeout(timer);
      timer = setTimeout(startCycle, isComplete ? POLL_INTERVAL_MS : getRetryDelayMs(failureCount));
    }),
    database.subscribe(tableNames => {
      if (tableNames.has('outbox')) void sync.synchronizeIfBehind();
    }),
    adapters.network.subscribeToConnectivity(resumeSync),
    adapters.appState.subscribe(status => {
      if (status === 'active') resumeSync();
      if (status === 'background') realtime.disconnect();
    }),
  ];
  resumeSync();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(timer);
    realtime.disconnect();
  };
}
