import { getZonedDate } from '@dutytap/domain/time';
import { TEST_LOGINS } from '../../../dev/test-logins.js';
import { enqueuePush } from '../../../server/src/push/enqueue-push.js';

async function enqueueShiftPush(pool, email) {
  const { rows } = await pool.query(
    `SELECT user_id AS "userId", company_id AS "companyId"
     FROM memberships JOIN users ON users.id = user_id
     WHERE email = $1`,
    [email],
  );
  const { userId, companyId } = rows[0];
  const event = { type: 'shiftChanged', date: getZonedDate(new Date(), 'Europe/Berlin') };
  await enqueuePush(pool, { userId: null, companyId }, userId, event);
}

export async function captureScene({ t, callFake, captureScreen, getText, page, pool, pressButton, signIn }) {
  await signIn(TEST_LOGINS.staff.email);
  await pressButton(t('settings.title'));
  await getText(t('notifications.title')).click();
  await getText(t('notifications.types.defectResolved.title')).click();
  await captureScreen('preferences');

  await enqueueShiftPush(pool, TEST_LOGINS.staff.email);
  await page.getByTestId('push-banner').waitFor();
  await captureScreen('banner');

  await page.getByTestId('push-banner').click();
  await captureScreen('push-target');

  await callFake('pushService', 'setPermissionStatus', 'denied');
  await callFake('appStateMonitor', 'simulateForegrounding');
  await pressButton(t('settings.title'));
  await captureScreen('settings-hint');

  await getText(t('notifications.title')).click();
  await captureScreen('permission-denied');
}
