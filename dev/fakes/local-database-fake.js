import initializeSqlJs from 'sql.js';

/**
 * The part of expo-sqlite that the app uses, on an in-memory SQLite database, for Jest.
 * Opening a connection simulates a process restart: the previous connection's transaction is rolled back
 * and its calls never settle.
 */
export function createLocalDatabaseFake() {
  const databasePromise = initializeSqlJs().then(({ Database }) => new Database());
  let currentConnection = null;
  let isInTransaction = false;
  let writeError = null;

  async function openConnection() {
    const database = await databasePromise;

    async function runIfCurrent(operation) {
      return currentConnection === connection ? operation() : new Promise(() => {});
    }

    function runTransactionStatement(statement) {
      database.run(statement);
      isInTransaction = statement === 'BEGIN';
    }

    function selectRows(sql, parameters) {
      const [{ columns, values } = { values: [] }] = database.exec(sql, parameters);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    }

    function writeRows(sql, parameters) {
      if (writeError) {
        throw writeError;
      }
      database.run(sql, parameters);
    }

    const connection = {
      execAsync: (sql) => runIfCurrent(() => database.exec(sql)),
      runAsync: (sql, parameters) => runIfCurrent(() => writeRows(sql, parameters)),
      getAllAsync: (sql, parameters) => runIfCurrent(() => selectRows(sql, parameters)),
      getFirstAsync: (sql, parameters) => runIfCurrent(() => selectRows(sql, parameters)[0] ?? null),
      async withTransactionAsync(work) {
        try {
          await runIfCurrent(() => runTransactionStatement('BEGIN'));
          await work();
          await runIfCurrent(() => runTransactionStatement('COMMIT'));
        } catch (error) {
          await runIfCurrent(() => runTransactionStatement('ROLLBACK'));
          throw error;
        }
      },
    };

    if (isInTransaction) {
      runTransactionStatement('ROLLBACK');
    }
    currentConnection = connection;
    return connection;
  }

  /** Makes every write throw `error`, as a full disk does. Null restores writing. */
  function setWriteError(error) {
    writeError = error;
  }

  return { openConnection, setWriteError };
}
