const CONFLICT_COLUMNS = `
  clock_conflicts.id,
  clock_conflicts.user_id AS "userId",
  clock_conflicts.client_id AS "clientId",
  clock_conflicts.entry_client_id AS "entryClientId",
  clock_conflicts.action,
  clock_conflicts.occurred_at AS "occurredAt",
  clock_conflicts.tag_uid AS "tagUid",
  clock_conflicts.is_self_reported AS "isSelfReported",
  clock_conflicts.code,
  clock_conflicts.dismissed_at AS "dismissedAt"`;

/**
 * Returns undismissed conflicts, newest first. `entryId` is the entry that the action addressed, else the
 * entry that contains its time, else null. The bounds on work_date keep that lookup independent of history.
 */
export async function listConflicts(database, companyId, { after, rowLimit }) {
  const { rows } = await database.query(
    `SELECT ${CONFLICT_COLUMNS}, users.display_name AS "displayName", entry.id AS "entryId",
            entry.clock_in_at AS "entryClockInAt", entry.clock_out_at AS "entryClockOutAt"
     FROM clock_conflicts
     JOIN users ON users.id = clock_conflicts.user_id
     LEFT JOIN LATERAL (
       SELECT id, clock_in_at, clock_out_at
       FROM time_entries
       WHERE company_id = $1 AND user_id = clock_conflicts.user_id AND NOT is_voided
         AND work_date BETWEEN occurred_at::date - 31 AND occurred_at::date + 1
         AND (client_id = entry_client_id OR tstzrange(clock_in_at, clock_out_at) @> occurred_at)
       ORDER BY client_id = entry_client_id DESC
       LIMIT 1
     ) AS entry ON true
     WHERE clock_conflicts.company_id = $1 AND dismissed_at IS NULL
       AND ($2::timestamptz IS NULL OR (occurred_at, clock_conflicts.id) < ($2, $3::uuid))
     ORDER BY occurred_at DESC, clock_conflicts.id DESC
     LIMIT $4`,
    [companyId, after?.occurredAt, after?.id, rowLimit],
  );
  return rows;
}

/** Returns the company's conflicts among `conflictIds`. A repeat keeps the first dismissal's time and author. */
export async function dismissConflicts(database, actor, conflictIds) {
  const { rows } = await database.query(
    `UPDATE clock_conflicts
     SET dismissed_at = COALESCE(dismissed_at, now()), dismissed_by = COALESCE(dismissed_by, $2)
     WHERE company_id = $1 AND id = ANY($3)
     RETURNING ${CONFLICT_COLUMNS}`,
    [actor.companyId, actor.userId, conflictIds],
  );
  return rows;
}
