import { expect } from '@playwright/test';
import { DEV_ENTRY_POINT } from '../../../dev/server-process.js';
import { createPhoneDriver } from '../../support/phone-driver.js';
import { servePreview } from '../../support/preview-server.js';
import { test as webTest } from '../../web/support/fixtures.js';

const PHONE_VIEWPORT = { width: 390, height: 844 };

export const test = webTest.extend({
  // Only the development entry point allows requests from the preview's origin.
  entryPoint: [DEV_ENTRY_POINT, { scope: 'worker' }],

  /** A driver for the launched app, in a page of its own beside that of `web`. */
  phone: async ({ context, server }, provideFixture) => {
    const preview = await servePreview();
    const page = await context.newPage();
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.setViewportSize(PHONE_VIEWPORT);
    const phone = createPhoneDriver(page, { previewUrl: preview.url, apiUrl: server.url });
    await phone.launchApp();
    await provideFixture(phone);
    await page.close();
    await preview.stopServer();
    expect(pageErrors).toEqual([]);
  },
});
