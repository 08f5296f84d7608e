import { once } from 'node:events';
import { createServer } from 'node:http';
import { assertMigrationsApplied } from './database/migrations.js';
import { startJobRunner } from './jobs/job-runner.js';
import { OperatorError } from './operator-error.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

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
  // close() leaves a busy keep-alive connection open after its response, until the keep-alive timeout.
  const interval = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(interval);
  clearTimeout(timeout);
}

/** Serves `app` and runs jobs until SIGINT or SIGTERM. `pushSender` is null when the server sends no pushes. */
export async function startServer({ app, pool, config, logger, pushSender }) {
  await assertMigrationsApplied(pool);
  const httpServer = await startHttpServer(app, config);
  const { stopJobRunner } = startJobRunner({ pool, config, logger, pushSender });
  const { port } = httpServer.address();
  logger.info({ host: config.host, port }, 'Server listening');

  async function stopServer(signal) {
    // A terminal and a parent process can each deliver the same signal.
    if (!httpServer.listening) {
      return;
    }
    logger.info({ signal }, 'Server stopping');
    await Promise.all([stopHttpServer(httpServer), stopJobRunner()]);
    await pool.end();
  }
  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);
}
