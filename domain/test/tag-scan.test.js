import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyPendingActions, EMPTY_CLOCK_SNAPSHOT } from '../src/clock-snapshot.js';
import {
  buildEndedEarlierActions,
  buildScanAction,
  resolveCheckInScan,
  resolveRegistrationScan,
} from '../src/tag-scan.js';
import { addMilliseconds, HOUR_MS } from '../src/time.js';
import { BERLIN, buildTimeEntry } from './builders.js';

const LOBBY_TAG = { id: 'tag-1', tagUid: '04A23B1C5D6E80', locationId: 'location-1', active: true };
const SCAN = { tagUid: LOBBY_TAG.tagUid, scannedAt: '2027-01-08T12:00:00.000Z' };

function buildClockState(overrides) {
  return { ...EMPTY_CLOCK_SNAPSHOT, serverTime: '2027-01-08T06:00:00Z', tags: [LOBBY_TAG], ...overrides };
}

function resolveScanAfter(elapsedMs) {
  const lastScanAt = addMilliseconds(SCAN.scannedAt, -elapsedMs);
  return resolveCheckInScan(buildClockState({ lastScanAt }), SCAN);
}

test('a scan before the first snapshot is tag_list_missing', () => {
  assert.equal(resolveCheckInScan(EMPTY_CLOCK_SNAPSHOT, SCAN).code, 'tag_list_missing');
});

test('an unknown tag is not registered', () => {
  assert.equal(resolveCheckInScan(buildClockState({ tags: [] }), SCAN).code, 'tag_not_registered');
});

test('an inactive tag is not registered', () => {
  const clockState = buildClockState({ tags: [{ ...LOBBY_TAG, active: false }] });

  assert.equal(resolveCheckInScan(clockState, SCAN).code, 'tag_not_registered');
});

test('a scan after 59.999 s is debounced for 1 ms', () => {
  const { code, remainingMs } = resolveScanAfter(59_999);

  assert.deepEqual({ code, remainingMs }, { code: 'scan_debounced', remainingMs: 1 });
});

test('a scan after 60 s is accepted', () => {
  assert.equal(resolveScanAfter(60_000).code, 'accepted');
});

test('a device clock that moved back does not extend the debounce', () => {
  assert.equal(resolveScanAfter(-HOUR_MS).code, 'accepted');
});

test('a scan 14 hours after the clock-in is clock_out_forgotten', () => {
  const openEntry = buildTimeEntry({ clockInAt: '2027-01-07T22:00:00Z' });

  assert.equal(resolveCheckInScan(buildClockState({ openEntry }), SCAN).code, 'clock_out_forgotten');
});

test('a scan during a break ends the break and the entry', () => {
  const openEntry = buildTimeEntry({ breaks: [{ startAt: '2027-01-08T11:45:00Z', endAt: null }] });

  const clockState = applyPendingActions(
    buildClockState({ openEntry }),
    [buildScanAction(SCAN, openEntry)],
    BERLIN,
  );

  const [{ clockOutAt, breaks }] = clockState.recentEntries;
  assert.deepEqual([clockOutAt, breaks[0].endAt], [SCAN.scannedAt, SCAN.scannedAt]);
});

test('after an earlier end, only the new entry has the scanned tag', () => {
  const [clockOut, clockIn] = buildEndedEarlierActions(SCAN, buildTimeEntry(), '2027-01-08T09:00:00Z');

  assert.deepEqual([clockOut.tagUid, clockIn.tagUid], [undefined, LOBBY_TAG.tagUid]);
});

test('registration asks for a second scan after the first', () => {
  assert.equal(resolveRegistrationScan(null, '04A23B1C5D6E80').code, 'confirmation_required');
});

test('registration accepts two scans of the same UID', () => {
  assert.equal(resolveRegistrationScan('04A23B1C5D6E80', '04A23B1C5D6E80').code, 'accepted');
});

test('registration refuses two different UIDs', () => {
  assert.equal(resolveRegistrationScan('04A23B1C5D6E80', '0451C7D2A91F80').code, 'uid_mismatch');
});

for (const tagUid of ['081A2B3C', '801A2B3C']) {
  test(`registration refuses the random UID ${tagUid}`, () => {
    assert.equal(resolveRegistrationScan(null, tagUid).code, 'random_uid');
  });
}

test('a 7-byte UID that starts with 08 is not random', () => {
  assert.equal(resolveRegistrationScan(null, '08A23B1C5D6E80').code, 'confirmation_required');
});
