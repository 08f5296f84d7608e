import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/test-logins.js';
import { extractUrl, runScript } from '../../../server/test/support/accounts.js';

export async function captureScene(web, { server, pool, captureScreen }) {
  const { page, t } = web;
  await web.openPage('/');
  await web.submitCredentials(TEST_LOGINS.staff.email, 'wrong password');
  await page.getByRole('alert').waitFor();
  await captureScreen('sign-in');

  await web.signIn(TEST_LOGINS.staff);
  await web.getHeading(t('auth.useApp.title')).waitFor();
  await captureScreen('staff');

  await web.openPage('/forgot-password');
  await page.getByRole('alert').waitFor();
  await captureScreen('forgot-password');

  await web.openPage('/reset-password?token=unknown');
  await web.getField(t('auth.newPassword')).fill(TEST_PASSWORD);
  await captureScreen('reset-password');
  await web.getButton(t('auth.resetPassword.submit')).click();
  await web.getHeading(t('auth.invalidLink')).waitFor();
  await captureScreen('invalid-link');

  const options = {
    name: 'Hotel Alpenhof',
    timezone: 'UTC',
    'admin-email': 'eva@example.com',
    'admin-name': 'Eva Huber',
  };
  const { stdout } = await runScript('create-company', options, server.environment);
  await pool.query("UPDATE invitations SET role = 'staff'");
  await page.goto(extractUrl(stdout));
  await web.getField(t('auth.newPassword')).fill(TEST_PASSWORD);
  await captureScreen('invitation');
  await web.getButton(t('auth.invitation.submit')).click();
  await web.getHeading(t('auth.invitation.doneTitle', { company: options.name })).waitFor();
  await captureScreen('invitation-accepted');
}
