import { LONG_ENTRY_MS } from '@dutytap/domain/entry-flags';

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

/** True for an entry that has unreviewed flags or has been open for more than 14 hours. */
export const NEEDS_REVIEW_CONDITION = `(
  NOT is_voided
  AND (needs_review OR (clock_out_at IS NULL AND clock_in_at < now() - interval '${LONG_ENTRY_MS} milliseconds'))
)`;

const JOINED_ENTRY_COLUMNS = `
  ${TIME_ENTRY_COLUMNS},
  users.display_name AS "displayName",
  shifts.starts_at AS "shiftStartsAt",
  shifts.ends_at AS "shiftEndsAt",
  shifts.breaks AS "shiftBreaks",
  shifts.location_id AS "shiftLocationId"`;

/** Moves the joined shift columns of `row` into `shift`, which is null without a `shiftId`. */
export function nestShiftColumns({ shiftStartsAt, shiftEndsAt, shiftBreaks, shiftLocationId, ...row }) {
  const shift = {
    id: row.shiftId,
    startsAt: shiftStartsAt,
    endsAt: shiftEndsAt,
    breaks: shiftBreaks,
    locationId: shiftLocationId,
  };
  return { ...row, shift: row.shiftId ? shift : null };
}

/**
 * Serializes the transaction of `client` with the member's clock actions and with other edits.
 * Returns false when `userId` has no membership in the company.
 */
export async function lockMemberEntries(client, { companyId, userId }) {
  const { rowCount } = await client.query(
    'UPDATE memberships SET clock_version = clock_version + 1 WHERE company_id = $1 AND user_id = $2',
    [companyId, userId],
  );
  return rowCount > 0;
}

/** Returns entries, including voided ones, newest first. Every field of `filter` is optional. */
export async function listEntries(database, companyId, filter) {
  const { userId, from, to, needsReview, after, rowLimit } = filter;
  const { rows } = await database.query(
    `SELECT ${JOINED_ENTRY_COLUMNS}
     FROM (
       SELECT *
       FROM time_entries
       WHERE company_id = $1
         AND ($2::uuid IS NULL OR user_id = $2)
         AND ($3::date IS NULL OR work_date BETWEEN $3 AND $4)
         AND ($5::boolean IS NULL OR ${NEEDS_REVIEW_CONDITION} = $5)
         AND ($6::date IS NULL OR (work_date, clock_in_at, id) < ($6, $7::timestamptz, $8::uuid))
       ORDER BY work_date DESC, clock_in_at DESC, id DESC
       LIMIT $9
     ) AS time_entries
     JOIN users ON users.id = time_entries.user_id
     LEFT JOIN shifts ON shifts.id = time_entries.shift_id
     ORDER BY work_date DESC, clock_in_at DESC, time_entries.id DESC`,
    [companyId, userId, from, to, needsReview, after?.workDate, after?.clockInAt, after?.id, rowLimit],
  );
  return rows.map(nestShiftColumns);
}

/** Returns all of a member's entries in the range, newest first, without `displayName` and `shift`. */
export async function listMemberEntries(database, { companyId, userId }, { from, to }) {
  const { rows } = await database.query(
    `SELECT ${TIME_ENTRY_COLUMNS}
     FROM time_entries
     WHERE company_id = $1 AND user_id = $2 AND work_date BETWEEN $3 AND $4
     ORDER BY clock_in_at DESC, id DESC`,
    [companyId, userId, from, to],
  );
  return rows;
}

export async function findEntry(database, companyId, entryId) {
  const { rows } = await database.query(
    `SELECT ${JOINED_ENTRY_COLUMNS}
     FROM time_entries
     JOIN users ON users.id = time_entries.user_id
     LEFT JOIN shifts ON shifts.id = time_entries.shift_id
     WHERE time_entries.company_id = $1 AND time_entries.id = $2`,
    [companyId, entryId],
  );
  return rows.map(nestShiftColumns)[0] ?? null;
}

/** Returns the last end of the member's other entries that is after `clockInAt` in the same minute, or null. */
export async function findEndInStartMinute(database, { id, companyId, userId, clockInAt }) {
  const { rows } = await database.query(
    `SELECT max(clock_out_at) AS "clockOutAt"
     FROM time_entries
     WHERE company_id = $1 AND user_id = $2 AND id <> $3 AND NOT is_voided
       AND clock_out_at > $4 AND clock_out_at < date_trunc('minute', $4) + interval '1 minute'`,
    [companyId, userId, id, clockInAt],
  );
  return rows[0].clockOutAt;
}

/** Inserts `entry`, or updates the fields that a manager's write can change. */
export async function upsertEntry(database, entry) {
  await database.query(
    `INSERT INTO time_entries (
       id, company_id, user_id, client_id, source, shift_id, work_date, clock_in_at, clock_out_at, breaks,
       worked_minutes, break_duration_minutes, flags, needs_review, is_voided, edited_by, edit_reason, version
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)
     ON CONFLICT (id) DO UPDATE SET
       shift_id = $6, work_date = $7, clock_in_at = $8, clock_out_at = $9, breaks = $10, worked_minutes = $11,
       break_duration_minutes = $12, flags = $13, needs_review = $14, is_voided = $15, edited_by = $16,
       edit_reason = $17, version = $18`,
    [
      entry.id,
      entry.companyId,
      entry.userId,
      entry.clientId,
      entry.source,
      entry.shiftId,
      entry.workDate,
      entry.clockInAt,
      entry.clockOutAt,
      JSON.stringify(entry.breaks),
      entry.workedMinutes,
      entry.breakDurationMinutes,
      entry.flags,
      entry.needsReview,
      entry.isVoided,
      entry.editedBy,
      entry.editReason,
      entry.version,
    ],
  );
}

export async function markEntryReviewed(database, entryId) {
  await database.query('UPDATE time_entries SET needs_review = false WHERE id = $1', [entryId]);
}
