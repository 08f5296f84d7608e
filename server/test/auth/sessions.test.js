import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDecoder, createSigner } from 'fast-jwt';
import { startTestServer } from '../support/test-server.js';

const decodeJwt = createDecoder();
const { pool, config, anonymous, createTeam } = await startTestServer();

function postRefresh(refreshToken) {
  return anonymous.post('/auth/refresh', { refreshToken });
}

test('a refresh returns a new refresh token and a working access token', async () => {
  const { staff } = await createTeam();

  const { body } = await postRefresh(staff.refreshToken);

  const profileResponse = await anonymous.get('/me').auth(body.accessToken, { type: 'bearer' });
  assert.notEqual(body.refreshToken, staff.refreshToken);
  assert.equal(profileResponse.body.id, staff.userId);
});

test('a refresh token stays valid when the response with its successor was lost', async () => {
  const { staff } = await createTeam();
  await postRefresh(staff.refreshToken);

  const response = await postRefresh(staff.refreshToken);

  assert.equal(response.status, 200);
});

test('the successor from a delayed response stays valid after a second successor was issued', async () => {
  const { staff } = await createTeam();
  const delayedResponse = await postRefresh(staff.refreshToken);
  await postRefresh(staff.refreshToken);

  const response = await postRefresh(delayedResponse.body.refreshToken);

  assert.equal(response.status, 200);
});

test('using a token after its successor was used revokes the session', async () => {
  const { staff } = await createTeam();
  const successor = await postRefresh(staff.refreshToken);
  const newest = await postRefresh(successor.body.refreshToken);

  await postRefresh(staff.refreshToken).expect(401);

  assert.equal((await postRefresh(newest.body.refreshToken)).status, 401);
});

test('an expired session cannot be refreshed', async () => {
  const { staff } = await createTeam();
  await pool.query("UPDATE sessions SET expires_at = now() - interval '1 second' WHERE user_id = $1", [
    staff.userId,
  ]);

  const response = await postRefresh(staff.refreshToken);

  assert.equal(response.status, 401);
});

test('an access token lasts 15 minutes', async () => {
  const { staff } = await createTeam();

  const { iat, exp } = decodeJwt(staff.accessToken);

  assert.equal(exp - iat, 15 * 60);
});

test('an expired access token gets 401', async () => {
  const { staff } = await createTeam();
  const claims = decodeJwt(staff.accessToken);
  const expiredToken = createSigner({ key: config.jwtSecret })({ ...claims, exp: claims.iat - 1 });

  const response = await staff.get('/me').auth(expiredToken, { type: 'bearer' });

  assert.equal(response.status, 401);
});

test('sign-out invalidates the access token immediately', async () => {
  const { staff } = await createTeam();

  await anonymous.post('/auth/logout', { refreshToken: staff.refreshToken }).expect(204);

  assert.equal((await staff.get('/clock')).status, 401);
});
