import { TEST_LOGINS } from '../../../dev/test-logins.js';

export async function captureScene({ t, callFake, captureScreen, getText, pool, pressButton, signIn }) {
  await getText(t('auth.tagline')).waitFor();
  await captureScreen('sign-in');

  await signIn(TEST_LOGINS.multiCompany.email, 'wrong password');
  await getText(t('auth.errors.invalid_credentials')).waitFor();
  await captureScreen('sign-in-error');

  await signIn(TEST_LOGINS.multiCompany.email);
  await getText(t('auth.pickCompany')).waitFor();
  await captureScreen('company-picker');

  await getText('Wisła Facility').click();
  await pressButton(t('common.switchCompany'));
  await captureScreen('company-switcher');

  await pool.query("UPDATE memberships SET active = false WHERE role = 'manager'");
  await callFake('appStateMonitor', 'simulateForegrounding');
  await getText(t('common.errors.no_access')).waitFor();
  await captureScreen('no-access');
}
