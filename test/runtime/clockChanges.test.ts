import { postponeTodo } from '../../src/store/todoThunks';
import { buildTodo } from '../support/buildTodo';
import { buildTodoDueAt } from '../support/buildTodos';
import { parseLocalTime } from '../support/newYorkTime';
import { flushPromises, startRuntime } from './startRuntime';

test('a snooze across the end of daylight time adds exactly 10 minutes', async () => {
  const { app, phone } = await startRuntime({
    todos: [buildTodo({ dueAt: '2027-11-07T05:50:00.000Z' })],
  });
  phone.advanceClockTo(Date.parse('2027-11-07T05:55Z'));

  await phone.tapNotificationAction('todo-1', 'snooze-10');

  expect(app.readRecord('todo-1').dueAt).toBe('2027-11-07T06:05:00.000Z');
});

test('"Tomorrow 9:00" uses a zone that changed while the app ran', async () => {
  const { app, phone } = await startRuntime({
    nowMs: Date.parse('2027-01-14T20:00+09:00'),
    todos: [buildTodo()],
  });
  phone.setTimeZone('Asia/Tokyo');

  await app.dispatch(postponeTodo('todo-1', 'tomorrow'));

  expect(app.readRecord('todo-1').dueAt).toBe('2027-01-15T00:00:00.000Z');
});

test.each([
  [
    'travel to Chicago',
    '11:00 AM',
    phone => phone.setTimeZone('America/Chicago'),
  ],
  [
    'a change to the 24-hour format',
    '12:00',
    phone => phone.set24HourFormat(true),
  ],
])(
  'after %s, noon is the same instant, shown as %s',
  async (_name, expectedLabel, changeSetting) => {
    const { app, phone } = await startRuntime({
      nowMs: parseLocalTime('08:00'),
      todos: [buildTodoDueAt('12:00')],
    });

    changeSetting(phone);
    await flushPromises();

    expect(app.readRecord('todo-1').dueAt).toBe('2027-01-13T17:00:00.000Z');
    expect(phone.state.pendingReminders).toMatchObject([
      { dueAt: Date.parse('2027-01-13T17:00Z'), body: `Due ${expectedLabel}` },
    ]);
    expect(phone.getWidgetContent().items).toMatchObject([
      { timeLabel: `Today ${expectedLabel}` },
    ]);
  },
);

test('setting the clock back schedules a to-do that is upcoming again', async () => {
  const { app, phone } = await startRuntime({
    todos: [buildTodoDueAt('13:00')],
  });

  phone.setClock(parseLocalTime('12:00'));
  await flushPromises();

  expect(app.listPendingTimes()).toEqual(['13:00']);
});
