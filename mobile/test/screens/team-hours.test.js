import { screen } from '@testing-library/react-native';
import { addDays } from '@dutytap/domain/calendar';
import { DEFAULT_PAGE_SIZE } from '@dutytap/domain/schemas/common';
import { insertMember } from '../../../dev/fixtures/accounts';
import { insertRejectedEntry } from '../../../dev/fixtures/clock-conflicts';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking';
import { enterText, pickDateOrTime, pressButton, pressByRole } from '../support/app-driver';
import { insertCompanyWithMember, listStoredEntries, pool } from '../support/database';
import {
  buildTimes,
  DEVICE_DATE,
  findWorkedTile,
  getInstant,
  launchInEvening,
  openHoursView,
} from '../support/hours-driver';

const EARLIER_DATE = addDays(DEVICE_DATE, -2);

async function insertTeam() {
  const { company, member: manager } = await insertCompanyWithMember({ role: 'manager' });
  return { company, manager, worker: await insertMember(pool, company, { displayName: 'Łukasz Wójcik' }) };
}

async function openTeamDay(manager) {
  await launchInEvening(manager);
  await openHoursView('Day');
  await pressButton('Team');
}

async function openEntryDetail() {
  const { manager, worker } = await insertTeam();
  const entry = await insertTimeEntry(pool, worker, buildTimes('06:00', '10:00'));
  await openTeamDay(manager);
  await pressButton(/06:00 – 10:00/);
  return { worker, entry };
}

async function openNeedsReview(manager) {
  await openTeamDay(manager);
  await pressButton('Needs review · 1');
}

async function saveWithReason(reason = 'Forgot to clock out') {
  await enterText('Reason', reason);
  await pressButton('Save');
}

async function submitStaleEdit() {
  const { entry } = await openEntryDetail();
  await pressButton('Edit times');
  await pickDateOrTime('Start time', '05:00');
  await pool.query('UPDATE time_entries SET clock_out_at = $2, version = 2 WHERE id = $1', [
    entry.id,
    getInstant('10:45'),
  ]);
  await saveWithReason();
}

test('the team total includes the entries beyond the first page', async () => {
  const { company, manager } = await insertTeam();
  for (let index = 0; index <= DEFAULT_PAGE_SIZE; index += 1) {
    await insertTimeEntry(pool, await insertMember(pool, company), buildTimes('08:00', '09:00'));
  }

  await openTeamDay(manager);

  expect(await findWorkedTile('51:00')).toBeOnTheScreen();
});

test("the member filter shows one member's total", async () => {
  const { manager, worker } = await insertTeam();
  await insertTimeEntry(pool, manager, buildTimes('08:00', '16:00'));
  await insertTimeEntry(pool, worker, buildTimes('06:00', '10:00'));
  await openTeamDay(manager);

  await pressButton('Everyone');
  await pressByRole('radio', 'Łukasz Wójcik');

  expect(await findWorkedTile('4:00')).toBeOnTheScreen();
});

test('a saved edit appears in the history with the original value', async () => {
  await openEntryDetail();
  await pressButton('Edit times');

  await pickDateOrTime('End time', '11:00');
  await saveWithReason();

  expect(await screen.findByText('End changed from 10:00 to 11:00')).toBeOnTheScreen();
});

test('the form shows the errors of a short reason and of a break outside the entry', async () => {
  await openEntryDetail();
  await pressButton('Edit times');
  await pressButton('Add break');

  await pickDateOrTime('Break from', '09:45');
  await saveWithReason('typo');

  expect(await screen.findByText('Enter at least 5 characters.')).toBeOnTheScreen();
  expect(screen.getByText('The break must be between the start and the end.')).toBeOnTheScreen();
});

test('editing the start of an open entry leaves it open', async () => {
  const { manager, worker } = await insertTeam();
  await insertTimeEntry(pool, worker, { clockInAt: getInstant('18:30') });
  await openTeamDay(manager);
  await pressButton(/Since 18:30/);
  await pressButton('Edit times');

  await pickDateOrTime('Start time', '18:00');
  await saveWithReason('Forgot to clock in');

  await screen.findByText('Entry saved');
  expect(await listStoredEntries(worker)).toMatchObject([
    { clockInAt: getInstant('18:00'), clockOutAt: null },
  ]);
});

