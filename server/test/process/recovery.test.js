import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startPushGatewayFake } from '../../../dev/fakes/push-gateway-fake.js';
import { PRODUCTION_ENTRY_POINT, startServerProcess } from '../../../dev/server-process.js';
import { enqueuePushTo, registerDevice, waitUntilQueueEmpty } from '../support/push-delivery.js';
import { startTestServer } from '../support/test-server.js';

const TERMINATION_TIMEOUT_MS = 10_000;

const { pool, environment, createTeam } = await startTestServer();

async function deliverPush(recipient) {
  await enqueuePushTo(pool, recipient);
  await waitUntilQueueEmpty(pool);
}

function terminateOtherConnections() {
  return pool.query(
    `SELECT pg_terminate_backend(pid, $1) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
    [TERMINATION_TIMEOUT_MS],
  );
}

test('the server answers and sends pushes after PostgreSQL terminates its connections', async (context) => {
  const { staff } = await createTeam();
  await registerDevice(staff);
  const gateway = await startPushGatewayFake();
  context.after(() => gateway.stopServer());
  const server = await startServerProcess(PRODUCTION_ENTRY_POINT, {
    ...environment,
    PUSH_GATEWAY_URL: gateway.url,
  });
  context.after(() => server.stopServer());
  await deliverPush(staff);

  await terminateOtherConnections();
  await deliverPush(staff);

  assert.equal(gateway.sentNotifications.length, 2);
  assert.equal((await fetch(`${server.url}/health`)).status, 200);
});
