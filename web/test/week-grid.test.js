import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildWeekGrid } from '../src/pages/planner/week-grid.js';

const MEMBERS = [
  { userId: 'anna', displayName: 'Anna Neumann', active: true },
  { userId: 'lukasz', displayName: 'Łukasz Wójcik', active: true },
  { userId: 'tom', displayName: 'Tom Berger', active: false },
];

function buildShift(fields) {
  const times = { startsAt: '2026-01-05T07:00:00.000Z', endsAt: '2026-01-05T15:00:00.000Z', breaks: [] };
  return { userId: 'anna', locationId: 'lobby', ...times, ...fields };
}

function buildGrid(shifts, filters) {
  const week = { from: '2026-01-05', to: '2026-01-11' };
  return buildWeekGrid(
    { members: MEMBERS, shifts, week, timeZone: 'Europe/Berlin' },
    { searchText: '', ...filters },
  );
}

function listUserIds({ rows }) {
  return rows.map(({ member }) => member.userId);
}

test("a shift is in the column of its start date in the company's time zone", () => {
  const { rows } = buildGrid([
    buildShift({ startsAt: '2026-01-05T23:00:00.000Z', endsAt: '2026-01-06T05:00:00.000Z' }),
  ]);

  assert.equal(rows[0].cells.find(({ shifts }) => shifts.length > 0).date, '2026-01-06');
});

test('the totals of a member, a day and the week exclude breaks', () => {
  const breaks = [{ startsAt: '2026-01-05T11:00:00.000Z', minutes: 30 }];
  const tuesday = { startsAt: '2026-01-06T07:00:00.000Z', endsAt: '2026-01-06T08:00:00.000Z' };

  const grid = buildGrid([buildShift({ breaks }), buildShift({ userId: 'lukasz' }), buildShift(tuesday)]);

  assert.equal(grid.rows[0].plannedMinutes, 510);
  assert.equal(grid.columns[0].plannedMinutes, 930);
  assert.equal(grid.plannedMinutes, 990);
});

test('a deactivated member has a row only in a week with a shift', () => {
  assert.deepEqual(listUserIds(buildGrid([])), ['anna', 'lukasz']);
  assert.deepEqual(listUserIds(buildGrid([buildShift({ userId: 'tom' })])), ['anna', 'lukasz', 'tom']);
});

test('the search ignores letter case and diacritics', () => {
  assert.deepEqual(listUserIds(buildGrid([], { searchText: ' WOJCIK lukasz' })), ['lukasz']);
});

test('the location filter keeps only the shifts at that location and their members', () => {
  const shifts = [buildShift(), buildShift({ userId: 'lukasz', locationId: 'spa' })];

  const grid = buildGrid(shifts, { locationId: 'spa' });

  assert.deepEqual(listUserIds(grid), ['lukasz']);
  assert.equal(grid.plannedMinutes, 480);
});

test('shifts that start outside the week are ignored', () => {
  const earlierShift = buildShift({ startsAt: '2026-01-04T22:59:00.000Z' });
  const laterShift = buildShift({ startsAt: '2026-01-11T23:00:00.000Z', endsAt: '2026-01-12T05:00:00.000Z' });

  assert.equal(buildGrid([earlierShift, laterShift]).plannedMinutes, 0);
});
