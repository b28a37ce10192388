import { deleteTodo } from '../../src/store/todoThunks';
import { buildTodos } from '../support/buildTodos';
import { flushPromises, silenceWarnings, startRuntime } from './startRuntime';

const MINUTE_MS = 60_000;

beforeEach(silenceWarnings);

test('a scheduler that throws does not fail the save, and the next launch retries', async () => {
  const { app, phone } = await startRuntime();
  const restoreScheduler = phone.calls.fail('reminderScheduler');
  const id = await app.addTodo('15:00');
  expect(app.listPendingIds()).toEqual([]);

  restoreScheduler();
  await app.restart();

  expect(app.listPendingIds()).toEqual([id]);
});

test('a scheduler that never answers delays neither the save, the event nor the widget', async () => {
  const { app, phone } = await startRuntime();
  phone.calls.hold('reminderScheduler');

  const id = await app.addTodo('15:00', { writeToCalendar: true });

  expect(phone.state.events).toHaveLength(1);
  expect(phone.getWidgetContent().items).toMatchObject([{ id }]);
});

test('a call that never answers does not block later syncs', async () => {
  const { app, phone } = await startRuntime();
  phone.calls.hold('reminderScheduler.schedule', { count: 1 });
  await app.addTodo('15:00');

  await app.addTodo('16:00');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(app.listPendingTimes()).toEqual(['15:00', '16:00']);
});

test('a call that takes effect after its to-do was deleted leaves no reminder', async () => {
  const { app, phone } = await startRuntime();
  const resumeCall = phone.calls.hold('reminderScheduler.schedule');
  const id = await app.addTodo('15:00');
  await app.dispatch(deleteTodo(id));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  resumeCall();
  await flushPromises();

  expect(app.listPendingIds()).toEqual([]);
});

test('one reminder that fails does not stop the others', async () => {
  const { app, phone } = await startRuntime({ todos: buildTodos(3) });
  phone.state.pendingReminders = [];
  phone.calls.fail('reminderScheduler.schedule', { count: 1 });

  await app.restart();

  expect(app.listPendingIds()).toEqual(['todo-2', 'todo-3']);
});

test('cancellations that fail never lead to more than the 64 that iOS keeps', async () => {
  const { app, phone } = await startRuntime({ todos: buildTodos(70) });
  phone.calls.fail('reminderScheduler.cancel');

  for (const minute of [10, 11, 12, 13, 14, 15]) {
    await app.addTodo(`14:${minute}`);
  }

  expect(phone.state.peakPendingCount).toBeLessThanOrEqual(64);
});
