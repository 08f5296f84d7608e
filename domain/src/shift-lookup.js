import { countMinutesBetween } from './entry-duration.js';
import { addMilliseconds, getElapsedMs, getZonedDate, HOUR_MS, isBefore, MINUTE_MS } from './time.js';

const EARLY_CLOCK_IN_MS = 2 * HOUR_MS;

/** Returns the shift to which a clock-in at `instant` belongs, or null. The nearest start wins. */
export function findMatchingShift(shifts, instant) {
  const getDistanceMs = (shift) => Math.abs(getElapsedMs(shift.startsAt, instant));
  const candidates = shifts.filter(
    (shift) => getElapsedMs(instant, shift.startsAt) <= EARLY_CLOCK_IN_MS && isBefore(instant, shift.endsAt),
  );
  return candidates.sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0] ?? null;
}

/** Returns the running shift, else today's next one, else today's last one. `shifts` is sorted by start. */
export function findTodaysShift(shifts, now, timeZone) {
  const today = getZonedDate(now, timeZone);
  const getStartDate = (shift) => getZonedDate(shift.startsAt, timeZone);
  const unfinishedShift = shifts.find((shift) => isBefore(now, shift.endsAt) && getStartDate(shift) <= today);
  return unfinishedShift ?? shifts.findLast((shift) => getStartDate(shift) === today) ?? null;
}

/** Returns the first shift that starts after `instant`, or null. `shifts` is sorted by start. */
export function findNextShift(shifts, instant) {
  return shifts.find((shift) => isBefore(instant, shift.startsAt)) ?? null;
}

export function getPlannedBreakEnd({ startsAt, minutes }) {
  return addMilliseconds(startsAt, minutes * MINUTE_MS);
}

/** Returns the first planned break of `shift` that has not ended at `now`, or null. */
export function findNextPlannedBreak(shift, now) {
  return shift.breaks.find((plannedBreak) => isBefore(now, getPlannedBreakEnd(plannedBreak))) ?? null;
}

/** Returns the planned working time of `shift`, without its breaks. */
export function computePlannedMinutes({ startsAt, endsAt, breaks }) {
  const breakMinutes = breaks.reduce((total, { minutes }) => total + minutes, 0);
  return countMinutesBetween(startsAt, endsAt) - breakMinutes;
}
