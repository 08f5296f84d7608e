import { getZonedDate } from '@dutytap/domain/time';
import { updateMembership } from '../../../dev/fixtures/accounts.js';
import { SEED_COMPANIES } from '../../../dev/seed/companies.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';

const { hotel, facility } = SEED_COMPANIES;
const { email } = TEST_LOGINS.multiCompany;

async function findMembership(pool, company) {
  const { rows } = await pool.query(
    `SELECT user_id AS "userId", company_id AS "companyId"
     FROM memberships JOIN users ON users.id = user_id JOIN companies ON companies.id = company_id
     WHERE email = $1 AND companies.name = $2`,
    [email, company.name],
  );
  return rows[0];
}

export async function captureScene({ t, callFake, captureScreen, getText, page, pool, pressButton, signIn }) {
  function tapShiftPush(membership) {
    const data = { type: 'shiftChanged', ...membership, date: getZonedDate(new Date(), hotel.timezone) };
    return callFake('pushService', 'tapPush', { data });
  }

  const hotelMembership = await findMembership(pool, hotel);
  await updateMembership(pool, hotelMembership, { role: 'admin' });
  // The scene starts clocked out, whatever the time of day.
  await pool.query('UPDATE time_entries SET is_voided = true WHERE clock_out_at IS NULL');
  await signIn(email);
  await getText(hotel.name).click();
  await pressButton(t('settings.title'));
  await getText(t('nfc.registration.title')).click();
  await page.getByLabel(t('nfc.registration.label'), { exact: true }).fill('Staff entrance');
  await tapShiftPush(await findMembership(pool, facility));
  await captureScreen('push-with-unsaved-input');
  await pressButton(t('common.discard'));

  await pressButton(t('common.switchCompany'));
  await getText(hotel.name).click();
  await callFake('networkMonitor', 'setConnected', false);
  await pressButton(t('clock.actions.clock_in'));
  await getText(t('common.pendingUpload')).waitFor();
  await updateMembership(pool, hotelMembership, { active: false });
  await callFake('networkMonitor', 'setConnected', true);
  await getText(t('auth.noAccess.pausedItems')).waitFor();
  await captureScreen('no-access-with-paused-item');

  await getText(facility.name).click();
  await tapShiftPush(hotelMembership);
  await getText(t('notifications.errors.no_access')).waitFor();
  await captureScreen('push-from-former-company');

  await pressButton(t('uploads.rejectedNotice', { count: 1 }));
  await captureScreen('uploads-paused');
  await pressButton(t('common.discard'));
  await captureScreen('uploads-discard');
  await pressButton(t('uploads.discard.confirm'));
  await captureScreen('uploads-empty');
}
