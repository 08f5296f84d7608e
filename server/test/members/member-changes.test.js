import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertMember, insertMembership } from '../../../dev/fixtures/accounts.js';
import { startTestServer } from '../support/test-server.js';

const CONCURRENCY_ROUND_COUNT = 10;

const { pool, createTeam, createMember } = await startTestServer();

test("a new role applies to the member's next request", async () => {
  const { staff, admin } = await createTeam();

  const { body } = await admin.patch(`/members/${staff.userId}`, { role: 'manager' });

  assert.deepEqual([body.role, body.active], ['manager', true]);
  assert.equal((await staff.get('/members')).status, 200);
});

test('a deactivated member gets no_access', async () => {
  const { staff, admin } = await createTeam();

  await admin.patch(`/members/${staff.userId}`, { active: false });

  assert.equal((await staff.get('/clock')).body.code, 'no_access');
});

test('a reactivated member has the previous role', async () => {
  const { manager, admin } = await createTeam();
  await admin.patch(`/members/${manager.userId}`, { active: false });

  const { body } = await admin.patch(`/members/${manager.userId}`, { active: true });

  assert.deepEqual([body.role, body.active], ['manager', true]);
});

test("a change leaves the user's other memberships unchanged", async () => {
  const { staff, admin } = await createTeam();
  const otherTeam = await createTeam();
  await insertMembership(pool, otherTeam.company, staff);

  await admin.patch(`/members/${staff.userId}`, { role: 'manager', active: false });

  assert.deepEqual((await staff.get('/me/companies')).body.items, [{ ...otherTeam.company, role: 'staff' }]);
});

test('an unknown role is rejected', async () => {
  const { staff, admin } = await createTeam();

  const { status, body } = await admin.patch(`/members/${staff.userId}`, { role: 'owner' });

  assert.deepEqual([status, body.details[0].field], [400, 'role']);
});

test('the last active admin cannot be demoted', async () => {
  const { admin } = await createTeam();

  const { status, body } = await admin.patch(`/members/${admin.userId}`, { role: 'manager' });

  assert.deepEqual([status, body.code], [409, 'last_admin']);
  assert.equal((await admin.get('/me/companies')).body.items[0].role, 'admin');
});

test('the last active admin cannot be deactivated, even if a deactivated admin exists', async () => {
  const { company, admin } = await createTeam();
  await insertMember(pool, company, { role: 'admin', active: false });

  const { status, body } = await admin.patch(`/members/${admin.userId}`, { active: false });

  assert.deepEqual([status, body.code], [409, 'last_admin']);
});

test('of two concurrent requests that remove the last two admins, exactly one succeeds', async () => {
  for (let round = 0; round < CONCURRENCY_ROUND_COUNT; round += 1) {
    const { company, admin } = await createTeam();
    const secondAdmin = await createMember(company, { role: 'admin' });

    const responses = await Promise.all([
      admin.patch(`/members/${admin.userId}`, { role: 'staff' }),
      secondAdmin.patch(`/members/${secondAdmin.userId}`, { active: false }),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  }
});
