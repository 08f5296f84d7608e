import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DEFECT_STATUSES } from '@dutytap/domain/defects';
import { insertMember } from '../../../dev/fixtures/accounts.js';
import { insertDefect } from '../../../dev/fixtures/defects.js';
import { startTestServer } from '../support/test-server.js';

const { pool, createTeam, createMember } = await startTestServer();
const { company, staff: reporter, manager, admin } = await createTeam();
const assignee = await createMember(company, { displayName: 'Piotr Zieliński' });
const otherStaff = await createMember(company);

const ACTORS = { reporter, assignee, otherStaff, manager, admin };
const ALLOWED_ACTORS_BY_TRANSITION = {
  'open to assigned': ['manager', 'admin'],
  'open to closed': ['manager', 'admin'],
  'assigned to assigned': ['manager', 'admin'],
  'assigned to in_progress': ['assignee'],
  'assigned to closed': ['manager', 'admin'],
  'in_progress to assigned': ['manager', 'admin'],
  'in_progress to resolved': ['assignee'],
  'in_progress to closed': ['manager', 'admin'],
  'resolved to in_progress': ['reporter', 'manager', 'admin'],
  'resolved to closed': ['reporter', 'manager', 'admin'],
};

function insertDefectInStatus(status) {
  return insertDefect(pool, reporter, { status, assignee: status === 'open' ? null : assignee });
}

function postTransition(actor, defect, fields) {
  return actor.post(`/defects/${defect.id}/transition`, { clientId: randomUUID(), ...fields });
}

async function getDefect({ id }) {
  return (await manager.get(`/defects/${id}`)).body;
}

async function listPushPayloads(defect) {
  const { rows } = await pool.query(
    "SELECT payload FROM graphile_worker._private_jobs WHERE payload->'event'->>'defectId' = $1",
    [defect.id],
  );
  return rows.map(({ payload }) => ({ recipientId: payload.recipientId, type: payload.event.type }));
}

function getExpectedHttpStatus(fromStatus, toStatus, actorName) {
  const allowedActors = ALLOWED_ACTORS_BY_TRANSITION[`${fromStatus} to ${toStatus}`];
  if (actorName === 'otherStaff' && fromStatus !== 'open') {
    return 404;
  }
  if (!allowedActors) {
    return 409;
  }
  return allowedActors.includes(actorName) ? 200 : 403;
}

for (const fromStatus of DEFECT_STATUSES) {
  for (const toStatus of DEFECT_STATUSES) {
    for (const [actorName, actor] of Object.entries(ACTORS)) {
      const expectedHttpStatus = getExpectedHttpStatus(fromStatus, toStatus, actorName);
      const isAllowed = expectedHttpStatus === 200;

      test(`${fromStatus} to ${toStatus} by ${actorName} gives ${expectedHttpStatus}`, async () => {
        const defect = await insertDefectInStatus(fromStatus);

        const response = await postTransition(actor, defect, { toStatus, assigneeId: otherStaff.userId });

        const { status, events } = await getDefect(defect);
        assert.equal(response.status, expectedHttpStatus);
        assert.equal(status, isAllowed ? toStatus : fromStatus);
        assert.equal(events.length, isAllowed ? 1 : 0);
      });
    }
  }
}

test('two concurrent transitions write one event', async () => {
  const defect = await insertDefectInStatus('resolved');

  const responses = await Promise.all(
    [reporter, manager].map((actor) => postTransition(actor, defect, { toStatus: 'closed' })),
  );

  assert.deepEqual(responses.map(({ status }) => status).toSorted(), [200, 409]);
  assert.equal((await getDefect(defect)).events.length, 1);
});

test('an assignment based on an outdated status does not replace the assignee', async () => {
  const defect = await insertDefectInStatus('assigned');

  const { body } = await postTransition(admin, defect, {
    fromStatus: 'open',
    toStatus: 'assigned',
    assigneeId: otherStaff.userId,
  });

  assert.equal(body.code, 'invalid_transition');
  assert.equal((await getDefect(defect)).assigneeId, assignee.userId);
});

test('an assigned defect cannot be assigned to its assignee again', async () => {
  const defect = await insertDefectInStatus('assigned');

  const { body } = await postTransition(manager, defect, {
    toStatus: 'assigned',
    assigneeId: assignee.userId,
  });

  assert.equal(body.code, 'invalid_transition');
});

test('a repeated assignment has the same response and enqueues one push to the assignee', async () => {
  const defect = await insertDefectInStatus('open');
  const fields = { clientId: randomUUID(), toStatus: 'assigned', assigneeId: assignee.userId };

  const firstResponse = await postTransition(manager, defect, fields);
  const secondResponse = await postTransition(manager, defect, fields);

  assert.deepEqual(secondResponse.body, firstResponse.body);
  assert.deepEqual(await listPushPayloads(defect), [
    { recipientId: assignee.userId, type: 'defectAssigned' },
  ]);
});

test('resolving enqueues a push to the reporter', async () => {
  const defect = await insertDefectInStatus('in_progress');

  await postTransition(assignee, defect, { toStatus: 'resolved' });

  assert.deepEqual(await listPushPayloads(defect), [
    { recipientId: reporter.userId, type: 'defectResolved' },
  ]);
});

test('reopening clears resolvedAt', async () => {
  const defect = await insertDefectInStatus('in_progress');
  const resolveResponse = await postTransition(assignee, defect, { toStatus: 'resolved' });

  const reopenResponse = await postTransition(reporter, defect, { toStatus: 'in_progress' });

  assert.notEqual(resolveResponse.body.resolvedAt, null);
  assert.equal(reopenResponse.body.resolvedAt, null);
});

test('assigneeId has no effect outside an assignment', async () => {
  const defect = await insertDefectInStatus('assigned');

  const { body } = await postTransition(assignee, defect, {
    toStatus: 'in_progress',
    assigneeId: otherStaff.userId,
  });

  assert.equal(body.assigneeId, assignee.userId);
});

test('an assignment requires assigneeId', async () => {
  const { body } = await postTransition(manager, await insertDefectInStatus('open'), {
    toStatus: 'assigned',
  });

  assert.equal(body.details[0].field, 'assigneeId');
});

test('only an active member of the company can be the assignee', async () => {
  const defect = await insertDefectInStatus('open');
  const members = [await insertMember(pool, company, { active: false }), (await createTeam()).staff];

  const responses = await Promise.all(
    members.map(({ userId }) =>
      postTransition(manager, defect, { toStatus: 'assigned', assigneeId: userId }),
    ),
  );

  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404],
  );
});
