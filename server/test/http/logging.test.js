import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_PASSWORD } from '../../../dev/test-logins.js';
import { createLogger } from '../../src/logger.js';
import { startTestServer } from '../support/test-server.js';

const logLines = [];
const logger = createLogger({ destination: { write: (line) => logLines.push(line) } });
const { anonymous, createTeam } = await startTestServer({ logger });

test('request logs have the path and no password or token', async () => {
  const { staff } = await createTeam();

  await anonymous.post('/auth/refresh', { refreshToken: staff.refreshToken });
  await anonymous.post('/auth/login').type('json').send(`{"password":"${TEST_PASSWORD}"`);
  await staff.get('/clock', { token: 'query-token' });

  const logText = logLines.join('');
  const secrets = [TEST_PASSWORD, staff.accessToken, staff.refreshToken, 'query-token'];
  assert.match(logText, /"path":"\/clock"/);
  assert.deepEqual(
    secrets.filter((secret) => logText.includes(secret)),
    [],
  );
});
