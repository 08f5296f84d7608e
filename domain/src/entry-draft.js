// Initial and dependent values of the entry form. `times` is { clockInAt, clockOutAt, breaks }.
import { addDays, countDaysBetween } from './calendar.js';
import { countMinutesBetween } from './entry-duration.js';
import { getConflictTimes } from './entry-review.js';
import { suggestClockOutTime } from './forgotten-clock-out.js';
import {
  addMilliseconds,
  getElapsedMs,
  getZonedDate,
  getZonedTime,
  HOUR_MS,
  isBefore,
  MINUTE_MS,
  toInstant,
} from './time.js';

const DEFAULT_START_TIME = '08:00';
const DEFAULT_ENTRY_MS = 8 * HOUR_MS;
const DEFAULT_BREAK_MS = 30 * MINUTE_MS;

/** Returns the first instant with the wall-clock `time` in or after the minute of `earliestInstant`. */
export function findNextInstantAt(time, earliestInstant, timeZone) {
  const date = getZonedDate(earliestInstant, timeZone);
  const firstOccurrence = toInstant(date, time, timeZone);
  // A time in the repeated daylight-saving hour occurs again an hour later.
  const sameDayInstant = [firstOccurrence, addMilliseconds(firstOccurrence, HOUR_MS)]
    .filter((instant) => getZonedTime(instant, timeZone) === getZonedTime(firstOccurrence, timeZone))
    .find((instant) => countMinutesBetween(earliestInstant, instant) >= 0);
  return sameDayInstant ?? toInstant(addDays(date, 1), time, timeZone);
}

export function suggestTimesForDate(date, timeZone) {
  const clockInAt = toInstant(date, DEFAULT_START_TIME, timeZone);
  return { clockInAt, clockOutAt: addMilliseconds(clockInAt, DEFAULT_ENTRY_MS), breaks: [] };
}

/** Returns the times that one group of `conflicts` records, with an estimate for a missing start or end. */
export function suggestTimesForConflicts(conflicts, now) {
  const times = getConflictTimes(conflicts);
  const clockInAt = times.clockInAt ?? addMilliseconds(conflicts.at(-1).occurredAt, -DEFAULT_ENTRY_MS);
  const clockOutAt = times.clockOutAt ?? suggestClockOutTime({ ...times, clockInAt }, [], now);
  return { ...times, clockInAt, clockOutAt };
}

/** Returns a 30-minute break near the middle of the work that follows the last break. */
export function suggestBreak({ clockInAt, clockOutAt, breaks }, now) {
  const workStartAt = breaks.at(-1)?.endAt ?? clockInAt;
  const halfDurationMs = getElapsedMs(workStartAt, clockOutAt ?? now) / 2;
  const startAt = addMilliseconds(workStartAt, halfDurationMs - (halfDurationMs % DEFAULT_BREAK_MS));
  return { startAt, endAt: addMilliseconds(startAt, DEFAULT_BREAK_MS) };
}

/** Returns `entryBreak` at `startAt` with its duration unchanged. */
export function moveBreak(entryBreak, startAt) {
  if (!entryBreak.endAt) {
    return { startAt, endAt: null };
  }
  const durationMs = countMinutesBetween(entryBreak.startAt, entryBreak.endAt) * MINUTE_MS;
  return { startAt, endAt: addMilliseconds(startAt, durationMs) };
}

/** The form has no date field for a break, so a break outside the entry takes its date from `clockInAt`. */
export function alignBreakDates({ clockInAt, clockOutAt, breaks }, timeZone) {
  return breaks.map((entryBreak) => {
    const { startAt } = entryBreak;
    const isOutsideEntry = isBefore(startAt, clockInAt) || (clockOutAt && isBefore(clockOutAt, startAt));
    return isOutsideEntry
      ? moveBreak(entryBreak, findNextInstantAt(getZonedTime(startAt, timeZone), clockInAt, timeZone))
      : entryBreak;
  });
}

/** Returns `clockOutAt` moved by as many days as `newClockInAt` is from `clockInAt`. */
export function alignEndDate({ clockInAt, clockOutAt }, newClockInAt, timeZone) {
  const dayOffset = countDaysBetween(getZonedDate(clockInAt, timeZone), getZonedDate(newClockInAt, timeZone));
  if (dayOffset === 0) {
    return clockOutAt;
  }
  const endDate = addDays(getZonedDate(clockOutAt, timeZone), dayOffset);
  return toInstant(endDate, getZonedTime(clockOutAt, timeZone), timeZone);
}
