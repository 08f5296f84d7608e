import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/web/support/build-web-platform.js',
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  use: {
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
