const FROM_ON_DUTY_MEMBERS = `
  FROM time_entries
  JOIN memberships USING (company_id, user_id)
  JOIN users ON users.id = user_id
  WHERE company_id = $1 AND clock_out_at IS NULL AND NOT is_voided AND memberships.active`;

/** Returns the active members who have an open entry, sorted by name. */
export async function listOnDutyMembers(database, companyId, { after, rowLimit }) {
  const { rows } = await database.query(
    `SELECT
       user_id AS "userId",
       display_name AS "displayName",
       location_id AS "locationId",
       jsonb_array_length(breaks) > 0 AND breaks -> -1 ->> 'endAt' IS NULL AS "isOnBreak"
     ${FROM_ON_DUTY_MEMBERS}
       AND ($2::text IS NULL OR (display_name, user_id) > ($2, $3::uuid))
     ORDER BY display_name, user_id
     LIMIT $4`,
    [companyId, after?.displayName, after?.userId, rowLimit],
  );
  return rows;
}

export async function countOnDutyMembers(database, companyId) {
  const { rows } = await database.query(`SELECT count(*)::integer ${FROM_ON_DUTY_MEMBERS}`, [companyId]);
  return rows[0].count;
}
