import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { test } from 'node:test';
import { PRODUCTION_ENTRY_POINT, startServerProcess } from '../../../dev/server-process.js';
import { TEST_PASSWORD } from '../../../dev/test-logins.js';
import { startTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

// Below the server's keep-alive timeout of 5 seconds.
const MAX_EXIT_DURATION_MS = 4000;

const { environment, createTeam } = await startTestServer();
const { staff } = await createTeam();

function isConnectionRefused(url) {
  return fetch(`${url}/health`).then(
    () => false,
    () => true,
  );
}

/** Sends a sign-in's headers, then SIGTERM, and its body once the server has stopped listening. */
async function signInDuringShutdown(server) {
  const request = createRequest(`${server.url}/auth/login`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');
  const exitCodePromise = server.stopServer('SIGTERM');
  await waitUntil(() => isConnectionRefused(server.url));
  request.end(JSON.stringify({ email: staff.email, password: TEST_PASSWORD }));
  const [response] = await once(request, 'response');
  return { body: await readJson(response), exitCodePromise };
}

test('a request in flight at SIGTERM is completed, and the process then exits promptly', async () => {
  const server = await startServerProcess(PRODUCTION_ENTRY_POINT, environment);

  const { body, exitCodePromise } = await signInDuringShutdown(server);
  const responseTimeMs = performance.now();
  const exitCode = await exitCodePromise;
  const exitDurationMs = performance.now() - responseTimeMs;

  assert.equal(body.user.id, staff.userId);
  assert.equal(exitCode, 0);
  assert.ok(exitDurationMs < MAX_EXIT_DURATION_MS, `Exit took ${exitDurationMs} ms`);
});

test('SIGINT stops the server with exit code 0', async () => {
  const server = await startServerProcess(PRODUCTION_ENTRY_POINT, environment);

  assert.equal(await server.stopServer('SIGINT'), 0);
});
