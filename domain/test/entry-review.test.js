import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getConflictTimes, groupConflictsByEntry } from '../src/entry-review.js';

function buildConflict(action, time, entryClientId = 'entry-1') {
  return { userId: 'user-1', entryClientId, action, occurredAt: `2027-01-08T${time}:00Z` };
}

test('conflicts are grouped by entry and sorted by time', () => {
  const clockIn = buildConflict('clock_in', '08:00');
  const clockOut = buildConflict('clock_out', '16:00');
  const otherClockIn = buildConflict('clock_in', '09:00', 'entry-2');

  assert.deepEqual(groupConflictsByEntry([clockOut, otherClockIn, clockIn]), [
    [clockIn, clockOut],
    [otherClockIn],
  ]);
});

test('a rejected break ends at the next rejected action', () => {
  const conflicts = [buildConflict('start_break', '12:00'), buildConflict('clock_out', '12:20')];

  assert.deepEqual(getConflictTimes(conflicts), {
    clockInAt: null,
    clockOutAt: '2027-01-08T12:20:00Z',
    breaks: [{ startAt: '2027-01-08T12:00:00Z', endAt: '2027-01-08T12:20:00Z' }],
  });
});
