import { screen } from '@testing-library/react-native';
import { buildTodo } from '../support/buildTodo';
import { allowConsoleOutput } from '../support/failOnConsoleOutput';
import {
  advanceMinutes,
  createPhone,
  performAction,
  startApp,
} from '../support/renderApp';
import { openTab, pressButton } from '../support/userActions';

const WILL_RING = 'Your next reminder will ring';
const WILL_NOT_RING = "Reminders won't ring";
const MAY_BE_LATE = 'Reminders may be late';

const createAndroidPhone = (options?) =>
  createPhone({ platform: 'android', todos: [buildTodo()], ...options });

async function openReminderCheck(phone) {
  await startApp(phone);
  await openTab('Settings');
  await pressButton(/^Reminder check/);
}

test('reports how many reminders are scheduled, and which is next', async () => {
  await openReminderCheck(createAndroidPhone());

  expect(screen.getByText(WILL_RING)).toBeVisible();
  expect(screen.getByText('1 reminder scheduled')).toBeVisible();
  expect(screen.getByText('Next: Today, 3:00 PM')).toBeVisible();
  expect(screen.getByText('Buy milk')).toBeVisible();
});

test.each([
  {
    row: 'Notifications',
    options: { permissions: { notifications: 'denied' } },
    verdict: WILL_NOT_RING,
    link: 'notificationsSettings',
  },
  {
    row: 'Alerts',
    options: { restrictions: { isAlertBlocked: true } },
    verdict: WILL_NOT_RING,
    link: 'alertSettings',
  },
  {
    row: 'Exact alarms',
    options: { permissions: { exactAlarms: 'denied' } },
    verdict: MAY_BE_LATE,
    link: 'exactAlarmsSettings',
  },
  {
    row: 'Battery use',
    options: { restrictions: { isBackgroundRestricted: true } },
    verdict: MAY_BE_LATE,
    link: 'backgroundSettings',
  },
])(
  'a problem with $row has its fix',
  async ({ row, options, verdict, link }) => {
    const phone = createAndroidPhone(options);
    await openReminderCheck(phone);
    expect(screen.getByText(verdict)).toBeVisible();

    await pressButton(new RegExp(`^${row}, `));
    expect(phone.state.openedLinks).toEqual([link]);
  },
);

test('the verdict is updated on return from the system settings', async () => {
  const phone = createAndroidPhone({ restrictions: { isAlertBlocked: true } });
  await openReminderCheck(phone);
  phone.setRestrictions({ isAlertBlocked: false });
  await performAction(phone.foregroundApp);

  expect(screen.getByText(WILL_RING)).toBeVisible();
});

test('a reminder that the phone did not accept can be retried', async () => {
  allowConsoleOutput(/Injected failure/);
  const phone = createAndroidPhone();
  const removeFailure = phone.calls.fail('reminderScheduler.schedule');
  await openReminderCheck(phone);
  expect(screen.getByText("Your next reminder isn't set")).toBeVisible();

  removeFailure();
  await pressButton('Retry');
  expect(screen.getByText(WILL_RING)).toBeVisible();
});

test('a reminder that has rung is no longer reported as next', async () => {
  const phone = createAndroidPhone({
    todos: [buildTodo({ dueAt: '2027-01-13T19:01:00.000Z' })],
  });
  await openReminderCheck(phone);
  await advanceMinutes(phone, 2);

  expect(screen.queryByText(/^Next: /)).toBeNull();
});

test('the test reminder rings', async () => {
  const phone = createAndroidPhone();
  await openReminderCheck(phone);
  await pressButton('Send a test reminder');
  await advanceMinutes(phone, 1);

  expect(phone.state.alerts).toMatchObject([{ title: 'Test reminder' }]);
});

test('the test reminder says when notifications are off', async () => {
  await openReminderCheck(
    createAndroidPhone({ permissions: { notifications: 'denied' } }),
  );
  await pressButton('Send a test reminder');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
