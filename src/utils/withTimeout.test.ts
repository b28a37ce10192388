import { TimeoutError, withTimeout } from './withTimeout';

beforeEach(() => jest.useFakeTimers());

test('a result in time passes through and leaves no timer', async () => {
  expect(await withTimeout(Promise.resolve('result'))).toBe('result');

  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('a rejection passes through', async () => {
  await expect(
    withTimeout(Promise.reject(new Error('Call failed'))),
  ).rejects.toThrow('Call failed');
});

test('a call that never settles rejects at the timeout', async () => {
  const onRejected = jest.fn();
  withTimeout(new Promise(() => {}), 100).catch(onRejected);

  await jest.advanceTimersByTimeAsync(99);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.any(TimeoutError));
});
