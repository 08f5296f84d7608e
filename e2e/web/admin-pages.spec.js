import { expect } from '@playwright/test';
import { updateMembership } from '../../dev/fixtures/accounts.js';
import { insertLocation, insertTag } from '../../dev/fixtures/time-tracking.js';
import { test } from './support/fixtures.js';

test('a role is changed by keyboard, and the focus returns to the row', async ({ web, team, page }) => {
  await web.openPageAs(team.admin, '/members');

  await web.getButton('Actions for Anna Neumann').press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Change role' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('radio', { name: /^Staff/ })).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');

  await expect(web.getRow('Anna Neumann')).toContainText('Manager');
  await expect(web.getButton('Actions for Anna Neumann')).toBeFocused();
});

test('a member is deactivated', async ({ web, team }) => {
  await web.openPageAs(team.admin, '/members');

  await web.selectRowAction('Anna Neumann', 'Deactivate');
  await web.getButton('Deactivate').click();

  await expect(web.getRow('Anna Neumann')).toContainText('Deactivated');
});

test('a member is reactivated', async ({ web, team, server }) => {
  await updateMembership(server.pool, team.staff, { active: false });
  await web.openPageAs(team.admin, '/members');

  await web.selectRowAction('Anna Neumann', 'Reactivate');

  await expect(web.getRow('Anna Neumann')).toContainText('Active');
});

test('deactivating the last admin shows why it is refused', async ({ web, team }) => {
  await web.openPageAs(team.admin, '/members');

  await web.selectRowAction('Katrin Schröder', 'Deactivate');
  await web.getButton('Deactivate').click();

  await expect(web.page.getByRole('alert')).toContainText('The company needs an active admin');
});

test('an admin who was deactivated elsewhere loses access on the next page', async ({
  web,
  team,
  server,
}) => {
  await web.openPageAs(team.admin, '/members');
  await web.getRow('Anna Neumann').waitFor();
  await updateMembership(server.pool, team.admin, { active: false });

  await web.page.getByRole('link', { name: 'Locations' }).click();

  await expect(web.getHeading('No access')).toBeVisible();
});

test('a pasted list of locations is added and paginated', async ({ web, team }) => {
  const names = Array.from({ length: 60 }, (_, index) => `Room ${101 + index}`);
  await web.openPageAs(team.admin, '/locations');
  await web.getButton('Add locations').click();
  await web.getField('Names').fill(names.join('\n'));

  await web.getButton('Add 60 locations').click();

  await expect(web.page.getByRole('dialog')).toBeHidden();
  await web.getButton('Next page').click();
  await expect(web.page.getByRole('rowheader')).toHaveText(names.slice(50));
});

test('renaming a location to a taken name keeps the input', async ({ web, team, server: { pool } }) => {
  await insertLocation(pool, team.company, { name: 'Lobby' });
  await insertLocation(pool, team.company, { name: 'Spa' });
  await web.openPageAs(team.admin, '/locations');

  await web.selectRowAction('Spa', 'Rename');
  await web.getField('Name').fill('lobby');
  await web.getButton('Save').click();

  await expect(web.page.getByRole('alert')).toContainText('already has this name');
  await expect(web.getField('Name')).toHaveValue('lobby');
});

test('a location is archived', async ({ web, team, server }) => {
  await insertLocation(server.pool, team.company, { name: 'Spa' });
  await web.openPageAs(team.admin, '/locations');

  await web.selectRowAction('Spa', 'Archive');
  await web.getButton('Archive').click();

  await expect(web.getRow('Spa')).toContainText('Archived');
});

test('a list that failed to load can be retried', async ({ web, team }) => {
  await web.page.route('**/locations?*', (route) => route.abort(), { times: 1 });
  await web.openPageAs(team.admin, '/locations');

  await web.getButton('Try again').click();

  await expect(web.page.getByText('No locations yet')).toBeVisible();
});

test('a tag is renamed and moved', async ({ web, team, server: { pool } }) => {
  await insertTag(pool, await insertLocation(pool, team.company), { label: 'Front desk tag' });
  await insertLocation(pool, team.company, { name: 'Küche' });
  await web.openPageAs(team.admin, '/nfc-tags');

  await web.selectRowAction('Front desk tag', 'Rename or move');
  await web.getField('Label').fill('Back door');
  await web.page.getByRole('combobox', { name: 'Location' }).fill('kuche');
  await web.page.getByRole('option', { name: 'Küche' }).click();
  await web.getButton('Save').click();

  await expect(web.getRow('Back door')).toContainText('Küche');
});

test('a tag is deactivated', async ({ web, team, server: { pool } }) => {
  await insertTag(pool, await insertLocation(pool, team.company), { label: 'Front desk tag' });
  await web.openPageAs(team.admin, '/nfc-tags');

  await web.selectRowAction('Front desk tag', 'Deactivate');
  await web.getButton('Deactivate').click();

  await expect(web.getRow('Front desk tag')).toContainText('Deactivated');
});

test('leaving the company page with changes asks first', async ({ web, team }) => {
  await web.openPageAs(team.admin, '/company');
  await web.getField('Company name').fill('Hotel Hudson');

  await web.page.getByRole('link', { name: 'Members' }).click();
  await web.getButton('Discard').click();

  await expect(web.getHeading('Members')).toBeVisible();
});

test('the company name and time zone are saved', async ({ web, team, page }) => {
  await web.openPageAs(team.admin, '/company');

  await web.getField('Company name').fill('Hotel Hudson');
  await page.getByRole('combobox', { name: 'Time zone' }).fill('new york');
  await page.getByRole('option', { name: 'America/New York' }).click();
  await web.getButton('Save').click();

  await expect(page.getByRole('navigation')).toContainText('Hotel Hudson');
  await page.reload();
  await expect(page.getByRole('combobox', { name: 'Time zone' })).toHaveValue('America/New York');
});
