import { fixPermission } from '../../src/store/permissionThunks';
import { finishQuickAdd } from '../../src/store/quickAddThunks';
import { buildTodo } from '../support/buildTodo';
import { startRuntime } from './startRuntime';

test('with notifications denied, the to-do is saved and the status is known', async () => {
  const { app, phone } = await startRuntime();
  phone.setPermission('notifications', 'denied');

  const id = await app.addTodo('15:00');

  expect(app.readRecord(id)).toMatchObject({ text: 'Buy milk' });
  expect(app.getState().system.permissions.notifications).toBe('denied');
});

test('granting notifications in the system settings schedules on foreground', async () => {
  const { app, phone } = await startRuntime({
    permissions: { notifications: 'denied' },
    todos: [buildTodo()],
  });

  phone.setPermission('notifications', 'granted');
  await app.foreground();

  expect(app.listPendingIds()).toEqual(['todo-1']);
});

test('the prompt follows the first save from a shortcut, and schedules it', async () => {
  const { app, phone } = await startRuntime({
    permissions: { notifications: 'undetermined' },
  });
  const id = await app.addTodo('15:00');
  expect(phone.state.shownPrompts).toEqual([]);

  await app.dispatch(finishQuickAdd('backTap', 'Saved'));

  expect(phone.state.shownPrompts).toEqual(['notifications']);
  expect(app.listPendingIds()).toEqual([id]);
});

test.each([
  ['undetermined', { shownPrompts: ['calendar'], openedLinks: [] }],
  ['denied', { shownPrompts: [], openedLinks: ['calendarSettings'] }],
])(
  'the fix link for a permission that is %s gives %j',
  async (calendar, expected) => {
    const { app, phone } = await startRuntime({ permissions: { calendar } });

    await app.dispatch(fixPermission('calendar'));

    expect(phone.state).toMatchObject(expected);
  },
);

describe('exact alarms denied on Android', () => {
  const options = {
    platform: 'android',
    permissions: { exactAlarms: 'denied' },
  };

  test('a save still sets an alarm, and the status is known', async () => {
    const { app } = await startRuntime(options);

    const id = await app.addTodo('15:00');

    expect(app.listPendingIds()).toEqual([id]);
    expect(app.getState().system.permissions.exactAlarms).toBe('denied');
  });

  test('after the grant, the status is updated and the alert is on time', async () => {
    const { app, phone } = await startRuntime(options);
    await app.addTodo('15:00');

    phone.setPermission('exactAlarms', 'granted');
    await app.foreground();
    app.advanceClockTo('17:00');

    expect(app.getState().system.permissions.exactAlarms).toBe('granted');
    expect(app.listAlertTimes()).toEqual(['15:00']);
  });
});
