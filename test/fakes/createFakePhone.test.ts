import { HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { createFakePhone } from './createFakePhone';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

function startPhone(options) {
  const phone = createFakePhone(options);
  const services = phone.startProcess();
  const startMs = phone.state.nowMs;
  const scheduleReminder = (id, delayMs) =>
    services.reminderScheduler.schedule(id, 'Buy milk', startMs + delayMs, {
      todoId: id,
      body: 'Due',
      scheduledDueAt: startMs + delayMs,
      snoozeMs: 10 * MINUTE_MS,
    });
  return { phone, services, startMs, scheduleReminder };
}

describe('reminders', () => {
  test('each fires at its own time while the clock advances', async () => {
    const { phone, startMs, scheduleReminder } = startPhone();
    await scheduleReminder('later', 20 * MINUTE_MS);
    await scheduleReminder('sooner', 5 * MINUTE_MS);

    phone.advanceClock(HOUR_MS);

    expect(phone.state.alerts).toMatchObject([
      { id: 'sooner', deliveredAtMs: startMs + 5 * MINUTE_MS },
      { id: 'later', deliveredAtMs: startMs + 20 * MINUTE_MS },
    ]);
  });

  test('Android delivers late while exact alarms are denied', async () => {
    const { phone, startMs, scheduleReminder } = startPhone({
      platform: 'android',
      permissions: { exactAlarms: 'denied' },
    });
    await scheduleReminder('a', MINUTE_MS);

    phone.advanceClock(2 * HOUR_MS);

    expect(phone.state.alerts).toMatchObject([
      { deliveredAtMs: startMs + MINUTE_MS + HOUR_MS },
    ]);
  });

  test('iOS drops the 65th request and the peak count records it', async () => {
    const { phone, scheduleReminder } = startPhone();

    for (let index = 1; index <= 65; index += 1) {
      await scheduleReminder(`todo-${index}`, index * MINUTE_MS);
    }

    expect(phone.state.pendingReminders).toHaveLength(64);
    expect(phone.state.peakPendingCount).toBe(65);
  });

  test('a snooze reschedules and queues a command without a process', async () => {
    const { phone, startMs, scheduleReminder } = startPhone();
    await scheduleReminder('a', MINUTE_MS);
    phone.stopProcess();
    phone.advanceClock(3 * MINUTE_MS);

    void phone.tapNotificationAction('a', 'snooze-10');

    const snoozedAtMs = startMs + 13 * MINUTE_MS;
    expect(phone.state.pendingReminders).toMatchObject([
      { id: 'a', dueAt: snoozedAtMs, scheduledDueAt: snoozedAtMs },
    ]);
    expect(phone.state.queuedCommands).toMatchObject([
      { type: 'snooze-10', todoId: 'a', scheduledDueAt: startMs + MINUTE_MS },
    ]);
  });
});

describe('call interception', () => {
  test.each([
    ['beforeEffect', {}],
    ['afterEffect', { key: 'value' }],
  ] as const)('a %s failure leaves storage as %j', async (timing, expected) => {
    const { phone, services } = startPhone();
    phone.calls.fail('storage.setMany', { timing });

    await expect(services.storage.setMany({ key: 'value' })).rejects.toThrow();

    expect(phone.state.storage).toEqual(expected);
  });

  test('a held call takes effect once it is released', async () => {
    const { phone, services } = startPhone();
    const releaseCalls = phone.calls.hold('storage');
    const write = services.storage.setMany({ key: 'value' });
    await flushPromises();
    expect(phone.state.storage).toEqual({});

    releaseCalls();
    await write;

    expect(phone.state.storage).toEqual({ key: 'value' });
  });

  test('the call at which the process stops neither writes nor settles', async () => {
    const { phone, services } = startPhone();
    const onSettled = jest.fn();
    phone.calls.stopProcessAt('*', { skipCount: 1 });

    await services.storage.setMany({ first: '1' });
    services.storage.setMany({ second: '2' }).then(onSettled, onSettled);
    await flushPromises();

    expect(phone.state.storage).toEqual({ first: '1' });
    expect(onSettled).not.toHaveBeenCalled();
  });
});

test('a stopped process receives no event', () => {
  const { phone, services } = startPhone();
  const listener = jest.fn();
  services.device.onForeground(listener);

  phone.stopProcess();
  phone.foregroundApp();

  expect(listener).not.toHaveBeenCalled();
});

test('storage rejects 1,000 keys in one call', async () => {
  const { services } = startPhone();
  const keys = Array.from({ length: 1000 }, (_, index) => `key-${index}`);

  await expect(services.storage.getMany(keys)).rejects.toThrow('1000 keys');
});

test('storage cannot read a value over 2 MB', async () => {
  const { services } = startPhone({ storage: { key: '牛'.repeat(700_000) } });

  await expect(services.storage.getMany(['key'])).rejects.toThrow('bytes');
});

test.each([
  ['America/New_York', '2027-03-14T06:59:59.999Z', -300],
  ['America/New_York', '2027-03-14T07:00:00.000Z', -240],
  ['Asia/Kathmandu', '2027-01-13T18:15:00.000Z', 345],
])('the UTC offset in %s at %s is %d', (timeZone, instant, expectedOffset) => {
  const { services } = startPhone({ timeZone });

  expect(services.clock.getUtcOffsetMinutes(Date.parse(instant))).toBe(
    expectedOffset,
  );
});
