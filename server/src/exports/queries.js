import { NEEDS_REVIEW_CONDITION } from '../time-entries/queries.js';

/** Returns the members, including deactivated ones, who have any entry in the range, sorted by name. */
export async function listMembersWithEntries(database, companyId, { from, to }) {
  const { rows } = await database.query(
    `SELECT users.id AS "userId", users.display_name AS "displayName", users.email, "reviewCount"
     FROM (
       SELECT user_id, count(*) FILTER (WHERE ${NEEDS_REVIEW_CONDITION})::integer AS "reviewCount"
       FROM time_entries
       WHERE company_id = $1 AND work_date BETWEEN $2 AND $3
       GROUP BY user_id
     ) AS counts
     JOIN users ON users.id = counts.user_id
     ORDER BY users.display_name, users.id`,
    [companyId, from, to],
  );
  return rows;
}

/**
 * Returns the entries of `userIds` in that order, each member's oldest first.
 * The durations of an open or voided entry are null.
 */
export async function listExportEntries(database, companyId, { from, to, userIds }) {
  const { rows } = await database.query(
    `SELECT users.display_name AS "displayName",
            users.email,
            work_date AS "workDate",
            clock_in_at AS "clockInAt",
            clock_out_at AS "clockOutAt",
            CASE WHEN NOT is_voided THEN break_duration_minutes END AS "breakDurationMinutes",
            CASE WHEN NOT is_voided THEN worked_minutes END AS "workedMinutes",
            CASE WHEN is_voided THEN 'voided' WHEN clock_out_at IS NULL THEN 'open' ELSE 'closed' END AS status,
            (SELECT name FROM locations
             WHERE id = COALESCE(time_entries.location_id, (SELECT location_id FROM shifts WHERE id = shift_id))
            ) AS "locationName",
            source,
            flags,
            ${NEEDS_REVIEW_CONDITION} AS "needsReview",
            (SELECT display_name FROM users WHERE id = edited_by) AS "editorName",
            edit_reason AS "editReason"
     FROM time_entries
     JOIN users ON users.id = user_id
     WHERE company_id = $1 AND user_id = ANY($2) AND work_date BETWEEN $3 AND $4
     ORDER BY array_position($2, user_id), clock_in_at, time_entries.id`,
    [companyId, userIds, from, to],
  );
  return rows;
}
