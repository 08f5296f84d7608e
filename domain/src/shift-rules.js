import { getPlannedBreakEnd } from './shift-lookup.js';
import { getElapsedMs, HOUR_MS, isBefore } from './time.js';

const MAX_SHIFT_DURATION_MS = 24 * HOUR_MS;
// The number of overlapping pairs grows quadratically: 1,000 equal shifts have half a million.
const MAX_OVERLAP_COUNT = 20_000;

export function compareByStart(first, second) {
  return getElapsedMs(second.startsAt, first.startsAt);
}

function hasOverlap(first, second) {
  return isBefore(first.startsAt, second.endsAt) && isBefore(second.startsAt, first.endsAt);
}

function findBreakViolation({ startsAt, endsAt, breaks }) {
  const ranges = breaks.map((plannedBreak) => ({
    ...plannedBreak,
    endsAt: getPlannedBreakEnd(plannedBreak),
  }));
  for (const [breakIndex, range] of ranges.entries()) {
    if (isBefore(range.startsAt, startsAt) || isBefore(endsAt, range.endsAt)) {
      return { code: 'break_outside_shift', message: 'Break must be within startsAt and endsAt', breakIndex };
    }
    if (ranges.slice(0, breakIndex).some((otherRange) => hasOverlap(range, otherRange))) {
      return { code: 'break_overlap', message: 'Break must not overlap another break', breakIndex };
    }
  }
  return null;
}

/** Returns the first rule that the times of `shift` violate as `{ code, message, breakIndex? }`, or null. */
export function findShiftViolation(shift) {
  const durationMs = getElapsedMs(shift.startsAt, shift.endsAt);
  if (durationMs <= 0) {
    return { code: 'end_not_after_start', message: 'endsAt must be after startsAt' };
  }
  if (durationMs > MAX_SHIFT_DURATION_MS) {
    return { code: 'shift_too_long', message: 'endsAt must be at most 24 hours after startsAt' };
  }
  return findBreakViolation(shift);
}

/**
 * Returns `{ shift, otherShift }` for each of `newShifts` that overlaps a shift of the same member, either
 * in `savedShifts` or earlier in `newShifts`.
 */
export function findShiftOverlaps(newShifts, savedShifts) {
  const shiftsByUserId = new Map(newShifts.map(({ userId }) => [userId, []]));
  for (const savedShift of savedShifts) {
    shiftsByUserId.get(savedShift.userId)?.push(savedShift);
  }
  const overlaps = [];
  for (const shift of newShifts) {
    const memberShifts = shiftsByUserId.get(shift.userId);
    const otherShifts = memberShifts.filter((otherShift) => hasOverlap(shift, otherShift));
    overlaps.push(...otherShifts.map((otherShift) => ({ shift, otherShift })));
    if (overlaps.length >= MAX_OVERLAP_COUNT) {
      return overlaps.slice(0, MAX_OVERLAP_COUNT);
    }
    memberShifts.push(shift);
  }
  return overlaps;
}
