import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test.beforeEach(async ({ web, team, page }) => {
  await web.openPageAs(team.admin, '/members');
  await page.getByRole('link', { name: 'Locations' }).click();
  await web.getButton('Add locations').click();
  await web.getField('Names').fill('Spa');
});

test('closing a form with changes asks first', async ({ web, page }) => {
  await page.keyboard.press('Escape');
  await web.getButton('Keep editing').click();

  await expect(web.getField('Names')).toHaveValue('Spa');
});

test("the browser's Back button asks first", async ({ web, page }) => {
  await page.evaluate(() => history.back());
  await web.getButton('Keep editing').click();

  await expect(web.getField('Names')).toHaveValue('Spa');
});

test('closing the tab asks first', async ({ page }) => {
  const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);

  expect(dialog.type()).toBe('beforeunload');
});

test.describe('when the session has been revoked', () => {
  test.beforeEach(async ({ web, team, server }) => {
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [team.admin.userId]);
    await web.getButton('Add 1 location').click();
  });

  test('the form can be saved after a new sign-in', async ({ web, team }) => {
    await web.submitCredentials(team.admin.email);

    await web.getButton('Add 1 location').click();

    await expect(web.getRow('Spa')).toContainText('Active');
  });

  test('another user who signs in does not see the form', async ({ web, team, page }) => {
    await web.submitCredentials(team.manager.email);

    await expect(page.getByRole('navigation')).toContainText('Marta Wagner');
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
