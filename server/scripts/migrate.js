import { loadConfig } from '../src/config.js';
import { applyMigrations } from '../src/database/migrations.js';
import { connectToDatabase } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { runCommand } from '../src/operator-error.js';

await runCommand(async () => {
  const { databaseUrl } = loadConfig(process.env);
  const logger = createLogger();
  // Connecting first gives an unreachable database the same message as in the other commands.
  const pool = await connectToDatabase(databaseUrl, logger);
  await pool.end();
  const migrationNames = await applyMigrations(databaseUrl, logger);
  console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'No pending migrations');
});
