/** Returns null unless the device has a valid session of `recipientId`, who is active in `companyId`. */
export async function findPushRecipient(database, { deviceTokenId, recipientId, companyId }) {
  const { rows } = await database.query(
    `SELECT users.id AS "userId", users.locale, users.notification_preferences AS "notificationPreferences",
            companies.id AS "companyId", companies.name AS "companyName",
            device_tokens.token, device_tokens.platform, device_tokens.locale AS "deviceLanguage"
     FROM device_tokens
     JOIN sessions ON sessions.id = device_tokens.session_id AND sessions.expires_at > now()
     JOIN users ON users.id = sessions.user_id
     JOIN memberships ON memberships.user_id = users.id AND memberships.active
     JOIN companies ON companies.id = memberships.company_id
     WHERE device_tokens.id = $1 AND users.id = $2 AND companies.id = $3`,
    [deviceTokenId, recipientId, companyId],
  );
  return rows[0] ?? null;
}
