import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { addDays } from '@dutytap/domain/calendar';
import { getZonedDate, getZonedTime, toInstant } from '@dutytap/domain/time';
import { insertLocation, insertShift, insertTimeEntry } from '../../../dev/fixtures/time-tracking';
import {
  launchApp,
  launchSignedIn,
  pickDateOrTime,
  pressButton,
  restartApp,
  signIn,
  waitUntilTextIsGone,
} from '../support/app-driver';
import { insertCompanyWithMember, listStoredEntries, pool } from '../support/database';
import { createTestDevice } from '../support/device';

const TIME_ZONE = 'Europe/Berlin';
const YESTERDAY = addDays(getZonedDate(new Date(), TIME_ZONE), -1);

function getInstantYesterday(time) {
  return toInstant(YESTERDAY, time, TIME_ZONE);
}

function launchYesterdayAt(member, time) {
  const device = createTestDevice();
  device.deviceClock.setNow(getInstantYesterday(time));
  return launchSignedIn(member, device);
}

async function insertMemberWithShift() {
  const { company, member } = await insertCompanyWithMember();
  const shift = await insertShift(pool, member, await insertLocation(pool, company), {
    startsAt: getInstantYesterday('08:00'),
    endsAt: getInstantYesterday('16:30'),
    breaks: [{ startsAt: getInstantYesterday('12:00'), minutes: 30 }],
  });
  return { member, shift };
}

async function openForgottenClockOutPrompt() {
  const { member, shift } = await insertMemberWithShift();
  await insertTimeEntry(pool, member, { clockInAt: shift.startsAt, shiftId: shift.id });
  await launchYesterdayAt(member, '23:00');
  await pressButton('Clock out');
  return member;
}

test("before the shift the screen shows its times and next break in the company's time zone", async () => {
  const { member } = await insertMemberWithShift();

  await launchYesterdayAt(member, '07:58');

  expect(screen.getByText('Your shift starts in 2 min')).toBeOnTheScreen();
  expect(screen.getByText('08:00 – 16:30')).toBeOnTheScreen();
  expect(screen.getByText('Next break 12:00 · 30 min')).toBeOnTheScreen();
});

test('an entry that began on an earlier day shows its date', async () => {
  const { member } = await insertCompanyWithMember();
  await insertTimeEntry(pool, member, { clockInAt: getInstantYesterday('07:58') });

  await launchSignedIn(member);

  expect(await screen.findByText(/^Since \w+, \d+ \w+, 07:58$/)).toBeOnTheScreen();
});

test('Clock in without a connection is confirmed and marked as pending', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchYesterdayAt(member, '07:58');
  device.networkMonitor.setConnected(false);

  await pressButton('Clock in');

  expect(await screen.findByText('Clocked in at 07:58')).toBeOnTheScreen();
  expect(screen.getByText('Pending upload')).toBeOnTheScreen();
  expect(device.haptics.signals).toEqual(['success']);
});

test('Clock in works while the first snapshot request has no answer', async () => {
  const { member } = await insertCompanyWithMember();
  const device = createTestDevice();
  device.faultInjector.injectFault(() => new Promise(() => {}), { request: 'GET /clock', count: Infinity });
  launchApp(device);
  await signIn(member);

  await pressButton('Clock in');

  expect(await screen.findByText('On duty')).toBeOnTheScreen();
});

test('an offline day with a restart uploads as one entry with the original times', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchYesterdayAt(member, '08:00');
  device.networkMonitor.setConnected(false);
  await pressButton('Clock in');
  device.deviceClock.setNow(getInstantYesterday('12:00'));
  await pressButton('Start break');
  await screen.findByText('On break');
  restartApp(device);
  device.deviceClock.setNow(getInstantYesterday('12:30'));
  await pressButton('End break');
  await screen.findByText('On duty');
  device.deviceClock.setNow(getInstantYesterday('16:30'));
  await pressButton('Clock out');
  await screen.findByText('Off');

  device.networkMonitor.setConnected(true);
  await waitUntilTextIsGone('Pending upload');

  const entries = await listStoredEntries(member);
  const instants = entries.flatMap(({ clockInAt, breaks, clockOutAt }) => [
    clockInAt,
    breaks[0].startAt,
    breaks[0].endAt,
    clockOutAt,
  ]);
  expect(instants.map((instant) => getZonedTime(instant, TIME_ZONE))).toEqual([
    '08:00',
    '12:00',
    '12:30',
    '16:30',
  ]);
});

test('the second tap of a double tap does not activate the button that replaced the first', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  device.networkMonitor.setConnected(false);
  jest.useFakeTimers();
  fireEvent.press(screen.getByRole('button', { name: 'Clock in' }));
  await act(() => jest.advanceTimersByTimeAsync(300));

  fireEvent.press(screen.getByRole('button', { name: 'Clock out' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  jest.useRealTimers();

  expect(screen.getByText('On duty')).toBeOnTheScreen();
});

test('an action that cannot be stored is not confirmed', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  device.localDatabase.setWriteError(new Error('database or disk is full'));

  await pressButton('Clock in');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test("a forgotten clock-out defaults to the shift's end and is flagged as self-reported", async () => {
  const member = await openForgottenClockOutPrompt();

  await pressButton('It ended at 16:30');

  const expectedEntry = {
    clockOutAt: getInstantYesterday('16:30'),
    flags: expect.arrayContaining(['self_reported_end']),
  };
  await waitFor(async () => expect(await listStoredEntries(member)).toMatchObject([expectedEntry]));
});

test('the forgotten clock-out prompt is announced to screen readers', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await openForgottenClockOutPrompt();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Did you forget to clock out?');
});

test('the forgotten clock-out prompt refuses an end before the start', async () => {
  await openForgottenClockOutPrompt();

  await pickDateOrTime('End time', '07:00');

  expect(await screen.findByText(/^Choose a time after/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'It ended at 07:00' })).toBeDisabled();
});

test('the worker sees which action was not applied and why', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  device.networkMonitor.setConnected(false);
  await pressButton('Clock in');
  await insertTimeEntry(pool, member, { clockInAt: new Date().toISOString() });
  device.networkMonitor.setConnected(true);

  await pressButton('1 item was not applied');

  expect(await screen.findByText('Already clocked in, probably on another phone.')).toBeOnTheScreen();
});
