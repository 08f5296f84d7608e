export const TIME_ENTRY_COLUMNS = `
  time_entries.id,
  time_entries.company_id AS "companyId",
  time_entries.user_id AS "userId",
  time_entries.client_id AS "clientId",
  time_entries.shift_id AS "shiftId",
  time_entries.work_date AS "workDate",
  time_entries.clock_in_at AS "clockInAt",
  time_entries.clock_out_at AS "clockOutAt",
  time_entries.breaks,
  time_entries.worked_minutes AS "workedMinutes",
  time_entries.break_duration_minutes AS "breakDurationMinutes",
  time_entries.source,
  time_entries.tag_id AS "tagId",
  time_entries.location_id AS "locationId",
  time_entries.clock_out_tag_id AS "clockOutTagId",
  time_entries.clock_out_location_id AS "clockOutLocationId",
  time_entries.flags,
  time_entries.needs_review AS "needsReview",
  time_entries.is_voided AS "isVoided",
  time_entries.edited_by AS "editedBy",
  time_entries.edit_reason AS "editReason",
  time_entries.version,
  'synced' AS "syncState"`;

/** Serializes the transaction of `client` with the member's clock actions and with other edits. */
export async function lockMemberEntries(client, { companyId, userId }) {
  await client.query(
    'UPDATE memberships SET clock_version = clock_version + 1 WHERE company_id = $1 AND user_id = $2',
    [companyId, userId],
  );
}

/** Returns a member's entries, including voided ones, newest first. A null `rowLimit` returns all. */
export async function listMemberEntries(database, { companyId, userId }, { from, to, after, rowLimit }) {
  const { rows } = await database.query(
    `SELECT ${TIME_ENTRY_COLUMNS}
     FROM time_entries
     WHERE company_id = $1 AND user_id = $2 AND work_date BETWEEN $3 AND $4
       AND ($5::timestamptz IS NULL OR (clock_in_at, id) < ($5, $6::uuid))
     ORDER BY clock_in_at DESC, id DESC
     LIMIT $7`,
    [companyId, userId, from, to, after?.clockInAt, after?.id, rowLimit],
  );
  return rows;
}
