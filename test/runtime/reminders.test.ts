import { tickClock } from '../../src/store/clockThunks';
import {
  completeTodo,
  deleteTodo,
  editTodo,
  reopenTodo,
} from '../../src/store/todoThunks';
import { buildTodo } from '../support/buildTodo';
import { buildTodoDueAt, buildTodos } from '../support/buildTodos';
import { parseLocalTime } from '../support/newYorkTime';
import { flushPromises, startRuntime } from './startRuntime';

describe('one to-do', () => {
  test('its notification has its id, text and due time', async () => {
    const { app, phone } = await startRuntime();

    const id = await app.addTodo('2027-01-14 09:00', { text: 'Call mum' });

    expect(phone.state.pendingReminders).toMatchObject([
      {
        id,
        title: 'Call mum',
        body: 'Due 9:00 AM',
        dueAt: Date.parse('2027-01-14T14:00Z'),
      },
    ]);
  });

  test('a past time is saved without a notification', async () => {
    const { app, phone } = await startRuntime();

    const id = await app.addTodo('13:59');

    expect(app.readRecord(id)).toMatchObject({ status: 'open' });
    expect(phone.calls.list('reminderScheduler.schedule')).toEqual([]);
  });

  test('a text edit changes the pending title', async () => {
    const { app, phone } = await startRuntime({ todos: [buildTodo()] });

    await app.dispatch(editTodo('todo-1', { text: 'Buy oat milk' }));

    expect(phone.state.pendingReminders).toMatchObject([
      { title: 'Buy oat milk' },
    ]);
  });

  test.each([
    ['Done', completeTodo('todo-1')],
    ['Delete', deleteTodo('todo-1')],
    [
      'an edit to a past time',
      editTodo('todo-1', { dueAtMs: parseLocalTime('13:00') }),
    ],
  ])('%s cancels the pending reminder', async (_name, thunk) => {
    const { app } = await startRuntime({ todos: [buildTodo()] });

    await app.dispatch(thunk);

    expect(app.listPendingIds()).toEqual([]);
  });

  test.each([
    ['15:00', ['15:00']],
    ['13:00', []],
  ])('Reopen of a to-do due at %s schedules %j', async (dueAt, expected) => {
    const { app } = await startRuntime({
      todos: [buildTodoDueAt(dueAt, { status: 'done' })],
    });

    await app.dispatch(reopenTodo('todo-1'));

    expect(app.readRecord('todo-1')).toMatchObject({
      status: 'open',
      doneAt: null,
    });
    expect(app.listPendingTimes()).toEqual(expected);
  });
});

describe('a delivered notification', () => {
  test.each([
    ['Done', completeTodo('todo-1')],
    ['Delete', deleteTodo('todo-1')],
    ['a time change', editTodo('todo-1', { dueAtMs: parseLocalTime('18:00') })],
  ])('is removed by %s', async (_name, thunk) => {
    const { app, phone } = await startRuntime({ todos: [buildTodo()] });
    app.advanceClockTo('15:01');

    await app.dispatch(thunk);

    expect(phone.state.alerts).toHaveLength(1);
    expect(phone.state.deliveredReminders).toEqual([]);
  });

  test('stays through a launch while its to-do is open', async () => {
    const { app, phone } = await startRuntime({ todos: [buildTodo()] });
    app.advanceClockTo('15:01');

    await app.restart();

    expect(phone.state.deliveredReminders).toMatchObject([{ id: 'todo-1' }]);
  });
});

describe('the nearest 60', () => {
  const listIds = todos => todos.map(({ id }) => id);

  test('with 70 to-dos, a sooner one replaces the furthest, which is cancelled first', async () => {
    const todos = buildTodos(70);
    const { app, phone } = await startRuntime({ todos });

    const id = await app.addTodo('14:05');

    expect(app.listPendingIds()).toEqual([id, ...listIds(todos.slice(0, 59))]);
    expect(phone.state.peakPendingCount).toBe(60);
  });

  test.each([
    ['at launch', app => app.restart()],
    ['on foreground', app => app.foreground()],
    ['on a clock tick', app => app.dispatch(tickClock())],
    ['by the background task', app => app.runBackgroundSync()],
    [
      'by a background refresh',
      (_app, phone) => phone.requestBackgroundRefresh(),
    ],
  ])('are refilled %s', async (_name, trigger) => {
    const todos = buildTodos(70);
    const { app, phone } = await startRuntime({ todos });
    app.advanceClockTo('15:04');

    await trigger(app, phone);

    expect(app.listPendingIds()).toEqual(listIds(todos.slice(5, 65)));
  });
});

describe('launch', () => {
  test('replaces every planned reminder', async () => {
    const { app, phone } = await startRuntime({ todos: buildTodos(3) });
    phone.calls.clearLog();

    await app.restart();

    expect(phone.calls.list('reminderScheduler.schedule')).toHaveLength(3);
  });

  test('a later sync leaves unchanged reminders alone', async () => {
    const { app, phone } = await startRuntime({ todos: buildTodos(3) });
    phone.calls.clearLog();

    await app.foreground();

    expect(phone.calls.list('reminderScheduler.schedule')).toEqual([]);
  });

  test('100 ms before a reminder is due, it alerts once', async () => {
    const { app, phone } = await startRuntime({ todos: [buildTodo()] });
    app.advanceClockTo('14:59:59.900');
    const resumeScheduling = phone.calls.hold('reminderScheduler.schedule');

    await app.restart();
    phone.advanceClock(200);
    resumeScheduling();
    await flushPromises();

    expect(app.listAlertTimes()).toEqual(['15:00']);
  });
});

describe('Android', () => {
  test('off from 08:50 to 09:20, it alerts after boot and at 10:00', async () => {
    const { app, phone } = await startRuntime({
      platform: 'android',
      nowMs: parseLocalTime('08:50'),
      todos: [
        buildTodoDueAt('09:00'),
        buildTodoDueAt('10:00', { id: 'todo-2' }),
      ],
    });
    phone.stopProcess();

    phone.setClock(parseLocalTime('09:20'));
    // The alarm starts the headless task.
    await app.restart();
    phone.stopProcess();
    app.advanceClockTo('11:00');

    expect(app.listAlertTimes()).toEqual(['09:20', '10:00']);
  });

  test('a launch keeps an inexact alarm that is late', async () => {
    const { app } = await startRuntime({
      platform: 'android',
      permissions: { exactAlarms: 'denied' },
      todos: [buildTodo()],
    });
    app.advanceClockTo('15:30');

    await app.restart();
    app.advanceClockTo('17:00');

    expect(app.listAlertTimes()).toEqual(['16:00']);
  });
});
