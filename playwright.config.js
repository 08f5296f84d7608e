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
  fullyParallel: true,
  projects: [
    // As a project, the build runs beside the web tests, and only when a preview test is selected.
    { name: 'preview-build', testMatch: 'preview/build.setup.js' },
    // With reduced motion, a click does not wait for the transition of a menu or dialog.
    { name: 'web', testDir: 'e2e/web', use: { contextOptions: { reducedMotion: 'reduce' } } },
    { name: 'preview', testDir: 'e2e/preview', dependencies: ['preview-build'] },
  ],
  use: {
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
