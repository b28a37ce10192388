import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { serializeBackup } from '../../src/storage/backupFile';
import { buildTodo } from '../support/buildTodo';
import type { AppDriver, ScreenState } from './ScreenState';

const BACKUP_TEXT = serializeBackup(
  [buildTodo()],
  DEFAULT_SETTINGS,
  '2027-03-01T15:00:00.000Z',
);

/** Runs `prepare`, opens the Settings tab, then presses `rowName`. */
function createSettingsOpener(
  rowName?: RegExp,
  prepare?: (app: AppDriver) => Promise<unknown>,
) {
  return async (app: AppDriver) => {
    await prepare?.(app);
    await app.openTab('Settings');
    if (rowName) {
      await app.pressButton(rowName);
    }
  };
}

async function pickFile(app: AppDriver, text: string): Promise<void> {
  await createSettingsOpener(/^Import a backup/)(app);
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'Jotbell backup 2027-03-01.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

async function denyAllPermissions(app: AppDriver): Promise<void> {
  await app.denyPermission('notifications');
  await app.denyPermission('calendar');
  await app.denyPermission('exactAlarms');
  await app.page.evaluate(() =>
    window.fakePhone.setRestrictions({
      isAlertBlocked: true,
      isBackgroundRestricted: true,
    }),
  );
}

const chooseMissingCalendar = (app: AppDriver) =>
  app.storeValues({
    settings: JSON.stringify({
      ...DEFAULT_SETTINGS,
      isFirstRunComplete: true,
      calendarTarget: 'chosen',
      chosenCalendarId: 'missing',
    }),
  });

const failCalendar = (app: AppDriver) =>
  app.page.evaluate(() => void window.fakePhone.calls.fail('calendarProvider'));

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', isLong: true, open: createSettingsOpener() },
  {
    name: 'settings-denied',
    open: createSettingsOpener(undefined, denyAllPermissions),
  },
  ...['Blue', 'Violet', 'Orange', 'Pink'].map(accent => ({
    name: `accent-${accent.toLowerCase()}`,
    open: async (app: AppDriver) => {
      await app.openTab('Settings');
      await app.chooseOption(accent);
      await app.openTab('List');
    },
  })),
  { name: 'choice-theme', open: createSettingsOpener(/^Theme/) },
  { name: 'choice-event-length', open: createSettingsOpener(/^Event length/) },
  { name: 'choice-alert-again', open: createSettingsOpener(/^Alert again/) },
  {
    name: 'calendar-access',
    open: createSettingsOpener(/^Calendar access/, denyAllPermissions),
  },
  { name: 'calendar-picker', open: createSettingsOpener(/^Calendar, /) },
  {
    name: 'calendar-picker-empty',
    scenario: 'empty',
    open: createSettingsOpener(/^Calendar, /),
  },
  {
    name: 'calendar-picker-denied',
    open: createSettingsOpener(/^Calendar, /, denyAllPermissions),
  },
  {
    name: 'calendar-picker-missing',
    open: createSettingsOpener(/^Calendar, /, chooseMissingCalendar),
  },
  {
    name: 'calendar-picker-failed',
    open: createSettingsOpener(/^Calendar$/, failCalendar),
  },
  { name: 'reminder-check', open: createSettingsOpener(/^Reminder check/) },
  {
    name: 'reminder-check-problems',
    open: createSettingsOpener(/^Reminder check/, denyAllPermissions),
  },
  { name: 'delete-all', open: createSettingsOpener(/^Delete all data/) },
  { name: 'import', open: createSettingsOpener(/^Import a backup/) },
  {
    name: 'import-refused',
    open: app => pickFile(app, BACKUP_TEXT.slice(0, 200)),
  },
  { name: 'import-summary', open: app => pickFile(app, BACKUP_TEXT) },
  {
    name: 'import-progress',
    open: async app => {
      await pickFile(app, BACKUP_TEXT);
      await app.page.evaluate(
        () => void window.fakePhone.calls.hold('storage.setMany'),
      );
      await app.pressButton('Import');
    },
  },
  {
    name: 'import-finished',
    open: async app => {
      await pickFile(app, BACKUP_TEXT);
      await app.pressButton('Import');
    },
  },
];
