import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildInvitee, extractToken, postInvitation } from '../support/accounts.js';
import { countCompanyRows } from '../support/row-counts.js';
import { startTestServer } from '../support/test-server.js';

const { pool, anonymous, createTeam } = await startTestServer();

function lookUpInvitation({ invitationUrl }) {
  return anonymous.post('/auth/look-up-invitation', { invitationToken: extractToken(invitationUrl) });
}

function postBulkInvitations(admin, invitations) {
  return admin.post('/invitations/bulk', { clientId: randomUUID(), invitations });
}

test('without a mailer the admin receives the invitation URL', async () => {
  const { admin } = await createTeam();

  const response = await postInvitation(admin);

  assert.equal(response.status, 201);
  assert.match(
    response.body.invitationUrl,
    /^https:\/\/dutytap\.example\.com\/web\/accept-invitation\?token=/,
  );
});

test('the token is not stored in clear text', async () => {
  const { admin } = await createTeam();

  const { body } = await postInvitation(admin);

  const { rows } = await pool.query(
    'SELECT invitations::text FROM invitations UNION ALL SELECT idempotent_writes::text FROM idempotent_writes',
  );
  assert.ok(JSON.stringify(rows).includes(body.id));
  assert.ok(!JSON.stringify(rows).includes(extractToken(body.invitationUrl)));
});

test('a repeated request returns the same invitation with a working URL', async () => {
  const { admin } = await createTeam();
  const request = { clientId: randomUUID(), ...buildInvitee() };
  const firstResponse = await postInvitation(admin, request);

  const { body } = await postInvitation(admin, request);

  assert.equal(body.id, firstResponse.body.id);
  assert.equal((await lookUpInvitation(body)).status, 200);
});

test('inviting an address again replaces its invitation', async () => {
  const { admin } = await createTeam();
  const firstResponse = await postInvitation(admin, { email: 'nina@example.com' });

  const { body } = await postInvitation(admin, { email: ' Nina@Example.com ', role: 'manager' });

  assert.equal((await lookUpInvitation(firstResponse.body)).status, 404);
  assert.equal((await lookUpInvitation(body)).body.role, 'manager');
});

test('a bulk request returns one URL per invitee', async () => {
  const { admin } = await createTeam();
  const invitees = Array.from({ length: 7 }, () => buildInvitee());

  const { body } = await postBulkInvitations(admin, invitees);

  const lookups = await Promise.all(body.items.map(lookUpInvitation));
  assert.deepEqual(
    lookups.map((lookup) => lookup.body.email).sort(),
    invitees.map(({ email }) => email).sort(),
  );
});

test('a bulk request that contains a member names the address and saves nothing', async () => {
  const { company, admin, staff } = await createTeam();

  const { body } = await postBulkInvitations(admin, [buildInvitee(), buildInvitee({ email: staff.email })]);

  assert.equal(body.code, 'already_member');
  assert.deepEqual(body.details.emails, [staff.email]);
  assert.equal(await countCompanyRows(pool, 'invitations', company.id), 0);
});

test('a bulk request with a duplicate address is rejected', async () => {
  const { admin } = await createTeam();
  const invitees = [buildInvitee({ email: 'nina@example.com' }), buildInvitee({ email: 'NINA@example.com' })];

  const response = await postBulkInvitations(admin, invitees);

  assert.equal(response.body.code, 'validation_failed');
});

test('the list is paginated by e-mail address', async () => {
  const { admin } = await createTeam();
  await postInvitation(admin, { email: 'zofia@example.com' });
  await postInvitation(admin, { email: 'adam@example.com' });
  const firstPage = await admin.get('/invitations', { limit: 1 });

  const secondPage = await admin.get('/invitations', { limit: 1, cursor: firstPage.body.nextCursor });

  assert.equal(firstPage.body.items[0].email, 'adam@example.com');
  assert.equal(secondPage.body.items[0].email, 'zofia@example.com');
  assert.equal(secondPage.body.nextCursor, null);
});

test('an expired invitation is listed as expired and its URL is rejected', async () => {
  const { admin } = await createTeam();
  const { body } = await postInvitation(admin);

  await pool.query("UPDATE invitations SET expires_at = now() - interval '1 second' WHERE id = $1", [
    body.id,
  ]);

  assert.equal((await admin.get('/invitations')).body.items[0].status, 'expired');
  assert.equal((await lookUpInvitation(body)).status, 404);
});

test('reissuing an expired invitation makes only the new URL valid', async () => {
  const { admin } = await createTeam();
  const { body } = await postInvitation(admin);
  await pool.query("UPDATE invitations SET expires_at = now() - interval '1 second' WHERE id = $1", [
    body.id,
  ]);

  const response = await admin.post(`/invitations/${body.id}/reissue`);

  assert.equal((await lookUpInvitation(body)).status, 404);
  assert.equal((await lookUpInvitation(response.body)).status, 200);
});

test('revoking an invitation invalidates its URL', async () => {
  const { admin } = await createTeam();
  const { body } = await postInvitation(admin);

  await admin.delete(`/invitations/${body.id}`);

  assert.equal((await lookUpInvitation(body)).status, 404);
});
