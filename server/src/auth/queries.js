export const SESSION_IDLE_DAYS = 90;

export async function findCredentials(database, email) {
  const { rows } = await database.query(
    'SELECT id AS "userId", password_hash AS "passwordHash" FROM users WHERE email = $1',
    [email],
  );
  return rows[0] ?? null;
}

/** Blocks a password change until the transaction ends. Returns false when `passwordHash` is outdated. */
export async function lockCredentials(database, { userId, passwordHash }) {
  const { rowCount } = await database.query(
    'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
    [userId, passwordHash],
  );
  return rowCount > 0;
}

/**
 * Parameters: $1 the session ID, $2 the company ID. It has no row without a valid session, and `role` is null
 * without an active membership.
 */
export const SESSION_ACTOR_QUERY = `
  SELECT sessions.id AS "sessionId", sessions.user_id AS "userId", companies.id AS "companyId",
         memberships.role, companies.timezone AS "timeZone"
  FROM sessions
  LEFT JOIN memberships
    ON memberships.user_id = sessions.user_id AND memberships.company_id = $2 AND memberships.active
  LEFT JOIN companies ON companies.id = memberships.company_id
  WHERE sessions.id = $1 AND sessions.expires_at > now()`;

export async function findSessionActor(database, { sessionId, companyId }) {
  const { rows } = await database.query({
    name: 'find_session_actor',
    text: SESSION_ACTOR_QUERY,
    values: [sessionId, companyId],
  });
  return rows[0] ?? null;
}

export async function insertSession(database, userId, tokenHash) {
  const { rows } = await database.query(
    `INSERT INTO sessions (user_id, current_token_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))
     RETURNING id`,
    [userId, tokenHash, SESSION_IDLE_DAYS],
  );
  return rows[0].id;
}

export async function insertRefreshToken(database, { sessionId, tokenHash, parentTokenHash }) {
  await database.query(
    'INSERT INTO refresh_tokens (token_hash, session_id, parent_token_hash) VALUES ($1, $2, $3)',
    [tokenHash, sessionId, parentTokenHash],
  );
}

export async function lockSessionByTokenHash(database, tokenHash) {
  const { rows } = await database.query(
    `SELECT sessions.id AS "sessionId", sessions.user_id AS "userId",
            sessions.current_token_hash AS "currentTokenHash",
            refresh_tokens.parent_token_hash AS "parentTokenHash"
     FROM refresh_tokens
     JOIN sessions ON sessions.id = refresh_tokens.session_id
     WHERE refresh_tokens.token_hash = $1 AND sessions.expires_at > now()
     FOR UPDATE OF sessions`,
    [tokenHash],
  );
  return rows[0] ?? null;
}

export async function extendSession(database, sessionId, currentTokenHash) {
  await database.query(
    'UPDATE sessions SET current_token_hash = $2, expires_at = now() + make_interval(days => $3) WHERE id = $1',
    [sessionId, currentTokenHash, SESSION_IDLE_DAYS],
  );
}

export async function deleteSessionByTokenHash(database, tokenHash) {
  await database.query(
    'DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)',
    [tokenHash],
  );
}

export async function deleteUserSessions(database, userId) {
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

/** Returns the new user's ID, or null when `email` already has an account. */
export async function insertUser(database, { email, displayName, passwordHash, isPasswordUntrusted }) {
  const { rows } = await database.query(
    `INSERT INTO users (email, display_name, password_hash, is_password_untrusted)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING
     RETURNING id`,
    [email, displayName, passwordHash, isPasswordUntrusted],
  );
  return rows[0]?.id ?? null;
}
