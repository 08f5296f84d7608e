import { screen, waitFor, within } from '@testing-library/react-native';
import { addMilliseconds, HOUR_MS } from '@dutytap/domain/time';
import {
  insertCompany,
  insertMember,
  insertMembership,
  updateMembership,
} from '../../../dev/fixtures/accounts';
import { insertLocation, insertShift } from '../../../dev/fixtures/time-tracking';
import { launchApp, pressButton, signIn, waitUntilTextIsGone } from '../support/app-driver';
import { insertCompanyWithMember, listStoredEntries, pool } from '../support/database';
import { createTestDevice } from '../support/device';

async function insertCurrentShift(company, member, locationName) {
  const location = await insertLocation(pool, company, { name: locationName });
  const startsAt = new Date().toISOString();
  await insertShift(pool, member, location, { startsAt, endsAt: addMilliseconds(startsAt, HOUR_MS) });
}

/** Signs in a member of a hotel and of a facility company, and picks the hotel. */
async function launchInHotel({ hotelRole = 'staff', facilityRole = 'manager' } = {}) {
  const { company: hotel, member: hotelMember } = await insertCompanyWithMember({ role: hotelRole });
  const facility = await insertCompany(pool, { name: 'Wisła Facility' });
  const facilityMember = await insertMembership(pool, facility, hotelMember, { role: facilityRole });
  await insertCurrentShift(hotel, hotelMember, 'Lobby');
  await insertCurrentShift(facility, facilityMember, 'Boiler room');
  const device = createTestDevice();
  launchApp(device);
  await signIn(hotelMember);
  await pressButton('Hotel Seeblick');
  await screen.findByText('Lobby');
  return { device, hotel, hotelMember, facilityMember };
}

async function switchToFacility() {
  await pressButton('Switch company');
  await pressButton('Wisła Facility');
}

/** Leaves a clock-in queued for the hotel, whose membership ends while the facility company is active. */
async function pauseClockInOfInactiveCompany() {
  const { device, hotelMember } = await launchInHotel();
  device.networkMonitor.setConnected(false);
  await pressButton('Clock in');
  await screen.findByText('Pending upload');
  await switchToFacility();
  await updateMembership(pool, hotelMember, { active: false });
  device.networkMonitor.setConnected(true);
}

test("acceptance check 8: switching shows only the second company's data and role", async () => {
  await launchInHotel();

  await switchToFacility();

  expect(await screen.findByText('Boiler room')).toBeOnTheScreen();
  expect(screen.queryByText('Lobby', { includeHiddenElements: true })).toBeNull();
  expect(within(screen.getByLabelText('Switch company')).getByText('Manager')).toBeOnTheScreen();
});

test('a list that was in flight during the switch never shows in the second company', async () => {
  const { device, hotel } = await launchInHotel({ hotelRole: 'admin', facilityRole: 'admin' });
  await insertMember(pool, hotel, { displayName: 'Jonas Keller' });
  const { waitForResponse, releaseResponse } = device.faultInjector.delayResponse('GET /members');
  await pressButton('Settings');
  await waitForResponse();
  await pressButton('Active company');
  await pressButton('Wisła Facility');
  await pressButton('Settings');
  await screen.findByText('1 active member');
  device.networkMonitor.setConnected(false);

  releaseResponse();
  await pressButton('Members and roles');

  expect(await screen.findByRole('button', { name: 'Anna Neumann' })).toBeOnTheScreen();
  expect(screen.queryByText('Jonas Keller')).toBeNull();
});

test('an offline switch and clock-in upload to the second company', async () => {
  const { device, hotelMember, facilityMember } = await launchInHotel();
  device.networkMonitor.setConnected(false);
  await switchToFacility();
  await pressButton('Clock in');
  await screen.findByText('Pending upload');

  device.networkMonitor.setConnected(true);

  await waitUntilTextIsGone('Pending upload');
  expect(await listStoredEntries(facilityMember)).toHaveLength(1);
  expect(await listStoredEntries(hotelMember)).toEqual([]);
});

test('a deactivated membership lists the paused clock-in, the other company and Sign out', async () => {
  const { hotelMember } = await launchInHotel();
  await updateMembership(pool, hotelMember, { active: false });

  await pressButton('Clock in');

  expect(await screen.findByRole('heading', { name: 'No access to this company' })).toBeOnTheScreen();
  expect(screen.getByText('Clock-in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wisła Facility' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('after a reactivation, Check again uploads the paused clock-in', async () => {
  const { hotelMember } = await launchInHotel();
  await updateMembership(pool, hotelMember, { active: false });
  await pressButton('Clock in');
  await screen.findByText('Check again');
  await updateMembership(pool, hotelMember, { active: true });

  await pressButton('Check again');

  await waitFor(async () => expect(await listStoredEntries(hotelMember)).toHaveLength(1));
});

test('a clock-in that is paused in another company is reported on the Clock tab', async () => {
  await pauseClockInOfInactiveCompany();

  await pressButton('1 item was not applied');

  expect(await screen.findByText('No access to this company')).toBeOnTheScreen();
  expect(screen.getByText('Clock-in')).toBeOnTheScreen();
});

test('a paused clock-in can be discarded', async () => {
  await pauseClockInOfInactiveCompany();
  await pressButton('1 item was not applied');

  await pressButton('Discard');
  await pressButton('Discard for good');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

test('a screen reader cannot reach the tab bar behind the company switcher', async () => {
  await launchInHotel();

  await pressButton('Switch company');
  await screen.findByText('Wisła Facility');

  expect(screen.queryAllByLabelText('Hours').length).toBe(0);
});
