// A planner enters a wall-clock shift: `{ date, startTime, endTime, breaks: [{ startTime, minutes }] }`.
// The API stores instants: `{ startsAt, endsAt, breaks: [{ startsAt, minutes }] }`.
import { addDays } from './calendar.js';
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

const BREAK_SUGGESTION_STEP_MS = 30 * MINUTE_MS;
const TYPED_TIME_PATTERN = /^(\d{1,2})(?:[:., ]?(\d{2}))?$/;

function hasWallClock(instant, date, time, timeZone) {
  return (
    Boolean(instant) && getZonedDate(instant, timeZone) === date && getZonedTime(instant, timeZone) === time
  );
}

/** Resolves the wall-clock `time` on `date` of an end or a break of the shift that starts at `startsAt`. */
function resolveTimeInShift({ date, time, savedInstant }, startsAt, timeZone) {
  // In the repeated daylight-saving hour, a later instant of the start date can have an earlier wall-clock time.
  const isSavedOnStartDate =
    hasWallClock(savedInstant, getZonedDate(startsAt, timeZone), time, timeZone) &&
    isBefore(startsAt, savedInstant);
  if (isSavedOnStartDate || hasWallClock(savedInstant, date, time, timeZone)) {
    return savedInstant;
  }
  const firstOccurrence = toInstant(date, time, timeZone);
  const secondOccurrence = addMilliseconds(firstOccurrence, HOUR_MS);
  const isRepeated = hasWallClock(secondOccurrence, date, time, timeZone);
  return isRepeated && isBefore(firstOccurrence, startsAt) ? secondOccurrence : firstOccurrence;
}

/** Converts '8', '830', '8.30' and the like to 'HH:mm'. Returns any other `text` unchanged. */
export function normalizeTimeText(text) {
  const match = TYPED_TIME_PATTERN.exec(text.trim());
  if (!match) {
    return text;
  }
  const [, hours, minutes = '00'] = match;
  return `${hours.padStart(2, '0')}:${minutes}`;
}

export function isOvernightShift({ startTime, endTime }) {
  return endTime <= startTime;
}

/** Returns the wall-clock form of `shift`. Its `saved…` instants let buildShiftTimes keep unedited times. */
export function toWallClockShift({ startsAt, endsAt, breaks }, timeZone) {
  return {
    date: getZonedDate(startsAt, timeZone),
    startTime: getZonedTime(startsAt, timeZone),
    endTime: getZonedTime(endsAt, timeZone),
    savedStartsAt: startsAt,
    savedEndsAt: endsAt,
    breaks: breaks.map((plannedBreak) => ({
      startTime: getZonedTime(plannedBreak.startsAt, timeZone),
      minutes: plannedBreak.minutes,
      savedStartsAt: plannedBreak.startsAt,
    })),
  };
}

/**
 * Converts `wallClockShift` to instants. An end at or before `startTime`, and a break before it, are on the
 * next date. An unedited time keeps its saved instant, including its seconds and its UTC offset.
 */
export function buildShiftTimes(wallClockShift, timeZone) {
  const { date, startTime, endTime, savedStartsAt, savedEndsAt } = wallClockShift;
  const nextDate = addDays(date, 1);
  const startsAt = hasWallClock(savedStartsAt, date, startTime, timeZone)
    ? savedStartsAt
    : toInstant(date, startTime, timeZone);
  const end = {
    date: isOvernightShift(wallClockShift) ? nextDate : date,
    time: endTime,
    savedInstant: savedEndsAt,
  };
  const breaks = wallClockShift.breaks.map(({ startTime: time, savedStartsAt: savedInstant, minutes }) => {
    const breakStart = { date: time < startTime ? nextDate : date, time, savedInstant };
    return { startsAt: resolveTimeInShift(breakStart, startsAt, timeZone), minutes };
  });
  return { startsAt, endsAt: resolveTimeInShift(end, startsAt, timeZone), breaks };
}

/** Returns the wall-clock time about halfway from the last break, or from the start, to the end. */
export function suggestBreakStartTime(wallClockShift, timeZone) {
  const { startsAt, endsAt, breaks } = buildShiftTimes(wallClockShift, timeZone);
  const previousStart = breaks.at(-1)?.startsAt ?? startsAt;
  const stepCount = Math.floor(getElapsedMs(previousStart, endsAt) / 2 / BREAK_SUGGESTION_STEP_MS);
  return getZonedTime(addMilliseconds(previousStart, stepCount * BREAK_SUGGESTION_STEP_MS), timeZone);
}

/** Returns unsaved copies of `shifts` that are `dayCount` dates later and have the same wall-clock times. */
export function copyShifts(shifts, dayCount, timeZone) {
  // Time zone conversion is slow, and thousands of shifts share a few distinct instants.
  const movedInstants = new Map();

  function moveInstant(instant) {
    if (!movedInstants.has(instant)) {
      const date = addDays(getZonedDate(instant, timeZone), dayCount);
      movedInstants.set(instant, toInstant(date, getZonedTime(instant, timeZone), timeZone));
    }
    return movedInstants.get(instant);
  }

  return shifts.map(({ userId, displayName, locationId, startsAt, endsAt, breaks, note }) => ({
    userId,
    displayName,
    locationId,
    startsAt: moveInstant(startsAt),
    endsAt: moveInstant(endsAt),
    breaks: breaks.map((plannedBreak) => ({ ...plannedBreak, startsAt: moveInstant(plannedBreak.startsAt) })),
    note,
  }));
}

/** Returns the initial values of the form that edits `shift`. */
export function toShiftFormValues(shift, timeZone) {
  const wallClockShift = toWallClockShift(shift, timeZone);
  const breaks = wallClockShift.breaks.map(({ minutes, ...start }) => ({
    ...start,
    minutes: String(minutes),
  }));
  return {
    ...wallClockShift,
    breaks,
    userId: shift.userId,
    locationId: shift.locationId,
    note: shift.note ?? '',
  };
}
