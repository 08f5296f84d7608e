/** Replaces the user's previous token. Returns the user, or null when `email` has no account. */
export async function upsertResetToken(database, { email, tokenHash, lifetimeMinutes }) {
  const { rows } = await database.query(
    `WITH saved_reset AS (
       INSERT INTO password_resets (user_id, token_hash, expires_at)
       SELECT id, $2, now() + make_interval(mins => $3) FROM users WHERE email = $1
       ON CONFLICT (user_id) DO UPDATE SET token_hash = excluded.token_hash, expires_at = excluded.expires_at
       RETURNING user_id
     )
     SELECT users.email, users.display_name AS "displayName", users.locale
     FROM saved_reset
     JOIN users ON users.id = saved_reset.user_id`,
    [email, tokenHash, lifetimeMinutes],
  );
  return rows[0] ?? null;
}

/** Returns the ID of the token's user, or null for an unknown or expired token. */
export async function deleteResetToken(database, tokenHash) {
  const { rows } = await database.query(
    'DELETE FROM password_resets WHERE token_hash = $1 AND expires_at > now() RETURNING user_id AS "userId"',
    [tokenHash],
  );
  return rows[0]?.userId ?? null;
}

/** Returns the user's e-mail address. */
export async function updatePassword(database, userId, passwordHash) {
  const { rows } = await database.query(
    'UPDATE users SET password_hash = $2, is_password_untrusted = false WHERE id = $1 RETURNING email',
    [userId, passwordHash],
  );
  return rows[0].email;
}
