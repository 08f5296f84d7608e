// Renders the scenes in scenes/ to screenshots-output/, with one contact sheet per scene and variant.
// Example: npm run screenshots -- clock --variant en-light-390 --variant de-dark-320
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { LANGUAGES } from '@dutytap/domain/languages';
import { DEV_ENTRY_POINT, startTemporaryServer } from '../../dev/server-process.js';
import { createPool } from '../../server/src/database/pool.js';
import { createLogger } from '../../server/src/logger.js';
import { getLaunchOptions } from '../support/browser.js';
import { createPhoneDriver } from '../support/phone-driver.js';
import { startPreviewServer } from '../support/preview-server.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots-output');
const HEIGHT_BY_WIDTH = { 390: 844, 320: 640 };
const TRANSITION_DURATION_MS = 800;
const CONTACT_SHEET_COLUMN_COUNT = 5;
// Each scene has its own server process, database and browser page.
const CONCURRENT_SCENE_COUNT = 3;
const ALL_VARIANTS = LANGUAGES.flatMap((language) =>
  ['light-390', 'dark-390', 'light-320', 'dark-320'].map((suffix) => `${language}-${suffix}`),
);

/** Runs one scene on a freshly seeded server. */
async function renderScene(browser, previewUrl, sceneName, variant) {
  const [language, colorScheme, width] = variant.split('-');
  const { captureScene } = await import(`./scenes/${sceneName}.js`);
  const server = await startTemporaryServer(DEV_ENTRY_POINT);
  const pool = createPool(server.environment.DATABASE_URL, createLogger({ level: 'error' }));
  const viewport = { width: Number(width), height: HEIGHT_BY_WIDTH[width] };
  const page = await browser.newPage({ viewport, colorScheme, locale: language });
  page.on('pageerror', (error) => console.error(error));
  const phone = createPhoneDriver(page, { previewUrl, apiUrl: server.url, language });
  const images = [];

  async function captureScreen(screenName) {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    const filePath = path.join(OUTPUT_DIRECTORY, variant, `${sceneName}-${screenName}.png`);
    images.push(await page.screenshot({ path: filePath, style: '#dev-panel-toggle { display: none; }' }));
  }

  try {
    await phone.launchApp();
    await captureScene({ ...phone, pool, captureScreen });
  } catch (error) {
    await captureScreen('failure');
    console.error(`Scene ${sceneName} failed in variant ${variant}:`, error);
    process.exitCode = 1;
  } finally {
    await page.close();
    await pool.end();
    await server.stopServer();
  }
  return images;
}

async function writeContactSheet(images, filePath) {
  const join = { across: CONTACT_SHEET_COLUMN_COUNT, shim: 12, background: '#8A93A0' };
  await (images.length > 1 ? sharp(images, { join }) : sharp(images[0])).toFile(filePath);
  console.log(filePath);
}

/** Renders jobs one at a time until `pendingJobs`, which concurrent calls share, is empty. */
async function renderPendingJobs(browser, previewUrl, pendingJobs) {
  while (pendingJobs.length > 0) {
    const { sceneName, variant } = pendingJobs.shift();
    const images = await renderScene(browser, previewUrl, sceneName, variant);
    await writeContactSheet(images, path.join(OUTPUT_DIRECTORY, `${sceneName}-${variant}.png`));
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { variant: { type: 'string', multiple: true, default: ALL_VARIANTS } },
});
const sceneFileNames = await readdir(path.join(import.meta.dirname, 'scenes'));
const sceneNames =
  positionals.length > 0 ? positionals : sceneFileNames.map((fileName) => path.parse(fileName).name);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const preview = await startPreviewServer();
const browser = await chromium.launch(getLaunchOptions());
const pendingJobs = sceneNames.flatMap((sceneName) =>
  values.variant.map((variant) => ({ sceneName, variant })),
);
await Promise.all(
  Array.from({ length: CONCURRENT_SCENE_COUNT }, () => renderPendingJobs(browser, preview.url, pendingJobs)),
);
await browser.close();
await preview.stopServer();
