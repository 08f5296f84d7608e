import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/test-logins.js';
import { extractUrl, NEW_PASSWORD, runScript } from '../../server/test/support/accounts.js';
import { listAxeViolations, test } from './support/fixtures.js';

/** Returns the admin's invitation URL. */
async function createCompany(server, name, adminEmail) {
  const options = { name, timezone: 'Europe/Vienna', 'admin-email': adminEmail, 'admin-name': 'Eva Huber' };
  const { stdout } = await runScript('create-company', options, server.environment);
  return extractUrl(stdout);
}

async function inviteMember(web, displayName, email) {
  await web.getButton('Invite member').click();
  await web.getField('Name').fill(displayName);
  await web.getField('E-mail').fill(email);
  await web.getButton('Invite').click();
}

async function readInvitationUrl(web, displayName) {
  const invitationUrl = await web.getField(displayName).inputValue();
  await web.getButton('Done').click();
  return invitationUrl;
}

async function acceptInvitation(web, invitationUrl) {
  await web.page.goto(invitationUrl);
  await web.getField('New password').fill(NEW_PASSWORD);
  await web.getButton('Accept invitation').click();
}

test('the first admin is signed in after accepting the URL from create-company', async ({ web, server }) => {
  const invitationUrl = await createCompany(server, 'Hotel Alpenhof', 'eva@example.com');

  await acceptInvitation(web, invitationUrl);

  await expect(web.page.getByRole('navigation')).toContainText('Hotel Alpenhof');
});

test("staff can accept in the admin's browser without signing the admin out", async ({ web, team }) => {
  await web.openPageAs(team.admin, '/members');
  await inviteMember(web, 'Nina Vogel', 'nina@example.com');

  await acceptInvitation(web, await readInvitationUrl(web, 'Nina Vogel'));

  await expect(web.getHeading('You have joined Hotel Seeblick')).toBeVisible();
  await web.openPage('/members');
  await expect(web.getRow('Nina Vogel')).toContainText('Active');
});

test('an existing user accepts with the current password and sees the new company', async ({
  web,
  team,
  server,
}) => {
  await web.page.goto(await createCompany(server, 'Wisła Facility', team.manager.email));

  await web.getField('Password').fill(TEST_PASSWORD);
  await web.getButton('Accept invitation').click();

  await expect(web.getButton('Wisła Facility: switch company')).toBeVisible();
});

test('reissuing shows a new URL, which opens an accessible page', async ({ web, team }) => {
  await web.openPageAs(team.admin, '/members');
  await inviteMember(web, 'Tom Berg', 'tom@example.com');
  await web.getButton('Done').click();

  await web.selectRowAction('Tom Berg', 'Reissue');
  await web.getButton('Reissue').click();

  await web.page.goto(await readInvitationUrl(web, 'Tom Berg'));
  await expect(web.getHeading('Join Hotel Seeblick')).toBeVisible();
  expect(await listAxeViolations(web.page)).toEqual([]);
});

test('the URL of a revoked invitation says that it no longer works', async ({ web, team }) => {
  await web.openPageAs(team.admin, '/members');
  await inviteMember(web, 'Tom Berg', 'tom@example.com');
  const invitationUrl = await readInvitationUrl(web, 'Tom Berg');

  await web.selectRowAction('Tom Berg', 'Revoke');
  await web.getButton('Revoke').click();

  await expect(web.page.getByText('No open invitations')).toBeVisible();
  await web.page.goto(invitationUrl);
  await expect(web.getHeading('This link no longer works')).toBeVisible();
});

test('a pasted list with an invalid row names the cause and is not submitted', async ({ web, team }) => {
  await web.openPageAs(team.admin, '/members');
  await web.getButton('Paste a list').click();
  await web.getField('List').fill('Tom Berg;tom@example.com\nOla Lis;ola@example.com;Chef');

  await web.getButton('Invite 1 person').click();

  await expect(web.getRow('Ola Lis')).toContainText('“Chef” is not Staff, Manager or Admin');
  await expect(web.getField('List')).toHaveAccessibleDescription(/^Correct or remove the rows/);
});

test('a pasted list e-mails everyone who is not yet a member', async ({ webWithSmtp: web, team }) => {
  await web.openPageAs(team.admin, '/members');
  await web.getButton('Paste a list').click();
  await web
    .getField('List')
    .fill(`Tom Berg\ttom@example.com\nOla Lis\tola@example.com\nAnna\t${team.staff.email}`);

  await web.getButton('Invite 2 people').click();

  await expect(web.page.getByRole('alert')).toHaveText('2 invitations sent');
  expect(web.receivedMessages.map(({ to }) => to[0].address).sort()).toEqual([
    'ola@example.com',
    'tom@example.com',
  ]);
});

test('a pasted list can replace open invitations', async ({ web, team }) => {
  await web.openPageAs(team.admin, '/members');
  await inviteMember(web, 'Tom Berg', 'tom@example.com');
  const previousUrl = await readInvitationUrl(web, 'Tom Berg');
  await web.getButton('Paste a list').click();
  await web.getField('List').fill('Tom Berg,tom@example.com');

  await web.page.getByRole('checkbox').check();
  await web.getButton('Invite 1 person').click();

  expect(await readInvitationUrl(web, 'Tom Berg')).not.toBe(previousUrl);
});

test('a forgotten password is reset through the e-mailed URL', async ({ webWithSmtp: web, team }) => {
  await web.openPage('/forgot-password');
  await web.getField('E-mail').fill(team.admin.email);
  await web.getButton('Send link').click();
  await expect.poll(() => web.receivedMessages).toHaveLength(1);

  await web.page.goto(extractUrl(web.receivedMessages[0].text));
  await web.getField('New password').fill(NEW_PASSWORD);
  await web.getButton('Save password').click();

  await web.page.getByRole('link', { name: 'Manager sign-in' }).click();
  await web.submitCredentials(team.admin.email, NEW_PASSWORD);
  await expect(web.page.getByRole('navigation')).toContainText('Katrin Schröder');
});

test('without SMTP, Forgot password says whom to ask, in the language of the URL', async ({ web }) => {
  await web.openPage('/forgot-password?language=de');

  await expect(web.page.getByRole('alert')).toContainText('die euren Dutytap-Server betreut');
  await expect(web.page.locator('html')).toHaveAttribute('lang', 'de');
});
