import { addDays, getWeekRange, listDates } from '@dutytap/domain/calendar';
import { getPlannedBreakEnd } from '@dutytap/domain/shift-lookup';
import { addMilliseconds, getZonedDate, HOUR_MS, isBefore, MINUTE_MS, toInstant } from '@dutytap/domain/time';
import { insertShift, insertTagScan, insertTimeEntry } from '../fixtures/time-tracking.js';
import { TEST_LOGINS } from '../test-logins.js';

const PAST_DAY_COUNT = 42;
const FUTURE_DAY_COUNT = 14;
const SHIFT_DURATION_MS = 8.5 * HOUR_MS;
const BREAK_OFFSET_MS = 4 * HOUR_MS;
const BREAK_MINUTES = 30;
const CLOCK_IN_OFFSETS_MINUTES = [-2, -6, 0, -10, 3, -4];
const CLOCK_OUT_OFFSETS_MINUTES = [1, 12, -25, 0, 41];

function listWorkDates(rota, today) {
  const week = getWeekRange(today);
  const dates = listDates({
    from: addDays(week.from, -PAST_DAY_COUNT),
    to: addDays(week.to, FUTURE_DAY_COUNT),
  });
  return dates.filter((date, index) => !rota.daysOff.includes(index % 7));
}

function buildShiftTimes(date, rota, timeZone) {
  const startsAt = toInstant(date, rota.startTime, timeZone);
  return {
    startsAt,
    endsAt: addMilliseconds(startsAt, SHIFT_DURATION_MS),
    breaks: [{ startsAt: addMilliseconds(startsAt, BREAK_OFFSET_MS), minutes: BREAK_MINUTES }],
  };
}

/** Returns the times of `shift` as worked until `now`, or null when the work has not started. */
function buildWorkedTimes(shift, shiftIndex, now) {
  const addOffset = (instant, offsets) =>
    addMilliseconds(instant, offsets[shiftIndex % offsets.length] * MINUTE_MS);
  const keepIfPast = (instant) => (isBefore(instant, now) ? instant : null);
  const clockInAt = keepIfPast(addOffset(shift.startsAt, CLOCK_IN_OFFSETS_MINUTES));
  if (!clockInAt) {
    return null;
  }
  const breaks = shift.breaks
    .filter((plannedBreak) => isBefore(plannedBreak.startsAt, now))
    .map((plannedBreak) => ({
      startAt: plannedBreak.startsAt,
      endAt: keepIfPast(getPlannedBreakEnd(plannedBreak)),
    }));
  return { clockInAt, clockOutAt: keepIfPast(addOffset(shift.endsAt, CLOCK_OUT_OFFSETS_MINUTES)), breaks };
}

/** Inserts the member's shifts from six weeks ago to two weeks ahead, and an entry for each started shift. */
export async function seedWorkHistory(database, { member, rota, location, tag }, now) {
  const workDates = listWorkDates(rota, getZonedDate(now, member.timeZone));
  // The staff login starts clocked out, so a first run begins with Clock in.
  const allowsOpenEntry = member.email !== TEST_LOGINS.staff.email;
  for (const [shiftIndex, date] of workDates.entries()) {
    const shift = await insertShift(database, member, location, buildShiftTimes(date, rota, member.timeZone));
    const times = buildWorkedTimes(shift, shiftIndex, now);
    if (!times || (!times.clockOutAt && !allowsOpenEntry)) {
      continue;
    }
    await insertTimeEntry(database, member, { ...times, tag, shiftId: shift.id });
    if (tag) {
      await insertTagScan(database, member, tag, times.clockInAt);
    }
  }
}
