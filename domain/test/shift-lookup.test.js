import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findMatchingShift, findTodaysShift } from '../src/shift-lookup.js';
import { BERLIN, buildShift } from './builders.js';

const dayShift = buildShift();
const lateShift = buildShift({
  id: 'late',
  startsAt: '2027-01-08T16:00:00Z',
  endsAt: '2027-01-08T20:00:00Z',
});

test('a time more than 2 hours before the start matches no shift', () => {
  assert.equal(findMatchingShift([dayShift], '2027-01-08T04:59:59Z'), null);
});

test('of two matching shifts the nearest start wins', () => {
  assert.equal(findMatchingShift([dayShift, lateShift], '2027-01-08T15:00:00Z'), lateShift);
});

test("after midnight, a running night shift is today's shift", () => {
  const nightShift = buildShift({ startsAt: '2027-01-07T21:00:00Z', endsAt: '2027-01-08T05:00:00Z' });

  assert.equal(findTodaysShift([nightShift, lateShift], '2027-01-08T02:00:00Z', BERLIN), nightShift);
});

test("between two shifts of one day, the later one is today's shift", () => {
  assert.equal(findTodaysShift([dayShift, lateShift], '2027-01-08T15:45:00Z', BERLIN), lateShift);
});
