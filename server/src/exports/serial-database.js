/**
 * Returns a `{ query }` that runs one query at a time on `pool`, in order of arrival. Exports share one, so
 * any number of them take one connection and no more of the event loop than a single export does.
 */
export function createSerialDatabase(pool) {
  let previousQuery = Promise.resolve();
  return {
    query(text, values) {
      const runQuery = () => pool.query(text, values);
      previousQuery = previousQuery.then(runQuery, runQuery);
      return previousQuery;
    },
  };
}
