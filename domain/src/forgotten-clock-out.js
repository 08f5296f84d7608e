import { getLastActionTime } from './clock.js';
import { LONG_ENTRY_MS } from './entry-flags.js';
import { findMatchingShift } from './shift-lookup.js';
import { getElapsedMs, HOUR_MS, toEpochMs, toIsoString } from './time.js';

const SHIFT_OVERRUN_MS = 4 * HOUR_MS;
const UNSCHEDULED_ENTRY_ESTIMATE_MS = 8 * HOUR_MS;

function findEntryShift(entry, shifts) {
  return shifts.find((shift) => shift.id === entry.shiftId);
}

/** Returns true when the worker must say when `openEntry` ended before it is closed. */
export function isClockOutForgotten(openEntry, shifts, now) {
  if (getElapsedMs(openEntry.clockInAt, now) >= LONG_ENTRY_MS) {
    return true;
  }
  const entryShift = findEntryShift(openEntry, shifts);
  if (!entryShift) {
    return false;
  }
  return getElapsedMs(entryShift.endsAt, now) > SHIFT_OVERRUN_MS && findMatchingShift(shifts, now) !== null;
}

/** Returns the default end of a forgotten entry: its shift's end, between its last action and `now`. */
export function suggestClockOutTime(openEntry, shifts, now) {
  const entryShift = findEntryShift(openEntry, shifts);
  const estimatedEndMs = entryShift
    ? toEpochMs(entryShift.endsAt)
    : toEpochMs(openEntry.clockInAt) + UNSCHEDULED_ENTRY_ESTIMATE_MS;
  const earliestEndMs = toEpochMs(getLastActionTime(openEntry));
  return toIsoString(Math.min(Math.max(estimatedEndMs, earliestEndMs), toEpochMs(now)));
}
