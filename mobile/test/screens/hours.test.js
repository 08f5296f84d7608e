import { screen, waitFor } from '@testing-library/react-native';
import { insertMember } from '../../../dev/fixtures/accounts';
import { insertLocation, insertShift, insertTimeEntry } from '../../../dev/fixtures/time-tracking';
import { openTab, pressButton, restartApp, waitUntilTextIsGone } from '../support/app-driver';
import { insertCompanyWithMember, listStoredEntries, pool } from '../support/database';
import {
  buildTimes,
  findWorkedTile,
  getInstant,
  launchInEvening,
  openHoursView,
} from '../support/hours-driver';

async function insertMemberWithEntry() {
  const { member } = await insertCompanyWithMember();
  await insertTimeEntry(pool, member, {
    ...buildTimes('08:00', '16:30'),
    breaks: [{ startAt: getInstant('12:00'), endAt: getInstant('12:30') }],
  });
  return member;
}

/** Sets the time after the button is enabled, so that a slow run cannot move the action to a later minute. */
async function pressClockButtonAt(device, name, time) {
  await screen.findByRole('button', { name, disabled: false });
  device.deviceClock.setNow(getInstant(time));
  await pressButton(name);
  await screen.findByText(new RegExp(`^Clocked \\w+ at ${time}$`));
}

test('acceptance check 1: clocking out after one minute shows one entry of 0:01 in Day', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchInEvening(member);
  await pressClockButtonAt(device, 'Clock in', '20:10');
  await pressClockButtonAt(device, 'Clock out', '20:11');
  await waitUntilTextIsGone('Pending upload');

  await openHoursView('Day');

  expect(await screen.findByLabelText('Entry: 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /20:10 – 20:11/ })).toHaveTextContent(/0:01/);
});

test('acceptance check 7: 08:00 to 16:30 with a 30-minute break totals 8:00 for its day in Month', async () => {
  await launchInEvening(await insertMemberWithEntry());

  await openHoursView('Month');

  expect(await screen.findByRole('button', { name: /08:00 – 16:30 · 30 min break/ })).toHaveTextContent(
    /break8:00/,
  );
});

test('acceptance check 9: staff have no Team toggle', async () => {
  const { member } = await insertCompanyWithMember();
  await launchInEvening(member);

  await openHoursView('Day');

  expect(await screen.findByText('No hours recorded.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Team' })).toBeNull();
});

test('Shift shows planned time, and entries without a shift under Unscheduled', async () => {
  const { company, member } = await insertCompanyWithMember();
  const shift = await insertShift(pool, member, await insertLocation(pool, company), {
    startsAt: getInstant('08:00'),
    endsAt: getInstant('14:00'),
  });
  await insertTimeEntry(pool, member, { ...buildTimes('08:00', '14:20'), shiftId: shift.id });
  await insertTimeEntry(pool, member, buildTimes('17:00', '18:00'));
  await launchInEvening(member);

  await openHoursView('Shift');

  expect(await screen.findByText('6:00 planned')).toBeOnTheScreen();
  expect(screen.getByText('Unscheduled')).toBeOnTheScreen();
});

test('a voided entry is marked and left out of the total', async () => {
  const member = await insertMemberWithEntry();
  await insertTimeEntry(pool, member, { ...buildTimes('17:00', '18:00'), isVoided: true });
  await launchInEvening(member);

  await openHoursView('Day');

  expect(await findWorkedTile('8:00')).toBeOnTheScreen();
  expect(screen.getByText('Voided')).toBeOnTheScreen();
});

test('after an offline restart Month totals the stored and pending entries and says so', async () => {
  const device = await launchInEvening(await insertMemberWithEntry());
  device.networkMonitor.setConnected(false);
  await pressClockButtonAt(device, 'Clock in', '21:00');
  await pressClockButtonAt(device, 'Clock out', '22:00');
  restartApp(device);

  await openHoursView('Month');

  expect(await screen.findByText(/only the recent days saved on this phone/)).toBeOnTheScreen();
  expect(await findWorkedTile('9:00')).toBeOnTheScreen();
});

test('a pending clock-out whose response was lost counts once', async () => {
  const { member } = await insertCompanyWithMember();
  await insertTimeEntry(pool, member, { clockInAt: getInstant('19:00') });
  const device = await launchInEvening(member);
  device.faultInjector.injectFault('lost_response', { request: 'POST /time-entries', count: Infinity });
  await pressClockButtonAt(device, 'Clock out', '21:00');
  await waitFor(async () => expect(await listStoredEntries(member)).toMatchObject([{ workedMinutes: 120 }]));

  await openHoursView('Day');

  expect(await findWorkedTile('2:00')).toBeOnTheScreen();
});

test('an entry that has never been uploaded opens in Entry detail', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchInEvening(member);
  device.networkMonitor.setConnected(false);
  await pressClockButtonAt(device, 'Clock in', '21:00');
  await openHoursView('Day');

  await pressButton(/Pending upload/);

  expect(await screen.findByText(/These times are saved on this phone/)).toBeOnTheScreen();
});

test("a worked day in the Clock tab's week strip opens that day, whatever Hours showed before", async () => {
  await launchInEvening(await insertMemberWithEntry());
  await openHoursView('Month');
  await pressButton('Previous month');
  await screen.findByText('No hours recorded.');
  await openTab('Clock');

  await pressButton(/, worked$/);

  expect(await screen.findByLabelText('Entry: 1')).toBeOnTheScreen();
});

test('offline, Entry detail shows the listed entry when that is newer than the cached detail', async () => {
  const { company, member: manager } = await insertCompanyWithMember({ role: 'manager' });
  const entry = await insertTimeEntry(pool, await insertMember(pool, company), buildTimes('06:00', '10:00'));
  const device = await launchInEvening(manager);
  await openHoursView('Day');
  await pressButton('Team');
  const detailRequest = device.faultInjector.delayResponse(`GET /time-entries/${entry.id}`);
  detailRequest.releaseResponse();
  await pressButton(/06:00 – 10:00/);
  await detailRequest.waitForResponse();
  await pressButton('Back');
  await pool.query('UPDATE time_entries SET clock_out_at = $2, version = 2 WHERE id = $1', [
    entry.id,
    getInstant('10:45'),
  ]);
  device.appStateMonitor.simulateForegrounding();
  await screen.findByText('06:00 – 10:45');
  device.networkMonitor.setConnected(false);

  await pressButton(/06:00 – 10:45/);

  expect(await screen.findByText('10:45')).toBeOnTheScreen();
});
