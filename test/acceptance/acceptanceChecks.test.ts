import { screen } from '@testing-library/react-native';
import { buildTodo } from '../support/buildTodo';
import {
  advanceMinutes,
  createPhone,
  listReminderTimes,
  listStoredTodos,
  performAction,
  renderApp,
  renderFirstFrame,
} from '../support/renderApp';
import {
  getButton,
  getRow,
  getSections,
  getSwitch,
  getTextField,
} from '../support/screenQueries';
import {
  enterText,
  openEdit,
  openPicker,
  openQuickAdd,
  openTab,
  pickTime,
  pressButton,
  pressControl,
} from '../support/userActions';

/** Leaves the notification of "todo-1" showing at 2:01 PM. */
async function renderWithNotification() {
  const phone = await renderApp({
    todos: [buildTodo({ dueAt: '2027-01-13T19:01:00.000Z' })],
  });
  await advanceMinutes(phone, 1);
  return phone;
}

test('1. Quick Add from empty state', async () => {
  const phone = await renderApp({ storage: {} });
  await pressButton('Turn on reminders');
  expect(screen.getByText('No to-dos yet')).toBeVisible();

  await pressButton('Add');
  await enterText('Buy milk');
  await pressButton('+1 h');
  await pressButton('Save');

  expect(getSections()).toEqual({ Today: ['Buy milk'] });
  expect(getRow('Buy milk')).toHaveTextContent(/3:00 PM/);
  expect(listReminderTimes(phone)).toEqual(['2027-01-13T20:00:00.000Z']);
});

test('2. Empty text', async () => {
  await renderApp();

  await openQuickAdd();

  expect(getButton('Save')).toBeDisabled();
});

test('3. Tomorrow preset', async () => {
  await renderApp({
    nowMs: Date.parse('2027-01-13T22:30-05:00'),
    is24Hour: true,
  });
  await openQuickAdd();

  await pressButton('Tomorrow 9:00');

  expect(getButton(/^Tomorrow, 09:00, Thursday/)).toBeVisible();
});

test('4. Snooze', async () => {
  const phone = await renderWithNotification();

  await performAction(() => phone.tapNotificationAction('todo-1', 'snooze-10'));

  expect(listStoredTodos(phone)).toMatchObject([
    { dueAt: '2027-01-13T19:11:00.000Z', snoozeCount: 1 },
  ]);
  expect(getRow('Buy milk')).toHaveAccessibleName(/2:11 PM.*snoozed 1 time/);

  await advanceMinutes(phone, 10);

  expect(phone.state.alerts).toMatchObject([
    { title: 'Buy milk', deliveredAtMs: Date.parse('2027-01-13T19:01Z') },
    { title: 'Buy milk', deliveredAtMs: Date.parse('2027-01-13T19:11Z') },
  ]);
});

test('5. Got it', async () => {
  const phone = await renderWithNotification();

  await performAction(() => phone.tapNotificationAction('todo-1', 'got-it'));
  await pressButton('Done, 1');

  expect(getSections()).toEqual({ Done: ['Buy milk'] });
  expect(listReminderTimes(phone)).toEqual([]);
});

test('6. Calendar mirroring', async () => {
  const phone = await renderApp();
  await openQuickAdd('Buy milk');
  await pressControl('switch', 'Write to calendar');
  await pressButton('Save');

  expect(phone.state.calendars).toMatchObject([{ title: 'Jotbell' }]);
  expect(phone.state.events).toMatchObject([
    {
      calendarId: phone.state.calendars[0].id,
      title: 'Buy milk',
      startMs: Date.parse('2027-01-13T19:15Z'),
      endMs: Date.parse('2027-01-13T19:30Z'),
    },
  ]);

  await openEdit('Buy milk');
  await pressButton('Delete');

  expect(phone.state.events).toEqual([]);
});

test('7. Calendar denied', async () => {
  const phone = await renderApp({
    permissions: { calendar: 'denied' },
    settings: { defaultWriteToCalendar: true },
  });
  await openQuickAdd('Buy milk');
  expect(getSwitch('Write to calendar')).toBeChecked();
  expect(getSwitch('Write to calendar')).toBeDisabled();
  expect(getButton('Grant access')).toBeVisible();

  await pressButton('Save');

  expect(getSections()).toEqual({ Today: ['Buy milk'] });
  expect(phone.state.events).toEqual([]);
  await openEdit('Buy milk');
  expect(getButton('Grant access')).toBeVisible();
});

test('8. Widget', async () => {
  const phone = await renderApp({ todos: [buildTodo()] });
  await openQuickAdd('Drain the pasta');
  await openPicker();
  await pickTime('2027-01-13T14:05');
  await pressButton('Save');

  expect(phone.getWidgetContent().items).toMatchObject([
    { text: 'Drain the pasta' },
    { text: 'Buy milk' },
  ]);

  await performAction(() => phone.openLink('jotbell://add', 'widget'));

  expect(screen.getByLabelText('Quick Add')).toBeVisible();
});

// The one-second limit holds if the field takes focus in the first frame.
test.each(['controlCenter', 'backTap'])('9. Deep link: %s', source => {
  const phone = createPhone({ todos: [buildTodo()] });
  phone.calls.hold('*');
  phone.openLink('app://add', source);

  renderFirstFrame(phone);

  expect(getTextField()).toHaveProp('autoFocus', true);
});

describe('with a network monitor', () => {
  const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalApis = NETWORK_APIS.map(name => [name, globalThis[name]]);

  afterEach(() => Object.assign(globalThis, Object.fromEntries(originalApis)));

  test('10. Privacy', async () => {
    const recordRequest = jest.fn();
    NETWORK_APIS.forEach(name => (globalThis[name] = recordRequest));
    await renderApp();

    await openQuickAdd('Buy milk');
    await pressButton('Save');
    await openEdit('Buy milk');
    await enterText('Buy oat milk');
    await pressButton('Save');
    await openEdit('Buy oat milk');
    await pressButton('Delete');

    expect(screen.getByText('No to-dos yet')).toBeVisible();
    expect(recordRequest).not.toHaveBeenCalled();
  });
});

test('11. TimeTree missing', async () => {
  const phone = await renderApp({ isTimeTreeInstalled: false });
  await openTab('Setup');
  await pressButton(/^TimeTree/);

  await pressButton('Open TimeTree');

  expect(screen.getByText('TimeTree not installed')).toBeOnTheScreen();
  expect(phone.state.openedLinks).toEqual(['timeTreeStorePage']);
});
