import { expect } from '@playwright/test';
import { insertCompany, insertMembership } from '../../dev/fixtures/accounts.js';
import { test } from './support/fixtures.js';
import { createWebDriver } from './support/web-driver.js';

test('a wrong password shows an error and keeps the e-mail address', async ({ web, team }) => {
  await web.openPage('/');

  await web.submitCredentials(team.admin.email, 'wrong password');

  await expect(web.page.getByRole('alert')).toHaveText('Wrong e-mail or password');
  await expect(web.getField('E-mail')).toHaveValue(team.admin.email);
});

test('signing in opens the requested page', async ({ web, team }) => {
  await web.signIn(team.admin, '/members');

  await expect(web.getHeading('Members')).toBeVisible();
});

test('staff are directed to the app', async ({ web, team }) => {
  await web.openPageAs(team.staff, '/');

  await expect(web.getHeading('Use the Dutytap app')).toBeVisible();
});

test('a manager cannot open an admin page', async ({ web, team }) => {
  await web.openPageAs(team.manager, '/company');

  await expect(web.page.getByRole('navigation')).toContainText('Marta Wagner');
  await expect(web.page.getByRole('link', { name: 'Company' })).toBeHidden();
  await expect(web.getHeading('Company')).toBeHidden();
});

test('two tabs that reload concurrently stay signed in', async ({ web, team, server, context }) => {
  await web.openPageAs(team.admin, '/members');
  const secondTab = createWebDriver(await context.newPage(), { serverUrl: server.url });

  await Promise.all(
    [web, secondTab].map(async (tab) => {
      for (let loadCount = 0; loadCount < 3; loadCount += 1) {
        await tab.openPage('/members');
        await expect(tab.getRow('Anna Neumann')).toBeVisible();
      }
    }),
  );
});

test('a rejected access token is renewed without a sign-in', async ({ web, team }) => {
  await web.openPageAs(team.admin, '/members');
  await web.page.route(
    '**/locations?*',
    (route) => route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
    { times: 1 },
  );

  await web.page.getByRole('link', { name: 'Locations' }).click();

  await expect(web.page.getByText('No locations yet')).toBeVisible();
});

test('signing out persists across a reload', async ({ web, team }) => {
  await web.signIn(team.admin);
  await web.getButton('Sign out').click();
  await web.getHeading('Sign in').waitFor();

  await web.page.reload();

  await expect(web.getHeading('Sign in')).toBeVisible();
});

test("switching company shows only that company's members", async ({ web, team, server: { pool } }) => {
  await insertMembership(pool, await insertCompany(pool, { name: 'Wisła Facility' }), team.admin, {
    role: 'admin',
  });
  await web.openPageAs(team.admin, '/members');
  await web.getRow('Anna Neumann').waitFor();

  await web.selectMenuItem('Hotel Seeblick: switch company', 'Wisła Facility');

  await expect(web.page.getByRole('rowheader')).toHaveText([/Katrin Schröder/]);
});

test('switching company with unsaved input asks first', async ({ web, team, server: { pool } }) => {
  const otherCompany = await insertCompany(pool, { name: 'Wisła Facility' });
  await insertMembership(pool, otherCompany, team.admin, { role: 'admin' });
  await web.openPageAs(team.admin, '/company');
  await web.getField('Company name').fill('Hotel Hudson');

  await web.selectMenuItem('Hotel Seeblick: switch company', 'Wisła Facility');
  await web.getButton('Discard').click();

  await expect(web.getField('Company name')).toHaveValue('Wisła Facility');
});
