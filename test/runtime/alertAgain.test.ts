import { completeTodo, deleteTodo, editTodo } from '../../src/store/todoThunks';
import { buildTodoDueAt } from '../support/buildTodos';
import { parseLocalTime } from '../support/newYorkTime';
import { startRuntime } from './startRuntime';

/** Starts at 17:06, after the alerts of 17:00 and 17:05. */
async function startAfterFollowUp() {
  const { app, phone } = await startRuntime({
    todos: [buildTodoDueAt('17:00', { realertIntervalMinutes: 5 })],
  });
  app.advanceClockTo('17:06');
  const tapLatestAlert = action =>
    phone.tapNotificationAction(phone.state.alerts.at(-1).id, action);
  return { app, phone, tapLatestAlert };
}

test('a snooze at 17:06 alerts at 17:16 and 17:21, and "Got it" ends the alerts', async () => {
  const { app, tapLatestAlert } = await startAfterFollowUp();

  await tapLatestAlert('snooze-10');
  app.advanceClockTo('17:22');
  await tapLatestAlert('got-it');
  app.advanceClockTo('20:00');

  expect(app.listAlertTimes()).toEqual(['17:00', '17:05', '17:16', '17:21']);
});

test.each([
  ['Done', completeTodo('todo-1')],
  ['Delete', deleteTodo('todo-1')],
  ['turning it off', editTodo('todo-1', { realertIntervalMinutes: null })],
])('%s cancels the follow-up alerts', async (_name, thunk) => {
  const { app } = await startAfterFollowUp();

  await app.dispatch(thunk);

  expect(app.listPendingIds()).toEqual([]);
});

test('a time edit restarts the alerts from the new time', async () => {
  const { app } = await startAfterFollowUp();

  await app.dispatch(editTodo('todo-1', { dueAtMs: parseLocalTime('19:02') }));

  expect(app.listPendingTimes().slice(0, 2)).toEqual(['19:02', '19:07']);
});

test.each([
  [{}, 10],
  [{ realertIntervalMinutes: null }, null],
  [{ realertIntervalMinutes: 60 }, 60],
])(
  'with a default of 10 minutes, the fields %j store %s',
  async (fields, expected) => {
    const { app } = await startRuntime({
      settings: { defaultRealertIntervalMinutes: 10 },
    });

    const id = await app.addTodo('15:00', fields);

    expect(app.readRecord(id).realertIntervalMinutes).toBe(expected);
  },
);
