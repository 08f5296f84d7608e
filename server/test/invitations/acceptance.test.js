import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_PASSWORD } from '../../../dev/test-logins.js';
import { MAX_FAILURES_PER_ACCOUNT } from '../../src/auth/credential-verifier.js';
import { createPasswordReset } from '../../src/password-reset/service.js';
import { extractToken, NEW_PASSWORD, postInvitation } from '../support/accounts.js';
import { startTestServer } from '../support/test-server.js';

const { pool, config, anonymous, createTeam } = await startTestServer();

async function inviteToNewCompany(overrides) {
  const { admin } = await createTeam({ name: 'Wisła Facility' });
  return (await postInvitation(admin, overrides)).body;
}

function postAcceptance({ invitationUrl }, password) {
  return anonymous.post('/auth/accept-invitation', {
    invitationToken: extractToken(invitationUrl),
    password,
  });
}

async function listRoles({ accessToken }) {
  const { body } = await anonymous.get('/me/companies').auth(accessToken, { type: 'bearer' });
  return body.items.map(({ name, role }) => `${name}: ${role}`);
}

test('a new user becomes a member with the invited role', async () => {
  const invitation = await inviteToNewCompany({ role: 'manager' });

  const { body } = await postAcceptance(invitation, NEW_PASSWORD);

  assert.deepEqual(await listRoles(body), ['Wisła Facility: manager']);
});

test('a new user can sign in with the chosen password', async () => {
  const invitation = await inviteToNewCompany();
  await postAcceptance(invitation, NEW_PASSWORD);

  const response = await anonymous.post('/auth/login', { email: invitation.email, password: NEW_PASSWORD });

  assert.equal(response.body.user.displayName, invitation.displayName);
});

test('a short password is rejected without using up the invitation', async () => {
  const invitation = await inviteToNewCompany();

  const response = await postAcceptance(invitation, 'too short');

  assert.equal(response.body.details[0].field, 'password');
  assert.equal((await postAcceptance(invitation, NEW_PASSWORD)).status, 200);
});

test('only one of two concurrent acceptances succeeds', async () => {
  const invitation = await inviteToNewCompany();

  const responses = await Promise.all([
    postAcceptance(invitation, NEW_PASSWORD),
    postAcceptance(invitation, NEW_PASSWORD),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 404]);
});

test('an existing user is not a member before accepting', async () => {
  const { staff } = await createTeam();

  await inviteToNewCompany({ email: staff.email });

  assert.deepEqual(await listRoles(staff), ['Hotel Seeblick: staff']);
});

test('an existing user joins with the current password and keeps the display name', async () => {
  const { staff } = await createTeam();
  const invitation = await inviteToNewCompany({ email: staff.email, role: 'admin' });

  const { body } = await postAcceptance(invitation, TEST_PASSWORD);

  assert.equal(body.user.displayName, staff.displayName);
  assert.deepEqual(await listRoles(body), ['Hotel Seeblick: staff', 'Wisła Facility: admin']);
});

test('an invitation cannot set the password of an existing account', async () => {
  const { staff } = await createTeam();
  const invitation = await inviteToNewCompany({ email: staff.email });

  const response = await postAcceptance(invitation, NEW_PASSWORD);

  assert.equal(response.body.code, 'invalid_credentials');
});

test('wrong passwords count toward the sign-in throttle', async () => {
  const { staff } = await createTeam();
  const invitation = await inviteToNewCompany({ email: staff.email });
  await Promise.all(
    Array.from({ length: MAX_FAILURES_PER_ACCOUNT }, () => postAcceptance(invitation, 'wrong')),
  );

  const response = await anonymous.post('/auth/login', { email: staff.email, password: TEST_PASSWORD });

  assert.equal(response.status, 429);
});

test('an account whose invitation URL an admin saw cannot join a second company', async () => {
  const firstInvitation = await inviteToNewCompany();
  await postAcceptance(firstInvitation, NEW_PASSWORD);
  const secondInvitation = await inviteToNewCompany({ email: firstInvitation.email });

  const response = await postAcceptance(secondInvitation, NEW_PASSWORD);

  assert.equal(response.body.code, 'password_reset_required');
});

test('a password reset lets an account whose invitation URL an admin saw join a second company', async () => {
  const firstInvitation = await inviteToNewCompany();
  const { email } = firstInvitation;
  await postAcceptance(firstInvitation, 'known to the admin');
  const { url } = await createPasswordReset(pool, { email, lifetimeMinutes: 5, publicUrl: config.publicUrl });
  await anonymous.post('/auth/reset-password', { resetToken: extractToken(url), password: NEW_PASSWORD });

  const response = await postAcceptance(await inviteToNewCompany({ email }), NEW_PASSWORD);

  assert.equal(response.status, 200);
});
