import { screen } from '@testing-library/react-native';
import { insertShift } from '../../../dev/fixtures/time-tracking';
import { listMemberShifts } from '../../../server/src/shifts/queries';
import {
  enterText,
  pickDateOrTime,
  pressButton,
  pressByRole,
  waitUntilTextIsGone,
} from '../support/app-driver';
import { pool } from '../support/database';
import { FRIDAY_SHIFT, insertScheduleTeam, openSchedule } from '../support/schedule-driver';

function listStoredShifts(member) {
  return listMemberShifts(pool, member, { start: '-infinity', end: 'infinity' });
}

async function openNewShiftForm(manager) {
  const device = await openSchedule(manager);
  await pressButton('Add shift');
  await pressButton('Member');
  await pressByRole('radio', 'Anna Neumann');
  return device;
}

async function openSavedShiftForm(fields) {
  const { staff, manager, location } = await insertScheduleTeam();
  const shift = await insertShift(pool, staff, location, fields);
  await openSchedule(manager, shift.startsAt);
  await pressButton(/Anna Neumann/);
  return { staff, shift };
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Shift saved');
}

test('a new overnight shift with two breaks appears in the day list', async () => {
  const { manager } = await insertScheduleTeam();
  await openNewShiftForm(manager);
  await pickDateOrTime('Start', '22:00');
  await pickDateOrTime('End', '06:00');
  await pressButton('Add break');
  await enterText('Minutes of break 1', '45');
  await pressButton('Add break');

  await saveForm();

  expect(await screen.findByText('22:00 – 06:00 (+1)')).toBeOnTheScreen();
  expect(screen.getByText('Breaks 02:00 (45 min), 04:00 (30 min)')).toBeOnTheScreen();
});

test('an overlap names the other shift', async () => {
  const { staff, manager, location } = await insertScheduleTeam();
  await insertShift(pool, staff, location, FRIDAY_SHIFT);
  await openNewShiftForm(manager);

  await pressButton('Save');

  expect(
    await screen.findByText('Anna Neumann already has a shift: Fri, 8 Jan, 08:00 – 16:30.'),
  ).toBeOnTheScreen();
});

test('saving again after a lost response creates one shift', async () => {
  const { staff, manager } = await insertScheduleTeam();
  const device = await openNewShiftForm(manager);
  device.faultInjector.injectFault('lost_response', { request: 'POST /shifts' });
  await pressButton('Save');
  await screen.findByText('No connection. Check your signal and try again.');

  await saveForm();

  expect(await listStoredShifts(staff)).toHaveLength(1);
});

test('a later end clears the error of a break outside the shift', async () => {
  await openSavedShiftForm(FRIDAY_SHIFT);
  await pressButton('Add break');
  await pickDateOrTime('Break 1', '17:00');
  await pressButton('Save');
  await screen.findByText('The break must be within the shift.');

  await pickDateOrTime('End', '18:00');

  await waitUntilTextIsGone('The break must be within the shift.');
  expect(screen.queryByText('Check the marked fields.')).toBeNull();
});

test('removing a break keeps the other times in the repeated daylight-saving hour', async () => {
  const remainingBreak = { startsAt: '2027-10-31T01:30:00.000Z', minutes: 10 };
  const { staff, shift } = await openSavedShiftForm({
    startsAt: '2027-10-30T20:00:00+02:00',
    endsAt: '2027-10-31T02:50:00+01:00',
    breaks: [{ startsAt: '2027-10-31T00:30:00.000Z', minutes: 10 }, remainingBreak],
  });
  await pressButton('Remove break 1');

  await saveForm();

  expect(await listStoredShifts(staff)).toEqual([{ ...shift, breaks: [remainingBreak] }]);
});

test('a deleted shift leaves the schedule', async () => {
  await openSavedShiftForm(FRIDAY_SHIFT);

  await pressButton('Delete shift');
  await pressButton('Delete');

  expect(await screen.findByText('No shifts this week.')).toBeOnTheScreen();
});

test('leaving an edited form asks before discarding', async () => {
  await openSavedShiftForm(FRIDAY_SHIFT);
  await enterText('Note (optional)', 'Bring the keys');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
