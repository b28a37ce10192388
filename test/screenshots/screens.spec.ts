import AxeBuilder from '@axe-core/playwright';
import path from 'node:path';
import { expect, test } from '../e2e/support/fixtures';
import { openApp } from '../e2e/support/openApp';
import { dropLongTimers, scaleText, setKeyboardHeight } from './emulation';
import { FORM_STATES } from './formStates';
import { LIST_STATES } from './listStates';
import { createAppDriver } from './ScreenState';
import { SETTINGS_STATES } from './settingsStates';
import { SETUP_STATES } from './setupStates';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const SMALL = { width: 320, height: 568, keyboardHeight: 253 };
const MEDIUM = { width: 390, height: 844, keyboardHeight: 336 };
const LARGE = { width: 430, height: 932, keyboardHeight: 346 };
const TALL = { width: 390, height: 1800, keyboardHeight: 0 };

/** Longer than any animation in the app. */
const ANIMATION_WAIT_MS = 300;

const STATES = [
  ...LIST_STATES,
  ...FORM_STATES,
  ...SETTINGS_STATES,
  ...SETUP_STATES,
];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('[data-testid=app]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
    );
}

for (const platform of ['ios', 'android'] as const) {
  for (const state of STATES) {
    test(`${platform} ${state.name}`, async ({ page }) => {
      async function captureScreenshot(
        variant,
        { width, height, keyboardHeight },
      ) {
        await page.setViewportSize({ width, height });
        await setKeyboardHeight(page, state.hasKeyboard ? keyboardHeight : 0);
        await page.waitForTimeout(ANIMATION_WAIT_MS);
        const directory = `${platform}-${variant}-${width}x${height}`;
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, directory, `${state.name}.png`),
        });
      }

      await dropLongTimers(page);
      await page.setViewportSize(LARGE);
      const { app } = await openApp(page, {
        currentTime: '2027-03-09T19:20:00Z',
        platform,
        scenario: state.scenario ?? 'sample',
        showPanel: false,
        showStatusBar: true,
      });
      await state.open?.(createAppDriver(page, app, platform));

      const violations = [];
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        for (const size of [
          LARGE,
          SMALL,
          ...(state.isLong ? [TALL] : []),
          MEDIUM,
        ]) {
          await captureScreenshot(colorScheme, size);
        }
        violations.push(...(await listSeriousViolations(page)));
      }
      await scaleText(page, 2);
      await captureScreenshot('large-text', MEDIUM);
      await captureScreenshot('large-text', SMALL);

      expect(violations).toEqual([]);
    });
  }
}
