import {
  addTodo,
  expectReminderTimes,
  getButton,
  getRow,
  openTab,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

async function openSettings(page, query?) {
  const { app, panel } = await openApp(page, query);
  await openTab(app, 'Settings');
  return { app, panel };
}

async function chooseBackupFile(app, filePath) {
  await getButton(app, 'Import a backup').click();
  const fileChooser = app.page().waitForEvent('filechooser');
  await getButton(app, 'Choose a file').click();
  await (await fileChooser).setFiles(filePath);
}

test('the calendar settings survive a reload and apply to a new to-do', async ({
  page,
}) => {
  const { app, panel } = await openSettings(page, { scenario: 'sample' });
  await app.getByRole('switch', { name: 'Write to calendar' }).click();
  await getButton(app, /^Calendar, /).click();
  await app.getByRole('radio', { name: 'Family' }).click();
  await expect(app.getByRole('radio', { name: 'Family' })).toBeChecked();

  await page.reload();
  await addTodo(app, 'Water the plants');

  await expect(
    panel.getByTestId('calendar-event').filter({ hasText: 'Water the plants' }),
  ).toContainText('Family');
});

test('"Delete all data" empties the app and the phone', async ({ page }) => {
  const { app, panel } = await openSettings(page, { scenario: 'sample' });
  await expect(panel.getByTestId('calendar-event')).toHaveCount(2);

  await getButton(app, 'Delete all data').click();
  await getButton(app, 'Delete everything').click();
  await openTab(app, 'List');

  await expect(app.getByText('No to-dos yet')).toBeVisible();
  await expect(panel.getByTestId('calendar-event')).toHaveCount(0);
  await expect(panel.getByTestId('lock-widget')).toContainText('Nothing due');
  await expectReminderTimes(panel, []);
});

test('an exported file brings the to-dos to another phone, once', async ({
  page,
}, testInfo) => {
  const filePath = testInfo.outputPath('backup.json');
  const { app, panel } = await openSettings(page, { scenario: 'sample' });
  const download = page.waitForEvent('download');
  await getButton(app, /^Export a backup/).click();
  await (await download).saveAs(filePath);

  await openSettings(page, { scenario: 'empty', platform: 'android' });
  await chooseBackupFile(app, filePath);
  await expect(app.getByText('8 new to-dos')).toBeVisible();
  await getButton(app, 'Import').click();
  await getButton(app, 'See my to-dos').click();
  await expect(getRow(app, 'Call the dentist')).toBeVisible();
  await expect(panel.getByTestId('pending-reminder').first()).toContainText(
    'Call the dentist',
  );

  await openTab(app, 'Settings');
  await chooseBackupFile(app, filePath);
  await expect(app.getByText('8 to-dos already here')).toBeVisible();
});

test('the reminder check follows the phone and sends a test', async ({
  page,
}) => {
  const { app, panel } = await openSettings(page, { platform: 'android' });
  await addTodo(app, 'Buy milk');
  await panel.getByLabel('Alerts blocked').check();
  await getButton(app, /^Reminder check/).click();
  await expect(app.getByText("Reminders won't ring")).toBeVisible();

  await panel.getByLabel('Alerts blocked').uncheck();
  await expect(app.getByText('Your next reminder will ring')).toBeVisible();

  await getButton(app, 'Send a test reminder').click();
  await expect(panel.getByTestId('pending-reminder')).toHaveCount(2);
  await getButton(panel, 'Go to next reminder').click();
  await expect(panel.getByTestId('delivered-notification')).toContainText(
    'Test reminder',
  );
});
