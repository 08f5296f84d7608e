import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { describeIssue } from '../src/schemas/issues.js';
import { createBulkShiftFormSchema } from '../src/schemas/shifts.js';

function parseForm(fields) {
  return createBulkShiftFormSchema('Europe/Berlin').safeParse({
    userIds: [randomUUID()],
    dates: ['2026-01-05'],
    locationId: randomUUID(),
    startTime: '08:00',
    endTime: '16:00',
    breaks: [],
    note: '',
    ...fields,
  });
}

function listIssues(fields) {
  return parseForm(fields).error.issues.map(
    (issue) => `${issue.path.join('.')}: ${describeIssue(issue).code}`,
  );
}

test('the form gives one shift for each member and date', () => {
  const userIds = [randomUUID(), randomUUID()];

  const { shifts } = parseForm({ userIds, dates: ['2026-03-28', '2026-03-29'] }).data;

  assert.deepEqual(
    shifts.map(({ userId, startsAt }) => [userId, startsAt]),
    [
      [userIds[0], '2026-03-28T07:00:00.000Z'],
      [userIds[1], '2026-03-28T07:00:00.000Z'],
      [userIds[0], '2026-03-29T06:00:00.000Z'],
      [userIds[1], '2026-03-29T06:00:00.000Z'],
    ],
  );
});

test('a time is accepted as people type it', () => {
  for (const startTime of ['830', '0830', '8:30', '8.30', '8,30', '8 30', ' 08:30 ']) {
    assert.equal(parseForm({ startTime }).data.shifts[0].startsAt, '2026-01-05T07:30:00.000Z', startTime);
  }
});

test('an invalid or ambiguous time is rejected on its field', () => {
  for (const endTime of ['', '24', '8:60', '8:3', '4pm', '12345']) {
    assert.deepEqual(listIssues({ endTime }), ['endTime: invalid_time'], endTime);
  }
});

test('at least one member and one date are required', () => {
  assert.deepEqual(listIssues({ userIds: [], dates: [] }), ['userIds: no_members', 'dates: no_dates']);
});

test('more shifts than one request allows are rejected', () => {
  const userIds = Array.from({ length: 501 }, () => randomUUID());

  assert.deepEqual(listIssues({ userIds, dates: ['2026-01-05', '2026-01-06'] }), ['dates: too_many_shifts']);
});

test('times that are invalid on only one of the dates are rejected', () => {
  const dates = ['2026-10-23', '2026-10-24'];

  assert.deepEqual(listIssues({ dates, endTime: '08:00' }), ['endTime: shift_too_long']);
});
