import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMemberRows } from '../src/pages/timesheets/member-rows.js';

const ZOFIA = { userId: 'zofia', displayName: 'Zofia Lis' };
const LUCJA = { userId: 'lucja', displayName: 'Łucja Weiß' };

function listUserIds(rows) {
  return rows.map((row) => row.userId);
}

test("members are sorted in the language's alphabetical order", () => {
  assert.deepEqual(listUserIds(buildMemberRows([ZOFIA, LUCJA], [], 'pl')), ['lucja', 'zofia']);
});

test('members with entries to review come first', () => {
  assert.deepEqual(listUserIds(buildMemberRows([LUCJA, ZOFIA], [ZOFIA], 'pl')), ['zofia', 'lucja']);
});

test('a member whose only entry is open and needs review has a row with zero totals', () => {
  assert.deepEqual(buildMemberRows([], [ZOFIA], 'en'), [
    { ...ZOFIA, workedMinutes: 0, breakDurationMinutes: 0, entryCount: 0, reviewCount: 1 },
  ]);
});
