import { TEST_LOGINS } from '../../../dev/test-logins.js';

export async function captureScene({
  t,
  callFake,
  captureScreen,
  getText,
  launchApp,
  pool,
  pressButton,
  signIn,
}) {
  await getText(t('auth.tagline')).waitFor();
  await captureScreen('sign-in');

  await signIn(TEST_LOGINS.multiCompany.email, 'wrong password');
  await getText(t('auth.errors.invalid_credentials')).waitFor();
  await captureScreen('sign-in-error');

  await callFake('biometricAuthenticator', 'setEnrolled', true);
  await signIn(TEST_LOGINS.multiCompany.email);
  await getText(t('auth.biometricOffer.title')).waitFor();
  await captureScreen('biometric-offer');

  await pressButton(t('auth.biometricOffer.accept'));
  await getText(t('auth.pickCompany')).waitFor();
  await captureScreen('company-picker');

  await getText('Wisła Facility').click();
  await pressButton(t('common.switchCompany'));
  await captureScreen('company-switcher');

  await callFake('biometricAuthenticator', 'setPromptResult', 'failed');
  await launchApp();
  await getText(t('auth.lock.notRecognized', { count: 2 })).waitFor();
  await captureScreen('lock');

  await pressButton(t('auth.lock.usePassword'));
  await captureScreen('password-fallback');

  await callFake('biometricAuthenticator', 'setPromptResult', 'success');
  await pressButton(t('auth.lock.unlockWithBiometrics'));
  await pool.query("UPDATE memberships SET active = false WHERE role = 'manager'");
  await callFake('appStateMonitor', 'simulateForegrounding');
  await getText(t('auth.noAccess.checkAgain')).waitFor();
  await captureScreen('no-access');

  await pool.query('DELETE FROM sessions');
  await callFake('appStateMonitor', 'simulateForegrounding');
  await getText(t('auth.sessionExpired')).waitFor();
  await captureScreen('session-expired');
}
