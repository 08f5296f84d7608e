export async function findUser(database, userId) {
  const { rows } = await database.query(
    `SELECT id, email, display_name AS "displayName", locale,
            notification_preferences AS "notificationPreferences"
     FROM users
     WHERE id = $1`,
    [userId],
  );
  return rows[0] ?? null;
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
