import { TimeoutError, withTimeout } from '../utils/withTimeout';

/** Awaits a service call with a timeout. */
export type AwaitCall = <T>(call: Promise<T>) => Promise<T>;

/**
 * Returns a function that requests a run of `job`. Runs never overlap, and all
 * requests during one run share one more. The promise resolves when a run that
 * started after the request has ended, and it never rejects: the next run
 * retries whatever failed.
 */
export function createSyncRunner(
  name: string,
  job: (awaitCall: AwaitCall) => Promise<void>,
): () => Promise<void> {
  let currentRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  async function awaitCall<T>(call: Promise<T>): Promise<T> {
    try {
      return await withTimeout(call);
    } catch (error) {
      if (error instanceof TimeoutError) {
        requestRunAfter(call);
      }
      throw error;
    }
  }

  // A call that timed out can still take effect, and undo a later run's work.
  // One run follows it, but not a chain of them when every call is that slow.
  let canRunAfterTimeout = true;
  function requestRunAfter(call: Promise<unknown>): void {
    const onSettled = () => {
      if (canRunAfterTimeout) {
        canRunAfterTimeout = false;
        void queueRun();
      }
    };
    call.then(onSettled, onSettled);
  }

  async function runJob(): Promise<void> {
    queuedRun = null;
    try {
      await job(awaitCall);
      canRunAfterTimeout = true;
    } catch (error) {
      console.warn(`${name} failed and will be retried`, error);
    }
  }

  function queueRun(): Promise<void> {
    if (!queuedRun) {
      queuedRun = currentRun.then(runJob);
      currentRun = queuedRun;
    }
    return queuedRun;
  }

  return () => {
    canRunAfterTimeout = true;
    return queueRun();
  };
}

/**
 * Runs `job` on each item in order. One item's failure does not stop the rest,
 * unless it is a timeout. The first failure is rethrown at the end.
 */
export async function runForEach<T>(
  items: readonly T[],
  job: (item: T) => Promise<'stop' | void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    try {
      if ((await job(item)) === 'stop') {
        break;
      }
    } catch (error) {
      errors.push(error);
      if (error instanceof TimeoutError) {
        break;
      }
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
