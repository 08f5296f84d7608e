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

/** Inserts `entry`, or updates the row with its `id` and increments the version. Returns the stored entry. */
export async function saveTimeEntry(database, { companyId, userId }, entry) {
  const { rows } = await database.query({
    name: 'save_time_entry',
    text: `INSERT INTO time_entries (
             id, company_id, user_id, client_id, shift_id, work_date, clock_in_at, clock_out_at, breaks,
             worked_minutes, break_duration_minutes, source, tag_id, location_id, clock_out_tag_id,
             clock_out_location_id, flags, needs_review, is_voided, edited_by, edit_reason
           )
           VALUES (
             COALESCE($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15,
             $16, $17, $18, $19, $20, $21
           )
           ON CONFLICT (id) DO UPDATE SET
             shift_id = EXCLUDED.shift_id,
             work_date = EXCLUDED.work_date,
             clock_in_at = EXCLUDED.clock_in_at,
             clock_out_at = EXCLUDED.clock_out_at,
             breaks = EXCLUDED.breaks,
             worked_minutes = EXCLUDED.worked_minutes,
             break_duration_minutes = EXCLUDED.break_duration_minutes,
             clock_out_tag_id = EXCLUDED.clock_out_tag_id,
             clock_out_location_id = EXCLUDED.clock_out_location_id,
             flags = EXCLUDED.flags,
             needs_review = EXCLUDED.needs_review,
             is_voided = EXCLUDED.is_voided,
             edited_by = EXCLUDED.edited_by,
             edit_reason = EXCLUDED.edit_reason,
             version = time_entries.version + 1
           RETURNING ${TIME_ENTRY_COLUMNS}`,
    values: [
      entry.id,
      companyId,
      userId,
      entry.clientId,
      entry.shiftId,
      entry.workDate,
      entry.clockInAt,
      entry.clockOutAt,
      JSON.stringify(entry.breaks),
      entry.workedMinutes,
      entry.breakDurationMinutes,
      entry.source,
      entry.tagId,
      entry.locationId,
      entry.clockOutTagId,
      entry.clockOutLocationId,
      entry.flags,
      entry.needsReview,
      entry.isVoided ?? false,
      entry.editedBy,
      entry.editReason,
    ],
  });
  return rows[0];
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
