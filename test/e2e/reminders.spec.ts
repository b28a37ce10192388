import {
  addTodo,
  expectReminderTimes,
  getButton,
  getRow,
  getTextField,
  openQuickAdd,
  saveForm,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

for (const platform of ['ios', 'android'] as const) {
  test(`${platform}: capture, snooze and complete a to-do, then reload`, async ({
    page,
  }) => {
    const { app, panel } = await openApp(page, {
      platform,
      scenario: 'first-run',
    });
    await getButton(app, 'Turn on reminders').click();
    if (platform === 'android') {
      await panel.getByLabel('Exact alarm permission').selectOption('granted');
    }

    await getButton(app, 'Add to-do').click();
    await expect(getTextField(app)).toBeFocused();
    await page.keyboard.type('Buy milk');
    await getButton(app, '+1 h').click();
    await saveForm(app);
    await expect(getRow(app, 'Buy milk')).toContainText('3:00 PM');
    await expectReminderTimes(panel, ['2027-01-13T20:00:00.000Z']);

    await getButton(panel, 'Go to next reminder').click();
    await expect(panel.getByTestId('delivered-notification')).toContainText(
      /Buy milk.*3:00 PM/,
    );
    await getButton(panel, 'Remind in 10 minutes').click();
    await expect(getRow(app, 'Buy milk')).toContainText('3:10 PM');
    await expectReminderTimes(panel, ['2027-01-13T20:10:00.000Z']);

    await getButton(panel, 'Go to next reminder').click();
    await getButton(panel, 'Got it').click();
    await getButton(app, 'Done, 1').click();
    await expect(app.getByRole('checkbox', { name: 'Buy milk' })).toBeChecked();

    await page.reload();
    await getButton(app, 'Done, 1').click();
    await expect(app.getByRole('checkbox', { name: 'Buy milk' })).toBeChecked();
    await expectReminderTimes(panel, []);
  });
}

test.describe('while the app is stopped', () => {
  async function deliverWhileStopped(page) {
    const { app, panel } = await openApp(page);
    await addTodo(app, 'Buy milk');
    await expectReminderTimes(panel, ['2027-01-13T20:00:00.000Z']);
    await getButton(panel, 'Stop app').click();
    await getButton(panel, 'Go to next reminder').click();
    return { app, panel };
  }

  test('"Got it" completes the to-do', async ({ page }) => {
    const { app, panel } = await deliverWhileStopped(page);
    await getButton(panel, 'Got it').click();
    await getButton(panel, 'Start app').click();

    await expect(getButton(app, 'Done, 1')).toBeVisible();
  });

  test('a snooze rings again and counts from the tap', async ({ page }) => {
    const { app, panel } = await deliverWhileStopped(page);
    await getButton(panel, 'Remind in 10 minutes').click();
    await getButton(panel, 'Stop app').click();
    await getButton(panel, 'Advance 1 hour').click();
    await expect(panel.getByTestId('delivered-notification')).toBeVisible();

    await getButton(panel, 'Start app').click();
    await expect(getRow(app, 'Buy milk')).toHaveAccessibleName(
      /overdue, 3:10 PM.*snoozed 1 time/,
    );
  });

  test("the notification's body opens Edit", async ({ page }) => {
    const { app, panel } = await deliverWhileStopped(page);
    await panel
      .getByTestId('delivered-notification')
      .getByText('Buy milk')
      .click();

    await expect(getTextField(app)).toHaveValue('Buy milk');
  });

  test('a voice request adds a to-do and replies', async ({ page }) => {
    const { app, panel } = await openApp(page);
    await getButton(panel, 'Stop app').click();
    await panel.getByLabel('Spoken words').fill('Buy milk');
    await getButton(panel, 'Speak').click();
    await expect(panel.getByTestId('voice-reply')).toHaveText(
      'Added, reminding at 2:15 PM',
    );

    await getButton(panel, 'Start app').click();
    await expect(getRow(app, 'Buy milk')).toBeVisible();
  });
});

test('a typed time sets the reminder', async ({ page }) => {
  const { app, panel } = await openApp(page);
  await getButton(app, 'Add to-do').click();
  await getTextField(app).pressSequentially('Call mum tomorrow 5pm');
  await expect(getButton(app, /^“tomorrow 5pm”/)).toBeVisible();
  await saveForm(app);

  await expect(getRow(app, 'Call mum')).toContainText('Tomorrow, 5:00 PM');
  await expectReminderTimes(panel, ['2027-01-14T22:00:00.000Z']);
});

test('completing a repeat moves it to its next occurrence', async ({
  page,
}) => {
  const { app, panel } = await openApp(page);
  await openQuickAdd(app, 'Take the pills');
  await getButton(app, 'Repeat and alerts').click();
  await app.getByRole('radio', { name: 'Daily' }).click();
  await saveForm(app);

  await app.getByRole('checkbox', { name: 'Take the pills' }).click();

  await expect(getButton(app, 'Done, 1')).toBeVisible();
  await expect(getRow(app, 'Take the pills')).toHaveAccessibleName(
    /Tomorrow, 2:15 PM, Daily/,
  );
  await expect(panel.getByTestId('pending-reminder').first()).toContainText(
    'Tomorrow, 2:15 PM',
  );
});

test('"Alert again" rings until "Got it"', async ({ page }) => {
  const { app, panel } = await openApp(page);
  await openQuickAdd(app, 'Take the pills');
  await getButton(app, 'Repeat and alerts').click();
  await app.getByRole('radio', { name: 'Every 5 min' }).click();
  await saveForm(app);
  const nextReminder = panel.getByTestId('pending-reminder').first();

  for (const time of ['2:15 PM', '2:20 PM']) {
    await expect(nextReminder).toContainText(time);
    await getButton(panel, 'Go to next reminder').click();
  }
  await expect(nextReminder).toContainText('2:25 PM');
  await getButton(panel, 'Got it').last().click();

  await expectReminderTimes(panel, []);
  await expect(panel.getByTestId('delivered-notification')).toHaveCount(0);
});
