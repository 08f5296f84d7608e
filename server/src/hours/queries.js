import { toInstantRange } from '@dutytap/domain/calendar';
import { NEEDS_REVIEW_CONDITION, nestShiftColumns } from '../time-entries/queries.js';

const TOTAL_COLUMNS = `
  sum(worked_minutes)::integer AS "workedMinutes",
  sum(break_duration_minutes)::integer AS "breakDurationMinutes",
  count(*)::integer AS "entryCount"`;

// Parameters: companyId, from, to and an optional userId.
const COUNTED_ENTRY_CONDITION = `
  company_id = $1 AND work_date BETWEEN $2 AND $3 AND ($4::uuid IS NULL OR user_id = $4)
  AND clock_out_at IS NOT NULL AND NOT is_voided`;

/** Returns the range's totals, and those of each member and day that has a closed entry, from one scan. */
export async function sumHours(database, companyId, { from, to, userId }) {
  const { rows } = await database.query(
    `SELECT totals.*, users.display_name AS "displayName"
     FROM (
       SELECT user_id AS "userId", work_date AS date, ${TOTAL_COLUMNS}
       FROM time_entries
       WHERE ${COUNTED_ENTRY_CONDITION}
       GROUP BY GROUPING SETS (user_id, work_date)
     ) AS totals
     LEFT JOIN users ON users.id = "userId"
     ORDER BY date, users.display_name, "userId"`,
    [companyId, from, to, userId],
  );
  const members = rows.filter((row) => row.userId).map(({ date, ...member }) => member);
  const days = rows.filter((row) => row.date).map(({ userId, displayName, ...day }) => day);
  const sumField = (field) => days.reduce((total, day) => total + day[field], 0);
  return {
    workedMinutes: sumField('workedMinutes'),
    breakDurationMinutes: sumField('breakDurationMinutes'),
    entryCount: sumField('entryCount'),
    members,
    days,
  };
}

/**
 * Returns the totals of each shift, newest first. A member's entries without a shift form one row, whose
 * `shiftId` is null. `clockInAt` and `workDate` are those of a row's first entry.
 */
export async function listShiftTotals(database, companyId, { from, to, userId, after, rowLimit }) {
  const { rows } = await database.query(
    `SELECT totals.*, users.display_name AS "displayName", shifts.starts_at AS "shiftStartsAt",
            shifts.ends_at AS "shiftEndsAt", shifts.breaks AS "shiftBreaks",
            shifts.location_id AS "shiftLocationId"
     FROM (
       SELECT user_id AS "userId", shift_id AS "shiftId", min(clock_in_at) AS "clockInAt",
              min(work_date) AS "workDate", ${TOTAL_COLUMNS}
       FROM time_entries
       WHERE ${COUNTED_ENTRY_CONDITION}
       GROUP BY user_id, shift_id
       HAVING $5::timestamptz IS NULL OR (min(clock_in_at), user_id) < ($5, $6::uuid)
       ORDER BY "clockInAt" DESC, user_id DESC
       LIMIT $7
     ) AS totals
     JOIN users ON users.id = "userId"
     LEFT JOIN shifts ON shifts.id = "shiftId"
     ORDER BY "clockInAt" DESC, "userId" DESC`,
    [companyId, from, to, userId, after?.clockInAt, after?.userId, rowLimit],
  );
  return rows.map(nestShiftColumns);
}

/** Counts what needs review, at any date when `from` is undefined. One entry's conflicts count once. */
export async function countReviewItems(database, { companyId, timeZone }, { from, to }) {
  const instantRange = from && toInstantRange({ from, to }, timeZone);
  const { rows } = await database.query(
    `SELECT
       (SELECT count(*)::integer
        FROM time_entries
        WHERE company_id = $1 AND ${NEEDS_REVIEW_CONDITION}
          AND ($2::date IS NULL OR work_date BETWEEN $2 AND $3)) AS "entryCount",
       (SELECT count(DISTINCT (user_id, entry_client_id))::integer
        FROM clock_conflicts
        WHERE company_id = $1 AND dismissed_at IS NULL
          AND ($4::timestamptz IS NULL OR (occurred_at >= $4 AND occurred_at < $5))) AS "conflictCount"`,
    [companyId, from, to, instantRange?.start, instantRange?.end],
  );
  const { entryCount, conflictCount } = rows[0];
  return { count: entryCount + conflictCount, entryCount, conflictCount };
}
