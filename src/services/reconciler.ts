import { Mutex } from 'async-mutex';
import type { Unsubscribe } from '../utils/emitter';
import { logError } from '../utils/logError';
import { createSingleFlight } from '../utils/singleFlight';
import type { DeviceService, ServiceContext } from './serviceContext';

export interface Reconciler extends DeviceService {
  /** Reconciles now, for a cause that the service cannot observe, such as a new permission. */
  reconcile: () => Promise<void>;
}

/**
 * Returns a service that makes the device match the database: it runs `operation` at start, on
 * return to the foreground, and after each write to `tableNames`. The next run repairs a failed one.
 */
export function createReconciler(
  { adapters, database }: ServiceContext,
  tableNames: string[],
  operation: () => Promise<void>,
): Reconciler {
  const mutex = new Mutex();
  const reconcile = createSingleFlight(() => operation().catch(logFailure), mutex);
  let subscriptions: Unsubscribe[] = [];

  return {
    reconcile,
    removeOrphans: reconcile,
    start() {
      subscriptions = [
        database.subscribe(writtenNames => {
          if (tableNames.some(name => writtenNames.has(name))) void reconcile();
        }),
        adapters.appState.subscribe(status => {
          if (status === 'active') void reconcile();
        }),
      ];
      void reconcile();
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await mutex.runExclusive(() => undefined);
    },
  };
}

/** Runs `operation` on each of `items` in turn. A failure is logged and does not stop the rest. */
export async function reconcileEach<Item>(
  items: Item[],
  operation: (item: Item) => Promise<void>,
): Promise<void> {
  for (const item of items) await operation(item).catch(logFailure);
}

function logFailure(error: unknown): void {
  logError('Reconciling', error);
}
