import type { Locator, Page } from '@playwright/test';

export interface AppQuery {
  /** An ISO instant. */
  currentTime?: string;
  timeZone?: string;
  platform?: 'ios' | 'android';
  scenario?: 'empty' | 'sample' | 'first-run';
  showPanel?: boolean;
  showStatusBar?: boolean;
}

const DEFAULT_QUERY: AppQuery = {
  currentTime: '2027-01-13T19:00:00Z',
  timeZone: 'America/New_York',
  scenario: 'empty',
};

/**
 * Opens the preview, by default with no to-dos on a Wednesday at 2:00 PM. The
 * panel repeats to-do titles, so query text through the returned locators.
 */
export async function openApp(
  page: Page,
  query: AppQuery = {},
): Promise<{ app: Locator; panel: Locator }> {
  const parameters = Object.entries({ ...DEFAULT_QUERY, ...query }).map(
    ([name, value]) => [name, String(value)],
  );
  await page.goto(`/?${new URLSearchParams(parameters).toString()}`);
  const app = page.getByTestId('app');
  await app.getByRole('button').first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  return { app, panel: page.getByTestId('panel') };
}
