import { TEST_LOGINS } from '../../../dev/test-logins.js';

const LIST_SCROLL_OFFSET_PX = 300;

export async function captureScene(phone) {
  const { page, pool, t, captureScreen, getText, openTab, pressButton, signIn } = phone;
  const selectView = (view) => page.getByRole('radio', { name: t(`hours.views.${view}`) }).click();
  const { rows } = await pool.query('SELECT work_date AS date FROM time_entries WHERE edited_by IS NOT NULL');

  async function selectDate(date) {
    await selectView('month');
    await page.getByRole('button', { name: /^\S+ \d{4}$/ }).click();
    await page.getByLabel('Picker value').fill(date);
    await pressButton(t('common.done'));
  }

  async function captureScrolledScreen(screenName) {
    await getText(t('hours.worked')).hover();
    await page.mouse.wheel(0, LIST_SCROLL_OFFSET_PX);
    await captureScreen(screenName);
  }

  await signIn(TEST_LOGINS.manager.email);
  await openTab('hours');
  await selectDate(rows[0].date);
  await captureScreen('month');
  await selectView('day');
  await captureScreen('day');
  await selectView('shift');
  await captureScrolledScreen('shift');

  await pressButton(t('hours.team'));
  await captureScrolledScreen('team-shift');
  await selectView('day');
  await captureScrolledScreen('team-day');
  await selectView('month');
  await captureScreen('team-month');

  await getText('Anna Neumann').click();
  await getText(t('hours.edited')).click();
  await captureScreen('entry-detail');
  await pressButton(t('hours.actions.edit'));
  await pressButton(t('common.save'));
  await captureScreen('entry-form');
  await pressButton(t('common.back'));
  await pressButton(t('hours.void.action'));
  await captureScreen('void-entry');
  await pressButton(t('common.cancel'));
  await pressButton(t('common.back'));

  await page.getByRole('button', { name: t('hours.review.title') }).click();
  await getText(t('hours.conflicts.dismiss')).waitFor();
  await captureScreen('needs-review');
}
