import { getZonedDate, HOUR_MS, toInstant } from '@dutytap/domain/time';
import { SEED_COMPANIES } from '../../../dev/seed/companies.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';

const { hotel, facility } = SEED_COMPANIES;

export async function captureScene({ t, callFake, captureScreen, getText, page, pool, pressButton, signIn }) {
  async function scanTag({ tagUid }) {
    await pressButton(t('nfc.scanButton'));
    await getText(t('nfc.prompt.title')).waitFor();
    await callFake('nfcReader', 'presentTag', tagUid);
  }

  // The scene starts clocked out, whatever the time of day.
  await pool.query('UPDATE time_entries SET is_voided = true WHERE clock_out_at IS NULL');
  const today = getZonedDate(new Date(), hotel.timezone);
  await callFake('deviceClock', 'setNow', toInstant(today, '07:58', hotel.timezone));
  await signIn(TEST_LOGINS.multiCompany.email);
  await getText(hotel.name).click();
  await getText(t('clock.thisWeek')).waitFor();

  await pressButton(t('nfc.scanButton'));
  await captureScreen('scanning');
  await callFake('nfcReader', 'presentTag', facility.tags[0].tagUid);
  await getText(t('nfc.scanAgain')).waitFor();
  await captureScreen('rejected');

  await callFake('networkMonitor', 'setConnected', false);
  await callFake('nfcReader', 'setEnabled', false);
  await pressButton(t('nfc.scanAgain'));
  await captureScreen('nfc-off');

  await callFake('nfcReader', 'setEnabled', true);
  await getText(t('nfc.prompt.title')).waitFor();
  await callFake('nfcReader', 'presentTag', hotel.tags[0].tagUid);
  await getText(t('common.done')).waitFor();
  await captureScreen('accepted');
  await pressButton(t('common.done'));
  await captureScreen('on-duty');

  await scanTag(hotel.tags[0]);
  await getText(t('common.done')).waitFor();
  await captureScreen('debounced');
  await pressButton(t('common.done'));

  await callFake('deviceClock', 'advanceTime', 23 * HOUR_MS);
  await callFake('appStateMonitor', 'simulateForegrounding');
  await scanTag(hotel.tags[1]);
  await captureScreen('forgotten-clock-out');
  const endedEarlierPattern = new RegExp(t('clock.forgotten.endedEarlier', { time: '\\d\\d:\\d\\d' }));
  await page.getByRole('button', { name: endedEarlierPattern }).click();
  await getText(t('common.done')).waitFor();
  await captureScreen('accepted-after-forgotten-clock-out');
}
