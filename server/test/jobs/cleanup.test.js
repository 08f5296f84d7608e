import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashSecretToken } from '../../src/auth/secret-tokens.js';
import { deleteExpiredData } from '../../src/jobs/cleanup.js';
import { startTestServer } from '../support/test-server.js';

const { pool, config, anonymous, createTeam } = await startTestServer();

function runCleanup() {
  return deleteExpiredData({ pool, photoDirectory: config.photoDirectory });
}

async function rotateRefreshToken(refreshToken) {
  const { body } = await anonymous.post('/auth/refresh', { refreshToken }).expect(200);
  return body.refreshToken;
}

/** Returns three consecutive refresh tokens of a new session, all created `ageDays` ago. */
async function createRefreshTokens(ageDays) {
  const { staff } = await createTeam();
  const supersededToken = staff.refreshToken;
  const currentToken = await rotateRefreshToken(supersededToken);
  const successorToken = await rotateRefreshToken(currentToken);
  await pool.query(
    'UPDATE refresh_tokens SET created_at = now() - make_interval(days => $1) WHERE token_hash = ANY ($2)',
    [ageDays, [supersededToken, currentToken, successorToken].map(hashSecretToken)],
  );
  return { supersededToken, currentToken, successorToken };
}

async function isTokenStored(refreshToken) {
  const { rowCount } = await pool.query('SELECT FROM refresh_tokens WHERE token_hash = $1', [
    hashSecretToken(refreshToken),
  ]);
  return rowCount === 1;
}

test('only expired sessions are deleted', async () => {
  const { staff, manager } = await createTeam();
  await pool.query("UPDATE sessions SET expires_at = '2020-01-01' WHERE user_id = $1", [staff.userId]);

  await runCleanup();

  const { rows } = await pool.query('SELECT user_id AS "userId" FROM sessions WHERE user_id = ANY ($1)', [
    [staff.userId, manager.userId],
  ]);
  assert.deepEqual(rows, [{ userId: manager.userId }]);
});

test('a superseded refresh token is deleted after 90 days', async () => {
  const { supersededToken } = await createRefreshTokens(91);

  await runCleanup();

  assert.equal(await isTokenStored(supersededToken), false);
});

test('a superseded refresh token is kept for 90 days', async () => {
  const { supersededToken } = await createRefreshTokens(89);

  await runCleanup();

  assert.equal(await isTokenStored(supersededToken), true);
});

test('valid refresh tokens are kept at any age', async () => {
  const { currentToken, successorToken } = await createRefreshTokens(91);

  await runCleanup();

  assert.equal(await isTokenStored(currentToken), true);
  assert.equal(await isTokenStored(successorToken), true);
});

test('only jobs without remaining attempts are deleted', async () => {
  const insertJob = (taskName, attemptCount) =>
    pool.query(
      'SELECT graphile_worker.reschedule_jobs(ARRAY[id], attempts => $2) FROM graphile_worker.add_job($1)',
      [taskName, attemptCount],
    );
  await insertJob('exhausted', 25);
  await insertJob('retrying', 24);

  await runCleanup();

  const { rows } = await pool.query('SELECT task_identifier AS "taskName" FROM graphile_worker.jobs');
  assert.deepEqual(rows, [{ taskName: 'retrying' }]);
});
