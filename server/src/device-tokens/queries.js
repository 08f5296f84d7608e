/** Moves a known `token` to `sessionId`. Returns null if that session has been deleted. */
export async function upsertDeviceToken(database, sessionId, { token, platform, locale }) {
  const { rows } = await database.query(
    `INSERT INTO device_tokens (session_id, token, platform, locale)
     SELECT id, $2, $3, $4 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE
       SET session_id = excluded.session_id, platform = excluded.platform, locale = excluded.locale
     RETURNING id, token, platform, locale`,
    [sessionId, token, platform, locale],
  );
  return rows[0] ?? null;
}

export async function deleteOtherSessionTokens(database, sessionId, token) {
  await database.query('DELETE FROM device_tokens WHERE session_id = $1 AND token <> $2', [sessionId, token]);
}

export async function deleteUserDeviceToken(database, userId, token) {
  await database.query(
    `DELETE FROM device_tokens
     USING sessions
     WHERE sessions.id = device_tokens.session_id AND sessions.user_id = $1 AND device_tokens.token = $2`,
    [userId, token],
  );
}

export async function listDeviceTokenIds(database, userId) {
  const { rows } = await database.query(
    `SELECT device_tokens.id
     FROM device_tokens
     JOIN sessions ON sessions.id = device_tokens.session_id
     WHERE sessions.user_id = $1`,
    [userId],
  );
  return rows.map((row) => row.id);
}
