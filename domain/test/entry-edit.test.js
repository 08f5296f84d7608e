import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listEntryTimeErrors, normalizeEntryTimes, recomputeEntry } from '../src/entry-edit.js';
import { toInstant } from '../src/time.js';
import { BERLIN, buildTimeEntry } from './builders.js';

const CONTEXT = { timeZone: BERLIN, shifts: [] };

function getInstant(time) {
  return time && `2027-01-08T${time}Z`;
}

/** The entry starts at 08:00, and the current time is 18:00. */
function listErrorCodes(endTime, ...breakTimes) {
  const breaks = breakTimes.map(([start, end]) => ({ startAt: getInstant(start), endAt: getInstant(end) }));
  const times = { clockInAt: getInstant('08:00'), clockOutAt: getInstant(endTime), breaks };
  return listEntryTimeErrors(times, getInstant('18:00')).map(({ code }) => code);
}

test('an end that equals the start is invalid', () => {
  assert.deepEqual(listErrorCodes('08:00'), ['end_before_start']);
});

test('a break that ends before it starts is invalid', () => {
  assert.deepEqual(listErrorCodes('16:00', ['12:00', '11:00']), ['end_before_start']);
});

test('a break before the start is invalid', () => {
  assert.deepEqual(listErrorCodes('16:00', ['07:50', '08:10']), ['break_outside_entry']);
});

test('overlapping breaks are invalid in any order', () => {
  assert.deepEqual(listErrorCodes('16:00', ['12:15', '12:45'], ['12:00', '12:30']), ['break_overlap']);
});

test('a break after an open break is invalid', () => {
  assert.deepEqual(listErrorCodes(null, ['12:00', null], ['13:00', '13:15']), ['break_overlap']);
});

test('a future break in an open entry is invalid', () => {
  assert.deepEqual(listErrorCodes(null, ['19:00', '19:30']), ['in_future']);
});

test('the seconds of a recorded break do not put it outside an end in the same minute', () => {
  assert.deepEqual(listErrorCodes('12:30', ['12:00', '12:30:40']), []);
});

test('an entry that is closed in the start minute of its open break stays valid for the next edit', () => {
  const breaks = [{ startAt: getInstant('12:30:40'), endAt: null }];

  const times = normalizeEntryTimes({
    clockInAt: getInstant('08:00'),
    clockOutAt: getInstant('12:30'),
    breaks,
  });

  assert.deepEqual(listEntryTimeErrors(times, getInstant('18:00')), []);
});

test('a start of 31 October 02:20+02:00 with the end edited to 07:00 gives 340 minutes', () => {
  const entry = buildTimeEntry({
    clockInAt: '2027-10-31T02:20:00+02:00',
    clockOutAt: toInstant('2027-10-31', '07:00', BERLIN),
  });

  const { clockInAt, workedMinutes } = recomputeEntry(entry, CONTEXT);

  assert.deepEqual([clockInAt, workedMinutes], [entry.clockInAt, 340]);
});

test('shortening a long entry removes long_duration and keeps the other flags', () => {
  const entry = buildTimeEntry({ clockOutAt: getInstant('15:00'), flags: ['long_duration', 'clock_skew'] });

  assert.deepEqual(recomputeEntry(entry, CONTEXT).flags, ['clock_skew']);
});

test('an entry edited to more than 14 hours needs review', () => {
  const entry = buildTimeEntry({ clockOutAt: getInstant('21:01') });

  assert.equal(recomputeEntry(entry, CONTEXT).needsReview, true);
});

test('a voided entry needs no review', () => {
  const entry = buildTimeEntry({ clockOutAt: getInstant('21:01'), isVoided: true });

  assert.equal(recomputeEntry(entry, CONTEXT).needsReview, false);
});
