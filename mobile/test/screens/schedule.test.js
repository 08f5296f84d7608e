import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, getWeekRange } from '@dutytap/domain/calendar';
import { formatDate } from '@dutytap/domain/formatting';
import { DEFAULT_PAGE_SIZE } from '@dutytap/domain/schemas/common';
import { getZonedDate, toInstant } from '@dutytap/domain/time';
import { insertMember } from '../../../dev/fixtures/accounts';
import { insertShift, insertTag, insertTimeEntry } from '../../../dev/fixtures/time-tracking';
import { launchSignedIn, openTab, pressButton, restartApp, waitUntilTextIsGone } from '../support/app-driver';
import { pool } from '../support/database';
import { FRIDAY_SHIFT, insertScheduleTeam, openSchedule } from '../support/schedule-driver';

async function insertTeamOnDuty() {
  const { staff, manager, location } = await insertScheduleTeam();
  const clockInAt = FRIDAY_SHIFT.startsAt;
  await insertTimeEntry(pool, staff, { clockInAt, tag: await insertTag(pool, location) });
  await insertTimeEntry(pool, manager, { clockInAt, breaks: [{ startAt: clockInAt, endAt: null }] });
  return staff;
}

test('Sunday 3 January is in the week of Monday 28 December', async () => {
  const { staff } = await insertScheduleTeam();

  await openSchedule(staff, '2027-01-03T23:30:00+01:00');

  expect(await screen.findByText('28 Dec – 3 Jan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Sunday, 3 January/ })).toBeSelected();
});

test("a shift shows member, location, breaks and note with times in the company's time zone", async () => {
  const { staff, manager, location } = await insertScheduleTeam();
  await insertShift(pool, manager, location, {
    startsAt: '2027-01-08T22:00:00+01:00',
    endsAt: '2027-01-09T06:30:00+01:00',
    breaks: [{ startsAt: '2027-01-09T02:00:00+01:00', minutes: 30 }],
    note: 'Night audit',
  });

  await openSchedule(staff);

  expect(await screen.findByText('22:00 – 06:30 (+1)')).toBeOnTheScreen();
  expect(screen.getByText('Marta Wagner · Lobby')).toBeOnTheScreen();
  expect(screen.getByText('Break 02:00 (30 min)')).toBeOnTheScreen();
  expect(screen.getByText('Night audit')).toBeOnTheScreen();
});

test('staff have no control that opens the shift form', async () => {
  const { staff, location } = await insertScheduleTeam();
  await insertShift(pool, staff, location, FRIDAY_SHIFT);

  await openSchedule(staff);

  await screen.findByText('Anna Neumann · Lobby');
  expect(screen.queryByRole('button', { name: /Add shift|08:00/ })).toBeNull();
});

test('an own shift beyond the first page is listed first', async () => {
  const { company, staff, location } = await insertScheduleTeam();
  for (let index = 0; index < DEFAULT_PAGE_SIZE; index += 1) {
    await insertShift(
      pool,
      await insertMember(pool, company, { displayName: 'Jonas Keller' }),
      location,
      FRIDAY_SHIFT,
    );
  }
  await insertShift(pool, staff, location, { ...FRIDAY_SHIFT, startsAt: '2027-01-08T12:00:00+01:00' });

  await openSchedule(staff);

  await screen.findAllByText('Jonas Keller · Lobby');
  await screen.findByText('You');
  expect(screen.getAllByText(/ · Lobby$/)[0]).toHaveTextContent('Anna Neumann · Lobby');
});

test('a week without shifts shows the empty state of the week', async () => {
  const { staff } = await insertScheduleTeam();

  await openSchedule(staff);

  expect(await screen.findByText('No shifts this week.')).toBeOnTheScreen();
});

test('Today returns from another week', async () => {
  const { staff } = await insertScheduleTeam();
  await openSchedule(staff);
  await pressButton('Next week');
  await screen.findByText('Friday, 15 January');

  await pressButton('Today');

  expect(await screen.findByText('4 Jan – 10 Jan')).toBeOnTheScreen();
});

test("a day in the Clock tab's week strip opens that day", async () => {
  const { staff } = await insertScheduleTeam();
  const today = getZonedDate(new Date(), staff.timeZone);
  const otherDate = Object.values(getWeekRange(today)).find((date) => date !== today);
  const dateText = formatDate(otherDate, 'full', 'en');
  await launchSignedIn(staff);

  await pressButton(`${dateText}, no shift`);

  expect(await screen.findByRole('heading', { name: dateText })).toBeOnTheScreen();
});

test('an own shift next week shows after a restart without a connection', async () => {
  const { staff, location } = await insertScheduleTeam();
  const date = addDays(getZonedDate(new Date(), staff.timeZone), 7);
  await insertShift(pool, staff, location, {
    startsAt: toInstant(date, '09:00', staff.timeZone),
    endsAt: toInstant(date, '17:00', staff.timeZone),
  });
  const device = await launchSignedIn(staff);
  device.networkMonitor.setConnected(false);
  restartApp(device);

  await openTab('Schedule');
  await pressButton('Next week');

  expect(await screen.findByText('Only your own shifts are saved on this phone.')).toBeOnTheScreen();
  expect(screen.getByText('09:00 – 17:00')).toBeOnTheScreen();
});

test("On duty now shows the count and each member's location or break", async () => {
  await openSchedule(await insertTeamOnDuty());

  expect(await screen.findByText('On duty now · 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Anna Neumann, Lobby')).toBeOnTheScreen();
  expect(screen.getByLabelText('Marta Wagner, On break')).toBeOnTheScreen();
});

test('the full on-duty list is searchable by location', async () => {
  await openSchedule(await insertTeamOnDuty());
  await pressButton('Show all');
  await screen.findByText('Marta Wagner');

  fireEvent.changeText(screen.getByPlaceholderText('Search'), 'lobby');

  await waitUntilTextIsGone('Marta Wagner');
  expect(screen.getByText('Anna Neumann')).toBeOnTheScreen();
});
