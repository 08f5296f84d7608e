import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_PASSWORD } from '../../../dev/test-logins.js';
import { MAX_FAILURES_PER_ACCOUNT } from '../../src/auth/credential-verifier.js';
import { hashPassword, verifyPassword } from '../../src/auth/passwords.js';
import { startTestServer } from '../support/test-server.js';

const { anonymous, createTeam } = await startTestServer();

function postLogin(email, password = TEST_PASSWORD) {
  return anonymous.post('/auth/login', { email, password });
}

function postFailingLogins(email, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => postLogin(email, 'wrong password')));
}

test('the e-mail address is trimmed and case-insensitive', async () => {
  const { staff } = await createTeam();

  const { body } = await postLogin(`  ${staff.email.toUpperCase()} `);

  assert.equal(body.user.id, staff.userId);
});

test('a wrong password and an unknown account get the same 401', async () => {
  const { staff } = await createTeam();

  const wrongPasswordResponse = await postLogin(staff.email, 'wrong password');
  const unknownAccountResponse = await postLogin('unknown@example.com');

  assert.equal(wrongPasswordResponse.status, 401);
  assert.equal(wrongPasswordResponse.body.code, 'invalid_credentials');
  assert.deepEqual(unknownAccountResponse.body, wrongPasswordResponse.body);
});

test('parallel guesses beyond the account limit are not evaluated', async () => {
  const { staff } = await createTeam();

  const responses = await postFailingLogins(staff.email, MAX_FAILURES_PER_ACCOUNT + 5);

  assert.equal(responses.filter(({ body }) => body.code === 'rate_limited').length, 5);
});

test('a throttled account rejects the correct password', async () => {
  const { staff } = await createTeam();
  await postFailingLogins(staff.email, MAX_FAILURES_PER_ACCOUNT);

  const response = await postLogin(staff.email);

  assert.equal(response.status, 429);
});

test('a throttled account does not affect another user at the same IP address', async () => {
  const { staff, manager } = await createTeam();
  await postFailingLogins(staff.email, MAX_FAILURES_PER_ACCOUNT + 1);

  const response = await postLogin(manager.email);

  assert.equal(response.status, 200);
});

test('successful sign-ins do not count toward the limit', async () => {
  const { staff } = await createTeam();
  for (let attempt = 0; attempt < MAX_FAILURES_PER_ACCOUNT; attempt += 1) {
    await postLogin(staff.email);
  }

  const response = await postLogin(staff.email);

  assert.equal(response.status, 200);
});

test('passwords are hashed with Argon2id, 19 MiB and 2 iterations', async () => {
  assert.match(await hashPassword(TEST_PASSWORD), /^\$argon2id\$v=19\$m=19456,t=2,/);
});

test('a password matches in composed and decomposed Unicode form', async () => {
  const passwordHash = await hashPassword('zażółć gęślą'.normalize('NFC'));

  assert.equal(await verifyPassword('zażółć gęślą'.normalize('NFD'), passwordHash), true);
});
