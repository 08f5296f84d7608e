import { insertMember } from '../../../dev/fixtures/accounts';
import { insertLocation } from '../../../dev/fixtures/time-tracking';
import { launchSignedIn, openTab } from './app-driver';
import { insertCompanyWithMember, pool } from './database';
import { createTestDevice } from './device';

export const FRIDAY_SHIFT = { startsAt: '2027-01-08T08:00:00+01:00', endsAt: '2027-01-08T16:30:00+01:00' };

export async function insertScheduleTeam() {
  const { company, member: staff } = await insertCompanyWithMember();
  const manager = await insertMember(pool, company, { role: 'manager', displayName: 'Marta Wagner' });
  return { company, staff, manager, location: await insertLocation(pool, company) };
}

/** Opens the Schedule tab with the device clock at `now`, by default on the date of FRIDAY_SHIFT. */
export async function openSchedule(member, now = '2027-01-08T10:00:00+01:00') {
  const device = createTestDevice();
  device.deviceClock.setNow(now);
  await launchSignedIn(member, device);
  await openTab('Schedule');
  return device;
}
