const REFRESH_TOKEN_RETENTION_INTERVAL = '90 days';

/** Their refresh tokens and device tokens are deleted by cascade. */
export async function deleteExpiredSessions(database) {
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
}

/** Recently superseded tokens are kept, because their use reveals a stolen token. */
export async function deleteSupersededRefreshTokens(database) {
  await database.query(
    `DELETE FROM refresh_tokens
     USING sessions
     WHERE sessions.id = refresh_tokens.session_id
       AND refresh_tokens.created_at < now() - $1::interval
       AND refresh_tokens.token_hash <> sessions.current_token_hash
       AND refresh_tokens.parent_token_hash IS DISTINCT FROM sessions.current_token_hash`,
    [REFRESH_TOKEN_RETENTION_INTERVAL],
  );
}

export async function deletePermanentlyFailedJobs(database) {
  await database.query(
    `SELECT FROM graphile_worker.complete_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts)
     )`,
  );
}

export async function unlockJobs(database, workerPoolIds) {
  await database.query('SELECT graphile_worker.force_unlock_workers($1)', [workerPoolIds]);
}
