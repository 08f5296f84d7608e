import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { computePlannedMinutes } from '../src/shift-lookup.js';
import { buildShiftTimes, toWallClockShift } from '../src/shift-times.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../src/time.js';

const TIME_ZONE = 'Europe/Berlin';
const NIGHT_SHIFT = { date: '2027-01-08', startTime: '22:00', endTime: '06:00', breaks: [] };
// Starts at the second 02:20 of the night in which daylight saving ends.
const REPEATED_HOUR_SHIFT = {
  startsAt: '2027-10-31T01:20:00.000Z',
  endsAt: '2027-10-31T05:00:00.000Z',
  breaks: [],
};

function editShiftTimes(shift, changes) {
  return buildShiftTimes({ ...toWallClockShift(shift, TIME_ZONE), ...changes }, TIME_ZONE);
}

test('times before the start time are on the next date', () => {
  const breaks = [
    { startTime: '23:30', minutes: 15 },
    { startTime: '02:00', minutes: 30 },
  ];

  assert.deepEqual(buildShiftTimes({ ...NIGHT_SHIFT, breaks }, TIME_ZONE), {
    startsAt: '2027-01-08T21:00:00.000Z',
    endsAt: '2027-01-09T05:00:00.000Z',
    breaks: [
      { startsAt: '2027-01-08T22:30:00.000Z', minutes: 15 },
      { startsAt: '2027-01-09T01:00:00.000Z', minutes: 30 },
    ],
  });
});

test('equal start and end times give a 24-hour shift', () => {
  const shift = buildShiftTimes({ ...NIGHT_SHIFT, endTime: '22:00' }, TIME_ZONE);

  assert.equal(computePlannedMinutes(shift), 24 * 60);
});

test('22:00 to 06:00 lasts 420 minutes when daylight saving starts', () => {
  const shift = buildShiftTimes({ ...NIGHT_SHIFT, date: '2027-03-27' }, TIME_ZONE);

  assert.equal(computePlannedMinutes(shift), 420);
});

test('editing the end keeps a start in the repeated hour', () => {
  const shift = editShiftTimes(REPEATED_HOUR_SHIFT, { endTime: '07:00' });

  assert.deepEqual(shift, { ...REPEATED_HOUR_SHIFT, endsAt: '2027-10-31T06:00:00.000Z' });
});

test('a new break in the repeated hour follows a start in its second occurrence', () => {
  const shift = editShiftTimes(REPEATED_HOUR_SHIFT, { breaks: [{ startTime: '02:45', minutes: 10 }] });

  assert.equal(shift.breaks[0].startsAt, '2027-10-31T01:45:00.000Z');
});

test('editing the date moves the start and the end', () => {
  const shift = editShiftTimes(buildShiftTimes(NIGHT_SHIFT, TIME_ZONE), { date: '2027-01-09' });

  assert.deepEqual(shift, {
    startsAt: '2027-01-09T21:00:00.000Z',
    endsAt: '2027-01-10T05:00:00.000Z',
    breaks: [],
  });
});

test('an unedited shift keeps every instant around both daylight-saving transitions', () => {
  const shiftArbitrary = fc
    .record({
      transition: fc.constantFrom('2027-03-28T01:00:00Z', '2027-10-31T01:00:00Z'),
      offsetMs: fc.integer({ min: -3 * HOUR_MS, max: 2 * HOUR_MS }),
      durationMs: fc.integer({ min: 10 * MINUTE_MS, max: 4 * HOUR_MS }),
    })
    .map(({ transition, offsetMs, durationMs }) => {
      const startsAt = addMilliseconds(transition, offsetMs);
      const breaks = [{ startsAt: addMilliseconds(startsAt, durationMs / 2), minutes: 5 }];
      return { startsAt, endsAt: addMilliseconds(startsAt, durationMs), breaks };
    });

  fc.assert(
    fc.property(shiftArbitrary, (shift) => assert.deepEqual(editShiftTimes(shift, {}), shift)),
    { seed: 1, numRuns: 300 },
  );
});