test('a stale edit is refused and shows the newer values', async () => {
  await submitStaleEdit();

  expect(await screen.findByText(/^Not saved.*06:00 – 10:45$/)).toBeOnTheScreen();
});

test('an edit that continues from the newer values does not overwrite them', async () => {
  await submitStaleEdit();

  await pressButton('Continue with these times');
  await pickDateOrTime('Start time', '05:00');
  await pressButton('Save');

  expect(await screen.findByText('Start changed from 06:00 to 05:00')).toBeOnTheScreen();
  expect(screen.getByText('5:45')).toBeOnTheScreen();
});

test('continuing from newer values keeps the entered end of an entry that is still open', async () => {
  const { manager, worker } = await insertTeam();
  const entry = await insertTimeEntry(pool, worker, { clockInAt: getInstant('06:00', EARLIER_DATE) });
  await openNeedsReview(manager);
  await pressButton('Close entry');
  await pickDateOrTime('End time', '13:00');
  await pool.query('UPDATE time_entries SET version = 2 WHERE id = $1', [entry.id]);
  await saveWithReason();

  await pressButton('Continue with these times');
  await pressButton('Save');

  await screen.findByText('Entry saved');
  expect(await listStoredEntries(worker)).toMatchObject([buildTimes('06:00', '13:00', EARLIER_DATE)]);
});

test('a manager voids an entry with a reason', async () => {
  await openEntryDetail();

  await pressButton('Void entry');
  await enterText('Reason', 'Wrong company');
  await pressButton('Void entry');

  expect(await screen.findByText(/^Voided, not counted/)).toBeOnTheScreen();
});

test('the end and the break of an added entry follow its start date', async () => {
  const { manager, worker } = await insertTeam();
  await openTeamDay(manager);
  await pressButton('Add entry');
  await pressButton('Member');
  await pressByRole('radio', 'Łukasz Wójcik');
  await pressButton('Add break');

  await pickDateOrTime('Start date', EARLIER_DATE);
  await saveWithReason();

  await screen.findByText('Entry saved');
  expect(await listStoredEntries(worker)).toMatchObject([{ workDate: EARLIER_DATE, workedMinutes: 450 }]);
});

test('accepting a flagged entry removes it from Needs review', async () => {
  const { manager, worker } = await insertTeam();
  await insertTimeEntry(pool, worker, { ...buildTimes('06:00', '10:00'), flags: ['clock_skew'] });
  await openNeedsReview(manager);

  await pressButton('Accept times');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('an entry that is open for more than 14 hours is closed from Needs review', async () => {
  const { manager, worker } = await insertTeam();
  await insertTimeEntry(pool, worker, { clockInAt: getInstant('06:00', EARLIER_DATE) });
  await openNeedsReview(manager);

  await pressButton('Close entry');
  await saveWithReason();

  await screen.findByText('Nothing to review');
  expect(await listStoredEntries(worker)).toMatchObject([buildTimes('06:00', '14:00', EARLIER_DATE)]);
});

test("a conflict's prefilled form adds its entry and resolves it", async () => {
  const { manager, worker } = await insertTeam();
  await insertRejectedEntry(pool, worker, buildTimes('06:10', '09:40'));
  await openNeedsReview(manager);
  await screen.findByText('Dismiss');

  await pressButton('Add entry');
  await saveWithReason();

  await screen.findByText('Nothing to review');
  expect(await listStoredEntries(worker)).toMatchObject([buildTimes('06:10', '09:40')]);
});

test('correcting an open entry from a conflict ends it at the rejected clock-out', async () => {
  const { manager, worker } = await insertTeam();
  await insertTimeEntry(pool, worker, { clockInAt: getInstant('06:00') });
  await insertRejectedEntry(pool, worker, buildTimes('06:10', '09:40'));
  await openTeamDay(manager);
  await pressButton(/^Needs review/);

  await pressButton('Correct entry');
  await saveWithReason();

  await screen.findByText('Nothing to review');
  expect(await listStoredEntries(worker)).toMatchObject([buildTimes('06:00', '09:40')]);
});

test('dismissing a conflict removes all actions of its entry', async () => {
  const { manager, worker } = await insertTeam();
  await insertRejectedEntry(pool, worker, buildTimes('06:10', '09:40'));
  await openNeedsReview(manager);

  await pressButton('Dismiss');
  await pressButton('Dismiss times');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
