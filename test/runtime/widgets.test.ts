import { completeTodo, editTodo } from '../../src/store/todoThunks';
import { buildTodo } from '../support/buildTodo';
import { buildTodoDueAt, buildTodos } from '../support/buildTodos';
import { silenceWarnings, startRuntime } from './startRuntime';

test('each write is published', async () => {
  const { app, phone } = await startRuntime({ todos: buildTodos(2) });

  await app.dispatch(completeTodo('todo-1'));

  expect(phone.getWidgetContent().items).toMatchObject([{ id: 'todo-2' }]);
});

test('nothing is published when the content is unchanged', async () => {
  const { app, phone } = await startRuntime({ todos: [buildTodo()] });
  phone.calls.clearLog();
  app.advanceClockTo('14:30');

  await app.foreground();
  await app.dispatch(editTodo('todo-1', { writeToCalendar: true }));

  expect(phone.calls.list('widgetPublisher')).toEqual([]);
});

test('a failed publication is retried by the next sync', async () => {
  silenceWarnings();
  const { app, phone } = await startRuntime();
  phone.calls.fail('widgetPublisher', { count: 1 });
  const id = await app.addTodo('15:00');

  await app.foreground();

  expect(phone.getWidgetContent().items).toMatchObject([{ id }]);
});

describe('while the app is stopped', () => {
  test('"Tomorrow" becomes "Today" at midnight', async () => {
    const { app, phone } = await startRuntime({
      todos: [buildTodoDueAt('2027-01-14 09:00')],
    });
    phone.stopProcess();
    app.advanceClockTo('23:59:59');
    expect(phone.getWidgetContent().items[0].timeLabel).toBe(
      'Tomorrow 9:00 AM',
    );

    app.advanceClockTo('2027-01-14 00:00');

    expect(phone.getWidgetContent().items[0].timeLabel).toBe('Today 9:00 AM');
  });

  test('the rows advance at each due time', async () => {
    const { app, phone } = await startRuntime({ todos: buildTodos(5) });
    phone.stopProcess();

    app.advanceClockTo('15:01');

    expect(phone.getWidgetContent()).toMatchObject({
      overdueCount: 2,
      items: [{ id: 'todo-3' }, { id: 'todo-4' }, { id: 'todo-5' }],
    });
  });
});
