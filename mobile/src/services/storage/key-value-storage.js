/** Stores JSON values that are not secret. */
export function createKeyValueStorage(database) {
  /** Returns null for an unknown `key`. */
  async function getValue(key) {
    const row = await database.runTransaction((transaction) =>
      transaction.getFirstAsync('SELECT value FROM key_values WHERE key = ?', [key]),
    );
    return row ? JSON.parse(row.value) : null;
  }

  async function setValue(key, value) {
    await database.runTransaction((transaction) =>
      transaction.runAsync('INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]),
    );
  }

  return { getValue, setValue };
}
