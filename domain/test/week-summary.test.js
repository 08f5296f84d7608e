import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeWeek } from '../src/week-summary.js';
import { BERLIN, buildShift, buildTimeEntry } from './builders.js';

const WEEK = { from: '2027-01-04', to: '2027-01-10' };

test("the total leaves out open, voided and other weeks' entries", () => {
  const entries = [
    buildTimeEntry({ workDate: '2027-01-04', workedMinutes: 480 }),
    buildTimeEntry({ workDate: '2027-01-05', workedMinutes: 60, isVoided: true }),
    buildTimeEntry({ workDate: '2027-01-06', workedMinutes: null }),
    buildTimeEntry({ workDate: '2027-01-03', workedMinutes: 120 }),
  ];

  assert.equal(summarizeWeek({ entries, shifts: [] }, WEEK, BERLIN).workedMinutes, 480);
});

test("a shift marks the day on which it starts in the company's time zone", () => {
  const shifts = [buildShift({ startsAt: '2027-01-03T23:30:00Z', endsAt: '2027-01-04T06:00:00Z' })];

  const { days } = summarizeWeek({ entries: [], shifts }, WEEK, BERLIN);

  assert.deepEqual(days[0], { date: '2027-01-04', status: 'planned' });
});
