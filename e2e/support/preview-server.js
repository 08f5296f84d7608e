import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { EXPO_ENVIRONMENT } from '../../dev/environment.js';

const DEV_DIRECTORY = path.join(import.meta.dirname, '../../dev');

export function buildPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

/** Serves the output of buildPreview on a free port. */
export async function servePreview() {
  const httpServer = express()
    .use(express.static(path.join(DEV_DIRECTORY, 'dist')))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    async stopServer() {
      // close() alone waits for the connections that an open browser has made in advance.
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

export function startPreviewServer() {
  buildPreview();
  return servePreview();
}
