import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { insertCompany, insertMember } from '../../../dev/fixtures/accounts.js';
import {
  PRODUCTION_ENTRY_POINT,
  startServerProcess,
  startTemporaryServer,
} from '../../../dev/server-process.js';
import { createPool } from '../../../server/src/database/pool.js';
import { createLogger } from '../../../server/src/logger.js';
import { startSmtpServer } from '../../../server/test/support/smtp-server.js';
import { createWebDriver } from './web-driver.js';

export const test = baseTest.extend({
  entryPoint: [PRODUCTION_ENTRY_POINT, { scope: 'worker' }],

  /** A server without SMTP_URL: `{ url, environment, pool }`. The tests of one worker share it. */
  server: [
    async ({ entryPoint }, provideFixture) => {
      const { url, environment, stopServer } = await startTemporaryServer(entryPoint);
      const pool = createPool(environment.DATABASE_URL, createLogger({ level: 'error' }));
      await provideFixture({ url, environment, pool });
      await pool.end();
      await stopServer();
    },
    { scope: 'worker' },
  ],

  /** A new company with one member of each role. */
  team: async ({ server: { pool } }, provideFixture) => {
    const company = await insertCompany(pool);
    await provideFixture({
      company,
      staff: await insertMember(pool, company, { role: 'staff', displayName: 'Anna Neumann' }),
      manager: await insertMember(pool, company, { role: 'manager', displayName: 'Marta Wagner' }),
      admin: await insertMember(pool, company, { role: 'admin', displayName: 'Katrin Schröder' }),
    });
  },

  web: async ({ page, server }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideFixture(createWebDriver(page, { serverUrl: server.url }));
    expect(pageErrors).toEqual([]);
  },

  /** A driver for a production server on a database of its own, with that server's `environment`. */
  webWithEmptyDatabase: async ({ page }, provideFixture) => {
    const { url, environment, stopServer } = await startTemporaryServer(PRODUCTION_ENTRY_POINT);
    await provideFixture({ ...createWebDriver(page, { serverUrl: url }), environment });
    await page.close();
    await stopServer();
  },

  /** A driver for a second server on the same database, whose e-mails arrive in `receivedMessages`. */
  webWithSmtp: async ({ page, server, entryPoint }, provideFixture) => {
    const smtpServer = await startSmtpServer();
    const { url, stopServer } = await startServerProcess(entryPoint, {
      ...server.environment,
      SMTP_URL: smtpServer.smtpUrl,
    });
    await provideFixture({
      ...createWebDriver(page, { serverUrl: url }),
      receivedMessages: smtpServer.receivedMessages,
    });
    await page.close();
    await stopServer();
    await smtpServer.stopServer();
  },
});

/** Returns the serious and critical axe violations of `page`, each as 'rule: element'. */
export async function listAxeViolations(page) {
  // Contrast is measured wrongly during a fade.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  );
  // Legacy mode skips the second page that only cross-origin frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
