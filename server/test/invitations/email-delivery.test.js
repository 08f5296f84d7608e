import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createMailerFake } from '../../../dev/fakes/mailer-fake.js';
import { buildInvitee, extractToken, NEW_PASSWORD, postInvitation } from '../support/accounts.js';
import { startTestServer } from '../support/test-server.js';

const mailer = createMailerFake();
const { anonymous, createTeam, createMember } = await startTestServer({ mailer });

function listMessages(email) {
  return mailer.sentMessages.filter(({ to }) => to === email);
}

function acceptLatestInvitation(email) {
  const invitationToken = extractToken(listMessages(email).at(-1).text);
  return anonymous.post('/auth/accept-invitation', { invitationToken, password: NEW_PASSWORD });
}

test('with a mailer only the invitee receives the URL', async () => {
  const { admin } = await createTeam();

  const { body } = await postInvitation(admin);

  assert.equal(body.invitationUrl, undefined);
  assert.equal((await acceptLatestInvitation(body.email)).status, 200);
});

test('the e-mail uses the requested language', async () => {
  const { admin } = await createTeam({ name: 'Bed & Breakfast' });

  const { body } = await postInvitation(admin, { language: 'de' });

  assert.equal(listMessages(body.email)[0].subject, 'Einladung von Bed & Breakfast zu Dutytap');
});

test("an existing user's language overrides the requested language", async () => {
  const { email } = await createMember((await createTeam()).company, { locale: 'pl' });
  const { admin } = await createTeam();

  await postInvitation(admin, { email, language: 'de' });

  assert.match(listMessages(email)[0].subject, /^Zaproszenie/);
});

test('concurrent repeats send one e-mail', async () => {
  const { admin } = await createTeam();
  const request = { clientId: randomUUID(), ...buildInvitee() };

  await Promise.all([postInvitation(admin, request), postInvitation(admin, request)]);

  assert.equal(listMessages(request.email).length, 1);
});

test('an account created from an e-mailed URL can join a second company', async () => {
  const { body } = await postInvitation((await createTeam()).admin);
  await acceptLatestInvitation(body.email);
  await postInvitation((await createTeam()).admin, { email: body.email });

  const response = await acceptLatestInvitation(body.email);

  assert.equal(response.status, 200);
});

test('a failed e-mail is reported, and reissuing sends it again', async (context) => {
  const { admin } = await createTeam();
  context.mock.method(mailer, 'sendMail', () => Promise.reject(new Error('Mailbox unavailable')), {
    times: 1,
  });
  const { body } = await postInvitation(admin);

  const response = await admin.post(`/invitations/${body.id}/reissue`);

  assert.deepEqual([body.status, response.body.status], ['email_failed', 'pending']);
  assert.equal(listMessages(body.email).length, 1);
});

test('after an SMTP timeout the rest of a bulk request fails without further attempts', async (context) => {
  const { admin } = await createTeam();
  const timeoutError = Object.assign(new Error('Connection timeout'), { code: 'ETIMEDOUT' });
  const sendMail = context.mock.method(mailer, 'sendMail', () => Promise.reject(timeoutError));
  const invitations = Array.from({ length: 10 }, () => buildInvitee());

  const { body } = await admin.post('/invitations/bulk', { clientId: randomUUID(), invitations });

  assert.equal(body.items.filter(({ status }) => status === 'email_failed').length, invitations.length);
  assert.ok(sendMail.mock.callCount() < invitations.length);
});
