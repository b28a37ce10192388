export type EnqueueJob = <T>(job: () => Promise<T>) => Promise<T>;

/** Returns a function that runs jobs one at a time, in call order. */
export function createSerialQueue(): EnqueueJob {
  let previousJob: Promise<unknown> = Promise.resolve();
  return job => {
    const result = previousJob.then(job);
    previousJob = result.catch(() => undefined);
    return result;
  };
}
