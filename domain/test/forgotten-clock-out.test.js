import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isClockOutForgotten, suggestClockOutTime } from '../src/forgotten-clock-out.js';
import { buildShift, buildTimeEntry } from './builders.js';

const morningShift = buildShift({ endsAt: '2027-01-08T11:00:00Z' });
const eveningShift = buildShift({
  id: 'evening',
  startsAt: '2027-01-08T17:00:00Z',
  endsAt: '2027-01-08T20:00:00Z',
});
const morningEntry = buildTimeEntry({ shiftId: morningShift.id });

test('an entry that has been open for 14 hours is forgotten', () => {
  assert.equal(isClockOutForgotten(buildTimeEntry(), [], '2027-01-08T21:00:00Z'), true);
});

test('an entry is forgotten when its shift ended over 4 hours ago and another shift is starting', () => {
  assert.equal(isClockOutForgotten(morningEntry, [morningShift, eveningShift], '2027-01-08T16:55:00Z'), true);
});

test('long overtime without another shift is not forgotten', () => {
  assert.equal(isClockOutForgotten(morningEntry, [morningShift], '2027-01-08T20:59:59Z'), false);
});

test("the suggested end is not before the entry's last action", () => {
  const entry = { ...morningEntry, breaks: [{ startAt: '2027-01-08T12:00:00.000Z', endAt: null }] };

  assert.equal(
    suggestClockOutTime(entry, [morningShift], '2027-01-09T07:00:00Z'),
    '2027-01-08T12:00:00.000Z',
  );
});
