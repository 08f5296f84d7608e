import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDecoder } from 'fast-jwt';
import { insertCompany, insertMembership, updateMembership } from '../../../dev/fixtures/accounts.js';
import { createAccessTokens } from '../../src/auth/access-tokens.js';
import { startTestServer } from '../support/test-server.js';

const decodeJwt = createDecoder();
const { pool, createTeam } = await startTestServer();

test('an access token signed with another secret gets 401', async () => {
  const { staff } = await createTeam();
  const session = { sessionId: decodeJwt(staff.accessToken).sid, userId: staff.userId };
  const accessToken = createAccessTokens('another-secret').signToken(session);

  const response = await staff.get('/clock').auth(accessToken, { type: 'bearer' });

  assert.equal(response.status, 401);
});

test('a malformed X-Company-Id gets a 400 that names the header', async () => {
  const { staff } = await createTeam();

  const { status, body } = await staff.get('/clock').set('X-Company-Id', 'hotel');

  assert.equal(status, 400);
  assert.equal(body.details[0].field, 'X-Company-Id');
});

test('a deactivation applies to an access token that was issued earlier', async () => {
  const { staff } = await createTeam();
  await updateMembership(pool, staff, { active: false });

  const { status, body } = await staff.get('/clock');

  assert.equal(status, 403);
  assert.equal(body.code, 'no_access');
});

test('GET /me/companies lists only active memberships, each with its role', async () => {
  const { company, manager } = await createTeam();
  await insertMembership(pool, await insertCompany(pool), manager, { active: false });

  const { body } = await manager.get('/me/companies');

  assert.deepEqual(body.items, [{ ...company, role: 'manager' }]);
});
