import { waitFor } from '@testing-library/react-native';
import { pool } from './database';
import { createTestDevice } from './device';

const SHIFT_DATE = '2021-03-10';
export const SHIFT_DATE_HEADING = 'Wednesday, 10 March';

export function buildShiftPush({ userId, companyId }) {
  return { data: { type: 'shiftChanged', userId, companyId, date: SHIFT_DATE } };
}

/** Returns a device with its own push token. A shared token would move between parallel tests' users. */
export function createPushDevice() {
  const device = createTestDevice();
  device.pushService.setToken(crypto.randomUUID());
  return device;
}

/** Resolves with the stored registration once the server has the device's current token for `member`. */
export function waitForRegistration(device, member) {
  return waitFor(async () => {
    const { rows } = await pool.query(
      `SELECT platform, locale FROM device_tokens JOIN sessions ON sessions.id = session_id
       WHERE token = $1 AND user_id = $2`,
      [device.pushService.store.getState().token, member.userId],
    );
    expect(rows).toHaveLength(1);
    return rows[0];
  });
}
