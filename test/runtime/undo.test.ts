import { chooseCalendar } from '../../src/store/settingsThunks';
import {
  completeTodo,
  deleteTodo,
  editTodo,
  postponeOverdueTodos,
  postponeTodo,
  undoChanges,
} from '../../src/store/todoThunks';
import { buildTodo } from '../support/buildTodo';
import { buildDailyTodo, buildTodoDueAt } from '../support/buildTodos';
import {
  formatLocalTime,
  parseLocalTime,
  toInstant,
} from '../support/newYorkTime';
import { flushPromises, startRuntime } from './startRuntime';

const mirroredTodo = buildTodo({ writeToCalendar: true });

test.each([
  ['Done', completeTodo('todo-1')],
  ['Delete', deleteTodo('todo-1')],
  ['Postpone', postponeTodo('todo-1', 'tomorrow')],
])(
  'Undo of %s restores the id, the reminder and one event',
  async (_name, thunk) => {
    const { app, phone } = await startRuntime({ todos: [mirroredTodo] });
    const changes = await app.dispatch(thunk);

    await app.dispatch(undoChanges(changes));

    expect(app.getLists()).toMatchObject({
      open: [
        { id: 'todo-1', dueAt: toInstant('15:00'), writeToCalendar: true },
      ],
      done: [],
    });
    expect(app.listPendingTimes()).toEqual(['15:00']);
    expect(phone.state.events).toMatchObject([
      { startMs: parseLocalTime('15:00') },
    ]);
  },
);

test('Undo of Delete while the event is being removed leaves one event', async () => {
  const { app, phone } = await startRuntime({ todos: [mirroredTodo] });
  const resumeRemoval = phone.calls.hold('calendarProvider.removeEvent');
  const changes = await app.dispatch(deleteTodo('todo-1'));

  await app.dispatch(undoChanges(changes));
  resumeRemoval();
  await flushPromises();

  expect(phone.state.events).toMatchObject([
    { eventId: app.readRecord('todo-1').calendarEventId },
  ]);
});

test('Undo of Delete restores the event to its own calendar', async () => {
  const { app, phone } = await startRuntime({ todos: [mirroredTodo] });
  const { calendarId } = phone.state.events[0];
  await app.dispatch(chooseCalendar(phone.addCalendar({ title: 'Work' })));
  const changes = await app.dispatch(deleteTodo('todo-1'));

  await app.dispatch(undoChanges(changes));

  expect(phone.state.events).toMatchObject([{ calendarId }]);
});

test('Undo of a completed occurrence also removes its record under Done', async () => {
  const todo = buildDailyTodo('15:00');
  const { app } = await startRuntime({ todos: [todo] });
  const changes = await app.dispatch(completeTodo('todo-1'));

  await app.dispatch(undoChanges(changes));

  expect(app.getLists()).toEqual({
    open: [{ ...todo, updatedAt: toInstant('14:00') }],
    done: [],
  });
  expect(app.listPendingTimes()).toEqual([
    '15:00',
    ...[14, 15, 16, 17, 18, 19].map(day => `2027-01-${day} 15:00`),
  ]);
});

test('"Move all" moves only overdue to-dos, and Undo returns each to its time', async () => {
  const { app } = await startRuntime({
    todos: ['09:00', '13:00', '16:00'].map((time, index) =>
      buildTodoDueAt(time, { id: `todo-${index}` }),
    ),
  });
  const listTimes = () =>
    app.getLists().open.map(todo => formatLocalTime(todo.dueAt));
  const changes = await app.dispatch(postponeOverdueTodos('in1Hour'));
  expect(listTimes()).toEqual(['15:00', '15:00', '16:00']);

  await app.dispatch(undoChanges(changes));

  expect(listTimes()).toEqual(['09:00', '13:00', '16:00']);
});

test('Undo does not overwrite a later edit', async () => {
  const { app } = await startRuntime({ todos: [buildTodo()] });
  const changes = await app.dispatch(postponeTodo('todo-1', 'tomorrow'));
  app.advanceClockTo('14:00:02');
  await app.dispatch(editTodo('todo-1', { text: 'Buy oat milk' }));

  await app.dispatch(undoChanges(changes));

  expect(app.readRecord('todo-1').text).toBe('Buy oat milk');
});

test('a second Undo of Delete changes nothing', async () => {
  const { app } = await startRuntime({ todos: [buildTodo()] });
  const changes = await app.dispatch(deleteTodo('todo-1'));
  await app.dispatch(undoChanges(changes));

  expect(await app.dispatch(undoChanges(changes))).toEqual([]);
});

test('Undo of Done does not bring back a to-do that was deleted since', async () => {
  const { app } = await startRuntime({ todos: [buildTodo()] });
  const changes = await app.dispatch(completeTodo('todo-1'));
  await app.dispatch(deleteTodo('todo-1'));

  await app.dispatch(undoChanges(changes));

  expect(app.listRecordKeys()).toEqual([]);
});
