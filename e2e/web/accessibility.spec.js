import { expect } from '@playwright/test';
import { insertLocation, insertTag } from '../../dev/fixtures/time-tracking.js';
import { listAxeViolations, test } from './support/fixtures.js';

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('the public pages have no serious axe violation', async ({ web }) => {
      for (const pagePath of ['/', '/forgot-password', '/reset-password?token=unknown']) {
        await web.openPage(pagePath);
        await web.page.getByRole('heading').waitFor();

        expect(await listAxeViolations(web.page), pagePath).toEqual([]);
      }
    });

    test('the pages in the menu have no serious axe violation', async ({ web, team, server: { pool } }) => {
      await insertTag(pool, await insertLocation(pool, team.company));
      await web.openPageAs(team.admin, '/');
      const links = web.page.getByRole('navigation', { name: 'Menu' }).getByRole('link');
      await links.first().waitFor();

      for (const link of await links.all()) {
        const title = await link.textContent();
        await link.press('Enter');
        await web.getHeading(title).waitFor();

        expect(await listAxeViolations(web.page), title).toEqual([]);
      }
    });

    test('a form dialog with errors has no serious axe violation', async ({ web, team }) => {
      await web.openPageAs(team.admin, '/members');

      await web.getButton('Invite member').click();
      await web.getButton('Invite').click();

      expect(await listAxeViolations(web.page)).toEqual([]);
    });

    test('the preview of a pasted list has no serious axe violation', async ({ web, team }) => {
      await web.openPageAs(team.admin, '/members');

      await web.getButton('Paste a list').click();
      await web.getField('List').fill(`Tom,tom@example.com\nOla\nAnna,${team.staff.email}`);

      expect(await listAxeViolations(web.page)).toEqual([]);
    });
  });
}

test('the members page at phone width has no serious axe violation', async ({ web, team }) => {
  await web.page.setViewportSize({ width: 320, height: 640 });

  await web.openPageAs(team.admin, '/members');
  await web.getRow('Anna Neumann').waitFor();

  expect(await listAxeViolations(web.page)).toEqual([]);
});
