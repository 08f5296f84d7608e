// The clock state machine. The server and the app apply actions through these functions.
import { computeEntryMinutes } from './entry-duration.js';
import { addFlags, LONG_ENTRY_MS } from './entry-flags.js';
import { getScanDebounceRemainingMs } from './scan-debounce.js';
import { findMatchingShift } from './shift-lookup.js';
import { DAY_MS, getElapsedMs, getZonedDate, isBefore } from './time.js';

const MAX_FUTURE_ACTION_MS = DAY_MS;

export function findOpenBreak(entry) {
  return entry.breaks.find((entryBreak) => !entryBreak.endAt) ?? null;
}

/** Returns 'off', 'on_duty' or 'on_break'. */
export function getClockStatus(openEntry) {
  if (!openEntry) {
    return 'off';
  }
  return findOpenBreak(openEntry) ? 'on_break' : 'on_duty';
}

/** Returns the time of the newest action in an open entry. */
export function getLastActionTime(entry) {
  const lastBreak = entry.breaks.at(-1);
  return lastBreak?.endAt ?? lastBreak?.startAt ?? entry.clockInAt;
}

/**
 * Returns the conflict code when `clockAction` contradicts the member's state, else null.
 * `lastClockOutAt` is the end of the member's newest closed entry.
 */
export function findClockConflict({ openEntry, lastScanAt, lastClockOutAt }, clockAction, now) {
  const { action, entryClientId, occurredAt, tagUid } = clockAction;
  if (getElapsedMs(now, occurredAt) > MAX_FUTURE_ACTION_MS) {
    return 'time_out_of_range';
  }
  if (tagUid && getScanDebounceRemainingMs(lastScanAt, occurredAt) > 0) {
    return 'scan_debounced';
  }
  if (action === 'clock_in') {
    if (openEntry) {
      return 'already_clocked_in';
    }
    return lastClockOutAt && isBefore(occurredAt, lastClockOutAt) ? 'entry_overlap' : null;
  }
  if (!openEntry || openEntry.clientId !== entryClientId) {
    return 'entry_not_open';
  }
  if (action === 'start_break' && findOpenBreak(openEntry)) {
    return 'already_on_break';
  }
  if (action === 'end_break' && !findOpenBreak(openEntry)) {
    return 'not_on_break';
  }
  return null;
}

function createOpenEntry({ clientId, occurredAt, tagUid }, { timeZone, shifts, tag }) {
  return {
    clientId,
    shiftId: findMatchingShift(shifts, occurredAt)?.id ?? null,
    workDate: getZonedDate(occurredAt, timeZone),
    clockInAt: occurredAt,
    clockOutAt: null,
    breaks: [],
    source: tagUid ? 'nfc' : 'manual',
    tagId: tag?.id ?? null,
    locationId: tag?.locationId ?? null,
    clockOutTagId: null,
    clockOutLocationId: null,
    workedMinutes: null,
    breakDurationMinutes: null,
    flags: [],
    needsReview: false,
  };
}

function endOpenBreak(breaks, endAt) {
  return breaks.map((entryBreak) => (entryBreak.endAt ? entryBreak : { ...entryBreak, endAt }));
}

function closeEntry(entry, clockOutAt, tag) {
  const breaks = endOpenBreak(entry.breaks, clockOutAt);
  const closedEntry = {
    ...entry,
    ...computeEntryMinutes({ clockInAt: entry.clockInAt, clockOutAt, breaks }),
    clockOutAt,
    breaks,
    clockOutTagId: tag?.id ?? null,
    clockOutLocationId: tag?.locationId ?? null,
  };
  return addFlags(closedEntry, { long_duration: getElapsedMs(entry.clockInAt, clockOutAt) > LONG_ENTRY_MS });
}

function updateOpenEntry(entry, action, recordedAt, tag) {
  switch (action) {
    case 'start_break':
      return { ...entry, breaks: [...entry.breaks, { startAt: recordedAt, endAt: null }] };
    case 'end_break':
      return { ...entry, breaks: endOpenBreak(entry.breaks, recordedAt) };
    case 'clock_out':
      return closeEntry(entry, recordedAt, tag);
    default:
      throw new Error(`Unknown clock action "${action}"`);
  }
}

/**
 * Returns the entry that results from a `clockAction` for which findClockConflict returned null.
 * `context` has the scanned `tag`, and for clock_in the company's `timeZone` and the member's `shifts`.
 */
export function applyClockAction(openEntry, clockAction, context = {}) {
  const { action, occurredAt, isSelfReported } = clockAction;
  const isTagInactive = context.tag?.active === false;
  if (action === 'clock_in') {
    return addFlags(createOpenEntry(clockAction, context), { inactive_tag: isTagInactive });
  }
  const lastActionAt = getLastActionTime(openEntry);
  const hasDeviceClockMovedBack = isBefore(occurredAt, lastActionAt);
  const recordedAt = hasDeviceClockMovedBack ? lastActionAt : occurredAt;
  return addFlags(updateOpenEntry(openEntry, action, recordedAt, context.tag), {
    clock_skew: hasDeviceClockMovedBack,
    inactive_tag: isTagInactive,
    self_reported_end: isSelfReported,
  });
}
