import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMilliseconds, getZonedDate, HOUR_MS } from '@dutytap/domain/time';
import { insertShift } from '../../../dev/fixtures/time-tracking.js';
import { createPlanningTeam } from '../support/shift-planning.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function buildFutureTimes(hoursUntilStart) {
  const startsAt = addMilliseconds(new Date(), hoursUntilStart * HOUR_MS);
  return { startsAt, endsAt: addMilliseconds(startsAt, 8 * HOUR_MS) };
}

async function createTeamWithShiftTomorrow() {
  const team = await createPlanningTeam(server);
  const shift = await insertShift(server.pool, team.staff, team.location, buildFutureTimes(24));
  return { ...team, shift, shiftUrl: `/shifts/${shift.id}` };
}

async function listPushPayloads(company) {
  // The public `jobs` view omits the payload.
  const { rows } = await server.pool.query(
    "SELECT payload FROM graphile_worker._private_jobs WHERE payload ->> 'companyId' = $1 ORDER BY id",
    [company.id],
  );
  return rows.map(({ payload }) => payload);
}

async function listRecipientIds(company) {
  return (await listPushPayloads(company)).map(({ recipientId }) => recipientId);
}

test('a new shift within 48 hours enqueues a push with its date', async () => {
  const { company, staff, postShift } = await createPlanningTeam(server);

  const { body } = await postShift(buildFutureTimes(47));

  const event = { type: 'shiftChanged', date: getZonedDate(body.startsAt, company.timezone) };
  assert.deepEqual(await listPushPayloads(company), [
    { companyId: company.id, recipientId: staff.userId, event },
  ]);
});

test('ended shifts and shifts after 48 hours enqueue no push', async () => {
  const { company, postBulk } = await createPlanningTeam(server);

  await postBulk([buildFutureTimes(-9), buildFutureTimes(49)]).expect(201);

  assert.deepEqual(await listRecipientIds(company), []);
});

test('a running shift enqueues a push', async () => {
  const { company, staff, postShift } = await createPlanningTeam(server);

  await postShift(buildFutureTimes(-1));

  assert.deepEqual(await listRecipientIds(company), [staff.userId]);
});

test('a bulk request enqueues one push per member other than the actor', async () => {
  const { company, staff, manager, admin, postBulk } = await createPlanningTeam(server);

  await postBulk([
    buildFutureTimes(1),
    buildFutureTimes(24),
    { userId: admin.userId, ...buildFutureTimes(2) },
    { userId: manager.userId, ...buildFutureTimes(3) },
  ]);

  assert.deepEqual(await listRecipientIds(company), [staff.userId, admin.userId]);
});

test('a rejected request enqueues no push', async () => {
  const { company, postBulk } = await createPlanningTeam(server);

  await postBulk([buildFutureTimes(1), buildFutureTimes(2)]).expect(409);

  assert.deepEqual(await listRecipientIds(company), []);
});

test('reassignment notifies the old and the new member', async () => {
  const { company, staff, manager, admin, shiftUrl } = await createTeamWithShiftTomorrow();

  await manager.patch(shiftUrl, { userId: admin.userId });

  assert.deepEqual(await listRecipientIds(company), [staff.userId, admin.userId]);
});

test('moving a shift out of the next 48 hours notifies its member', async () => {
  const { company, staff, manager, shiftUrl } = await createTeamWithShiftTomorrow();

  await manager.patch(shiftUrl, buildFutureTimes(100));

  assert.deepEqual(await listRecipientIds(company), [staff.userId]);
});

test('an edit that changes nothing enqueues no push', async () => {
  const { company, manager, shift, shiftUrl } = await createTeamWithShiftTomorrow();

  await manager.patch(shiftUrl, shift).expect(200);

  assert.deepEqual(await listRecipientIds(company), []);
});

test('deletion notifies the member', async () => {
  const { company, staff, manager, shiftUrl } = await createTeamWithShiftTomorrow();

  await manager.delete(shiftUrl);

  assert.deepEqual(await listRecipientIds(company), [staff.userId]);
});
