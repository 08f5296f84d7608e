import { getElapsedMs, MINUTE_MS, toEpochMs } from './time.js';

/** Truncates both instants to the minute first, so a duration always matches its displayed times. */
export function countMinutesBetween(start, end) {
  return Math.floor(toEpochMs(end) / MINUTE_MS) - Math.floor(toEpochMs(start) / MINUTE_MS);
}

/** Returns `workedMinutes` and `breakDurationMinutes`. Both are null while the entry is open. */
export function computeEntryMinutes({ clockInAt, clockOutAt, breaks }) {
  if (!clockOutAt) {
    return { workedMinutes: null, breakDurationMinutes: null };
  }
  const breakDurationMinutes = breaks.reduce(
    (total, { startAt, endAt }) => total + countMinutesBetween(startAt, endAt),
    0,
  );
  const workedMinutes = countMinutesBetween(clockInAt, clockOutAt) - breakDurationMinutes;
  return { workedMinutes, breakDurationMinutes };
}

/** Returns the time worked in an open entry until `now`, without breaks. */
export function getRunningWorkMs({ clockInAt, breaks }, now) {
  const breakMs = breaks.reduce(
    (total, { startAt, endAt }) => total + getElapsedMs(startAt, endAt ?? now),
    0,
  );
  return getElapsedMs(clockInAt, now) - breakMs;
}
