import { createSyncRunner } from './createSyncRunner';

const waitForDuration = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('requests during a run cause one more run, after it', async () => {
  const job = jest.fn(() => waitForDuration(100));
  const requestRun = createSyncRunner('job', job);
  void requestRun();
  await jest.advanceTimersByTimeAsync(10);

  void requestRun();
  void requestRun();
  await jest.advanceTimersByTimeAsync(10);
  expect(job).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect(job).toHaveBeenCalledTimes(2);
});

test('a run that fails is logged and does not reject', async () => {
  const error = new Error('Call failed');
  const requestRun = createSyncRunner('job', () => Promise.reject(error));

  await requestRun();

  expect(console.warn).toHaveBeenCalledWith(
    expect.stringContaining('job'),
    error,
  );
});

test('calls that always time out cause one more run, not an endless chain', async () => {
  const job = jest.fn(awaitCall => awaitCall(waitForDuration(60_000)));

  void createSyncRunner('job', job)();
  await jest.runAllTimersAsync();

  expect(job).toHaveBeenCalledTimes(2);
});
