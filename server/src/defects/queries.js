import { DEFECT_STATUSES, listCompanyWideStatuses } from '@dutytap/domain/defects';

const DEFECT_COLUMNS = `
  id,
  company_id AS "companyId",
  client_id AS "clientId",
  title,
  description,
  location_id AS "locationId",
  (SELECT name FROM locations WHERE locations.id = location_id) AS "locationName",
  priority,
  status,
  reporter_id AS "reporterId",
  assignee_id AS "assigneeId",
  (SELECT display_name FROM users WHERE users.id = assignee_id) AS "assigneeName",
  (SELECT storage_key FROM defect_photos WHERE defect_id = defects.id ORDER BY sequence_number LIMIT 1)
    AS "thumbnailKey",
  created_at AS "createdAt",
  updated_at AS "updatedAt",
  resolved_at AS "resolvedAt"`;

/**
 * Returns the defects that `actor` sees, newest first. Each status and each reason for visibility is one
 * index range of at most `rowLimit` rows; a single OR condition would scan the company's whole history.
 */
export async function listDefects(database, actor, { filter, status, after, rowLimit }) {
  const statuses = status ? [status] : DEFECT_STATUSES;
  const companyWideStatuses = filter === 'all' ? listCompanyWideStatuses(actor.role) : [];
  const reporterId = filter === 'assigned' ? null : actor.userId;
  const assigneeId = filter === 'reported' ? null : actor.userId;
  const { rows } = await database.query(
    `WITH candidates AS NOT MATERIALIZED (
       SELECT * FROM defects
       WHERE company_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
     ), page AS (
       SELECT id
       FROM unnest($5::text[]) AS requested_status
       CROSS JOIN LATERAL (
         (SELECT created_at, id FROM candidates WHERE status = requested_status AND requested_status = ANY($6)
          ORDER BY created_at DESC, id DESC LIMIT $4)
         UNION
         (SELECT created_at, id FROM candidates WHERE status = requested_status AND reporter_id = $7
          ORDER BY created_at DESC, id DESC LIMIT $4)
         UNION
         (SELECT created_at, id FROM candidates WHERE status = requested_status AND assignee_id = $8
          ORDER BY created_at DESC, id DESC LIMIT $4)
       ) AS visible_defects
       ORDER BY created_at DESC, id DESC
       LIMIT $4
     )
     SELECT ${DEFECT_COLUMNS} FROM page JOIN defects USING (id) ORDER BY created_at DESC, id DESC`,
    [
      actor.companyId,
      after?.createdAt,
      after?.id,
      rowLimit,
      statuses,
      companyWideStatuses,
      reporterId,
      assigneeId,
    ],
  );
  return rows;
}

export async function findDefect(database, companyId, defectId) {
  const { rows } = await database.query(
    `SELECT ${DEFECT_COLUMNS} FROM defects WHERE company_id = $1 AND id = $2`,
    [companyId, defectId],
  );
  return rows[0] ?? null;
}

/** Sets `updated_at`, which serializes the transaction of `client` with other writes to the defect. */
export async function lockDefect(client, companyId, defectId) {
  await client.query('UPDATE defects SET updated_at = clock_timestamp() WHERE company_id = $1 AND id = $2', [
    companyId,
    defectId,
  ]);
}

/** Returns the new defect's ID. */
export async function insertDefect(database, { companyId, userId }, fields) {
  const { clientId, title, description, locationId, priority } = fields;
  const { rows } = await database.query(
    `INSERT INTO defects (company_id, reporter_id, client_id, title, description, location_id, priority)
     VALUES ($1, $2, $3, $4, NULLIF($5, ''), $6, $7)
     RETURNING id`,
    [companyId, userId, clientId, title, description, locationId, priority],
  );
  return rows[0].id;
}

/** A null `assigneeId` keeps the assignee. Reopening clears `resolved_at`, and closing keeps it. */
export async function updateDefectStatus(database, defectId, { toStatus, assigneeId }) {
  await database.query(
    `UPDATE defects
     SET status = $2,
         assignee_id = COALESCE($3, assignee_id),
         resolved_at = CASE $2 WHEN 'resolved' THEN updated_at WHEN 'closed' THEN resolved_at END
     WHERE id = $1`,
    [defectId, toStatus, assigneeId],
  );
}
