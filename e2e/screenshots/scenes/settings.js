import { TEST_LOGINS } from '../../../dev/test-logins.js';

export async function captureScene({ t, callFake, captureScreen, getText, page, pressButton, signIn }) {
  await signIn(TEST_LOGINS.admin.email);
  await page.getByRole('timer').waitFor();
  await callFake('biometricAuthenticator', 'setEnrolled', true);
  await pressButton(t('settings.title'));
  await getText(t('settings.biometricUnlock.title')).click();
  await captureScreen('overview');

  await getText(t('settings.language.title')).click();
  await captureScreen('language');
  await pressButton(t('common.close'));

  await getText(t('settings.theme.title')).click();
  await captureScreen('theme');
  await pressButton(t('common.close'));

  await getText(t('auth.signOut')).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('overview-end');

  await getText(t('settings.members.title')).click();
  await getText(TEST_LOGINS.staff.email).waitFor();
  await captureScreen('members');

  await page.getByPlaceholder(t('common.search')).fill('xyz');
  await captureScreen('members-no-matches');

  await page.getByPlaceholder(t('common.search')).fill('katrin');
  await getText(TEST_LOGINS.admin.email).click();
  await getText(t('settings.members.roleDescriptions.manager')).click();
  await captureScreen('own-role');

  await pressButton(t('common.save'));
  await getText(t('settings.errors.last_admin')).waitFor();
  await captureScreen('last-admin');
}
