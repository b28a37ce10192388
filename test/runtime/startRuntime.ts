/** The real runtime on a fake phone, without screens and with fake timers. */
import { createRuntime } from '../../src/createRuntime';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';
import type { Todo, TodoRecord } from '../../src/domain/todo';
import type { AppThunk } from '../../src/store/createStore';
import { addTodo, type NewTodoFields } from '../../src/store/todoThunks';
import { createFakePhone } from '../fakes/createFakePhone';
import type { PhoneOptions } from '../fakes/phoneState';
import { formatLocalTime, parseLocalTime } from '../support/newYorkTime';

interface RuntimeOptions extends PhoneOptions {
  todos?: Todo[];
  settings?: Partial<Settings>;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

export function silenceWarnings(): void {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}

/** Runs every promise continuation that does not wait for a timer. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

function createStorage({ todos = [], settings, storage }: RuntimeOptions) {
  return {
    formatVersion: '1',
    settings: JSON.stringify({ ...DEFAULT_SETTINGS, ...settings }),
    ...Object.fromEntries(
      todos.map(todo => [`todo:${todo.id}`, JSON.stringify(todo)]),
    ),
    ...storage,
  };
}

/** Each async method resolves when the runtime has nothing left to do. */
export async function startRuntime(options: RuntimeOptions = {}) {
  const { todos, settings, ...phoneOptions } = options;
  const phone = createFakePhone({
    ...phoneOptions,
    storage: createStorage(options),
  });
  let runtime = createRuntime(phone.startProcess());
  await flushPromises();

  async function dispatch<Result>(thunk: AppThunk<Result>) {
    const result = await runtime.store.dispatch(thunk);
    await flushPromises();
    return result;
  }

  const app = {
    dispatch,
    getState: () => runtime.store.getState(),
    getLists: () => runtime.store.getState().todos.lists,

    /** Resolves to the new to-do's id. */
    async addTodo(localTime: string, fields: Partial<NewTodoFields> = {}) {
      const dueAtMs = parseLocalTime(localTime);
      const changes = await dispatch(
        addTodo({ text: 'Buy milk', dueAtMs, ...fields }),
      );
      return changes[0]?.after.id;
    },
    async restart() {
      runtime = createRuntime(phone.startProcess());
      await flushPromises();
    },
    async foreground() {
      phone.foregroundApp();
      await flushPromises();
    },
    runBackgroundSync: () => runtime.runBackgroundSync(),
    advanceClockTo: (localTime: string) =>
      phone.advanceClockTo(parseLocalTime(localTime)),

    readRecord(id: string): TodoRecord | undefined {
      const text = phone.state.storage[`todo:${id}`];
      return text === undefined ? undefined : (JSON.parse(text) as TodoRecord);
    },
    listRecordKeys: () =>
      Object.keys(phone.state.storage).filter(key => key.startsWith('todo:')),
    listPendingIds: () => phone.state.pendingReminders.map(({ id }) => id),
    listPendingTimes: () =>
      phone.state.pendingReminders.map(({ dueAt }) => formatLocalTime(dueAt)),
    listAlertTimes: () =>
      phone.state.alerts.map(alert => formatLocalTime(alert.deliveredAtMs)),
  };
  return { app, phone };
}
