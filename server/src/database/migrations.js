import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runMigrationFiles } from 'node-pg-migrate';
import { createJobQueueOptions } from '../jobs/job-queue.js';
import { OperatorError } from '../operator-error.js';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

async function migrateJobQueue(databaseUrl, logger) {
  const queueOptions = createJobQueueOptions(databaseUrl, logger);
  try {
    await runJobQueueMigrations(queueOptions);
  } finally {
    await queueOptions.pgPool.end();
  }
}

/** Applies pending migrations and returns their names. Concurrent calls wait for each other. */
export async function applyMigrations(databaseUrl, logger) {
  const migrations = await runMigrationFiles({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  await migrateJobQueue(databaseUrl, logger);
  return migrations.map((migration) => migration.name);
}

async function listAppliedMigrations(pool) {
  const tableLookup = await pool.query("SELECT to_regclass('migrations') AS name");
  if (!tableLookup.rows[0].name) {
    return [];
  }
  const { rows } = await pool.query('SELECT name FROM migrations');
  return rows.map((row) => row.name);
}

export async function assertMigrationsApplied(pool) {
  const appliedNames = await listAppliedMigrations(pool);
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  const pendingFileNames = fileNames.filter((fileName) => !appliedNames.includes(path.parse(fileName).name));
  if (pendingFileNames.length > 0) {
    throw new OperatorError(`Pending migrations: ${pendingFileNames.join(', ')}. Run "npm run migrate".`);
  }
}
