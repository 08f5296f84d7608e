import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { findFreePort, PRODUCTION_ENTRY_POINT } from '../../../dev/server-process.js';
import { startTestServer } from '../support/test-server.js';

const EXIT_TIMEOUT_MS = 120_000;

const { pool, environment } = await startTestServer();

function runServerUntilExit(variables) {
  const options = { env: { PORT: '0', ...variables }, encoding: 'utf8', timeout: EXIT_TIMEOUT_MS };
  return spawnSync(process.execPath, [PRODUCTION_ENTRY_POINT], options);
}

test('the server refuses to start and names every missing variable', () => {
  const { status, stderr } = runServerUntilExit({});

  assert.equal(status, 1);
  assert.deepEqual(stderr.trimEnd().split('\n'), [
    'Invalid environment variables:',
    '  DATABASE_URL: Required',
    '  JWT_SECRET: Required',
    '  PUBLIC_URL: Required',
    '  PHOTO_DIRECTORY: Required',
  ]);
});

test('an unreachable database is reported with its address and without its password', async () => {
  const address = `127.0.0.1:${await findFreePort()}/dutytap`;

  const { status, stdout, stderr } = runServerUntilExit({
    ...environment,
    DATABASE_URL: `postgres://dutytap:database-password@${address}`,
  });

  assert.equal(status, 1);
  assert.match(stderr, new RegExp(`^Cannot connect to PostgreSQL at ${address} .* set DATABASE_URL\\.\n$`));
  assert.doesNotMatch(stdout + stderr, /database-password/);
});

test('a pending migration is reported with the command that applies it', async (context) => {
  const renameMigration = (oldName, newName) =>
    pool.query('UPDATE migrations SET name = $2 WHERE name = $1', [oldName, newName]);
  await renameMigration('0004_device_tokens', 'renamed');
  context.after(() => renameMigration('renamed', '0004_device_tokens'));

  const { status, stderr } = runServerUntilExit(environment);

  assert.equal(status, 1);
  assert.equal(stderr, 'Pending migrations: 0004_device_tokens.sql. Run "npm run migrate".\n');
});

test('a port that is in use is reported with the variables to change', async (context) => {
  const otherServer = createServer().listen(0, '127.0.0.1');
  context.after(() => otherServer.close());
  await once(otherServer, 'listening');
  const { port } = otherServer.address();

  const { status, stderr } = runServerUntilExit({ ...environment, PORT: String(port) });

  assert.equal(status, 1);
  assert.equal(stderr, `Cannot listen on 127.0.0.1:${port} (EADDRINUSE). Set HOST and PORT.\n`);
});
