import { Logger } from 'graphile-worker';
import pg from 'pg';
import { createPool } from '../database/pool.js';

const MAX_CONNECTION_COUNT = 4;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' };

/**
 * Returns graphile-worker's `pgPool` and `logger` options. The caller ends `pgPool`. It is separate from the
 * API's pool because graphile-worker holds one connection for LISTEN and needs pg's default type parsers.
 */
export function createJobQueueOptions(databaseUrl, logger) {
  const pgPool = createPool(databaseUrl, logger, { max: MAX_CONNECTION_COUNT, types: pg.types });

  // The metadata argument is left out, because it contains job payloads.
  const writeLogEntry = (level, message) => logger[PINO_LEVELS[level]](message);
  return { pgPool, logger: new Logger(() => writeLogEntry) };
}
