// Every time zone conversion is in this module.
// An instant is an ISO 8601 string, a Date or epoch milliseconds. A date is a 'YYYY-MM-DD' string.
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatterByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formatterByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatterByTimeZone.get(timeZone);
}

/**
 * Returns the `date` ('YYYY-MM-DD') and `time` ('HH:mm') of `instant` in `timeZone`. It uses Intl because
 * formatInTimeZone of date-fns-tz is an hour late inside the host zone's skipped hour.
 */
export function getWallClock(instant, timeZone) {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(new Date(instant)).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function toEpochMs(instant) {
  return new Date(instant).getTime();
}

export function toIsoString(instant) {
  return new Date(instant).toISOString();
}

/** Returns a negative value when `end` is before `start`. */
export function getElapsedMs(start, end) {
  return toEpochMs(end) - toEpochMs(start);
}

export function isBefore(instant, otherInstant) {
  return toEpochMs(instant) < toEpochMs(otherInstant);
}

export function addMilliseconds(instant, durationMs) {
  return toIsoString(toEpochMs(instant) + durationMs);
}

export function getZonedDate(instant, timeZone) {
  return getWallClock(instant, timeZone).date;
}

export function getZonedTime(instant, timeZone) {
  return getWallClock(instant, timeZone).time;
}

/**
 * Converts a wall-clock `date` and `time` ('HH:mm') in `timeZone` to an ISO instant.
 * An ambiguous time gives the earlier instant. A skipped time moves forward by the length of the gap.
 */
export function toInstant(date, time, timeZone) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  // getTimezoneOffset is wrong within hours of a transition, so both offsets are sampled two days away.
  const offsetBeforeMs = getTimezoneOffset(timeZone, new Date(wallClockMs - 2 * DAY_MS));
  const offsetAfterMs = getTimezoneOffset(timeZone, new Date(wallClockMs + 2 * DAY_MS));
  const candidates = [wallClockMs - offsetBeforeMs, wallClockMs - offsetAfterMs];
  const match = candidates.find((candidate) => getZonedTime(candidate, timeZone) === time);
  return toIsoString(match ?? candidates[0]);
}
