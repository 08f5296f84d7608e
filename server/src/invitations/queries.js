import { INVITATION_LIFETIME_DAYS } from '@dutytap/domain/schemas/invitations';

const INVITATION_COLUMNS = `
  id, email, display_name AS "displayName", role, expires_at AS "expiresAt",
  CASE WHEN expires_at <= now() THEN 'expired'
       WHEN has_email_failed THEN 'email_failed'
       ELSE 'pending' END AS status`;

export async function listInvitations(database, companyId, { after, rowLimit }) {
  const { rows } = await database.query(
    `SELECT ${INVITATION_COLUMNS}
     FROM invitations
     WHERE company_id = $1 AND ($2::text IS NULL OR email > $2)
     ORDER BY email
     LIMIT $3`,
    [companyId, after?.email, rowLimit],
  );
  return rows;
}

export async function findInvitation(database, id) {
  const { rows } = await database.query(`SELECT ${INVITATION_COLUMNS} FROM invitations WHERE id = $1`, [id]);
  return rows[0] ?? null;
}

/** Returns those of `emails` that belong to an active or deactivated member of the company. */
export async function listMemberEmails(database, companyId, emails) {
  const { rows } = await database.query(
    `SELECT users.email
     FROM users
     JOIN memberships ON memberships.user_id = users.id AND memberships.company_id = $1
     WHERE users.email = ANY($2)
     ORDER BY users.email`,
    [companyId, emails],
  );
  return rows.map((row) => row.email);
}

/** Replaces an invitation to the same address. The fixed row order prevents deadlocks between bulk writes. */
export async function upsertInvitations(database, companyId, invitees, language) {
  const { rows } = await database.query(
    `INSERT INTO invitations (company_id, email, display_name, role, language, expires_at)
     SELECT $1, email, "displayName", role, $3, now() + make_interval(days => $4)
     FROM json_to_recordset($2) AS invitees (email text, "displayName" text, role text)
     ORDER BY email
     ON CONFLICT (company_id, email) DO UPDATE
     SET display_name = excluded.display_name, role = excluded.role, language = excluded.language,
         expires_at = excluded.expires_at, token_hash = NULL, delivery_channel = NULL, has_email_failed = false
     RETURNING ${INVITATION_COLUMNS}`,
    [companyId, JSON.stringify(invitees), language, INVITATION_LIFETIME_DAYS],
  );
  return rows;
}

/** Invalidates the invitation's URL and restarts its lifetime. */
export async function renewInvitation(database, companyId, id) {
  const { rows } = await database.query(
    `UPDATE invitations
     SET expires_at = now() + make_interval(days => $3),
         token_hash = NULL, delivery_channel = NULL, has_email_failed = false
     WHERE company_id = $1 AND id = $2
     RETURNING ${INVITATION_COLUMNS}`,
    [companyId, id, INVITATION_LIFETIME_DAYS],
  );
  return rows[0] ?? null;
}

/**
 * Returns the values for the invitation's e-mail. Returns null, storing nothing, when the invitation is
 * deleted or already has an e-mailed token, so a repeated request sends no second e-mail.
 */
export async function setInvitationToken(database, id, { tokenHash, deliveryChannel }) {
  const { rows } = await database.query(
    `UPDATE invitations SET token_hash = $2, delivery_channel = $3
     WHERE id = $1 AND delivery_channel IS DISTINCT FROM 'email'
     RETURNING language,
               (SELECT name FROM companies WHERE companies.id = invitations.company_id) AS "companyName",
               (SELECT locale FROM users WHERE users.email = invitations.email) AS "userLocale"`,
    [id, tokenHash, deliveryChannel],
  );
  return rows[0] ?? null;
}

export async function markEmailFailed(database, id) {
  await database.query('UPDATE invitations SET has_email_failed = true WHERE id = $1', [id]);
}

/** Returns false when the company has no such invitation. */
export async function deleteInvitation(database, companyId, id) {
  const { rowCount } = await database.query('DELETE FROM invitations WHERE company_id = $1 AND id = $2', [
    companyId,
    id,
  ]);
  return rowCount > 0;
}

export async function findInvitationByTokenHash(database, tokenHash) {
  const { rows } = await database.query(
    `SELECT invitations.email, invitations.display_name AS "displayName", invitations.role,
            companies.id AS "companyId", companies.name AS "companyName",
            CASE WHEN users.id IS NULL THEN 'new'
                 WHEN users.is_password_untrusted THEN 'password_reset_required'
                 ELSE 'existing' END AS "accountStatus"
     FROM invitations
     JOIN companies ON companies.id = invitations.company_id
     LEFT JOIN users ON users.email = invitations.email
     WHERE invitations.token_hash = $1 AND invitations.expires_at > now()`,
    [tokenHash],
  );
  return rows[0] ?? null;
}

export async function deleteInvitationByTokenHash(database, tokenHash) {
  const { rows } = await database.query(
    `DELETE FROM invitations
     WHERE token_hash = $1 AND expires_at > now()
     RETURNING company_id AS "companyId", email, display_name AS "displayName", role,
               delivery_channel AS "deliveryChannel"`,
    [tokenHash],
  );
  return rows[0] ?? null;
}
