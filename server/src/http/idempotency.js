// Deduplication by clientId. A write stores its outcome, `{ status, body }`, atomically with its effect.
// A repeat therefore always fails, at the latest on the primary key of idempotent_writes. It is rolled back
// and answered with the stored outcome.
import { runInTransaction } from '../database/transaction.js';

/** Identifies a write by user, company, route (with its path parameters) and `clientId`. */
export function getIdempotencyKey(request, clientId) {
  const { userId, companyId } = request.actor;
  const parameterValues = Object.values(request.params).map((value) => value.toLowerCase());
  const route = [request.method, request.route.path, ...parameterValues].join(' ');
  return { userId, companyId, clientId, route };
}

function buildOutcomeInsert({ userId, companyId, clientId, route }, { status, body }, parameterOffset = 0) {
  const values = [userId, companyId, clientId, route, status, JSON.stringify(body)];
  const placeholders = values.map((_, index) => `$${parameterOffset + index + 1}`);
  const text = `INSERT INTO idempotent_writes (user_id, company_id, client_id, route, response_status, response_body)
                SELECT ${placeholders.join(', ')}`;
  return { text, values };
}

/** Returns the stored outcome for `key`, or rethrows `error` when the failed write was not a repeat. */
async function findOutcomeOrRethrow(pool, { userId, companyId, clientId, route }, error) {
  const { rows } = await pool.query(
    `SELECT response_status AS status, response_body AS body
     FROM idempotent_writes
     WHERE user_id = $1 AND company_id = $2 AND client_id = $3 AND route = $4`,
    [userId, companyId, clientId, route],
  );
  if (rows.length === 0) {
    throw error;
  }
  return rows[0];
}

/**
 * Runs `write(client)` in a transaction that commits at most once per `key`, and returns its outcome.
 * `write` must have no effect outside the transaction.
 */
export async function runIdempotentWrite(pool, key, write) {
  try {
    return await runInTransaction(pool, async (client) => {
      const outcome = await write(client);
      await client.query(buildOutcomeInsert(key, outcome));
      return outcome;
    });
  } catch (error) {
    return findOutcomeOrRethrow(pool, key, error);
  }
}

/**
 * The same in one round trip, for a write whose `outcome` is known in advance. `withQuery.text` is a WITH
 * clause that has a query named `precondition`. Returns null, storing nothing, when that query has no row.
 */
export async function runIdempotentStatement(pool, key, outcome, withQuery) {
  const outcomeInsert = buildOutcomeInsert(key, outcome, withQuery.values.length);
  try {
    const { rowCount } = await pool.query({
      name: withQuery.name,
      text: `${withQuery.text} ${outcomeInsert.text} FROM precondition`,
      values: [...withQuery.values, ...outcomeInsert.values],
    });
    return rowCount > 0 ? outcome : null;
  } catch (error) {
    return findOutcomeOrRethrow(pool, key, error);
  }
}

export function createWriteResponder(pool) {
  /** Responds with `status` and the result of `write(client)`, or with the stored outcome for a repeat. */
  return async function respondToWrite(request, response, { clientId, status }, write) {
    const outcome = await runIdempotentWrite(pool, getIdempotencyKey(request, clientId), async (client) => ({
      status,
      body: await write(client),
    }));
    response.status(outcome.status).json(outcome.body);
  };
}
