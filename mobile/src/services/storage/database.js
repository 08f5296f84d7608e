import { Mutex } from 'async-mutex';
import { MIGRATIONS } from './migrations';

async function applyMigrations(transaction) {
  const { user_version: schemaVersion } = await transaction.getFirstAsync('PRAGMA user_version');
  for (let index = schemaVersion; index < MIGRATIONS.length; index += 1) {
    await transaction.execAsync(MIGRATIONS[index]);
    await transaction.execAsync(`PRAGMA user_version = ${index + 1}`);
  }
}

export function createDatabase(localDatabase) {
  // In expo-sqlite, a transaction that overlaps another on the same connection rolls the first one back.
  const mutex = new Mutex();
  let connection = null;

  /** Runs `work(transaction)` with exclusive use of the connection, and returns its result after the commit. */
  function runTransaction(work) {
    return mutex.runExclusive(async () => {
      let result;
      await connection.withTransactionAsync(async () => {
        result = await work(connection);
      });
      return result;
    });
  }

  async function openDatabase() {
    connection = await localDatabase.openConnection();
    await runTransaction(applyMigrations);
  }

  return { openDatabase, runTransaction };
}
