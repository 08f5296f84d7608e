import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  alignBreakDates,
  alignEndDate,
  findNextInstantAt,
  suggestBreak,
  suggestTimesForConflicts,
} from '../src/entry-draft.js';
import { BERLIN } from './builders.js';

const DAY_TIMES = {
  clockInAt: '2027-01-08T07:00:00.000Z',
  clockOutAt: '2027-01-08T15:30:00.000Z',
  breaks: [],
};

test('02:00 after a start at 22:00 is on the next day', () => {
  assert.equal(findNextInstantAt('02:00', '2027-01-08T22:00:00+01:00', BERLIN), '2027-01-09T01:00:00.000Z');
});

test('02:40 after the second 02:10 of 31 October is 30 minutes later', () => {
  assert.equal(findNextInstantAt('02:40', '2027-10-31T02:10:00+01:00', BERLIN), '2027-10-31T01:40:00.000Z');
});

test('the suggested break of 08:00 to 16:30 is 12:00 to 12:30', () => {
  assert.deepEqual(suggestBreak(DAY_TIMES), {
    startAt: '2027-01-08T11:00:00.000Z',
    endAt: '2027-01-08T11:30:00.000Z',
  });
});

test("a break on another date moves to the entry's date", () => {
  const breaks = [{ startAt: '2027-01-06T11:00:00.000Z', endAt: '2027-01-06T11:20:00.000Z' }];

  assert.deepEqual(alignBreakDates({ ...DAY_TIMES, breaks }, BERLIN), [
    { startAt: '2027-01-08T11:00:00.000Z', endAt: '2027-01-08T11:20:00.000Z' },
  ]);
});

test('a break inside the entry keeps its seconds', () => {
  const breaks = [{ startAt: '2027-01-08T11:00:15.000Z', endAt: '2027-01-08T11:20:40.000Z' }];

  assert.deepEqual(alignBreakDates({ ...DAY_TIMES, breaks }, BERLIN), breaks);
});

test('an end that moves across a daylight-saving change keeps its wall-clock time', () => {
  assert.equal(alignEndDate(DAY_TIMES, '2027-03-29T06:00:00.000Z', BERLIN), '2027-03-29T14:30:00.000Z');
});

test('the estimated end of a rejected clock-in is not in the future', () => {
  const now = '2027-01-08T09:00:00.000Z';

  const times = suggestTimesForConflicts([{ action: 'clock_in', occurredAt: DAY_TIMES.clockInAt }], now);

  assert.equal(times.clockOutAt, now);
});
