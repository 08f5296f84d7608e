import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { createPushSenderFake } from '../../../dev/fakes/push-sender-fake.js';
import { startJobRunner } from '../../src/jobs/job-runner.js';
import { createLogger } from '../../src/logger.js';
import { enqueuePushTo, registerDevice, waitUntilQueueEmpty } from '../support/push-delivery.js';
import { startTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const SLOW_PUSH_DURATION_MS = 500;

const logger = createLogger({ level: 'silent' });
const { pool, config, createTeam } = await startTestServer({ logger });
const { staff } = await createTeam();
const token = await registerDevice(staff);

function runJobsDuringTest(context, pushSender) {
  const { stopJobRunner } = startJobRunner({ pool, config, logger, pushSender });
  context.after(stopJobRunner);
}

async function countRows(text) {
  const { rowCount } = await pool.query(text);
  return rowCount;
}

test('a push that was enqueued before the start is sent', async (context) => {
  const pushSender = createPushSenderFake();
  await enqueuePushTo(pool, staff);

  runJobsDuringTest(context, pushSender);
  await waitUntilQueueEmpty(pool);

  assert.equal(pushSender.takePushes(token).length, 1);
});

test('without a push sender, a push is discarded and the device token is kept', async (context) => {
  runJobsDuringTest(context, null);

  await enqueuePushTo(pool, staff);
  await waitUntilQueueEmpty(pool);

  assert.equal(await countRows('SELECT FROM device_tokens'), 1);
});

test('stopping waits until the running job is completed', async (context) => {
  const sendPush = context.mock.fn(() => waitForTimeout(SLOW_PUSH_DURATION_MS));
  const { stopJobRunner } = startJobRunner({ pool, config, logger, pushSender: { sendPush } });
  await enqueuePushTo(pool, staff);
  await waitUntil(() => sendPush.mock.callCount() === 1);

  await stopJobRunner();

  assert.equal(await countRows('SELECT FROM graphile_worker.jobs'), 0);
});

test('a failed push is retried when the connection is lost while its failure is recorded', async (context) => {
  const pushSender = createPushSenderFake();
  const lockingClient = await pool.connect();
  // The row lock blocks the statement that records the failure, so that the test can terminate it.
  async function lockJobAndFail() {
    await lockingClient.query(
      'BEGIN; SELECT FROM graphile_worker._private_jobs WHERE key IS NOT NULL FOR UPDATE',
    );
    throw new Error('Gateway outage');
  }
  context.mock.method(pushSender, 'sendPush', lockJobAndFail, { times: 1 });
  runJobsDuringTest(context, pushSender);
  await enqueuePushTo(pool, staff);

  await waitUntil(async () => {
    const terminatedCount = await countRows(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return terminatedCount > 0;
  });
  await lockingClient.query('ROLLBACK');
  lockingClient.release();
  await waitUntilQueueEmpty(pool);

  assert.equal(pushSender.takePushes(token).length, 1);
});

test('a cleanup that was missed while the server was stopped runs at the start', async (context) => {
  const { manager } = await createTeam();
  await pool.query("UPDATE sessions SET expires_at = '2020-01-01' WHERE user_id = $1", [manager.userId]);
  await startJobRunner({ pool, config, logger, pushSender: null }).stopJobRunner();
  await pool.query("UPDATE graphile_worker._private_known_crontabs SET last_execution = '2020-01-01'");

  runJobsDuringTest(context, null);

  await assert.doesNotReject(
    waitUntil(async () => (await countRows('SELECT FROM sessions WHERE expires_at < now()')) === 0),
  );
});
