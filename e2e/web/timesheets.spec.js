import { expect } from '@playwright/test';
import { insertRejectedEntry } from '../../dev/fixtures/clock-conflicts.js';
import { insertTimeEntry } from '../../dev/fixtures/time-tracking.js';
import { buildBreak, buildTimes } from '../../server/test/support/entry-writes.js';
import { captureDownload } from './support/downloads.js';
import { listAxeViolations, test } from './support/fixtures.js';

test.beforeEach(async ({ web, team: { staff, manager }, server: { pool } }) => {
  await insertTimeEntry(pool, staff, {
    ...buildTimes('08:00', '16:00'),
    breaks: [buildBreak('12:00', '12:30')],
  });
  await insertTimeEntry(pool, staff, {
    ...buildTimes('08:00', '10:00', '2026-01-06'),
    flags: ['clock_skew'],
  });
  await insertTimeEntry(pool, staff, { ...buildTimes('08:00', '12:00', '2026-01-07'), isVoided: true });
  await insertRejectedEntry(pool, staff, buildTimes('09:00', '11:00'));
  await web.openPageAs(manager, '/timesheets?month=2026-01');
  await web.getRow('Anna Neumann').waitFor();
});

test("a month shows each member's totals and what needs review", async ({ web, page }) => {
  await expect(web.getRow('Anna Neumann').getByRole('cell')).toHaveText([
    'Needs review · 1',
    '2',
    '0:30',
    '9:30',
    '',
  ]);
  await expect(page.getByRole('status')).toContainText(
    /1 entry has unusual times.+In 1 case.+Hours › Team › Needs review/,
  );
});

test("a member's entries open by keyboard, and the focus returns to the row", async ({ web, page }) => {
  const openButton = web.getButton('Show the entries of Anna Neumann');

  await openButton.press('Enter');

  await expect(page.getByRole('dialog').getByRole('row')).toContainText([
    /Mon, 5 Jan.*08:00 – 16:00.*7:30/,
    /Tue, 6 Jan.*Phone time differs.*2:00/,
    /Wed, 7 Jan.*Voided––/,
  ]);
  await page.keyboard.press('Escape');
  await expect(openButton).toBeFocused();
});

test('the selected month survives a reload', async ({ web, page }) => {
  await web.getButton('Previous month').click();
  await web.getHeading('December 2025').waitFor();

  await page.reload();

  await expect(web.getHeading('December 2025')).toBeVisible();
  await expect(page.getByText('No hours in this month')).toBeVisible();
});

test("a year's entries are downloaded in another language by keyboard", async ({ web, page }) => {
  await web.getButton('Export CSV').press('Enter');
  await page.getByRole('radio', { name: /^Totals/ }).press('ArrowDown');
  await page.getByRole('combobox', { name: 'Period' }).press('Enter');
  await page.getByRole('option', { name: 'All of 2026' }).press('Enter');
  await page.getByRole('combobox', { name: 'Language of the file' }).press('Enter');
  await page.getByRole('option', { name: 'Polski' }).press('Enter');

  const { fileName, text } = await captureDownload(page, () => web.getButton('Download').press('Enter'));

  expect(fileName).toBe('Hotel Seeblick wpisy 2026.csv');
  expect(text).toMatch(/^\uFEFFImię i nazwisko;/);
  expect(text).toContain(';2026-01-05 08:00;2026-01-05 16:00;30;450;7,50;');
});

test('a failed download says that no file was saved', async ({ web, page }) => {
  await page.route('**/team/hours.csv?*', (route) => route.abort('connectionreset'));
  await web.getButton('Export CSV').click();

  await web.getButton('Download').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('no file was saved');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the ${colorScheme} page and its dialogs have no serious axe violation`, async ({ web, page }) => {
    await page.emulateMedia({ colorScheme });
    expect(await listAxeViolations(page)).toEqual([]);

    for (const buttonName of ['Show the entries of Anna Neumann', 'Export CSV']) {
      await web.getButton(buttonName).click();

      expect(await listAxeViolations(page), buttonName).toEqual([]);
      await page.keyboard.press('Escape');
    }
  });
}
