import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { getInstantMinutesAgo, postClockAction } from '../support/clock-actions.js';
import { buildTimes, getBerlinInstant, JANUARY, patchEntry, postEntry } from '../support/entry-writes.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam } = await startTestServer();

function insertFlaggedEntry(member) {
  return insertTimeEntry(pool, member, { ...buildTimes('08:00', '16:00'), flags: ['clock_skew'] });
}

async function getReviewCount(manager, range) {
  return (await manager.get('/team/review-count', range)).body.count;
}

/** The staff member has an entry of 06:00 to 10:00, and a rejected clock-in and clock-out of 09:00 and 15:00. */
async function createTeamWithConflicts() {
  const team = await createTeam();
  const entry = await insertTimeEntry(pool, team.staff, buildTimes('06:00', '10:00'));
  const clientId = randomUUID();
  await postClockAction(team.staff, 'clock_in', { clientId, occurredAt: getBerlinInstant('09:00') });
  await postClockAction(team.staff, 'clock_out', {
    entryClientId: clientId,
    occurredAt: getBerlinInstant('15:00'),
  });
  const { items: conflicts } = (await team.manager.get('/team/clock-conflicts')).body;
  return { ...team, entry, conflicts, resolvedConflictIds: conflicts.map(({ id }) => id) };
}

test('needsReview lists flagged entries and entries open for more than 14 hours', async () => {
  const { staff, manager, admin } = await createTeam();
  const flaggedEntry = await insertFlaggedEntry(staff);
  const overdueEntry = await insertTimeEntry(pool, staff, { clockInAt: getInstantMinutesAgo(14 * 60 + 1) });
  await insertTimeEntry(pool, admin, { clockInAt: getInstantMinutesAgo(14 * 60 - 5) });
  await insertTimeEntry(pool, manager, { ...buildTimes('08:00', '16:00'), flags: ['recorded_offline'] });

  const { body } = await manager.get('/team/time-entries', { needsReview: true });

  assert.deepEqual(
    body.items.map(({ id }) => id),
    [overdueEntry.id, flaggedEntry.id],
  );
});

test('a repeated review keeps the flag and writes one event', async () => {
  const { staff, manager } = await createTeam();
  const entry = await insertFlaggedEntry(staff);
  await manager.post(`/time-entries/${entry.id}/review`);

  const { body } = await manager.post(`/time-entries/${entry.id}/review`);

  assert.deepEqual([body.needsReview, body.flags, body.events.length], [false, ['clock_skew'], 1]);
});

test('a review of an outdated version is refused', async () => {
  const { staff, manager } = await createTeam();
  const entry = await insertTimeEntry(pool, staff, {
    clockInAt: getInstantMinutesAgo(60),
    flags: ['clock_skew'],
  });
  await postClockAction(staff, 'clock_out', { entryClientId: entry.clientId, isSelfReported: true });

  const { body } = await manager.post(`/time-entries/${entry.id}/review`, { version: entry.version });

  assert.equal(body.code, 'version_conflict');
});

test('a corrected entry no longer needs review', async () => {
  const { staff, manager } = await createTeam();

  await patchEntry(manager, await insertFlaggedEntry(staff), { clockInAt: getBerlinInstant('08:20') });

  assert.equal(await getReviewCount(manager), 0);
});

test('a conflict names the entry that contains its time', async () => {
  const { entry, conflicts } = await createTeamWithConflicts();

  assert.deepEqual(
    conflicts.map(({ action, code, entryId }) => ({ action, code, entryId })),
    [
      { action: 'clock_out', code: 'entry_not_open', entryId: null },
      { action: 'clock_in', code: 'entry_overlap', entryId: entry.id },
    ],
  );
});

test('the conflicts of one entry count as one item', async () => {
  const { manager } = await createTeamWithConflicts();
  await insertFlaggedEntry(manager);

  const { body } = await manager.get('/team/review-count', JANUARY);

  assert.deepEqual(body, { count: 2, entryCount: 1, conflictCount: 1 });
});

test('the count leaves out items outside from and to', async () => {
  const { manager } = await createTeamWithConflicts();
  await insertFlaggedEntry(manager);

  assert.equal(await getReviewCount(manager, { from: '2026-01-06', to: '2026-01-31' }), 0);
});

test('a dismissed conflict leaves the list', async () => {
  const { manager, conflicts } = await createTeamWithConflicts();

  await manager.post(`/team/clock-conflicts/${conflicts[0].id}/dismiss`);

  assert.deepEqual((await manager.get('/team/clock-conflicts')).body.items, [conflicts[1]]);
});

test('adding an entry dismisses its resolvedConflictIds', async () => {
  const { manager, staff, resolvedConflictIds } = await createTeamWithConflicts();

  await postEntry(manager, staff, { ...buildTimes('10:00', '15:00'), resolvedConflictIds });

  assert.equal(await getReviewCount(manager), 0);
});

test("an entry cannot resolve another member's conflicts", async () => {
  const { manager, admin, resolvedConflictIds } = await createTeamWithConflicts();

  const { status } = await postEntry(manager, admin, {
    ...buildTimes('10:00', '15:00'),
    resolvedConflictIds,
  });

  assert.deepEqual([status, await getReviewCount(manager)], [404, 1]);
});
