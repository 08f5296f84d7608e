// The rules for a manager's write to a time entry.
import { computeEntryMinutes, countMinutesBetween } from './entry-duration.js';
import { addFlags, CLOCK_TOLERANCE_MS, LONG_ENTRY_MS } from './entry-flags.js';
import { findMatchingShift } from './shift-lookup.js';
import { getElapsedMs, getZonedDate, isBefore } from './time.js';

// A picker sets whole minutes, while a recorded time has seconds: 12:30:40 does not exceed 12:30.
function isInLaterMinute(instant, otherInstant) {
  return countMinutesBetween(otherInstant, instant) > 0;
}

// An entry that ends in the future would turn the member's clock-ins until then into conflicts.
function isInFuture(instant, now) {
  return getElapsedMs(now, instant) > CLOCK_TOLERANCE_MS;
}

function startsDuringBreak({ startAt }, otherBreak) {
  const hasOtherBreakEnded = otherBreak.endAt && !isInLaterMinute(otherBreak.endAt, startAt);
  return !isBefore(startAt, otherBreak.startAt) && !hasOtherBreakEnded;
}

function findBreakErrorCode(entryBreak, { clockInAt, clockOutAt, breaks }, now) {
  const { startAt } = entryBreak;
  const lastInstant = entryBreak.endAt ?? startAt;
  if (isBefore(lastInstant, startAt)) {
    return 'end_before_start';
  }
  if (isBefore(startAt, clockInAt) || (clockOutAt && isInLaterMinute(lastInstant, clockOutAt))) {
    return 'break_outside_entry';
  }
  if (isInFuture(lastInstant, now)) {
    return 'in_future';
  }
  const otherBreaks = breaks.filter((otherBreak) => otherBreak !== entryBreak);
  return otherBreaks.some((otherBreak) => startsDuringBreak(entryBreak, otherBreak)) ? 'break_overlap' : null;
}

/** Returns `{ code, path }` for each invalid value of `times`, `{ clockInAt, clockOutAt, breaks }`. */
export function listEntryTimeErrors(times, now) {
  const { clockInAt, clockOutAt, breaks } = times;
  if (isInFuture(clockInAt, now)) {
    return [{ code: 'in_future', path: ['clockInAt'] }];
  }
  if (clockOutAt && !isBefore(clockInAt, clockOutAt)) {
    return [{ code: 'end_before_start', path: ['clockOutAt'] }];
  }
  if (clockOutAt && isInFuture(clockOutAt, now)) {
    return [{ code: 'in_future', path: ['clockOutAt'] }];
  }
  return breaks
    .map((entryBreak, index) => ({
      code: findBreakErrorCode(entryBreak, times, now),
      path: ['breaks', index],
    }))
    .filter(({ code }) => code !== null);
}

// An end of 12:30 is valid for a break that started at 12:30:40, but must not precede that start.
function getOpenBreakEnd(startAt, clockOutAt) {
  return clockOutAt && isBefore(clockOutAt, startAt) ? startAt : clockOutAt;
}

/** Returns `times` with its minutes and with sorted breaks. As with a clock-out, an end closes an open break. */
export function normalizeEntryTimes({ clockInAt, clockOutAt, breaks }) {
  const sortedBreaks = breaks
    .map(({ startAt, endAt }) => ({ startAt, endAt: endAt ?? getOpenBreakEnd(startAt, clockOutAt) }))
    .sort((first, second) => getElapsedMs(second.startAt, first.startAt));
  const times = { clockInAt, clockOutAt, breaks: sortedBreaks };
  return { ...times, ...computeEntryMinutes(times) };
}

/**
 * Returns an edited `entry` with everything that follows from its times. The edit counts as a review of its
 * flags, but an entry that spans more than 14 hours afterwards needs one: its date may be mistyped.
 */
export function recomputeEntry(entry, { timeZone, shifts }) {
  const { clockInAt, clockOutAt, flags, isVoided } = entry;
  const reviewedEntry = {
    ...entry,
    ...normalizeEntryTimes(entry),
    shiftId: findMatchingShift(shifts, clockInAt)?.id ?? null,
    workDate: getZonedDate(clockInAt, timeZone),
    flags: flags.filter((flag) => flag !== 'long_duration'),
    needsReview: false,
  };
  const flaggedEntry = addFlags(reviewedEntry, {
    long_duration: clockOutAt && getElapsedMs(clockInAt, clockOutAt) > LONG_ENTRY_MS,
  });
  return isVoided ? { ...flaggedEntry, needsReview: false } : flaggedEntry;
}
