import { TEST_LOGINS } from '../../../dev/test-logins.js';

const EMPTY_TEXT_KEY_BY_TAB = {
  hours: 'hours.empty',
  schedule: 'schedule.noShiftsThisWeek',
  defects: 'defects.empty',
  feed: 'feed.empty.title',
};

export async function captureScene(phone) {
  const { page, pool, t, callFake, captureScreen, getText, openTab, signIn } = phone;

  async function captureTabs(stateName, getTextKey) {
    for (const tabKey of Object.keys(EMPTY_TEXT_KEY_BY_TAB)) {
      await openTab(tabKey);
      await getText(t(getTextKey(tabKey))).waitFor();
      await captureScreen(`${tabKey}-${stateName}`);
    }
  }

  await pool.query('TRUNCATE time_entries, shifts, defects, comments CASCADE');
  await signIn(TEST_LOGINS.staff.email);
  await page.getByRole('timer').waitFor();

  await callFake('networkMonitor', 'setConnected', false);
  await captureTabs('offline', () => 'common.offline.title');

  await callFake('faultInjector', 'injectFault', 'server_error', { count: Infinity });
  await callFake('networkMonitor', 'setConnected', true);
  await captureTabs('error', () => 'common.loadFailed');

  await callFake('faultInjector', 'clearFaults');
  await captureTabs('empty', (tabKey) => EMPTY_TEXT_KEY_BY_TAB[tabKey]);
}
