import { runInTransaction } from '../database/transaction.js';

/** Identifies a write by user, company, route (with its path parameters) and `clientId`. */
export function getIdempotencyKey(request, clientId) {
  const { userId, companyId } = request.actor;
  const parameterValues = Object.values(request.params).map((value) => value.toLowerCase());
  const route = [request.method, request.route.path, ...parameterValues].join(' ');
  return { userId, companyId, clientId, route };
}

async function insertOutcome(client, { userId, companyId, clientId, route }, { status, body }) {
  await client.query({
    name: 'insert_idempotent_write',
    text: `INSERT INTO idempotent_writes (user_id, company_id, client_id, route, response_status, response_body)
           VALUES ($1, $2, $3, $4, $5, $6)`,
    values: [userId, companyId, clientId, route, status, JSON.stringify(body)],
  });
}

async function findOutcome(pool, { userId, companyId, clientId, route }) {
  const { rows } = await pool.query(
    `SELECT response_status AS status, response_body AS body
     FROM idempotent_writes
     WHERE user_id = $1 AND company_id = $2 AND client_id = $3 AND route = $4`,
    [userId, companyId, clientId, route],
  );
  return rows[0] ?? null;
}

/**
 * Runs `write(client)` in a transaction that commits at most once per `key`, and returns the
 * `{ status, body }` of the run that committed.
 *
 * A repeat always fails, either inside `write` or on the primary key of idempotent_writes. It is rolled
 * back and answered with the stored outcome, so `write` must have no effect outside the transaction.
 */
export async function runIdempotentWrite(pool, key, write) {
  try {
    return await runInTransaction(pool, async (client) => {
      const outcome = await write(client);
      await insertOutcome(client, key, outcome);
      return outcome;
    });
  } catch (error) {
    const storedOutcome = await findOutcome(pool, key);
    if (!storedOutcome) {
      throw error;
    }
    return storedOutcome;
  }
}
