import { randomBytes } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import { applyMigrations } from '../server/src/database/migrations.js';
import { connectToDatabase } from '../server/src/database/pool.js';
import { createLogger } from '../server/src/logger.js';
import { getDevEnvironment } from './environment.js';

const logger = createLogger({ level: 'error' });

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase(databaseUrl, text, values) {
  const pool = await connectToDatabase(replaceDatabaseName(databaseUrl, 'postgres'), logger);
  try {
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}

/** Creates the database of `databaseUrl` if it is missing, and applies pending migrations. */
export async function prepareDatabase(databaseUrl) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const lookup = await queryMaintenanceDatabase(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (lookup.rowCount === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  await applyMigrations(databaseUrl, logger);
}

/** Creates a migrated database with a random name on the server of DATABASE_URL. */
export async function createTemporaryDatabase() {
  const databaseName = `dutytap_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevEnvironment().DATABASE_URL, databaseName);
  await prepareDatabase(databaseUrl);

  async function dropDatabase() {
    await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
  }

  return { databaseUrl, dropDatabase };
}
