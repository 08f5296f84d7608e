import { getZonedDate, HOUR_MS, MINUTE_MS, toInstant } from '@dutytap/domain/time';
import { TEST_LOGINS } from '../../../dev/test-logins.js';

const TIME_ZONE = 'Europe/Berlin';

export async function captureScene({ t, callFake, captureScreen, getText, page, pressButton, signIn }) {
  async function advanceTime(durationMs) {
    await callFake('deviceClock', 'advanceTime', durationMs);
    await callFake('appStateMonitor', 'simulateForegrounding');
    // The buttons are dimmed for a moment after each action.
    await page.getByRole('button', { name: t('nfc.scanButton'), disabled: false }).waitFor();
  }

  await callFake('deviceClock', 'setNow', toInstant(getZonedDate(new Date(), TIME_ZONE), '07:58', TIME_ZONE));
  await signIn(TEST_LOGINS.staff.email);
  await getText(t('clock.thisWeek')).waitFor();
  await captureScreen('off');

  await callFake('networkMonitor', 'setConnected', false);
  await pressButton(t('clock.actions.clock_in'));
  await advanceTime(3 * HOUR_MS + 12 * MINUTE_MS);
  await captureScreen('on-duty-offline');

  await pressButton(t('clock.actions.start_break'));
  await advanceTime(12 * MINUTE_MS);
  await captureScreen('on-break');

  await pressButton(t('clock.actions.end_break'));
  await advanceTime(12 * HOUR_MS);
  await pressButton(t('clock.actions.clock_out'));
  await captureScreen('forgotten-clock-out');
  await pressButton(t('clock.forgotten.endsNow'));

  await pressButton(t('settings.title'));
  await pressButton(t('auth.signOut'));
  await captureScreen('sign-out-warning');
  await pressButton(t('common.cancel'));
  await getText(t('uploads.title')).click();
  await captureScreen('uploads-pending');

  await callFake('faultInjector', 'injectFault', 'forbidden', { request: 'POST /time-entries' });
  await callFake('networkMonitor', 'setConnected', true);
  await getText(t('uploads.notApplied')).waitFor();
  await captureScreen('uploads-rejected');

  await pressButton(t('common.back'));
  await pressButton(t('common.back'));
  await captureScreen('rejected-notice');
}
