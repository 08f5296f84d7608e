export const SHIFT_COLUMNS = `
  shifts.id,
  shifts.company_id AS "companyId",
  shifts.user_id AS "userId",
  shifts.location_id AS "locationId",
  shifts.starts_at AS "startsAt",
  shifts.ends_at AS "endsAt",
  shifts.breaks,
  shifts.note`;

const SELECT_SHIFTS_WITH_MEMBER = `
  SELECT ${SHIFT_COLUMNS}, users.display_name AS "displayName", memberships.active AS "isMemberActive"
  FROM shifts
  JOIN memberships ON memberships.company_id = shifts.company_id AND memberships.user_id = shifts.user_id
  JOIN users ON users.id = shifts.user_id`;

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

/** The same for the whole company, or for `userId` if given. Without `rowLimit` it returns all rows. */
export async function listShifts(database, companyId, { start, end, userId, after, rowLimit }) {
  const { rows } = await database.query(
    `${SELECT_SHIFTS_WITH_MEMBER}
     WHERE shifts.company_id = $1 AND starts_at >= $2 AND starts_at < $3
       AND ($4::uuid IS NULL OR shifts.user_id = $4)
       AND ($5::timestamptz IS NULL OR (starts_at, shifts.id) > ($5, $6::uuid))
     ORDER BY starts_at, shifts.id
     LIMIT $7`,
    [companyId, start, end, userId, after?.startsAt, after?.id, rowLimit],
  );
  return rows;
}

export async function findShift(database, companyId, shiftId) {
  const { rows } = await database.query(
    `${SELECT_SHIFTS_WITH_MEMBER} WHERE shifts.company_id = $1 AND shifts.id = $2`,
    [companyId, shiftId],
  );
  return rows[0] ?? null;
}

/** Returns the saved shifts that overlap one of `shifts` for the same member and have a different ID. */
export async function listOverlappingShifts(database, companyId, shifts) {
  const { rows } = await database.query(
    // A shift lasts at most 24 hours, which bounds the index range. OFFSET 0 keeps the subquery as one index
    // lookup per candidate: the planner cannot estimate the candidates and might join the entire history.
    `SELECT DISTINCT ON (overlapping.id) overlapping.*
     FROM json_to_recordset($2) AS candidate (id uuid, "userId" uuid, "startsAt" timestamptz, "endsAt" timestamptz)
     CROSS JOIN LATERAL (
       SELECT ${SHIFT_COLUMNS}
       FROM shifts
       WHERE company_id = $1 AND user_id = candidate."userId" AND shifts.id IS DISTINCT FROM candidate.id
         AND starts_at > candidate."startsAt" - interval '24 hours' AND starts_at < candidate."endsAt"
         AND ends_at > candidate."startsAt"
       OFFSET 0
     ) AS overlapping`,
    [companyId, JSON.stringify(shifts)],
  );
  return rows;
}

/** Serializes the company's shift writes, so an overlap check holds until the transaction of `client` ends. */
export async function lockSchedule(client, companyId) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`schedule:${companyId}`]);
}

export async function insertShifts(client, companyId, shifts) {
  await client.query(
    `INSERT INTO shifts (id, company_id, user_id, location_id, starts_at, ends_at, breaks, note)
     SELECT id, $1, "userId", "locationId", "startsAt", "endsAt", breaks, note
     FROM json_to_recordset($2) AS shift (
       id uuid, "userId" uuid, "locationId" uuid, "startsAt" timestamptz, "endsAt" timestamptz,
       breaks jsonb, note text
     )`,
    [companyId, JSON.stringify(shifts)],
  );
}

export async function updateShift(client, { id, userId, locationId, startsAt, endsAt, breaks, note }) {
  await client.query(
    `UPDATE shifts SET user_id = $2, location_id = $3, starts_at = $4, ends_at = $5, breaks = $6, note = $7
     WHERE id = $1`,
    [id, userId, locationId, startsAt, endsAt, JSON.stringify(breaks), note],
  );
}

export async function deleteShift(client, shiftId) {
  await client.query('DELETE FROM shifts WHERE id = $1', [shiftId]);
}

export async function listLinkedEntries(client, shiftId) {
  const { rows } = await client.query(
    'SELECT id, user_id AS "userId", clock_in_at AS "clockInAt" FROM time_entries WHERE shift_id = $1',
    [shiftId],
  );
  return rows;
}

export async function unlinkEntry(client, entryId) {
  await client.query('UPDATE time_entries SET shift_id = NULL WHERE id = $1', [entryId]);
}
