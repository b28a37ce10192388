import { completeTodo, deleteTodo, editTodo } from '../../src/store/todoThunks';
import { buildTodo } from '../support/buildTodo';
import { buildTodos } from '../support/buildTodos';
import { toInstant } from '../support/newYorkTime';
import { flushPromises, silenceWarnings, startRuntime } from './startRuntime';

describe('saving', () => {
  test('a new to-do is stored trimmed, with a UUID and the default fields', async () => {
    const { app } = await startRuntime();

    const id = await app.addTodo('15:00', { text: '  Buy milk\n' });

    expect(id).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
    expect(app.readRecord(id)).toEqual(
      buildTodo({
        id,
        createdAt: toInstant('14:00'),
        updatedAt: toInstant('14:00'),
      }),
    );
  });

  test('a failed write rejects and changes nothing', async () => {
    const { app, phone } = await startRuntime();
    phone.calls.fail('storage.setMany');

    await expect(app.addTodo('15:00')).rejects.toThrow();
    await flushPromises();

    expect(app.getLists().open).toEqual([]);
    expect(app.listPendingIds()).toEqual([]);
  });

  test('concurrent changes each apply to the latest record', async () => {
    const { app } = await startRuntime({ todos: [buildTodo()] });

    await Promise.all([
      app.dispatch(completeTodo('todo-1')),
      app.dispatch(editTodo('todo-1', { text: 'Buy oat milk' })),
    ]);

    expect(app.readRecord('todo-1')).toMatchObject({
      status: 'done',
      text: 'Buy oat milk',
    });
  });

  test('an edit of a deleted to-do stores nothing', async () => {
    const { app } = await startRuntime({ todos: [buildTodo()] });
    await app.dispatch(deleteTodo('todo-1'));

    const changes = await app.dispatch(editTodo('todo-1', { text: 'Tea' }));

    expect(changes).toEqual([]);
    expect(app.listRecordKeys()).toEqual([]);
  });

  test('a save during the load waits for it, and loses nothing', async () => {
    const { app, phone } = await startRuntime({ todos: [buildTodo()] });
    const resumeLoad = phone.calls.hold('storage.getAllKeys');
    await app.restart();
    const save = app.addTodo('16:00');

    resumeLoad();
    const id = await save;

    expect(app.getLists().open).toMatchObject([{ id: 'todo-1' }, { id }]);
  });

  test.each([
    [10, 0],
    [1000, 1],
    [5000, 1],
  ])(
    'among %d to-dos, it writes one record, schedules one reminder and cancels %d',
    async (todoCount, cancelCount) => {
      const { app, phone } = await startRuntime({
        todos: buildTodos(todoCount),
      });
      phone.calls.clearLog();

      const id = await app.addTodo('14:05');

      expect(phone.calls.list('storage')).toEqual([
        {
          name: 'storage.setMany',
          args: [{ [`todo:${id}`]: expect.any(String) }],
        },
      ]);
      expect(phone.calls.list('reminderScheduler.schedule')).toHaveLength(1);
      expect(phone.calls.list('reminderScheduler.cancel')).toHaveLength(
        cancelCount,
      );
    },
  );
});

describe('loading', () => {
  beforeEach(silenceWarnings);

  test('a fresh install stores format version 1', async () => {
    const { app, phone } = await startRuntime();
    phone.state.storage = {};

    await app.restart();

    expect(phone.state.storage).toEqual({ formatVersion: '1' });
  });

  test('1,200 to-dos of 500 CJK characters all load', async () => {
    const todos = buildTodos(1200, { text: '牛'.repeat(500) });

    const { app } = await startRuntime({ todos });

    expect(app.getLists().open).toEqual(todos);
  });

  test.each(['storage.getAllKeys', 'storage.getMany'])(
    'a failure of %s is an error state, with no write and no reminder cancelled',
    async callName => {
      const { app, phone } = await startRuntime({ todos: [buildTodo()] });
      phone.calls.fail(callName);
      phone.calls.clearLog();

      await app.restart();
      await expect(app.addTodo('16:00')).rejects.toThrow();
      await flushPromises();

      expect(app.getState().todos.loadStatus).toBe('unreadable');
      expect(phone.calls.list('storage.setMany')).toEqual([]);
      expect(phone.calls.list('widgetPublisher')).toEqual([]);
      expect(app.listPendingIds()).toEqual(['todo-1']);
    },
  );

  test('a failed load is retried on foreground', async () => {
    const { app, phone } = await startRuntime({ todos: [buildTodo()] });
    const restoreStorage = phone.calls.fail('storage');
    await app.restart();

    restoreStorage();
    await app.foreground();

    expect(app.getState().todos).toMatchObject({
      loadStatus: 'loaded',
      lists: { open: [{ id: 'todo-1' }] },
    });
  });

  test.each([
    ['cut-off JSON', '{"id":"todo-1","te'],
    ['an empty value', ''],
    ['an invalid field', JSON.stringify(buildTodo({ dueAt: 'soon' }))],
    ["another key's id", JSON.stringify(buildTodo({ id: 'todo-2' }))],
  ])(
    'a record with %s keeps its value and reminder, and the rest load',
    async (_name, value) => {
      const { app, phone } = await startRuntime({ todos: buildTodos(2) });
      phone.state.storage['todo:todo-1'] = value;

      await app.restart();

      expect(app.getState().todos).toMatchObject({
        unreadableCount: 1,
        lists: { open: [{ id: 'todo-2' }] },
      });
      expect(phone.state.storage['todo:todo-1']).toBe(value);
      expect(app.listPendingIds()).toEqual(['todo-1', 'todo-2']);
    },
  );

  test('unreadable settings are reported and stay, and the to-dos load', async () => {
    const { app, phone } = await startRuntime({
      todos: [buildTodo()],
      storage: { settings: '{' },
    });

    expect(app.getState().settings.areUnreadable).toBe(true);
    expect(phone.state.storage.settings).toBe('{');
    expect(app.getLists().open).toHaveLength(1);
  });

  test('data from a newer version is never written to', async () => {
    const { app, phone } = await startRuntime({
      todos: [buildTodo()],
      storage: { formatVersion: '2', deleteAllPending: 'true' },
    });

    await expect(app.addTodo('16:00')).rejects.toThrow();

    expect(app.getState().todos.loadStatus).toBe('newerVersion');
    expect(phone.calls.list('storage.setMany')).toEqual([]);
    expect(phone.calls.list('storage.removeMany')).toEqual([]);
  });
});
