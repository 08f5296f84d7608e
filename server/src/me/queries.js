const USER_COLUMNS = `id, email, display_name AS "displayName", locale,
                      notification_preferences AS "notificationPreferences"`;

export async function findUser(database, userId) {
  const { rows } = await database.query(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
  return rows[0] ?? null;
}

/** Omitted fields, and omitted keys of `notificationPreferences`, keep their values. */
export async function updateUser(database, userId, { displayName, locale, notificationPreferences = {} }) {
  const { rows } = await database.query(
    `UPDATE users
     SET display_name = COALESCE($2, display_name),
         locale = COALESCE($3, locale),
         notification_preferences = notification_preferences || $4::jsonb
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, displayName, locale, notificationPreferences],
  );
  return rows[0];
}

export async function listUserCompanies(database, userId) {
  const { rows } = await database.query(
    `SELECT companies.id, companies.name, companies.timezone, memberships.role
     FROM memberships
     JOIN companies ON companies.id = memberships.company_id
     WHERE memberships.user_id = $1 AND memberships.active
     ORDER BY companies.name, companies.id`,
    [userId],
  );
  return rows;
}
