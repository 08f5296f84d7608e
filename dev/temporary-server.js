import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from './databases.js';

/** Runs dev/server.js in a child process on a free port, with a temporary database and photo directory. */
export async function startTemporaryServer() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'dutytap-photos-'));
  const serverProcess = fork(path.join(import.meta.dirname, 'server.js'), {
    env: { ...process.env, DATABASE_URL: databaseUrl, PHOTO_DIRECTORY: photoDirectory, PORT: '0' },
  });
  const exitPromise = once(serverProcess, 'exit');

  async function stopServer() {
    serverProcess.kill();
    await exitPromise;
    await dropDatabase();
    await rm(photoDirectory, { recursive: true });
  }

  const [message] = await Promise.race([once(serverProcess, 'message'), exitPromise]);
  if (!message?.port) {
    await stopServer();
    throw new Error(`dev/server.js exited with code ${serverProcess.exitCode} before listening`);
  }
  return { apiUrl: `http://127.0.0.1:${message.port}`, databaseUrl, stopServer };
}
