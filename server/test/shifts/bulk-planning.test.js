import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_BULK_SHIFT_COUNT } from '@dutytap/domain/schemas/shifts';
import { updateMembership } from '../../../dev/fixtures/accounts.js';
import { insertLocation, insertShift } from '../../../dev/fixtures/time-tracking.js';
import { createPlanningTeam } from '../support/shift-planning.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const MONDAY = { startsAt: '2026-01-05T07:00:00.000Z', endsAt: '2026-01-05T15:00:00.000Z' };
const TUESDAY = { startsAt: '2026-01-06T07:00:00.000Z', endsAt: '2026-01-06T15:00:00.000Z' };

test('bulk returns the saved shifts in request order', async () => {
  const { postBulk, listShifts } = await createPlanningTeam(server);

  const { body } = await postBulk([TUESDAY, MONDAY]);

  const [mondayShift, tuesdayShift] = await listShifts();
  assert.deepEqual(body.items, [tuesdayShift, mondayShift]);
});

test('bulk names overlaps with saved shifts and inside the request', async () => {
  const { staff, postShift, postBulk } = await createPlanningTeam(server);
  const { body: savedShift } = await postShift(MONDAY);

  const { body } = await postBulk([MONDAY, TUESDAY, TUESDAY]);

  const member = { userId: staff.userId, displayName: 'Anna Neumann' };
  assert.deepEqual(body.details, [
    { ...member, shift: MONDAY, otherShift: { id: savedShift.id, ...MONDAY } },
    { ...member, shift: TUESDAY, otherShift: { id: null, ...TUESDAY } },
  ]);
});

test('bulk saves nothing when one shift overlaps', async () => {
  const { postBulk, listShifts } = await createPlanningTeam(server);

  await postBulk([MONDAY, TUESDAY, TUESDAY]);

  assert.deepEqual(await listShifts(), []);
});

test('a repeated bulk request returns the first outcome', async () => {
  const { postBulk } = await createPlanningTeam(server);
  const clientId = randomUUID();
  const first = await postBulk([MONDAY, TUESDAY], { clientId });

  const second = await postBulk([MONDAY, TUESDAY], { clientId });

  assert.equal(second.status, 201);
  assert.deepEqual(second.body, first.body);
});

test('bulk rejects more than 1,000 shifts', async () => {
  const { postBulk } = await createPlanningTeam(server);

  const { body } = await postBulk(Array(MAX_BULK_SHIFT_COUNT + 1).fill(MONDAY));

  assert.equal(body.details[0].field, 'shifts');
});

test('copy-week keeps wall-clock times across a daylight-saving transition', async () => {
  const { postShift, postCopyWeek, listShifts } = await createPlanningTeam(server);
  const { body: source } = await postShift({
    startsAt: '2026-01-10T22:00:00+01:00',
    endsAt: '2026-01-11T06:00:00+01:00',
    breaks: [{ startsAt: '2026-01-11T04:00:00+01:00', minutes: 30 }],
    note: 'Night audit',
  });

  await postCopyWeek({ targetWeekStart: '2026-03-23' });

  const [copy] = await listShifts({ from: '2026-03-23' });
  assert.deepEqual(copy, {
    ...source,
    id: copy.id,
    startsAt: '2026-03-28T21:00:00.000Z',
    endsAt: '2026-03-29T04:00:00.000Z',
    breaks: [{ startsAt: '2026-03-29T02:00:00.000Z', minutes: 30 }],
  });
});

test('copy-week saves nothing when one copy overlaps', async () => {
  const { postBulk, postCopyWeek, listShifts } = await createPlanningTeam(server);
  await postBulk([MONDAY, TUESDAY, { startsAt: '2026-01-13T10:00:00Z', endsAt: '2026-01-13T12:00:00Z' }]);

  const { body } = await postCopyWeek();

  assert.equal(body.code, 'shift_overlap');
  assert.equal((await listShifts()).length, 3);
});

test('copy-week skips deactivated members and archived locations', async () => {
  const { company, staff, admin, postBulk, postCopyWeek } = await createPlanningTeam(server);
  await postBulk([MONDAY, { userId: admin.userId }]);
  await updateMembership(server.pool, admin, { active: false });
  const archivedLocation = await insertLocation(server.pool, company, { name: 'Old bar', active: false });
  await insertShift(server.pool, staff, archivedLocation, TUESDAY);

  const { body } = await postCopyWeek();

  assert.deepEqual(body, { createdCount: 1, skippedCount: 2 });
});

test('copy-week names a shift that would last 25 hours', async () => {
  const { postShift, postCopyWeek } = await createPlanningTeam(server);
  await postShift({ startsAt: '2026-01-10T07:00:00Z', endsAt: '2026-01-11T07:00:00Z' });

  const { body } = await postCopyWeek({ targetWeekStart: '2026-10-19' });

  assert.equal(body.code, 'invalid_shift_copy');
  assert.equal(body.details[0].displayName, 'Anna Neumann');
  assert.equal(body.details[0].code, 'shift_too_long');
});

test('copying an empty week creates no shift', async () => {
  const { postCopyWeek } = await createPlanningTeam(server);

  const { body } = await postCopyWeek();

  assert.deepEqual(body, { createdCount: 0, skippedCount: 0 });
});

test('a repeated copy-week request returns the first outcome', async () => {
  const { postShift, postCopyWeek } = await createPlanningTeam(server);
  const clientId = randomUUID();
  await postShift();
  await postCopyWeek({ clientId });

  const { body } = await postCopyWeek({ clientId });

  assert.deepEqual(body, { createdCount: 1, skippedCount: 0 });
});
