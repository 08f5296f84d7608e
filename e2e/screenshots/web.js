// Renders the scenes in web-scenes/ to screenshots-output/web/, with one contact sheet per scene and variant.
// Example: npm run screenshots:web -- members --variant en-light-1280 --variant de-dark-320
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { seedEmptyDatabase } from '../../dev/seed/index.js';
import { PRODUCTION_ENTRY_POINT, startTemporaryServer } from '../../dev/server-process.js';
import { createPool } from '../../server/src/database/pool.js';
import { createLogger } from '../../server/src/logger.js';
import { getLaunchOptions } from '../support/browser.js';
import buildWebPlatform from '../web/support/build-web-platform.js';
import { createWebDriver } from '../web/support/web-driver.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots-output/web');
const DEFAULT_VARIANTS = ['en-light-1280', 'de-dark-1280', 'de-dark-320', 'pl-light-390'];
const VIEWPORT_HEIGHT = 760;
const CONTACT_SHEET_WIDTH = 2600;
const TRANSITION_DURATION_MS = 600;

async function renderScene({ browser, server, pool }, sceneName, variant) {
  const [language, colorScheme, width] = variant.split('-');
  const { captureScene } = await import(`./web-scenes/${sceneName}.js`);
  const viewport = { width: Number(width), height: VIEWPORT_HEIGHT };
  const page = await browser.newPage({ viewport, colorScheme, locale: language });
  const images = [];

  async function captureScreen(screenName) {
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await page.mouse.move(0, 0);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    images.push(
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${sceneName}-${screenName}.png`) }),
    );
  }

  await captureScene(createWebDriver(page, { serverUrl: server.url, language }), {
    server,
    pool,
    captureScreen,
  });
  await page.close();

  const contactSheetPath = path.join(OUTPUT_DIRECTORY, `${sceneName}-${variant}.png`);
  const join = { across: Math.floor(CONTACT_SHEET_WIDTH / viewport.width), shim: 12, background: '#8A93A0' };
  await sharp(images, { join }).toFile(contactSheetPath);
  console.log(contactSheetPath);
}

async function runWithSeededServer(work) {
  const server = await startTemporaryServer(PRODUCTION_ENTRY_POINT);
  const pool = createPool(server.environment.DATABASE_URL, createLogger({ level: 'error' }));
  try {
    await seedEmptyDatabase(pool, { now: new Date(), photoDirectory: server.environment.PHOTO_DIRECTORY });
    await work({ server, pool });
  } finally {
    await pool.end();
    await server.stopServer();
  }
}

const options = { variant: { type: 'string', multiple: true, default: DEFAULT_VARIANTS } };
const { values, positionals } = parseArgs({ allowPositionals: true, options });
const sceneFileNames = await readdir(path.join(import.meta.dirname, 'web-scenes'));
const allSceneNames = sceneFileNames.map((fileName) => path.parse(fileName).name);

buildWebPlatform();
const browser = await chromium.launch(getLaunchOptions());
for (const sceneName of positionals.length > 0 ? positionals : allSceneNames) {
  for (const variant of values.variant) {
    await runWithSeededServer((context) => renderScene({ ...context, browser }, sceneName, variant));
  }
}
await browser.close();
