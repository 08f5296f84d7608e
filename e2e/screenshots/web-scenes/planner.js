import { addDays } from '@dutytap/domain/calendar';
import { getZonedDate } from '@dutytap/domain/time';
import { insertMember } from '../../../dev/fixtures/accounts.js';
import { SEED_COMPANIES } from '../../../dev/seed/companies.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';

const UNPLANNED_DAY_OFFSET = 21;
const EXTRA_MEMBER_NAMES = [
  'Aleksandra Brzęczyszczykiewicz-Nowakowska',
  'Ben Ott',
  'Maria Rossi',
  'Noah Weber',
  'Olena Bondar',
  'Tom Berger',
];

/** Adds members until the grid scrolls, deactivates one, and gives the kitchen shifts a note. */
async function extendTeam(pool) {
  const { rows } = await pool.query('SELECT id FROM companies WHERE name = $1', [SEED_COMPANIES.hotel.name]);
  await Promise.all(EXTRA_MEMBER_NAMES.map((displayName) => insertMember(pool, rows[0], { displayName })));
  await pool.query(
    `UPDATE memberships SET active = false FROM users WHERE users.id = user_id AND display_name = 'Lena Brandt';
     UPDATE shifts SET note = 'Breakfast for 80' FROM locations WHERE locations.id = location_id AND name = 'Kitchen'`,
  );
}

export async function captureScene(web, { pool, captureScreen }) {
  const { page, t } = web;
  const { members, timezone } = SEED_COMPANIES.hotel;
  const submitButton = page.getByRole('dialog').locator('[type="submit"]');
  const firstShift = page.locator('[draggable]').first();

  await web.signIn(TEST_LOGINS.admin, '/planner');
  await firstShift.waitFor();
  await captureScreen('week');
  await firstShift.press('ArrowRight');
  await captureScreen('keyboard-focus');

  await firstShift.click();
  await captureScreen('edit-shift');
  await web.getButton(t('planner.deletion.action')).click();
  await captureScreen('delete-shift');

  await web.openPage('/planner');
  await web.getButton(t('planner.addShift')).click();
  await web.getField(t('planner.form.end')).fill('25');
  await submitButton.click();
  await captureScreen('invalid-shift');
  await web.getButton(t('planner.form.selectAll', { total: members.length })).click();
  await page
    .getByRole('group', { name: t('planner.form.days') })
    .getByRole('button')
    .last()
    .click();
  await page
    .getByRole('group', { name: t('planner.form.frequentTimes') })
    .getByRole('button')
    .last()
    .click();
  await page.getByRole('combobox', { name: t('common.location'), exact: true }).fill('Lobby');
  await page.getByRole('option').click();
  await captureScreen('add-shifts');
  await submitButton.click();
  await page.getByRole('alert').waitFor();
  await captureScreen('overlaps');

  await web.openPage('/planner');
  await page.getByRole('searchbox').fill('Xaver');
  await captureScreen('no-matches');

  await web.openPage(`/planner?week=${addDays(getZonedDate(new Date(), timezone), UNPLANNED_DAY_OFFSET)}`);
  await page.getByRole('grid').waitFor();
  await captureScreen('empty-week');
  await web.getButton(t('planner.copy.previousWeek')).click();
  await captureScreen('copy-week');
  await submitButton.click();
  await page.getByRole('alert').waitFor();
  await page.getByRole('combobox', { name: t('planner.filterByLocation') }).fill('Lobby');
  await page.getByRole('option').click();
  await captureScreen('location-filter');

  await extendTeam(pool);
  await page.reload();
  await firstShift.press('PageDown');
  await captureScreen('scrolled');

  await pool.query('UPDATE locations SET active = false');
  await web.openPage('/planner');
  await page.getByRole('grid').waitFor();
  await captureScreen('no-locations');
}
