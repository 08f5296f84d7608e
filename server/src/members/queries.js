const MEMBER_COLUMNS = `users.id AS "userId", users.display_name AS "displayName", users.email,
                        memberships.role, memberships.active`;

export async function listMembers(database, companyId, { after, rowLimit }) {
  const { rows } = await database.query(
    `SELECT ${MEMBER_COLUMNS}
     FROM memberships
     JOIN users ON users.id = memberships.user_id
     WHERE memberships.company_id = $1
       AND ($2::text IS NULL OR (users.display_name, users.id) > ($2, $3::uuid))
     ORDER BY users.display_name, users.id
     LIMIT $4`,
    [companyId, after?.displayName, after?.userId, rowLimit],
  );
  return rows;
}

/** Serializes a company's membership changes. This lock mode does not block inserts that reference it. */
export async function lockCompany(client, companyId) {
  await client.query('SELECT FROM companies WHERE id = $1 FOR NO KEY UPDATE', [companyId]);
}

/** Returns the updated member, or null when `userId` is not a member of `companyId`. */
export async function updateMembership(database, { companyId, userId }, { role, active }) {
  const { rows } = await database.query(
    `UPDATE memberships
     SET role = COALESCE($3, role), active = COALESCE($4, active)
     FROM users
     WHERE memberships.company_id = $1 AND memberships.user_id = $2 AND users.id = memberships.user_id
     RETURNING ${MEMBER_COLUMNS}`,
    [companyId, userId, role, active],
  );
  return rows[0] ?? null;
}

export async function hasActiveAdmin(database, companyId) {
  const { rowCount } = await database.query(
    `SELECT FROM memberships WHERE company_id = $1 AND role = 'admin' AND active LIMIT 1`,
    [companyId],
  );
  return rowCount > 0;
}

export async function listMembersById(database, companyId, userIds) {
  const { rows } = await database.query(
    `SELECT users.id, users.display_name AS "displayName", memberships.active
     FROM memberships
     JOIN users ON users.id = memberships.user_id
     WHERE memberships.company_id = $1 AND memberships.user_id = ANY ($2)`,
    [companyId, userIds],
  );
  return rows;
}

export async function isActiveMember(database, companyId, userId) {
  const { rowCount } = await database.query(
    'SELECT FROM memberships WHERE company_id = $1 AND user_id = $2 AND active',
    [companyId, userId],
  );
  return rowCount > 0;
}

export async function insertMembership(database, { companyId, role }, userId) {
  await database.query(
    `INSERT INTO memberships (company_id, user_id, role) VALUES ($1, $2, $3)
     ON CONFLICT (company_id, user_id) DO NOTHING`,
    [companyId, userId, role],
  );
}
