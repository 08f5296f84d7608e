import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { updateMembership } from '../../../dev/fixtures/accounts.js';
import { insertLocation } from '../../../dev/fixtures/time-tracking.js';
import { createPlanningTeam } from '../support/shift-planning.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const NIGHT_SHIFT = { startsAt: '2026-01-05T22:00:00+01:00', endsAt: '2026-01-06T06:00:00+01:00' };

test("staff see another member's shift with the member's name", async () => {
  const { admin, postShift, listShifts } = await createPlanningTeam(server);

  const { status, body } = await postShift({ userId: admin.userId });

  assert.equal(status, 201);
  assert.equal(body.displayName, 'Katrin Schröder');
  assert.deepEqual(await listShifts(), [body]);
});

test("a shift is listed under its start date in the company's time zone", async () => {
  const { admin, postShift, listShifts } = await createPlanningTeam(server);
  await postShift({ userId: admin.userId, ...NIGHT_SHIFT });
  const { body } = await postShift({ startsAt: '2026-01-05T23:00:00Z', endsAt: '2026-01-06T05:00:00Z' });

  assert.deepEqual(await listShifts({ from: '2026-01-06', to: '2026-01-06' }), [body]);
});

test('userId limits the list to one member', async () => {
  const { admin, postShift, listShifts } = await createPlanningTeam(server);
  await postShift();
  const { body } = await postShift({ userId: admin.userId });

  assert.deepEqual(await listShifts({ userId: admin.userId }), [body]);
});

test('pages of shifts with equal starts contain each shift once', async () => {
  const { staff, manager, admin, postBulk, listShifts } = await createPlanningTeam(server);
  await postBulk([staff, manager, admin].map(({ userId }) => ({ userId })));

  const { body: firstPage } = await staff.get('/shifts', { from: '2026-01-05', to: '2026-01-05', limit: 2 });
  const remainingShifts = await listShifts({ cursor: firstPage.nextCursor });

  assert.equal(remainingShifts.length, 1);
  assert.deepEqual([...firstPage.items, ...remainingShifts], await listShifts());
});

test("the list excludes another company's shifts", async () => {
  const { listShifts } = await createPlanningTeam(server);
  const otherTeam = await createPlanningTeam(server);
  await otherTeam.postShift();

  assert.deepEqual(await listShifts(), []);
});

test('concurrent repeats of one clientId return the same shift', async () => {
  const { postShift } = await createPlanningTeam(server);
  const clientId = randomUUID();

  const [first, second] = await Promise.all([postShift({ clientId }), postShift({ clientId })]);

  assert.equal(first.status, 201);
  assert.deepEqual(second.body, first.body);
});

test('one of several concurrent overlapping shifts is saved', async () => {
  const { postShift } = await createPlanningTeam(server);

  const responses = await Promise.all([postShift(), postShift(), postShift()]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409]);
});

test('shift_overlap names the member and both time ranges', async () => {
  const { staff, postShift } = await createPlanningTeam(server);
  const { id, startsAt, endsAt } = (await postShift(NIGHT_SHIFT)).body;
  const shift = { startsAt: '2026-01-06T04:59:00.000Z', endsAt: '2026-01-06T12:00:00.000Z' };

  const { body } = await postShift(shift);

  assert.equal(body.code, 'shift_overlap');
  assert.deepEqual(body.details, [
    { userId: staff.userId, displayName: 'Anna Neumann', shift, otherShift: { id, startsAt, endsAt } },
  ]);
});

test('a shift may start when the previous one ends', async () => {
  const { postShift } = await createPlanningTeam(server);
  await postShift(NIGHT_SHIFT);

  const { status } = await postShift({ startsAt: NIGHT_SHIFT.endsAt, endsAt: '2026-01-06T12:00:00Z' });

  assert.equal(status, 201);
});

test('a deactivated member gets no new shift', async () => {
  const { staff, postShift } = await createPlanningTeam(server);
  await updateMembership(server.pool, staff, { active: false });

  const { body } = await postShift();

  assert.equal(body.code, 'member_inactive');
});

test('an archived location gets no new shift', async () => {
  const { company, postShift } = await createPlanningTeam(server);
  const location = await insertLocation(server.pool, company, { name: 'Old bar', active: false });

  const { body } = await postShift({ locationId: location.id });

  assert.equal(body.code, 'location_inactive');
});
