import pg from 'pg';
import { OperatorError } from '../operator-error.js';

const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
// A host that fails without closing its connections would hold its locks until TCP keepalive ends, for hours.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

function createTypeParsers() {
  const { DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(DATE, (value) => value);
  typeParsers.setTypeParser(TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString());
  return typeParsers;
}

/** Returns a pool whose rows have dates as 'YYYY-MM-DD' and timestamps as ISO 8601 strings in UTC. */
export function createPool(databaseUrl, logger, poolOptions) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: createTypeParsers(),
    ...poolOptions,
  });
  // A lost connection emits 'error' on its client, and on the pool too if it was idle. Without a listener
  // either event ends the process. The pool replaces the connection by itself.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'PostgreSQL connection lost'));
  });
  pool.on('error', () => logger.debug('Idle PostgreSQL connection removed from the pool'));
  return pool;
}

/** Returns a pool after one successful query, or throws an OperatorError that names the address. */
export async function connectToDatabase(databaseUrl, logger) {
  const pool = createPool(databaseUrl, logger);
  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { host, pathname } = new URL(databaseUrl);
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${error.message || error.code}). ` +
        'Start PostgreSQL or set DATABASE_URL.',
    );
  }
}
