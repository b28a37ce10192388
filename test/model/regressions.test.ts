import { createRuntime } from '../../src/createRuntime';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { tickClock } from '../../src/store/clockThunks';
import { deleteAllData } from '../../src/store/settingsThunks';
import {
  addTodo,
  deleteTodo,
  editTodo,
  reopenTodo,
} from '../../src/store/todoThunks';
import { SERVICE_TIMEOUT_MS } from '../../src/utils/withTimeout';
import { createFakePhone } from '../fakes/createFakePhone';
import { readStoredTodos } from './readStoredRecords';

let phone;
let dispatch;

const flushCalls = () => jest.advanceTimersByTimeAsync(0);
const passTimeout = () => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);
const listTodos = () => readStoredTodos(phone.state.storage);
const listPendingTitles = () =>
  phone.state.pendingReminders.map(({ title }) => title);

async function startApp() {
  dispatch = createRuntime(phone.startProcess()).store.dispatch;
  await flushCalls();
}

async function runThunk(thunk) {
  const result = await dispatch(thunk);
  await flushCalls();
  return result;
}

async function saveTodo(text = 'Buy milk') {
  const dueAtMs = phone.state.nowMs + HOUR_MS;
  const [change] = await runThunk(addTodo({ text, dueAtMs }));
  return change.after.id;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone = createFakePhone();
  await startApp();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a repeated command', () => {
  test('does not restore a spoken to-do that was deleted', async () => {
    await phone.speakVoiceRequest('Buy milk');
    await runThunk(deleteTodo(listTodos()[0].id));

    await phone.repeatLastCommand();

    expect(listTodos()).toEqual([]);
  });

  test('does not complete a reopened to-do after a restart', async () => {
    const todoId = await saveTodo();
    phone.advanceClock(HOUR_MS);
    const removeFault = phone.calls.fail('commandQueue.removeCommand');
    await phone.tapNotificationAction(todoId, 'got-it');
    await runThunk(reopenTodo(todoId));
    removeFault();

    await startApp();

    expect(listTodos()).toMatchObject([{ status: 'open' }]);
  });
});

describe('a call that takes effect after its timeout', () => {
  test('is corrected when it lands during the follow-up to another', async () => {
    const todoId = await saveTodo();
    const resumeCalls = [];
    for (const text of ['Buy bread', 'Buy eggs']) {
      resumeCalls.push(
        phone.calls.hold('reminderScheduler.schedule', { count: 1 }),
      );
      await runThunk(editTodo(todoId, { text }));
      await passTimeout();
    }
    await runThunk(editTodo(todoId, { text: 'Buy tea' }));
    const resumeFollowUp = phone.calls.hold('reminderScheduler.schedule', {
      timing: 'afterEffect',
      count: 1,
    });

    for (const resumeCall of [...resumeCalls, resumeFollowUp]) {
      resumeCall();
      await flushCalls();
    }

    expect(listPendingTitles()).toEqual(['Buy tea']);
  });

  test('does not leave the widget on an older snapshot', async () => {
    const pattern = 'widgetPublisher.publishSnapshot';
    const resumeOlderCall = phone.calls.hold(pattern, { count: 1 });
    const todoId = await saveTodo('Buy milk');
    await passTimeout();
    const resumeNewerReply = phone.calls.hold(pattern, {
      timing: 'afterEffect',
      count: 1,
    });
    await runThunk(editTodo(todoId, { text: 'Buy tea' }));

    resumeOlderCall();
    await flushCalls();
    resumeNewerReply();
    await flushCalls();

    expect(phone.getWidgetContent().items).toMatchObject([{ text: 'Buy tea' }]);
  });

  test('causes one follow-up when every call is that slow', async () => {
    phone.calls.delay('widgetPublisher', SERVICE_TIMEOUT_MS + 1);
    phone.calls.clearLog();

    await saveTodo();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.calls.list('widgetPublisher')).toHaveLength(2);
  });
});

describe('reminder sync', () => {
  test('cancels the old time of a to-do moved without permission', async () => {
    const todoId = await saveTodo();
    phone.setPermission('notifications', 'denied');

    const dueAtMs = phone.state.nowMs + 2 * HOUR_MS;
    await runThunk(editTodo(todoId, { dueAtMs }));

    expect(listPendingTitles()).toEqual([]);
  });

  test('schedules although the delivered notifications are unreadable', async () => {
    phone.calls.fail('reminderScheduler.listDelivered');

    await saveTodo('Buy milk');

    expect(listPendingTitles()).toEqual(['Buy milk']);
  });

  test('removes a notification that fired just before it was cancelled', async () => {
    const todoId = await saveTodo();
    phone.calls.intercept('reminderScheduler.cancel', () =>
      phone.advanceClock(HOUR_MS + MINUTE_MS),
    );

    await runThunk(deleteTodo(todoId));

    expect(phone.state.deliveredReminders).toEqual([]);
  });

  test('continues after Delete all failed to start', async () => {
    const repeatRule = { unit: 'hour', interval: 1, weekdays: [] };
    await runThunk(editTodo(await saveTodo('Stretch'), { repeatRule }));
    phone.calls.fail('storage.setMany', { count: 1 });
    await expect(dispatch(deleteAllData())).rejects.toThrow();
    phone.advanceClock(2 * HOUR_MS);

    await runThunk(tickClock());

    expect(listPendingTitles()).toEqual(Array(6).fill('Stretch'));
  });
});

describe('calendar sync', () => {
  test('removes an event whose id changes during the removal', async () => {
    const todoId = await saveTodo();
    await runThunk(editTodo(todoId, { writeToCalendar: true }));
    phone.calls.intercept(
      'calendarProvider.removeEvent',
      ({ args }) => void phone.reassignEventId(args[0]),
      { count: 1 },
    );

    await runThunk(deleteTodo(todoId));

    expect(phone.state.events).toEqual([]);
  });

  test("keeps the user's copy of an event when its to-do is deleted", async () => {
    const todoId = await saveTodo();
    await runThunk(editTodo(todoId, { writeToCalendar: true }));
    const copy = phone.addEvent({ ...phone.state.events[0], eventId: 'copy' });

    await runThunk(deleteTodo(todoId));

    expect(phone.state.events).toEqual([copy]);
  });
});
