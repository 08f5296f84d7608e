import { TEST_LOGINS } from '../../../dev/test-logins.js';

export async function captureScene(web, { pool, captureScreen }) {
  const { t } = web;
  // Early in a month, the seeded entries that need review are in the previous one.
  const { rows } = await pool.query(
    "SELECT to_char(max(work_date), 'YYYY-MM') AS month FROM time_entries WHERE needs_review",
  );
  const flaggedRow = web.getRow(t('timesheets.needsReview')).first();

  await web.signIn(TEST_LOGINS.manager, `/timesheets?month=${rows[0].month}`);
  await flaggedRow.waitFor();
  await captureScreen('month');

  await flaggedRow.click();
  await captureScreen('entries');
  await web.getButton(t('common.close')).click();

  await web.getButton(t('timesheets.export.action')).click();
  await captureScreen('export');

  await web.openPage('/timesheets?month=2020-01');
  await web.page.getByText(t('timesheets.empty.title')).waitFor();
  await captureScreen('empty');
}
