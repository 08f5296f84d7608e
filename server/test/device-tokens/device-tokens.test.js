import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { registerDevice } from '../support/push-delivery.js';
import { startTestServer } from '../support/test-server.js';

const { pool, anonymous, createTeam, signInMember } = await startTestServer();

async function listTokens({ userId }) {
  const { rows } = await pool.query(
    'SELECT token FROM device_tokens JOIN sessions ON sessions.id = session_id WHERE user_id = $1',
    [userId],
  );
  return rows.map((row) => row.token).sort();
}

test('registering returns the device token', async () => {
  const { staff } = await createTeam();
  const registration = { token: 'fcm:APA91b-token_1', platform: 'android', locale: 'pl' };

  const { status, body } = await staff.post('/device-tokens', registration);

  assert.equal(status, 201);
  assert.deepEqual(body, { ...registration, id: body.id, userId: staff.userId });
});

test('concurrent registrations of one token store it once', async () => {
  const { staff } = await createTeam();
  const token = randomUUID();

  await Promise.all(Array.from({ length: 5 }, () => registerDevice(staff, { token })));

  assert.deepEqual(await listTokens(staff), [token]);
});

test('a token moves to the user who registers it last', async () => {
  const { staff, manager } = await createTeam();
  const token = await registerDevice(staff);

  await registerDevice(manager, { token });

  assert.deepEqual(await listTokens(staff), []);
  assert.deepEqual(await listTokens(manager), [token]);
});

test('a rotated token replaces only the token of its own session', async () => {
  const { staff } = await createTeam();
  const otherDeviceToken = await registerDevice(await signInMember(staff));
  await registerDevice(staff);

  const rotatedToken = await registerDevice(staff);

  assert.deepEqual(await listTokens(staff), [otherDeviceToken, rotatedToken].sort());
});

test('a token of the maximum length is stored', async () => {
  const { staff } = await createTeam();

  const token = await registerDevice(staff, { token: randomBytes(1024).toString('hex') });

  assert.deepEqual(await listTokens(staff), [token]);
});

test('signing out deletes the token', async () => {
  const { staff } = await createTeam();
  await registerDevice(staff);

  await anonymous.post('/auth/logout', { refreshToken: staff.refreshToken });

  assert.deepEqual(await listTokens(staff), []);
});

test('a user can delete their token', async () => {
  const { staff } = await createTeam();
  const token = await registerDevice(staff);

  const { status } = await staff.delete('/device-tokens', { token });

  assert.equal(status, 204);
  assert.deepEqual(await listTokens(staff), []);
});

test("deleting another user's token has no effect", async () => {
  const { staff, admin } = await createTeam();
  const token = await registerDevice(staff);

  await admin.delete('/device-tokens', { token });

  assert.deepEqual(await listTokens(staff), [token]);
});

for (const method of ['post', 'delete']) {
  test(`${method.toUpperCase()} /device-tokens requires a session`, async () => {
    const { status } = await anonymous[method]('/device-tokens', { token: 'token', platform: 'ios' });

    assert.equal(status, 401);
  });
}

const INVALID_FIELDS = [
  ['an empty token', 'token', ' '],
  ['a token with NUL', 'token', 'a\0b'],
  ['an oversized token', 'token', 'a'.repeat(2049)],
  ['an unknown platform', 'platform', 'web'],
  ['an unsupported locale', 'locale', 'fr'],
];

for (const [description, field, value] of INVALID_FIELDS) {
  test(`${description} is rejected with the name of the field`, async () => {
    const { staff } = await createTeam();

    const { status, body } = await staff.post('/device-tokens', {
      token: 'a',
      platform: 'ios',
      [field]: value,
    });

    assert.equal(status, 400);
    assert.equal(body.details[0].field, field);
  });
}
