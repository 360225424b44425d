import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `operation` under `mutex`. Calls made during a run share one
 * further run, so each call resolves after a run that started no earlier than the call.
 */
export function createSingleFlight<Result>(
  operation: () => Promise<Result>,
  mutex = new Mutex(),
): () => Promise<Result> {
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return operation();
    });
    return queuedRun;
  };
}
