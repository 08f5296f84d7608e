// Decides what a scan means. A `scan` is `{ tagUid, scannedAt, lastServerTime }`.
import { getClockStatus } from './clock.js';
import { isClockOutForgotten } from './forgotten-clock-out.js';
import { getScanDebounceRemainingMs } from './scan-debounce.js';
import { isRandomTagUid } from './tag-uid.js';

export function findActiveTag(tags, tagUid) {
  return tags.find((tag) => tag.active && tag.tagUid === tagUid) ?? null;
}

/** Returns the action that toggles the clock: a clock_out of `openEntry`, or without one a clock_in. */
export function buildScanAction({ tagUid, scannedAt, lastServerTime }, openEntry) {
  const scanFields = { tagUid, occurredAt: scannedAt, lastServerTime };
  return openEntry
    ? { action: 'clock_out', entryClientId: openEntry.clientId, ...scanFields }
    : { action: 'clock_in', ...scanFields };
}

/** Returns the actions that close a forgotten `openEntry` at `endedAt` and start a new entry at the scan. */
export function buildEndedEarlierActions(scan, openEntry, endedAt) {
  return [
    { action: 'clock_out', entryClientId: openEntry.clientId, occurredAt: endedAt, isSelfReported: true },
    buildScanAction(scan, null),
  ];
}

/** Returns the outcome of a check-in scan as `{ code, ...details }`. Only 'accepted' records an action. */
export function resolveCheckInScan(clockState, scan) {
  const { serverTime, tags, locations, lastScanAt, openEntry, shifts } = clockState;
  if (serverTime === null) {
    return { code: 'tag_list_missing' };
  }
  const tag = findActiveTag(tags, scan.tagUid);
  if (!tag) {
    return { code: 'tag_not_registered' };
  }
  const remainingMs = getScanDebounceRemainingMs(lastScanAt, scan.scannedAt);
  if (remainingMs > 0) {
    return { code: 'scan_debounced', clockStatus: getClockStatus(openEntry), lastScanAt, remainingMs };
  }
  const isForgotten = openEntry && isClockOutForgotten(openEntry, shifts, scan.scannedAt);
  const locationName = locations.find(({ id }) => id === tag.locationId)?.name;
  return { code: isForgotten ? 'clock_out_forgotten' : 'accepted', scan, tag, locationName, openEntry };
}

/** A tag is accepted for registration after two reads of the same UID. `firstTagUid` is null for the first. */
export function resolveRegistrationScan(firstTagUid, tagUid) {
  if (isRandomTagUid(tagUid)) {
    return { code: 'random_uid' };
  }
  if (firstTagUid === null) {
    return { code: 'confirmation_required' };
  }
  return { code: firstTagUid === tagUid ? 'accepted' : 'uid_mismatch' };
}
