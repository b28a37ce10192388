import { parseLocalTime, toInstant } from '../support/newYorkTime';
import { flushPromises, silenceWarnings, startRuntime } from './startRuntime';

test.each([
  ['14:00:20', false, 'Added, reminding at 2:16 PM', '14:16'],
  ['14:00', true, 'Added, reminding at 14:15', '14:15'],
  ['23:50', false, 'Added, reminding at 12:05 AM tomorrow', '2027-01-14 00:05'],
])(
  'text at %s (24-hour: %s) is answered "%s"',
  async (localTime, is24Hour, expectedReply, expectedTime) => {
    const { app, phone } = await startRuntime({
      nowMs: parseLocalTime(localTime),
      is24Hour,
    });

    const reply = await phone.speakVoiceRequest('Buy milk');

    expect(reply).toBe(expectedReply);
    expect(app.listPendingTimes()).toEqual([expectedTime]);
  },
);

test.each([
  [true, { text: 'call mum', dueAt: toInstant('17:00') }],
  [false, { text: 'call mum at 5', dueAt: toInstant('14:15') }],
])(
  'with isTimePhraseEnabled %s, "call mum at 5" saves %j',
  async (isTimePhraseEnabled, expected) => {
    const { app, phone } = await startRuntime({
      settings: { isTimePhraseEnabled },
    });

    await phone.speakVoiceRequest('call mum at 5');

    expect(app.getLists().open).toMatchObject([expected]);
  },
);

test('the to-do takes its defaults from Settings', async () => {
  const { app, phone } = await startRuntime({
    settings: {
      defaultWriteToCalendar: true,
      defaultRealertIntervalMinutes: 30,
    },
  });

  await phone.speakVoiceRequest('Buy milk');

  expect(app.getLists().open).toMatchObject([
    { writeToCalendar: true, realertIntervalMinutes: 30 },
  ]);
});

test('a command that is delivered twice adds one to-do and repeats its reply', async () => {
  const { app, phone } = await startRuntime();
  await phone.speakVoiceRequest('Buy milk');
  await flushPromises();
  app.advanceClockTo('14:05');

  const reply = await phone.repeatLastCommand();

  expect(reply).toBe('Added, reminding at 2:15 PM');
  expect(app.listRecordKeys()).toHaveLength(1);
});

test('a request while the app is stopped is saved when the process starts', async () => {
  const { app, phone } = await startRuntime();
  phone.stopProcess();
  const reply = phone.speakVoiceRequest('Buy milk');

  await app.restart();

  expect(await reply).toBe('Added, reminding at 2:15 PM');
  expect(app.listPendingTimes()).toEqual(['14:15']);
});

test('with notifications off, the reply promises no reminder', async () => {
  const { app, phone } = await startRuntime({
    permissions: { notifications: 'denied' },
  });

  const reply = await phone.speakVoiceRequest('Buy milk');

  expect(reply).toMatch(/^Added for 2:15 PM, but notifications are off/);
  expect(app.listRecordKeys()).toHaveLength(1);
});

test('text over the limit adds nothing and waits in Quick Add', async () => {
  const { app, phone } = await startRuntime();
  const text = 'a'.repeat(501);

  const reply = await phone.speakVoiceRequest(text);

  expect(reply).toMatch(/^Nothing was added.*500 characters/);
  expect(app.listRecordKeys()).toEqual([]);
  expect(app.getState().system.launchTarget).toMatchObject({
    screen: 'quickAdd',
    prefillText: text,
  });
});

test('a failed write is reported, and is retried on foreground', async () => {
  silenceWarnings();
  const { app, phone } = await startRuntime();
  const restoreStorage = phone.calls.fail('storage.setMany');

  expect(await phone.speakVoiceRequest('Buy milk')).toMatch(/couldn't save/);
  restoreStorage();
  await app.foreground();

  expect(app.getLists().open).toMatchObject([{ text: 'Buy milk' }]);
});
