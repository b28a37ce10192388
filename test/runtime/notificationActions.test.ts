import { deleteTodo, editTodo } from '../../src/store/todoThunks';
import { buildTodoDueAt } from '../support/buildTodos';
import { parseLocalTime, toInstant } from '../support/newYorkTime';
import { flushPromises, silenceWarnings, startRuntime } from './startRuntime';

/** Starts with the notification of `todo-1` showing since 09:00. */
async function startWithAlert(localTime) {
  const { app, phone } = await startRuntime({
    nowMs: parseLocalTime('08:00'),
    todos: [buildTodoDueAt('09:00')],
  });
  app.advanceClockTo(localTime);
  return { app, phone };
}

describe('while the app runs', () => {
  test('"Got it" marks the to-do done', async () => {
    const { app, phone } = await startWithAlert('09:02');

    await phone.tapNotificationAction('todo-1', 'got-it');

    expect(app.readRecord('todo-1')).toMatchObject({
      status: 'done',
      doneAt: toInstant('09:02'),
      notificationId: null,
    });
  });

  test('a snooze at 09:47 counts from the tap', async () => {
    const { app, phone } = await startWithAlert('09:47');

    await phone.tapNotificationAction('todo-1', 'snooze-10');

    expect(app.readRecord('todo-1')).toMatchObject({
      dueAt: toInstant('09:57'),
      snoozeCount: 1,
    });
    expect(phone.getWidgetContent().overdueCount).toBe(0);
    expect(phone.state.pendingReminders).toMatchObject([
      { dueAt: parseLocalTime('09:57'), body: 'Due 9:57 AM' },
    ]);
  });

  test('snoozed to 09:10, then edited to 09:02, it alerts again only at 09:02', async () => {
    const { app, phone } = await startWithAlert('09:00');
    await phone.tapNotificationAction('todo-1', 'snooze-10');

    await app.dispatch(
      editTodo('todo-1', { dueAtMs: parseLocalTime('09:02') }),
    );
    app.advanceClockTo('10:00');

    expect(app.listAlertTimes()).toEqual(['09:00', '09:02']);
  });

  test('a snooze that is delivered twice is applied once', async () => {
    const { app, phone } = await startWithAlert('09:00');
    await phone.tapNotificationAction('todo-1', 'snooze-10');
    await flushPromises();

    await phone.repeatLastCommand();

    expect(app.readRecord('todo-1')).toMatchObject({
      dueAt: toInstant('09:10'),
      snoozeCount: 1,
    });
  });

  test('a tap on the body opens Edit', async () => {
    const { app, phone } = await startWithAlert('09:00');

    phone.tapNotificationBody('todo-1');

    expect(app.getState().system.launchTarget).toEqual({
      screen: 'edit',
      todoId: 'todo-1',
    });
  });
});

describe('a snooze that is delivered late', () => {
  test.each([
    [
      'an edit to 12:00',
      editTodo('todo-1', { dueAtMs: parseLocalTime('12:00') }),
      ['12:00'],
    ],
    ['a delete', deleteTodo('todo-1'), []],
  ])('does not reverse %s', async (_name, thunk, expectedTimes) => {
    const { app, phone } = await startWithAlert('09:00');
    const resumeQueue = phone.calls.hold('commandQueue.readCommands');
    const reply = phone.tapNotificationAction('todo-1', 'snooze-10');
    await app.dispatch(thunk);

    resumeQueue();
    await reply;
    await flushPromises();

    expect(app.getLists().open.map(todo => todo.dueAt)).toEqual(
      expectedTimes.map(toInstant),
    );
    expect(app.listPendingTimes()).toEqual(expectedTimes);
  });
});

describe('while the app is stopped', () => {
  test('snoozed at 09:03 and opened at 11:00, it alerted and is due at 09:13', async () => {
    const { app, phone } = await startWithAlert('09:03');
    phone.stopProcess();
    void phone.tapNotificationAction('todo-1', 'snooze-10');
    app.advanceClockTo('11:00');

    await app.restart();

    expect(app.listAlertTimes()).toEqual(['09:00', '09:13']);
    expect(app.readRecord('todo-1').dueAt).toBe(toInstant('09:13'));
  });

  test('commands are applied in order at launch, then acknowledged', async () => {
    const { app, phone } = await startWithAlert('09:00');
    phone.stopProcess();
    void phone.tapNotificationAction('todo-1', 'snooze-10');
    app.advanceClockTo('09:15');
    void phone.tapNotificationAction('todo-1', 'got-it');
    app.advanceClockTo('11:00');

    await app.restart();

    expect(app.readRecord('todo-1')).toMatchObject({
      status: 'done',
      snoozeCount: 1,
      doneAt: toInstant('09:15'),
    });
    expect(phone.state.queuedCommands).toEqual([]);
  });

  test('a snooze is applied once when the process stops before acknowledging it', async () => {
    const { app, phone } = await startWithAlert('09:00');
    phone.calls.stopProcessAt('commandQueue.removeCommand');
    void phone.tapNotificationAction('todo-1', 'snooze-10');
    await flushPromises();
    expect(phone.state.queuedCommands).toHaveLength(1);

    await app.restart();

    expect(app.readRecord('todo-1').snoozeCount).toBe(1);
    expect(phone.state.queuedCommands).toEqual([]);
  });
});

test('a snooze that cannot be stored stays queued and keeps its reminder', async () => {
  silenceWarnings();
  const { app, phone } = await startWithAlert('09:00');
  phone.calls.fail('storage.setMany');

  await phone.tapNotificationAction('todo-1', 'snooze-10');
  await flushPromises();

  expect(phone.state.queuedCommands).toHaveLength(1);
  expect(app.listPendingTimes()).toEqual(['09:10']);
});
