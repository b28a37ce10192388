import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

const SHARED_TITLES = [
  'Home widget',
  'Lock widget',
  'Google Calendar',
  'TimeTree',
];

const GUIDE_TITLES = {
  ios: [
    'Action button',
    'Back Tap',
    'Control Center',
    'Lock Screen button',
    'Voice phrase',
    ...SHARED_TITLES,
  ],
  android: [
    'Side button',
    'Quick Tap',
    'Quick Settings tile',
    'Lock screen button',
    'Voice shortcut',
    ...SHARED_TITLES,
  ],
};

function getButton(app, name) {
  return app.getByRole('button', { name, exact: true });
}

function getCard(app, title) {
  return app.getByRole('button', { name: `${title}, ` });
}

/** `phoneState` is applied before the app starts. */
async function openSetup(page, platform, phoneState = {}) {
  const { app } = await openApp(page, { platform });
  await page.evaluate(state => {
    window.simulator.stopApp();
    Object.assign(window.fakePhone.state, state);
  }, phoneState);
  await page.evaluate(() => window.simulator.openApp());
  await app.getByRole('tab', { name: 'Setup' }).click();
  return app;
}

async function openGuide(page, platform, title, phoneState = {}) {
  const app = await openSetup(page, platform, phoneState);
  await getCard(app, title).click();
  await app.getByRole('heading', { name: title, exact: true }).waitFor();
  return app;
}

function pollPhoneState(page, key) {
  return expect.poll(() =>
    page.evaluate(name => window.fakePhone.state[name], key),
  );
}

for (const [platform, titles] of Object.entries(GUIDE_TITLES)) {
  test(`each ${platform} guide has a picture for every numbered step`, async ({
    page,
  }) => {
    const app = await openSetup(page, platform);

    for (const title of titles) {
      await getCard(app, title).click();
      const steps = app.getByRole('heading', { name: /^Step \d: / });
      await expect(steps.nth(2)).toBeAttached();
      await expect(app.getByTestId('step-picture')).toHaveCount(
        await steps.count(),
      );
      await getButton(app, 'Back').click();
    }
  });
}

test('screen readers get the steps without the text of the pictures', async ({
  page,
}) => {
  const app = await openGuide(page, 'ios', 'Action button');

  const snapshot = await app.ariaSnapshot();

  expect(snapshot).toContain('Step 1: In Settings, tap Action Button');
  expect(snapshot).not.toContain('9:41');
});

test('a guide has no accessibility violations outside its pictures', async ({
  page,
}) => {
  await openGuide(page, 'android', 'Side button');

  const { violations } = await new AxeBuilder({ page })
    .include('[data-testid="app"]')
    .exclude('[data-testid="step-picture"]')
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();

  expect(violations).toEqual([]);
});

test('a card and its guide name the system version that the phone lacks', async ({
  page,
}) => {
  const app = await openSetup(page, 'ios', { systemVersion: 17 });

  await getButton(app, 'Control Center, Needs iOS 18').click();

  await expect(app.getByText('Needs iOS 18 or later')).toBeVisible();
});

test('Open Settings opens the system settings on Android', async ({ page }) => {
  const app = await openGuide(page, 'android', 'Quick Tap');

  await getButton(app, 'Open Settings').click();

  await pollPhoneState(page, 'openedLinks').toEqual(['systemSettings']);
});

test('a link that nothing opens shows an error', async ({ page }) => {
  const app = await openGuide(page, 'ios', 'Back Tap');
  // The fake resolves to false for a target of the other platform.
  await page.evaluate(() => (window.fakePhone.state.platform = 'android'));

  await getButton(app, 'Open Shortcuts').click();

  await expect(app.getByRole('status')).toContainText("Couldn't open that");
});

test('a link that rejects shows an error', async ({ page }) => {
  const app = await openGuide(page, 'ios', 'Back Tap');
  await page.evaluate(() => window.fakePhone.calls.fail('linkOpener'));

  await getButton(app, 'Open Shortcuts').click();

  await expect(app.getByRole('status')).toContainText("That didn't work");
});

test('Open TimeTree opens the installed app', async ({ page }) => {
  const app = await openGuide(page, 'ios', 'TimeTree', {
    isTimeTreeInstalled: true,
  });

  await getButton(app, 'Open TimeTree').click();

  await pollPhoneState(page, 'openedLinks').toEqual(['timeTree']);
  await expect(app.getByText('TimeTree not installed')).toBeHidden();
});

test('Open TimeTree falls back to a toast and the store page', async ({
  page,
}) => {
  const app = await openGuide(page, 'ios', 'TimeTree');

  await getButton(app, 'Open TimeTree').click();

  await expect(app.getByText('TimeTree not installed')).toBeVisible();
  await pollPhoneState(page, 'openedLinks').toEqual(['timeTreeStorePage']);
});

test('the Google Calendar guide opens the calendar picker', async ({
  page,
}) => {
  const app = await openGuide(page, 'ios', 'Google Calendar');

  await getButton(app, 'Choose calendar').click();

  await expect(
    app.getByRole('heading', { name: 'Calendar', exact: true }),
  ).toBeVisible();
});

test('Add tile adds the tile', async ({ page }) => {
  const app = await openGuide(page, 'android', 'Quick Settings tile');

  await getButton(app, 'Add tile').click();

  await expect(app.getByText('Tile added')).toBeVisible();
  await pollPhoneState(page, 'isTileAdded').toBe(true);
});

test('a declined tile request is reported', async ({ page }) => {
  const app = await openGuide(page, 'android', 'Quick Settings tile', {
    promptAnswer: 'denied',
  });

  await getButton(app, 'Add tile').click();

  await expect(app.getByText('Tile not added')).toBeVisible();
});

test('Add tile is absent below API level 33', async ({ page }) => {
  const app = await openGuide(page, 'android', 'Quick Settings tile', {
    systemVersion: 32,
  });

  await expect(getButton(app, 'Add tile')).toBeHidden();
});

test('Add widget pins the list widget', async ({ page }) => {
  const app = await openGuide(page, 'android', 'Home widget');

  await getButton(app, 'Add widget').click();

  await pollPhoneState(page, 'pinnedWidgets').toEqual(['list']);
});

test('the launcher icon switch keeps its state between guides', async ({
  page,
}) => {
  const app = await openGuide(page, 'android', 'Side button');
  const iconSwitch = app.getByRole('switch', { name: 'Add to-do icon' });

  await iconSwitch.click();
  await getButton(app, 'Back').click();
  await getCard(app, 'Lock screen button').click();

  await expect(iconSwitch).toBeChecked();
});

test('the launcher icon switch stays off when the change fails', async ({
  page,
}) => {
  const app = await openGuide(page, 'android', 'Side button');
  const iconSwitch = app.getByRole('switch', { name: 'Add to-do icon' });
  await page.evaluate(() => window.fakePhone.calls.fail('shortcutInstaller'));

  await iconSwitch.click();

  await expect(app.getByText("Couldn't change the icon")).toBeVisible();
  await expect(iconSwitch).not.toBeChecked();
});
