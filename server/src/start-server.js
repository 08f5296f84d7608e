import { once } from 'node:events';
import { createServer } from 'node:http';
import { assertMigrationsApplied } from './database/migrations.js';
import { OperatorError } from './operator-error.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function startHttpServer(app, { host, port }) {
  const httpServer = createServer(app).listen(port, host);
  try {
    await once(httpServer, 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Set HOST and PORT.`);
  }
  return httpServer;
}

/** Stops accepting connections and waits up to SHUTDOWN_TIMEOUT_MS for requests in flight. */
async function stopHttpServer(httpServer) {
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearTimeout(timeout);
}

/** Serves `app` until SIGINT or SIGTERM. */
export async function startServer({ app, pool, config, logger }) {
  await assertMigrationsApplied(pool);
  const httpServer = await startHttpServer(app, config);
  const { port } = httpServer.address();
  logger.info({ host: config.host, port }, 'Server listening');

  async function stopServer(signal) {
    // A terminal and a parent process can each deliver the same signal.
    if (!httpServer.listening) {
      return;
    }
    logger.info({ signal }, 'Server stopping');
    await stopHttpServer(httpServer);
    await pool.end();
  }
  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);
}
