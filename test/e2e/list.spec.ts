import {
  addTodo,
  expectReminderTimes,
  getButton,
  getRow,
} from './support/appActions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const FULL_SWIPE_PIXELS = 180;
const SHORT_SWIPE_PIXELS = 50;

/** A positive `distance` swipes to the right. */
async function swipeRow(row, distance) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const centerX = x + width / 2;
  await mouse.down();
  await mouse.move(centerX + distance, y + height / 2, { steps: 10 });
  await expect.poll(async () => (await row.boundingBox()).x).not.toBe(x);
  await mouse.up();
}

test('the List tab shows the four sections', async ({ page }) => {
  const { app } = await openApp(page, { scenario: 'sample' });

  await expect(app.getByRole('heading')).toHaveText([
    'To-dos',
    'Overdue',
    'Today',
    'Upcoming',
    'Done',
  ]);
  await expect(app.getByTestId('day-summary')).toContainText(
    'Call the dentist',
  );
  await expect(getRow(app, 'Call the dentist')).toHaveAccessibleName(
    /in calendar/,
  );
});

test.describe('swiping a row', () => {
  async function openWithRow(page) {
    const { app, panel } = await openApp(page);
    await addTodo(app, 'Buy milk');
    return { app, panel, row: getRow(app, 'Buy milk') };
  }

  test('to the right completes it', async ({ page }) => {
    const { app, panel, row } = await openWithRow(page);
    await swipeRow(row, FULL_SWIPE_PIXELS);

    await expect(getButton(app, 'Done, 1')).toBeVisible();
    await expectReminderTimes(panel, []);
  });

  test('to the left deletes it', async ({ page }) => {
    const { app, panel, row } = await openWithRow(page);
    await swipeRow(row, -FULL_SWIPE_PIXELS);

    await expect(app.getByText('No to-dos yet')).toBeVisible();
    await expectReminderTimes(panel, []);
  });

  test('a short way does nothing', async ({ page }) => {
    const { app, panel, row } = await openWithRow(page);
    const initialBox = await row.boundingBox();
    await swipeRow(row, SHORT_SWIPE_PIXELS);

    await expect.poll(() => row.boundingBox()).toEqual(initialBox);
    await expect(app.getByRole('checkbox')).not.toBeChecked();
    await expectReminderTimes(panel, ['2027-01-13T20:00:00.000Z']);
  });
});

test('a long press postpones a to-do', async ({ page }) => {
  const { app, panel } = await openApp(page);
  await addTodo(app, 'Buy milk');
  await getRow(app, 'Buy milk').hover();
  await page.mouse.down();
  await expect(app.getByRole('dialog', { name: 'Postpone' })).toBeVisible();
  await page.mouse.up();

  await getButton(app, /^This evening/).click();
  await expectReminderTimes(panel, ['2027-01-13T23:00:00.000Z']);
});

test('"Move all" postpones every overdue to-do', async ({ page }) => {
  const { app, panel } = await openApp(page, { scenario: 'sample' });
  const overdueRows = getButton(app, /, overdue, /);
  await getButton(panel, 'Advance 1 hour').click();
  await expect(overdueRows).toHaveCount(2);

  await getButton(app, 'Move all').click();
  await getButton(app, /^\+1 h/).click();
  await expect(getButton(app, /, 4:00 PM/)).toHaveCount(2);
  await expect(overdueRows).toHaveCount(0);
});

test.describe('search', () => {
  test('finds open and done to-dos, ignoring case and accents', async ({
    page,
  }) => {
    const { app } = await openApp(page, { scenario: 'sample' });
    await addTodo(app, 'Pay the café');
    await getButton(app, 'Search').click();

    await app.getByRole('searchbox').fill('PAY');
    await expect(app.getByRole('checkbox')).toHaveCount(2);
    await expect(getRow(app, 'Pay the water bill')).toContainText('Done');

    await app.getByRole('searchbox').fill('cafe');
    await expect(app.getByRole('checkbox')).toHaveAccessibleName(
      'Pay the café',
    );
  });

  test('says when nothing matches', async ({ page }) => {
    const { app } = await openApp(page, { scenario: 'sample' });
    await getButton(app, 'Search').click();
    await app.getByRole('searchbox').fill('umbrella');

    await expect(app.getByText('No results')).toBeVisible();
  });
});

test('"Clear done" asks, then removes only done to-dos', async ({ page }) => {
  const { app } = await openApp(page, { scenario: 'sample' });
  await getButton(app, 'Done, 3').click();
  await getButton(app, 'Clear done').click();
  const dialog = app.getByRole('dialog', { name: 'Clear 3 done to-dos?' });
  await getButton(dialog, 'Clear').click();

  await expect(app.getByRole('checkbox')).toHaveCount(5);
  await expect(getButton(app, /^Done, /)).toBeHidden();
});

test('deleting from Edit removes the row from the list behind it', async ({
  page,
}) => {
  const { app } = await openApp(page, { scenario: 'sample' });
  await getRow(app, 'Buy milk').click();

  await getButton(app, 'Delete').click();

  await expect(getRow(app, 'Call the dentist')).toBeVisible();
  await expect(getRow(app, 'Buy milk')).toHaveCount(0);
});
