import { screen } from '@testing-library/react-native';
import { buildTodo } from '../support/buildTodo';
import { allowConsoleOutput } from '../support/failOnConsoleOutput';
import {
  createPhone,
  listReminderTimes,
  performAction,
  renderApp,
  restartApp,
  startApp,
} from '../support/renderApp';
import { getSections, queryButton } from '../support/screenQueries';
import {
  enterText,
  openPicker,
  openQuickAdd,
  pressButton,
} from '../support/userActions';

describe('first run', () => {
  const createFreshInstall = (options?) =>
    createPhone({
      storage: {},
      permissions: { notifications: 'undetermined' },
      ...options,
    });

  async function launchByShortcut(options?) {
    const phone = createFreshInstall(options);
    phone.openLink('jotbell://add');
    await startApp(phone);
    return phone;
  }

  test('explains notifications and "Got it" before the prompt', async () => {
    const phone = createFreshInstall();
    await startApp(phone);
    expect(screen.getByText(/Got it.*done/)).toBeVisible();
    expect(phone.state.shownPrompts).toEqual([]);

    await pressButton('Turn on reminders');
    expect(phone.state.shownPrompts).toEqual(['notifications']);
    expect(screen.getByText('No to-dos yet')).toBeVisible();
  });

  test('can be skipped, and does not return', async () => {
    const phone = createFreshInstall();
    await startApp(phone);
    await pressButton('Not now');
    await restartApp(phone);

    expect(screen.getByText('No to-dos yet')).toBeVisible();
    expect(phone.state.shownPrompts).toEqual([]);
  });

  test('also asks for exact alarms on Android', async () => {
    const phone = await renderApp({
      storage: {},
      platform: 'android',
      permissions: { notifications: 'undetermined', exactAlarms: 'denied' },
    });
    await pressButton('Turn on reminders');

    expect(phone.state.openedLinks).toEqual(['exactAlarmsSettings']);
  });

  test('via a shortcut, the prompt follows the first Save', async () => {
    const phone = await launchByShortcut();
    await enterText('Buy milk');
    expect(phone.state.shownPrompts).toEqual([]);

    await pressButton('Save');
    expect(phone.state.shownPrompts).toEqual(['notifications']);
    expect(getSections()).toEqual({ Today: ['Buy milk'] });
    expect(listReminderTimes(phone)).toEqual(['2027-01-13T19:15:00.000Z']);
  });

  test('via a shortcut, Cancel shows no prompt', async () => {
    const phone = await launchByShortcut();
    await pressButton('Cancel');

    expect(phone.state.shownPrompts).toEqual([]);
    expect(screen.getByText('Welcome to Jotbell')).toBeVisible();
  });

  test('via a shortcut, the return message tells of a refusal', async () => {
    const phone = await launchByShortcut({
      platform: 'android',
      promptAnswer: 'denied',
    });
    await enterText('Buy milk');
    await pressButton('Save');

    expect(phone.state.returnsToPreviousApp).toEqual([
      expect.stringContaining('notifications are off'),
    ]);
  });
});

describe('banners', () => {
  test('none shows while everything is allowed', async () => {
    await renderApp({ platform: 'android' });

    expect(screen.queryByText(/are off|may be late/)).toBeNull();
  });

  test('denied notifications link to the system settings', async () => {
    const phone = await renderApp({ permissions: { notifications: 'denied' } });
    expect(screen.getByText('Notifications are off')).toBeVisible();

    await pressButton('Turn on');
    expect(phone.state.openedLinks).toEqual(['notificationsSettings']);
  });

  test('granting notifications removes the banner and schedules', async () => {
    const phone = await renderApp({
      todos: [buildTodo()],
      permissions: { notifications: 'denied' },
    });
    phone.setPermission('notifications', 'granted');
    await performAction(phone.foregroundApp);

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(listReminderTimes(phone)).toEqual(['2027-01-13T20:00:00.000Z']);
  });

  test('denied exact alarms link to the system settings', async () => {
    const phone = await renderApp({
      platform: 'android',
      permissions: { exactAlarms: 'denied' },
    });
    expect(screen.getByText('Reminders may be late')).toBeVisible();

    await pressButton('Allow');
    expect(phone.state.openedLinks).toEqual(['exactAlarmsSettings']);
  });

  test('a phone that accepts no local calendar asks for a choice', async () => {
    await renderApp({
      acceptsLocalCalendar: false,
      todos: [buildTodo({ writeToCalendar: true })],
    });
    await pressButton('Choose');

    expect(screen.getByText(/can't add a Jotbell calendar/)).toBeVisible();
  });

  test('an unreadable to-do is reported, and the rest load', async () => {
    const phone = createPhone({ todos: [buildTodo()] });
    phone.state.storage['todo:damaged'] = '{"id":';
    await startApp(phone);

    expect(screen.getByText("1 to-do couldn't be read")).toBeVisible();
    expect(getSections()).toEqual({ Today: ['Buy milk'] });
  });
});

describe('loading', () => {
  test('shows progress, not the empty state', async () => {
    const phone = createPhone({ todos: [buildTodo()] });
    phone.calls.hold('storage.getAllKeys');
    await startApp(phone);

    expect(screen.getByLabelText('Loading to-dos')).toBeVisible();
    expect(screen.queryByText('No to-dos yet')).toBeNull();
  });

  test('unreadable storage shows an error and changes nothing', async () => {
    allowConsoleOutput(/Injected failure/);
    const phone = await renderApp({ todos: [buildTodo()] });
    phone.calls.fail('storage.getMany');
    phone.calls.clearLog();
    await restartApp(phone);

    expect(screen.getByText("Couldn't open your to-dos")).toBeVisible();
    expect(phone.calls.list('storage.setMany')).toEqual([]);
    expect(listReminderTimes(phone)).toHaveLength(1);
  });

  test('Retry loads the list once storage works', async () => {
    allowConsoleOutput(/Injected failure/);
    const phone = createPhone({ todos: [buildTodo()] });
    const removeFailure = phone.calls.fail('storage');
    await startApp(phone);
    removeFailure();
    await pressButton('Retry');

    expect(getSections()).toEqual({ Today: ['Buy milk'] });
  });

  test('data from a newer version asks for an update', async () => {
    allowConsoleOutput(/formatVersion/);
    await renderApp({ storage: { formatVersion: '999' } });

    expect(screen.getByText('Update Jotbell')).toBeVisible();
    expect(queryButton('Retry')).toBeNull();
  });
});

test('the error boundary leads back to the list', async () => {
  allowConsoleOutput(/Injected render failure/);
  await startApp(createPhone({ todos: [buildTodo()] }), () => {
    throw new Error('Injected render failure');
  });
  await openQuickAdd();
  await openPicker();
  expect(screen.getByText('Something went wrong')).toBeVisible();

  await pressButton('Back to my to-dos');
  expect(getSections()).toEqual({ Today: ['Buy milk'] });
});
