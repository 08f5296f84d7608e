import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildShiftTimes } from '@dutytap/domain/shift-times';
import { listFrequentTimes } from '../src/pages/planner/shift-form-values.js';

const TIME_ZONE = 'Europe/Berlin';

function buildShift(date, startTime, breaks = []) {
  return buildShiftTimes({ date, startTime, endTime: '18:00', breaks }, TIME_ZONE);
}

test('the frequent times are the four most common ones, sorted by start', () => {
  const repeatedShifts = ['10:00', '09:00', '08:00', '07:00'].flatMap((startTime) => [
    buildShift('2026-01-05', startTime),
    buildShift('2026-01-06', startTime),
  ]);

  const frequentTimes = listFrequentTimes([buildShift('2026-01-05', '06:00'), ...repeatedShifts], TIME_ZONE);

  assert.deepEqual(
    frequentTimes.map(({ startTime }) => startTime),
    ['07:00', '08:00', '09:00', '10:00'],
  );
});

test('a frequent time includes its breaks as form values', () => {
  const shift = buildShift('2026-01-05', '09:00', [{ startTime: '13:00', minutes: 45 }]);

  const [{ breaks }] = listFrequentTimes([shift], TIME_ZONE);

  assert.deepEqual(breaks, [{ startTime: '13:00', minutes: '45' }]);
});
