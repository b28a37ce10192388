import path from 'node:path';
import { createServer } from 'vite';
import { expect, test } from './support/fixtures';

// The other specs run against a build, which bundles the libraries differently.
test('the development server shows the app without reloading the page', async ({
  page,
}, testInfo) => {
  test.slow();
  const server = await createServer({
    configFile: path.resolve(__dirname, '../../dev/vite.config.mts'),
    cacheDir: testInfo.outputPath('.vite'),
    logLevel: 'error',
    server: { port: 0, watch: null },
  });
  let loadCount = 0;
  page.on('load', () => (loadCount += 1));

  try {
    await server.listen();
    await page.goto(`${server.resolvedUrls.local[0]}?scenario=empty`);
    await page.getByRole('button', { name: 'Add to-do' }).click();

    await expect(
      page.getByRole('textbox', { name: 'To-do text' }),
    ).toBeFocused();
    expect(loadCount).toBe(1);
  } finally {
    await server.close();
  }
});
