import {
  readReminderStatus,
  sendTestReminder,
} from '../../src/store/reminderCheckThunks';
import { buildTodos } from '../support/buildTodos';
import { silenceWarnings, startRuntime } from './startRuntime';

const restricted = { isAlertBlocked: false, isBackgroundRestricted: true };

test.each([
  ['no problem', 'onTime', {}],
  ['no to-do', 'nothingUpcoming', { todos: [] }],
  [
    'notifications denied',
    'blocked',
    { permissions: { notifications: 'denied' } },
  ],
  [
    'a blocked channel that is also restricted',
    'blocked',
    {
      platform: 'android',
      restrictions: { ...restricted, isAlertBlocked: true },
    },
  ],
  [
    'exact alarms denied',
    'mayBeLate',
    { platform: 'android', permissions: { exactAlarms: 'denied' } },
  ],
  [
    'a battery restriction',
    'mayBeLate',
    { platform: 'android', restrictions: restricted },
  ],
  ['background refresh off on iOS', 'onTime', { restrictions: restricted }],
])('with %s, the verdict is %s', async (_name, expected, options) => {
  const { app } = await startRuntime({ todos: buildTodos(2), ...options });

  const { verdict } = await app.dispatch(readReminderStatus());

  expect(verdict).toBe(expected);
});

test('the status reports what the phone holds, not what was planned', async () => {
  silenceWarnings();
  const { app, phone } = await startRuntime({ todos: buildTodos(2) });
  phone.calls.fail('reminderScheduler.schedule');
  await app.addTodo('14:30');

  const status = await app.dispatch(readReminderStatus());

  expect(status).toMatchObject({
    verdict: 'notScheduled',
    pendingReminders: [{ id: 'todo-1' }, { id: 'todo-2' }],
  });
});

describe('the test reminder', () => {
  test('survives a sync, rings, and is not counted', async () => {
    const { app, phone } = await startRuntime();
    await app.dispatch(sendTestReminder());

    const status = await app.dispatch(readReminderStatus());
    app.advanceClockTo('14:01');

    expect(status.pendingReminders).toEqual([]);
    expect(phone.state.alerts).toMatchObject([{ title: 'Test reminder' }]);
  });

  test('opens no to-do when it is tapped', async () => {
    const { app, phone } = await startRuntime();
    await app.dispatch(sendTestReminder());
    app.advanceClockTo('14:01');

    phone.tapNotificationBody(phone.state.alerts[0].id);

    expect(app.getState().system.launchTarget).toBeNull();
  });

  test('reports that notifications are denied', async () => {
    const { app } = await startRuntime({
      permissions: { notifications: 'denied' },
    });

    expect(await app.dispatch(sendTestReminder())).toBe('denied');
  });
});
