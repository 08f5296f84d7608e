import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateMembership } from '../../../dev/fixtures/accounts.js';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking.js';
import { TIME_ENTRY_COLUMNS } from '../../src/time-entries/queries.js';
import { postClockAction } from '../support/clock-actions.js';
import { createPlanningTeam } from '../support/shift-planning.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const NEXT_DAY_TIMES = { startsAt: '2026-01-06T07:00:00Z', endsAt: '2026-01-06T15:00:00Z', breaks: [] };

async function createWorkedShift() {
  const team = await createPlanningTeam(server);
  const breaks = [{ startsAt: '2026-01-05T11:00:00Z', minutes: 30 }];
  const { body: shift } = await team.postShift({ breaks, note: 'Group arrives' });
  const entry = await insertTimeEntry(server.pool, team.staff, {
    clockInAt: shift.startsAt,
    clockOutAt: shift.endsAt,
    shiftId: shift.id,
  });
  return { ...team, shift, entry, shiftUrl: `/shifts/${shift.id}` };
}

async function getStoredEntry({ userId }) {
  const { rows } = await server.pool.query(
    `SELECT ${TIME_ENTRY_COLUMNS} FROM time_entries WHERE user_id = $1`,
    [userId],
  );
  return rows[0];
}

test('an edit changes only the given fields', async () => {
  const { manager, shift, shiftUrl, listShifts } = await createWorkedShift();

  await manager.patch(shiftUrl, { endsAt: '2026-01-05T18:00:00+01:00' });

  assert.deepEqual(await listShifts(), [{ ...shift, endsAt: '2026-01-05T17:00:00.000Z' }]);
});

test('a null note clears the note', async () => {
  const { manager, shiftUrl } = await createWorkedShift();

  const { body } = await manager.patch(shiftUrl, { note: null });

  assert.equal(body.note, null);
});

test('an end before a saved break is rejected', async () => {
  const { manager, shiftUrl } = await createWorkedShift();

  const { status, body } = await manager.patch(shiftUrl, { endsAt: '2026-01-05T10:00:00Z' });

  assert.equal(status, 400);
  assert.equal(body.details[0].field, 'breaks.0.startsAt');
});

test('reassignment to a member with an overlapping shift names that member', async () => {
  const { manager, admin, shiftUrl, postShift } = await createWorkedShift();
  await postShift({ userId: admin.userId });

  const { status, body } = await manager.patch(shiftUrl, { userId: admin.userId });

  assert.equal(status, 409);
  assert.equal(body.details[0].displayName, 'Katrin Schröder');
});

test("a deactivated member's shift stays editable", async () => {
  const { staff, manager, shift, shiftUrl } = await createWorkedShift();
  await updateMembership(server.pool, staff, { active: false });

  const { body } = await manager.patch(shiftUrl, { ...shift, note: 'Needs cover' });

  assert.deepEqual(body, { ...shift, note: 'Needs cover', isMemberActive: false });
});

test('reassignment unlinks the worked entry and keeps its times', async () => {
  const { staff, manager, admin, entry, shiftUrl } = await createWorkedShift();

  await manager.patch(shiftUrl, { userId: admin.userId });

  assert.deepEqual(await getStoredEntry(staff), { ...entry, shiftId: null });
});

test('moving a shift to another day unlinks the worked entry', async () => {
  const { staff, manager, shiftUrl } = await createWorkedShift();

  await manager.patch(shiftUrl, NEXT_DAY_TIMES);

  assert.equal((await getStoredEntry(staff)).shiftId, null);
});

test('extending a shift keeps the worked entry linked', async () => {
  const { staff, manager, shift, shiftUrl } = await createWorkedShift();

  await manager.patch(shiftUrl, { endsAt: '2026-01-05T17:00:00Z' });

  assert.equal((await getStoredEntry(staff)).shiftId, shift.id);
});

test('deletion unlinks the worked entry and keeps its times', async () => {
  const { staff, manager, entry, shiftUrl } = await createWorkedShift();

  const { status } = await manager.delete(shiftUrl);

  assert.equal(status, 204);
  assert.deepEqual(await getStoredEntry(staff), { ...entry, shiftId: null });
});

test('a clock-in concurrent with a reassignment is saved without the shift', async () => {
  const { staff, manager, admin, postShift } = await createPlanningTeam(server);
  const { body: shift } = await postShift();

  await Promise.all([
    manager.patch(`/shifts/${shift.id}`, { userId: admin.userId }),
    postClockAction(staff, 'clock_in', { occurredAt: shift.startsAt }),
  ]);

  assert.equal((await getStoredEntry(staff)).shiftId, null);
});

for (const method of ['patch', 'delete']) {
  test(`${method} does not find another company's shift`, async () => {
    const { shiftUrl } = await createWorkedShift();
    const { manager } = await server.createTeam();

    const { status } = await manager[method](shiftUrl, { note: 'Changed' });

    assert.equal(status, 404);
  });
}
