import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { getColors } from '../../src/theme/colors';
import { allowConsoleOutput } from '../support/failOnConsoleOutput';
import {
  listStoredTodos,
  performAction,
  restartApp,
} from '../support/renderApp';
import { getButton, getSwitch, queryButton } from '../support/screenQueries';
import {
  openQuickAdd,
  pressButton,
  pressControl,
  renderSettings,
} from '../support/userActions';

const FAMILY_CALENDAR = {
  id: 'family',
  title: 'Family',
  color: '#F59E0B',
  accountName: 'Google',
  accountKind: 'google',
  isWritable: true,
};

async function addTodo() {
  await openQuickAdd('Buy milk');
  await pressButton('Save');
}

test('shows the privacy note and the version', async () => {
  await renderSettings();

  expect(screen.getByText('Your data stays on this phone')).toBeVisible();
  expect(screen.getByText(`Jotbell ${version}`)).toBeVisible();
});

describe('permissions', () => {
  test('a denied one links to the system settings', async () => {
    const phone = await renderSettings({
      permissions: { notifications: 'denied' },
    });
    await pressButton(/^Notifications, Off/);

    expect(phone.state.openedLinks).toEqual(['notificationsSettings']);
  });

  test('the status is read again on foreground', async () => {
    const phone = await renderSettings();
    expect(queryButton(/^Calendar access, Off/)).toBeNull();

    phone.setPermission('calendar', 'denied');
    await performAction(phone.foregroundApp);
    expect(getButton(/^Calendar access, Off/)).toBeVisible();
  });

  test('calendar access is explained before the prompt', async () => {
    const phone = await renderSettings({
      permissions: { calendar: 'undetermined' },
    });
    await pressButton(/^Calendar access/);
    expect(phone.state.shownPrompts).toEqual([]);

    await pressButton('Continue');
    expect(phone.state.shownPrompts).toEqual(['calendar']);
  });

  test.each([
    ['android', 1],
    ['ios', 0],
  ])('%s has %i row for exact alarms', async (platform, rowCount) => {
    await renderSettings({ platform });

    expect(screen.queryAllByText('Exact alarms')).toHaveLength(rowCount);
  });
});

describe('preferences', () => {
  test('the calendar default and event length apply to a new to-do', async () => {
    const phone = await renderSettings();
    await pressControl('switch', 'Write to calendar');
    await pressButton('Event length, 15 min');
    await pressControl('radio', '1 h');
    await addTodo();

    expect(phone.state.events).toMatchObject([
      {
        startMs: Date.parse('2027-01-13T19:15Z'),
        endMs: Date.parse('2027-01-13T20:15Z'),
      },
    ]);
  });

  test('the "Alert again" default applies to a new to-do', async () => {
    const phone = await renderSettings();
    await pressButton('Alert again, Off');
    await pressControl('radio', 'Every 10 min');
    await addTodo();

    expect(listStoredTodos(phone)).toMatchObject([
      { realertIntervalMinutes: 10 },
    ]);
  });

  test('the theme and the accent survive a restart', async () => {
    const phone = await renderSettings();
    await pressButton('Theme, System');
    await pressControl('radio', 'Dark');
    await pressControl('radio', 'Violet');
    await restartApp(phone);

    expect(getButton('Add to-do')).toHaveStyle({
      backgroundColor: getColors('dark', 'violet').accentStrong,
    });
  });

  test('a failed write says so and keeps the old value', async () => {
    allowConsoleOutput(/Injected failure/);
    const phone = await renderSettings();
    phone.calls.fail('storage.setMany');
    await pressControl('switch', 'Write to calendar');

    expect(screen.getByText("Couldn't save that setting")).toBeOnTheScreen();
    expect(getSwitch('Write to calendar')).not.toBeChecked();
  });
});

describe('the calendar picker', () => {
  async function renderPicker(options?) {
    const phone = await renderSettings(options);
    await pressButton(/^Calendar(,|$)/);
    return phone;
  }

  test('lists writable calendars with their accounts', async () => {
    await renderPicker({
      calendars: [
        FAMILY_CALENDAR,
        { ...FAMILY_CALENDAR, id: 'holidays', isWritable: false },
      ],
    });

    const [appCalendar, ...otherCalendars] = screen.getAllByRole('radio');
    expect(appCalendar).toHaveAccessibleName('Jotbell, This phone only');
    expect(appCalendar).toBeChecked();
    expect(otherCalendars).toHaveLength(1);
    expect(otherCalendars[0]).toHaveAccessibleName(/^Family, Google/);
  });

  test('new events go to the chosen calendar', async () => {
    const phone = await renderPicker({
      calendars: [FAMILY_CALENDAR],
      settings: { defaultWriteToCalendar: true },
    });
    await pressControl('radio', /^Family/);
    await pressButton('Back');
    await addTodo();

    expect(phone.state.events).toMatchObject([{ calendarId: 'family' }]);
  });

  test('a Google calendar named Jotbell becomes the app calendar', async () => {
    await renderPicker({
      calendars: [{ ...FAMILY_CALENDAR, title: 'Jotbell' }],
    });

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Jotbell, Google/);
  });

  test('says when there is no other calendar', async () => {
    await renderPicker();

    expect(screen.getByText('No other calendars')).toBeVisible();
  });

  test('lists the calendars once access is granted', async () => {
    await renderPicker({
      calendars: [FAMILY_CALENDAR],
      permissions: { calendar: 'undetermined' },
    });
    expect(screen.queryByRole('radio')).toBeNull();

    await pressButton('Grant access');
    expect(screen.getByRole('radio', { name: /^Family/ })).toBeVisible();
  });

  test('a chosen calendar that disappears is reported, also in Settings', async () => {
    const phone = await renderPicker({ calendars: [FAMILY_CALENDAR] });
    await pressControl('radio', /^Family/);
    phone.deleteCalendar('family');
    await performAction(phone.foregroundApp);
    expect(screen.getByText('The chosen calendar is gone')).toBeVisible();

    await pressButton('Back');
    expect(getButton(/^Calendar, The chosen calendar is gone/)).toBeVisible();
  });

  test('a failed read can be retried', async () => {
    const phone = await renderPicker({ calendars: [FAMILY_CALENDAR] });
    const removeFailure = phone.calls.fail('calendarProvider');
    await performAction(phone.foregroundApp);
    removeFailure();
    await pressButton('Retry');

    expect(screen.getByRole('radio', { name: /^Family/ })).toBeVisible();
  });
});
