import { expect } from '@playwright/test';
import { insertLocation, insertTag } from '../../dev/fixtures/time-tracking.js';
import { test } from './support/fixtures.js';

test("a Wi-Fi login page that answers 200 is not taken for the server's confirmation", async ({
  web,
  team,
  page,
}) => {
  await web.openPageAs(team.admin, '/company');
  await web.getField('Company name').fill('Hotel Hudson');
  await page.route('**/company', (route) => route.fulfill({ contentType: 'text/html', body: 'Wi-Fi login' }));

  await web.getButton('Save').click();

  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
});

test('a confirmation stays open until its request has failed', async ({ web, team, page }) => {
  await web.openPageAs(team.admin, '/members');
  await web.selectRowAction('Anna Neumann', 'Deactivate');
  await page.route('**/members/*', async (route) => {
    await page.locator('[type="submit"][aria-disabled="true"]').press('Escape');
    await route.abort();
  });

  await web.getButton('Deactivate').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('The server cannot be reached');
});

test("renaming the company keeps another admin's change of the time zone", async ({
  web,
  team,
  server,
  page,
}) => {
  await web.openPageAs(team.admin, '/company');
  await web.getField('Company name').fill('Hotel Hudson');
  await server.pool.query("UPDATE companies SET timezone = 'Europe/Lisbon' WHERE id = $1", [team.company.id]);

  await web.getButton('Save').click();

  await expect(page.getByRole('combobox', { name: 'Time zone' })).toHaveValue('Europe/Lisbon');
});

test("renaming a tag keeps another admin's change of its location", async ({
  web,
  team,
  server: { pool },
}) => {
  const tag = await insertTag(pool, await insertLocation(pool, team.company), { label: 'Front desk tag' });
  const spa = await insertLocation(pool, team.company, { name: 'Spa' });
  await web.openPageAs(team.admin, '/nfc-tags');
  await web.selectRowAction('Front desk tag', 'Rename or move');
  await pool.query('UPDATE nfc_tags SET location_id = $2 WHERE id = $1', [tag.id, spa.id]);

  await web.getField('Label').fill('Back door');
  await web.getButton('Save').click();

  await expect(web.getRow('Back door')).toContainText('Spa');
});
