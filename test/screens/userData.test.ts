import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { serializeBackup } from '../../src/storage/backupFile';
import { buildTodo } from '../support/buildTodo';
import { allowConsoleOutput } from '../support/failOnConsoleOutput';
import { listStoredTodos, performAction } from '../support/renderApp';
import { getButton, getSections } from '../support/screenQueries';
import { pressButton, renderSettings } from '../support/userActions';

const BACKUP_TEXT = serializeBackup(
  [
    buildTodo({ text: 'Buy oat milk', updatedAt: '2027-01-10T00:00:00.000Z' }),
    buildTodo({
      id: 'todo-2',
      text: 'Call mum',
      dueAt: '2027-01-13T22:00:00.000Z',
    }),
  ],
  DEFAULT_SETTINGS,
  '2027-01-12T17:00:00.000Z',
);

/** A null `text` cancels the open dialog. */
async function pickBackup(text) {
  const phone = await renderSettings({
    todos: [buildTodo()],
    nextPickedFile: text === null ? null : { name: 'backup.json', text },
  });
  await pressButton('Import a backup');
  await pressButton('Choose a file');
  return phone;
}

describe('export', () => {
  test('saves a file and shows the date', async () => {
    const phone = await renderSettings({ todos: [buildTodo()] });
    await pressButton(/^Export a backup/);

    expect(phone.state.savedFiles).toMatchObject([
      { text: expect.stringContaining('Buy milk') },
    ]);
    expect(getButton(/Last export: Today, 2:00 PM/)).toBeVisible();
  });

  test('a cancelled dialog records no export', async () => {
    await renderSettings({ isSaveDialogCancelled: true });
    await pressButton(/^Export a backup/);

    expect(getButton(/Not exported yet/)).toBeVisible();
  });

  test('a failure is reported', async () => {
    allowConsoleOutput(/Injected failure/);
    const phone = await renderSettings();
    phone.calls.fail('backupFiles.saveFile');
    await pressButton(/^Export a backup/);

    expect(screen.getByText("Couldn't save the backup")).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('shows a summary before anything changes', async () => {
    const phone = await pickBackup(BACKUP_TEXT);

    expect(screen.getByText('1 new to-do')).toBeVisible();
    expect(screen.getByText('1 to-do updated')).toBeVisible();
    expect(listStoredTodos(phone)).toMatchObject([{ text: 'Buy milk' }]);
  });

  test('shows progress, then the merged list', async () => {
    const phone = await pickBackup(BACKUP_TEXT);
    const resumeStorage = phone.calls.hold('storage.setMany');
    await pressButton('Import');
    expect(screen.getByRole('progressbar')).toBeVisible();

    await performAction(resumeStorage);
    await pressButton('See my to-dos');
    expect(getSections()).toEqual({ Today: ['Buy oat milk', 'Call mum'] });
  });

  test('a cancelled dialog shows no error', async () => {
    await pickBackup(null);

    expect(screen.getByText('Bring your to-dos here')).toBeVisible();
  });

  test('a failed write is reported', async () => {
    allowConsoleOutput(/Injected failure/);
    const phone = await pickBackup(BACKUP_TEXT);
    phone.calls.fail('storage.setMany');
    await pressButton('Import');

    expect(screen.getByText("The import didn't finish")).toBeVisible();
  });

  test.each([
    ['empty', '', /is empty/],
    ['truncated', BACKUP_TEXT.slice(0, -40), /is cut off/],
    ['foreign', '{"tasks":[]}', /isn't a Jotbell backup/],
    [
      'from a newer version',
      JSON.stringify({ ...JSON.parse(BACKUP_TEXT), version: 999 }),
      /newer version/,
    ],
    [
      'invalid in one field',
      BACKUP_TEXT.replace('2027-01-13T22:00:00.000Z', 'soon'),
      /“dueAt” in to-do number 2/,
    ],
  ])('names the cause when the file is %s', async (_cause, text, message) => {
    const phone = await pickBackup(text);

    expect(screen.getByText(message)).toBeVisible();
    expect(listStoredTodos(phone)).toMatchObject([{ text: 'Buy milk' }]);
  });

  test('refuses a file over 50 MB without reading it', async () => {
    const phone = await pickBackup('牛'.repeat(17_500_000));

    expect(screen.getByText(/50 MB/)).toBeVisible();
    expect(phone.calls.list('pickedFile')).toEqual([]);
  });
});

describe('Delete all data', () => {
  const todos = [
    buildTodo({ writeToCalendar: true }),
    buildTodo({ id: 'todo-2', dueAt: '2027-01-13T19:01:00.000Z' }),
  ];

  test('removes to-dos, notifications, events and widget content', async () => {
    const phone = await renderSettings({ todos });
    phone.advanceClock(60_000);
    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(listStoredTodos(phone)).toEqual([]);
    expect(phone.state).toMatchObject({
      pendingReminders: [],
      deliveredReminders: [],
      events: [],
    });
    expect(phone.getWidgetContent()).toEqual({ items: [], overdueCount: 0 });
  });

  test('removes nothing when it is cancelled', async () => {
    const phone = await renderSettings({ todos });
    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(listStoredTodos(phone)).toHaveLength(2);
  });

  test('says when events remain because access is denied', async () => {
    const phone = await renderSettings({ todos });
    phone.setPermission('calendar', 'denied');
    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(screen.getByText(/1 calendar event left/)).toBeOnTheScreen();
  });
});
