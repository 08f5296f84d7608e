export const SHIFT_COLUMNS = `
  shifts.id,
  shifts.company_id AS "companyId",
  shifts.user_id AS "userId",
  shifts.location_id AS "locationId",
  shifts.starts_at AS "startsAt",
  shifts.ends_at AS "endsAt",
  shifts.breaks,
  shifts.note`;

/** Returns a member's shifts that start from the instant `start` until before `end`, sorted by start. */
export async function listMemberShifts(database, { companyId, userId }, { start, end }) {
  const { rows } = await database.query(
    `SELECT ${SHIFT_COLUMNS}
     FROM shifts
     WHERE company_id = $1 AND user_id = $2 AND starts_at >= $3 AND starts_at < $4
     ORDER BY starts_at`,
    [companyId, userId, start, end],
  );
  return rows;
}
