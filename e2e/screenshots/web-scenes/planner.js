import { addDays } from '@dutytap/domain/calendar';
import { getZonedDate } from '@dutytap/domain/time';
import { SEED_COMPANIES } from '../../../dev/seed/companies.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';

const UNPLANNED_DAY_OFFSET = 21;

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

  await pool.query('UPDATE locations SET active = false');
  await page.reload();
  await page.getByRole('grid').waitFor();
  await captureScreen('no-locations');
}
