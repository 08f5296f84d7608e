import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractToken, NEW_PASSWORD, runScript } from '../support/accounts.js';
import { startTestServer } from '../support/test-server.js';

const { environment, anonymous, createTeam } = await startTestServer();

test("create-company prints the URL that makes the invitee the company's admin", async () => {
  const options = {
    name: 'Hotel Alpenhof',
    timezone: 'europe/vienna',
    'admin-email': 'Eva@Example.com',
    'admin-name': 'Eva Huber',
  };

  const { stdout } = await runScript('create-company', options, environment);

  const acceptance = { invitationToken: extractToken(stdout), password: NEW_PASSWORD };
  const { accessToken } = (await anonymous.post('/auth/accept-invitation', acceptance)).body;
  const { body } = await anonymous.get('/me/companies').auth(accessToken, { type: 'bearer' });
  const [{ name, timezone, role }] = body.items;
  assert.deepEqual([name, timezone, role], ['Hotel Alpenhof', 'Europe/Vienna', 'admin']);
});

test('create-company names every invalid or missing option', async () => {
  const options = { name: 'Hotel Alpenhof', timezone: 'Vienna', 'admin-name': 'Eva Huber' };

  const { exitCode, stderr } = await runScript('create-company', options, environment);

  assert.equal(exitCode, 1);
  assert.match(stderr, /^--timezone: .*time zone.*\n--admin-email: Required\nUsage: /);
});

test('reset-password prints a working URL', async () => {
  const { staff } = await createTeam();

  const { stdout } = await runScript('reset-password', { email: staff.email }, environment);

  const request = { resetToken: extractToken(stdout), password: NEW_PASSWORD };
  assert.equal((await anonymous.post('/auth/reset-password', request)).status, 204);
});

test('reset-password reports an unknown address', async () => {
  const { exitCode, stderr } = await runScript(
    'reset-password',
    { email: 'nobody@example.com' },
    environment,
  );

  assert.equal(exitCode, 1);
  assert.equal(stderr, 'No account has the e-mail address nobody@example.com.\n');
});

test('without a mailer the API refers a reset request to the operator', async () => {
  const response = await anonymous.post('/auth/request-password-reset', { email: 'eva@example.com' });

  assert.equal(response.body.code, 'email_not_configured');
});
