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
  let requestCount = 0;
  let servedRequestCount = 0;

  async function runJob(): Promise<void> {
    queuedRun = null;
    const isFollowUp = servedRequestCount === requestCount;
    const initialRequestCount = requestCount;
    servedRequestCount = requestCount;

    // A call that timed out can still take effect, and undo a later run's work,
    // so a run follows it. A follow-up needs none of its own unless a request
    // has come since: a service that is always slow would cause endless runs.
    function followUpLateCall(): void {
      if (!isFollowUp || requestCount > initialRequestCount) {
        void queueRun();
      }
    }

    async function awaitCall<T>(call: Promise<T>): Promise<T> {
      try {
        return await withTimeout(call);
      } catch (error) {
        if (error instanceof TimeoutError) {
          call.then(followUpLateCall, followUpLateCall);
        }
        throw error;
      }
    }

    try {
      await job(awaitCall);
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
    requestCount += 1;
    return queueRun();
  };
}
