import { deleteAllData } from '../../src/store/settingsThunks';
import { clearDoneTodos } from '../../src/store/todoThunks';
import { buildTodo } from '../support/buildTodo';
import { buildTodos } from '../support/buildTodos';
import { flushPromises, startRuntime } from './startRuntime';

const mirroredTodos = buildTodos(3, { writeToCalendar: true });

test('removes the to-dos, notifications, events and widget content', async () => {
  const { app, phone } = await startRuntime({
    todos: mirroredTodos,
    storage: { 'todo:damaged': '{' },
  });
  app.advanceClockTo('15:00');

  const result = await app.dispatch(deleteAllData());

  expect(result).toEqual({ remainingEventCount: 0 });
  expect(app.listRecordKeys()).toEqual([]);
  expect(phone.state).toMatchObject({
    pendingReminders: [],
    deliveredReminders: [],
    events: [],
    widgetSnapshot: { items: [], overdueCount: 0, timeline: [] },
  });
});

test("leaves an event that is not the app's", async () => {
  const { app, phone } = await startRuntime({ todos: mirroredTodos });
  const { calendarId } = phone.state.events[0];
  phone.addEvent({ calendarId, title: 'Dentist' });

  await app.dispatch(deleteAllData());

  expect(phone.state.events).toMatchObject([{ title: 'Dentist' }]);
});

test('counts the events that remain without access, and removes them after the grant', async () => {
  const { app, phone } = await startRuntime({ todos: mirroredTodos });
  phone.setPermission('calendar', 'denied');
  expect(await app.dispatch(deleteAllData())).toEqual({
    remainingEventCount: 3,
  });

  phone.setPermission('calendar', 'granted');
  await app.foreground();

  expect(phone.state.events).toEqual([]);
});

test.each([
  ['storage.setMany', 0],
  ['storage.setMany', 1],
  ['storage.removeMany', 0],
  ['calendarProvider.removeEvent', 0],
])(
  'resumes at launch when the process stops after %s call %d',
  async (callName, skipCount) => {
    const { app, phone } = await startRuntime({
      todos: [...buildTodos(600), ...mirroredTodos],
    });
    phone.calls.stopProcessAt(callName, { skipCount, timing: 'afterEffect' });
    void app.dispatch(deleteAllData());
    await flushPromises();
    expect(phone.isProcessRunning()).toBe(false);

    await app.restart();

    expect(app.listRecordKeys()).toEqual([]);
    expect(phone.state).toMatchObject({ pendingReminders: [], events: [] });
  },
);

test('a to-do that is added afterwards survives the next launch', async () => {
  const { app } = await startRuntime({ todos: mirroredTodos });
  await app.dispatch(deleteAllData());
  const id = await app.addTodo('15:00');

  await app.restart();

  expect(app.listRecordKeys()).toEqual([`todo:${id}`]);
});

test('"Clear done" removes only done to-dos', async () => {
  const { app } = await startRuntime({
    todos: [buildTodo(), buildTodo({ id: 'todo-2', status: 'done' })],
  });

  await app.dispatch(clearDoneTodos());

  expect(app.listRecordKeys()).toEqual(['todo:todo-1']);
});
