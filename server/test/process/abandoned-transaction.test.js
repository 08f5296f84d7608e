import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../support/test-server.js';

const { pool } = await startTestServer();

test('PostgreSQL limits how long an instance that stopped responding holds its locks', async () => {
  const { rows } = await pool.query('SHOW idle_in_transaction_session_timeout');

  assert.deepEqual(rows, [{ idle_in_transaction_session_timeout: '30s' }]);
});
