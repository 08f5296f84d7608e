import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyClockAction, findClockConflict } from '../src/clock.js';
import { buildTimeEntry } from './builders.js';

const NOW = '2027-01-08T12:00:00Z';
const OPEN_BREAK = { startAt: '2027-01-08T11:00:00Z', endAt: null };

const CONFLICT_CASES = [
  {
    description: 'clock_in while on duty',
    openEntry: buildTimeEntry(),
    action: 'clock_in',
    expectedCode: 'already_clocked_in',
  },
  {
    description: 'clock_out while off',
    openEntry: null,
    action: 'clock_out',
    expectedCode: 'entry_not_open',
  },
  {
    description: 'clock_out for another entry',
    openEntry: buildTimeEntry({ clientId: 'entry-2' }),
    action: 'clock_out',
    expectedCode: 'entry_not_open',
  },
  {
    description: 'start_break during a break',
    openEntry: buildTimeEntry({ breaks: [OPEN_BREAK] }),
    action: 'start_break',
    expectedCode: 'already_on_break',
  },
  {
    description: 'end_break without a break',
    openEntry: buildTimeEntry(),
    action: 'end_break',
    expectedCode: 'not_on_break',
  },
];

for (const { description, openEntry, action, expectedCode } of CONFLICT_CASES) {
  test(`${description} is ${expectedCode}`, () => {
    const conflictCode = findClockConflict(
      { openEntry },
      { action, entryClientId: 'entry-1', occurredAt: NOW },
      NOW,
    );

    assert.equal(conflictCode, expectedCode);
  });
}

test('clock_in at the exact end of the previous entry is not a conflict', () => {
  const conflictCode = findClockConflict(
    { openEntry: null, lastClockOutAt: NOW },
    { action: 'clock_in', occurredAt: NOW },
    NOW,
  );

  assert.equal(conflictCode, null);
});

test('clock_out during a break ends the break at the same time', () => {
  const entry = buildTimeEntry({ breaks: [OPEN_BREAK] });

  const closedEntry = applyClockAction(entry, { action: 'clock_out', occurredAt: NOW });

  assert.deepEqual(closedEntry.breaks, [{ startAt: OPEN_BREAK.startAt, endAt: NOW }]);
});

test('an action before the previous action is recorded at that time and flagged clock_skew', () => {
  const entry = buildTimeEntry({ breaks: [OPEN_BREAK] });

  const updatedEntry = applyClockAction(entry, { action: 'end_break', occurredAt: '2027-01-08T10:00:00Z' });

  assert.equal(updatedEntry.breaks[0].endAt, OPEN_BREAK.startAt);
  assert.deepEqual(updatedEntry.flags, ['clock_skew']);
});

test('an entry of exactly 14 hours has no flag', () => {
  const entry = applyClockAction(buildTimeEntry(), {
    action: 'clock_out',
    occurredAt: '2027-01-08T21:00:00Z',
  });

  assert.deepEqual(entry.flags, []);
});

test('an entry of more than 14 hours is flagged long_duration', () => {
  const entry = applyClockAction(buildTimeEntry(), {
    action: 'clock_out',
    occurredAt: '2027-01-08T21:00:01Z',
  });

  assert.deepEqual(entry.flags, ['long_duration']);
});
