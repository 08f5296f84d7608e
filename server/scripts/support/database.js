import { assertMigrationsApplied } from '../../src/database/migrations.js';
import { connectToDatabase } from '../../src/database/pool.js';
import { runInTransaction } from '../../src/database/transaction.js';
import { createLogger } from '../../src/logger.js';

/** Connects to a migrated database, runs `work(client)` in a transaction and disconnects. */
export async function runWithDatabase(databaseUrl, work) {
  const pool = await connectToDatabase(databaseUrl, createLogger());
  try {
    await assertMigrationsApplied(pool);
    return await runInTransaction(pool, work);
  } finally {
    await pool.end();
  }
}
