import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMailerFake } from '../../../dev/fakes/mailer-fake.js';
import { TEST_PASSWORD } from '../../../dev/test-logins.js';
import { createAccessTokens } from '../../src/auth/access-tokens.js';
import { MAX_FAILURES_PER_ACCOUNT } from '../../src/auth/credential-verifier.js';
import { findCredentials } from '../../src/auth/queries.js';
import { createSessionService } from '../../src/auth/service.js';
import { MAX_REQUESTS_PER_EMAIL } from '../../src/password-reset/routes.js';
import { extractToken, NEW_PASSWORD } from '../support/accounts.js';
import { startTestServer } from '../support/test-server.js';

const mailer = createMailerFake();
const { pool, config, anonymous, createTeam } = await startTestServer({ mailer });

function postResetRequest(email) {
  return anonymous.post('/auth/request-password-reset', { email });
}

async function requestResetToken({ email }) {
  await postResetRequest(email);
  return extractToken(mailer.sentMessages.findLast(({ to }) => to === email).text);
}

function postReset(resetToken) {
  return anonymous.post('/auth/reset-password', { resetToken, password: NEW_PASSWORD });
}

function postLogin({ email }, password) {
  return anonymous.post('/auth/login', { email, password });
}

test('a reset replaces the password', async () => {
  const { staff } = await createTeam();

  await postReset(await requestResetToken(staff));

  assert.equal((await postLogin(staff, TEST_PASSWORD)).status, 401);
  assert.equal((await postLogin(staff, NEW_PASSWORD)).status, 200);
});

test('a reset revokes all sessions', async () => {
  const { staff } = await createTeam();

  await postReset(await requestResetToken(staff));

  assert.equal((await staff.get('/me')).status, 401);
  assert.equal((await anonymous.post('/auth/refresh', { refreshToken: staff.refreshToken })).status, 401);
});

test('credentials verified before a reset start no session after it', async () => {
  const { staff } = await createTeam();
  const { startSession } = createSessionService({ pool, accessTokens: createAccessTokens(config.jwtSecret) });
  const credentials = await findCredentials(pool, staff.email);

  await postReset(await requestResetToken(staff));

  await assert.rejects(startSession(credentials), { code: 'invalid_credentials' });
});

test('a reset clears the sign-in throttle', async () => {
  const { staff } = await createTeam();
  await Promise.all(Array.from({ length: MAX_FAILURES_PER_ACCOUNT }, () => postLogin(staff, 'wrong')));

  await postReset(await requestResetToken(staff));

  assert.equal((await postLogin(staff, NEW_PASSWORD)).status, 200);
});

test('a token works once', async () => {
  const resetToken = await requestResetToken((await createTeam()).staff);

  const responses = await Promise.all([postReset(resetToken), postReset(resetToken)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 404]);
});

test('an expired token is rejected', async () => {
  const resetToken = await requestResetToken((await createTeam()).staff);
  await pool.query("UPDATE password_resets SET expires_at = now() - interval '1 second'");

  const response = await postReset(resetToken);

  assert.equal(response.status, 404);
});

test('an unknown address gets a 204 and no e-mail', async () => {
  const response = await postResetRequest('unknown@example.com');

  assert.equal(response.status, 204);
  assert.ok(mailer.sentMessages.every(({ to }) => to !== 'unknown@example.com'));
});

test('a failing SMTP server does not reveal that the account exists', async (context) => {
  const { staff } = await createTeam();
  context.mock.method(mailer, 'sendMail', () => Promise.reject(new Error('Connection refused')));

  const response = await postResetRequest(staff.email);

  assert.equal(response.status, 204);
});

test('requests for one address are throttled', async () => {
  const { staff } = await createTeam();
  await Promise.all(Array.from({ length: MAX_REQUESTS_PER_EMAIL }, () => postResetRequest(staff.email)));

  const response = await postResetRequest(staff.email);

  assert.equal(response.status, 429);
});
