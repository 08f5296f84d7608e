import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { createTemporaryDatabase } from './databases.js';

export const PRODUCTION_ENTRY_POINT = path.join(import.meta.dirname, '../server/src/index.js');
export const DEV_ENTRY_POINT = path.join(import.meta.dirname, 'server.js');

const HEALTH_POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120_000;

/** Returns the server's variables for a new database and photo directory, and a function that deletes both. */
export async function createTemporaryEnvironment() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'dutytap-photos-'));

  async function deleteEnvironment() {
    await dropDatabase();
    await rm(photoDirectory, { recursive: true });
  }

  const environment = {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: 'test-secret-with-at-least-32-characters',
    PHOTO_DIRECTORY: photoDirectory,
  };
  return { environment, deleteEnvironment };
}

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilHealthy(serverProcess, url) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await waitForTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  serverProcess.kill();
  throw new Error(`Server at ${url} did not become healthy (exit code ${serverProcess.exitCode})`);
}

/** Runs `entryPoint` in a child process on a free loopback port and waits until /health answers. */
export async function startServerProcess(entryPoint, environment) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(process.execPath, [entryPoint], {
    env: { PORT: String(port), PUBLIC_URL: url, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  await waitUntilHealthy(serverProcess, url);

  /** Returns the exit code. */
  async function stopServer(signal = 'SIGTERM') {
    serverProcess.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }

  return { url, processId: serverProcess.pid, stopServer };
}

/** Runs `entryPoint` on a temporary environment, which `stopServer` deletes. */
export async function startTemporaryServer(entryPoint) {
  const { environment, deleteEnvironment } = await createTemporaryEnvironment();
  const server = await startServerProcess(entryPoint, environment);

  async function stopServer() {
    await server.stopServer();
    await deleteEnvironment();
  }

  return { ...server, environment: { ...environment, PUBLIC_URL: server.url }, stopServer };
}
