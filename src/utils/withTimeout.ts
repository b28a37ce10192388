export const SERVICE_TIMEOUT_MS = 5000;

export class TimeoutError extends Error {}

/** Rejects with `TimeoutError` after `timeoutMs`. The call itself continues. */
export function withTimeout<T>(
  call: Promise<T>,
  timeoutMs = SERVICE_TIMEOUT_MS,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`No result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
