/** Every version must open these fixtures. Never edit them: add one for a new format. */
import { importBackup, pickBackup } from '../../src/store/backupThunks';
import backupVersion1 from '../fixtures/backupVersion1.json';
import storageFormat1 from '../fixtures/storageFormat1.json';
import { startRuntime } from './startRuntime';

const ID_PREFIX = '11111111-1111-4111-8111-00000000000';

const EXPECTED_LISTS = {
  open: [
    {
      id: `${ID_PREFIX}1`,
      text: 'Buy milk',
      dueAt: '2027-01-13T20:00:00.000Z',
      snoozeCount: 0,
      repeat: null,
      realertIntervalMinutes: null,
      writeToCalendar: false,
      createdAt: '2027-01-10T15:00:00.000Z',
      updatedAt: '2027-01-11T16:30:00.000Z',
      doneAt: null,
    },
    {
      text: 'Café with Zoë',
      dueAt: '2027-01-13T21:10:00.000Z',
      snoozeCount: 2,
      writeToCalendar: true,
    },
    {
      text: 'Take out the bins',
      dueAt: '2027-01-14T13:00:00.000Z',
      repeat: { unit: 'week', interval: 2, weekdays: [1, 4] },
      realertIntervalMinutes: 30,
    },
    {
      text: 'Pay rent',
      dueAt: '2027-02-28T14:00:00.000Z',
      repeat: { unit: 'month', interval: 1 },
    },
  ],
  done: [{ text: '牛乳 🥛\n"2 litres"', doneAt: '2027-01-11T16:30:00.000Z' }],
};

const EXPECTED_PREFERENCES = {
  defaultWriteToCalendar: true,
  eventMinutes: 30,
  defaultRealertIntervalMinutes: 10,
  isTimePhraseEnabled: false,
  theme: 'dark',
  accent: 'violet',
};

/** The weekly repeat's next occurrence, then the monthly one's current and next. */
const EXPECTED_LAST_REMINDERS = [
  '2027-01-25 08:00',
  '2027-02-28 09:00',
  '2027-03-31 09:00',
];

describe('storage format 1', () => {
  function startWithFixture({ storage, queuedCommands = [] } = {}) {
    const createEvent = (eventId, idSuffix, start) => ({
      eventId,
      calendarId: 'calendar-3',
      title: 'Existing event',
      notes: `Added by Jotbell [${ID_PREFIX}${idSuffix}]`,
      startMs: Date.parse(start),
      endMs: Date.parse(start),
    });
    return startRuntime({
      storage: { ...storageFormat1, ...storage },
      queuedCommands,
      calendars: [
        {
          id: 'calendar-3',
          title: 'Home',
          accountName: 'Google',
          accountKind: 'google',
          isWritable: true,
        },
      ],
      events: [
        createEvent('event-7', 2, '2027-01-13T21:10Z'),
        createEvent('event-8', 6, '2027-01-15T17:00Z'),
        createEvent('event-9', 4, '2027-02-28T14:00Z'),
      ],
    });
  }

  test('every to-do loads', async () => {
    const { app } = await startWithFixture();

    expect(app.getState().todos).toMatchObject({
      unreadableCount: 0,
      lists: EXPECTED_LISTS,
    });
  });

  test('the settings load', async () => {
    const { app } = await startWithFixture();

    expect(app.getState().settings.values).toMatchObject({
      ...EXPECTED_PREFERENCES,
      calendarTarget: 'chosen',
      chosenCalendarId: 'calendar-3',
      chosenCalendarAccount: 'Google',
      appCalendarId: 'calendar-1',
      lastPermissionCheck: '2027-01-10T14:59:00.000Z',
      lastExportAt: '2027-01-12T12:00:00.000Z',
      isFirstRunComplete: true,
    });
  });

  test('the repeats continue their series', async () => {
    const { app } = await startWithFixture();

    expect(app.listPendingTimes().slice(-3)).toEqual(EXPECTED_LAST_REMINDERS);
  });

  test("the confirmed event stays, the unconfirmed one is rewritten, and the tombstone's is removed", async () => {
    const { phone } = await startWithFixture();

    expect(phone.state.events).toMatchObject([
      { eventId: 'event-7', title: 'Existing event' },
      { eventId: 'event-9', title: 'Pay rent' },
    ]);
  });

  test('a command that is stored as applied is not applied again', async () => {
    const commandId = '22222222-2222-4222-8222-000000000001';
    const command = { commandId, type: 'voice', text: 'Tea', tappedAt: 0 };

    const { app } = await startWithFixture({ queuedCommands: [command] });

    expect(app.readRecord(commandId)).toBeUndefined();
  });

  test('a pending "Delete all data" is completed', async () => {
    const { app, phone } = await startWithFixture({
      storage: { deleteAllPending: 'true' },
    });

    expect(app.listRecordKeys()).toEqual([]);
    expect(phone.state.events).toEqual([]);
  });
});

describe('backup version 1', () => {
  async function importFixture() {
    const { app } = await startRuntime({
      nextPickedFile: {
        name: 'backup.json',
        text: JSON.stringify(backupVersion1),
      },
    });
    const { backup } = await app.dispatch(pickBackup());
    await app.dispatch(importBackup(backup, () => {}));
    return app;
  }

  test('every to-do is imported', async () => {
    const app = await importFixture();

    expect(app.getLists()).toMatchObject(EXPECTED_LISTS);
  });

  test('the preferences are imported', async () => {
    const app = await importFixture();

    expect(app.getState().settings.values).toMatchObject(EXPECTED_PREFERENCES);
  });

  test('the repeats continue their series', async () => {
    const app = await importFixture();

    expect(app.listPendingTimes().slice(-3)).toEqual(EXPECTED_LAST_REMINDERS);
  });
});
