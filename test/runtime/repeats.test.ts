import {
  completeTodo,
  editTodo,
  postponeOverdueTodos,
  postponeTodo,
} from '../../src/store/todoThunks';
import { buildDailyTodo, DAILY } from '../support/buildTodos';
import {
  formatLocalTime,
  parseLocalTime,
  toInstant,
} from '../support/newYorkTime';
import { flushPromises, startRuntime } from './startRuntime';

const listOpenTimes = app =>
  app.getLists().open.map(todo => formatLocalTime(todo.dueAt));

/** Starts at 08:00 with `todo-1`, which repeats daily from 09:00. */
function startWithDailyTodo(overrides) {
  return startRuntime({
    nowMs: parseLocalTime('08:00'),
    todos: [buildDailyTodo('09:00', overrides)],
  });
}

describe('completing in the list', () => {
  test('records the occurrence under Done, and moves the to-do, reminder and event', async () => {
    const { app, phone } = await startWithDailyTodo({ writeToCalendar: true });

    await app.dispatch(completeTodo('todo-1'));

    expect(app.getLists()).toMatchObject({
      open: [{ id: 'todo-1', dueAt: toInstant('2027-01-14 09:00') }],
      done: [{ text: 'Buy milk', dueAt: toInstant('09:00'), repeat: null }],
    });
    expect(app.listPendingTimes()[0]).toBe('2027-01-14 09:00');
    expect(phone.state.events).toMatchObject([
      { startMs: parseLocalTime('2027-01-14 09:00') },
    ]);
  });

  test('monthly from 31 January clamps at each month end', async () => {
    const { app } = await startRuntime();
    const id = await app.addTodo('2027-01-31 09:00', {
      repeatRule: { ...DAILY, unit: 'month' },
    });

    for (const expectedDate of ['2027-02-28', '2027-03-31', '2027-04-30']) {
      await app.dispatch(completeTodo(id));
      expect(listOpenTimes(app)).toEqual([`${expectedDate} 09:00`]);
    }
  });

  test('skips the occurrences that have passed', async () => {
    const { app } = await startRuntime({
      todos: [buildDailyTodo('2027-01-10 09:00')],
    });

    await app.dispatch(completeTodo('todo-1'));

    expect(listOpenTimes(app)).toEqual(['2027-01-14 09:00']);
  });

  test('keeps 09:00 when daylight time starts in Auckland', async () => {
    const dueAtMs = Date.parse('2027-09-25T09:00+12:00');
    const { app } = await startRuntime({
      timeZone: 'Pacific/Auckland',
      nowMs: dueAtMs,
    });
    const id = await app.addTodo('09:00', { dueAtMs, repeatRule: DAILY });

    await app.dispatch(completeTodo(id));

    expect(app.readRecord(id).dueAt).toBe('2027-09-25T20:00:00.000Z');
  });

  test.each([
    ['a postponement', postponeTodo('todo-1', 'thisEvening'), '09:00'],
    ['a text edit', editTodo('todo-1', { text: 'Pills' }), '09:00'],
    [
      'a time edit',
      editTodo('todo-1', { dueAtMs: parseLocalTime('10:30') }),
      '10:30',
    ],
  ])(
    'after %s, the next occurrence is at the expected time',
    async (_name, thunk, expectedTime) => {
      const { app } = await startWithDailyTodo();
      await app.dispatch(thunk);

      await app.dispatch(completeTodo('todo-1'));

      expect(listOpenTimes(app)).toEqual([`2027-01-14 ${expectedTime}`]);
    },
  );
});

describe('notifications', () => {
  test('a snooze does not shift the next occurrence', async () => {
    const { app, phone } = await startWithDailyTodo();
    app.advanceClockTo('09:00');
    await phone.tapNotificationAction('todo-1', 'snooze-10');
    app.advanceClockTo('09:10');

    await phone.tapNotificationAction('todo-1', 'got-it');

    expect(app.getLists().open).toMatchObject([
      { dueAt: toInstant('2027-01-14 09:00'), snoozeCount: 0 },
    ]);
  });

  test('an ignored occurrence does not silence the next, with the app stopped', async () => {
    const { app, phone } = await startWithDailyTodo();
    phone.stopProcess();

    app.advanceClockTo('2027-01-14 10:00');

    expect(app.listAlertTimes()).toEqual(['09:00', '2027-01-14 09:00']);
  });

  test('a daily repeat rings for a week with the app stopped', async () => {
    const { app, phone } = await startWithDailyTodo();
    phone.stopProcess();

    app.advanceClockTo('2027-01-19 10:00');

    expect(app.listAlertTimes()).toHaveLength(7);
  });

  test('"Got it" on yesterday\'s notification leaves today\'s open and showing', async () => {
    const { app, phone } = await startWithDailyTodo();
    app.advanceClockTo('2027-01-14 09:05');

    await phone.tapNotificationAction('todo-1', 'got-it');

    expect(listOpenTimes(app)).toEqual(['2027-01-14 09:00']);
    expect(phone.state.deliveredReminders).toMatchObject([
      { dueAt: parseLocalTime('2027-01-14 09:00') },
    ]);
  });

  test('"Got it" on today\'s notification moves past yesterday\'s too', async () => {
    const { app, phone } = await startWithDailyTodo();
    app.advanceClockTo('2027-01-14 09:05');

    await phone.tapNotificationAction(phone.state.alerts[1].id, 'got-it');

    expect(listOpenTimes(app)).toEqual(['2027-01-15 09:00']);
    expect(phone.state.deliveredReminders).toEqual([]);
  });

  test('"Got it" on both an alert and its follow-up completes once', async () => {
    const { app, phone } = await startWithDailyTodo({
      realertIntervalMinutes: 5,
    });
    app.advanceClockTo('09:06');
    const [alert, followUp] = phone.state.alerts;

    await Promise.all([
      phone.tapNotificationAction(alert.id, 'got-it'),
      phone.tapNotificationAction(followUp.id, 'got-it'),
    ]);

    expect(app.getLists().done).toHaveLength(1);
    expect(listOpenTimes(app)).toEqual(['2027-01-14 09:00']);
  });
});

test('after travel, the current occurrence keeps its instant and later ones their wall time', async () => {
  const { phone } = await startWithDailyTodo();

  phone.setTimeZone('America/Chicago');
  await flushPromises();

  expect(phone.state.pendingReminders).toMatchObject([
    { dueAt: Date.parse('2027-01-13T09:00-05:00') },
    ...[14, 15, 16, 17, 18, 19].map(day => ({
      dueAt: Date.parse(`2027-01-${day}T09:00-06:00`),
    })),
  ]);
});

test.each([
  ['tomorrow', '18:00'],
  ['in1Hour', '15:00'],
])(
  '"Move all" to %s moves an overdue 18:00 repeat to %s, never past its next occurrence',
  async (preset, expectedTime) => {
    const { app } = await startRuntime({
      todos: [buildDailyTodo('2027-01-12 18:00')],
    });

    await app.dispatch(postponeOverdueTodos(preset));

    expect(listOpenTimes(app)).toEqual([expectedTime]);
  },
);
