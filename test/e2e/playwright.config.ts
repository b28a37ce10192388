import { defineConfig } from '@playwright/test';
import path from 'node:path';
import { findChromium } from './support/findChromium';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PORT = process.env.E2E_PORT ?? '4173';
const BASE_URL = `http://127.0.0.1:${PORT}`;
const VITE_OPTIONS = '--config dev/vite.config.mts';

export default defineConfig({
  testDir: __dirname,
  testMatch: '*.spec.ts',
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 1280, height: 900 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  // A build loads several times faster than the development server's modules.
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    cwd: PROJECT_DIRECTORY,
    url: BASE_URL,
    timeout: 300_000,
  },
});
