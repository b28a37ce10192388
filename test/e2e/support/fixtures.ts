import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, except that an uncaught error in the page fails it. */
export const test = baseTest.extend<{ pageErrors: Error[] }>({
  pageErrors: [
    async ({ page }, runTest) => {
      const errors: Error[] = [];
      page.on('pageerror', error => errors.push(error));
      await runTest(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});
