import { defineConfig } from '@playwright/test';
import browserTestConfig from '../e2e/playwright.config';

export default defineConfig({
  ...browserTestConfig,
  testDir: __dirname,
  fullyParallel: true,
  timeout: 180_000,
});
