import { Logger } from 'graphile-worker';
import pg from 'pg';

const MAX_CONNECTION_COUNT = 4;
const CONNECTION_TIMEOUT_MS = 10_000;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' };

/**
 * Returns graphile-worker's `pgPool` and `logger` options. The caller ends `pgPool`. It is separate from the
 * API's pool because graphile-worker holds one connection for LISTEN and needs pg's default type parsers.
 */
export function createJobQueueOptions(databaseUrl, logger) {
  const pgPool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logConnectionError = (error) => logger.warn({ err: error }, 'Job queue connection lost');
  pgPool.on('connect', (client) => client.on('error', logConnectionError));
  pgPool.on('error', logConnectionError);

  // The metadata argument is left out, because it contains job payloads.
  const writeLogEntry = (level, message) => logger[PINO_LEVELS[level]](message);
  return { pgPool, logger: new Logger(() => writeLogEntry) };
}
