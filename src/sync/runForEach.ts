import { TimeoutError } from '../utils/withTimeout';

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
