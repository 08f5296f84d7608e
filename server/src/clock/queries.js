import { TIME_ENTRY_COLUMNS } from '../time-entries/queries.js';

/** Serializes all writes to one member's entries until the transaction ends. */
export async function lockMemberEntries(client, { companyId, userId }) {
  await client.query({
    name: 'lock_member_entries',
    text: 'SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))',
    values: [companyId, userId],
  });
}

/**
 * Returns the member's clock state, the tag with `tagUid`, and the shifts within a day of `instant`.
 * One statement, because this runs for every clock action.
 */
export async function findClockContext(database, { companyId, userId }, { instant, tagUid }) {
  const { rows } = await database.query({
    name: 'find_clock_context',
    text: `SELECT
             newest_entry.*,
             (SELECT scanned_at FROM tag_scans WHERE company_id = $1 AND user_id = $2 ORDER BY id DESC LIMIT 1)
               AS "lastScanAt",
             (SELECT json_build_object('id', id, 'locationId', location_id, 'active', active)
              FROM nfc_tags
              WHERE company_id = $1 AND tag_uid = $4) AS tag,
             (SELECT json_agg(json_build_object('id', id, 'startsAt', starts_at, 'endsAt', ends_at))
              FROM shifts
              WHERE company_id = $1 AND user_id = $2
                AND starts_at BETWEEN $3::timestamptz - interval '24 hours' AND $3 + interval '24 hours')
               AS shifts
           FROM (SELECT) AS single_row
           LEFT JOIN (
             SELECT ${TIME_ENTRY_COLUMNS}
             FROM time_entries
             WHERE company_id = $1 AND user_id = $2 AND NOT is_voided
             ORDER BY clock_out_at DESC NULLS FIRST
             LIMIT 1
           ) AS newest_entry ON true`,
    values: [companyId, userId, instant, tagUid],
  });
  const { lastScanAt, tag, shifts, ...newestEntry } = rows[0];
  const isEntryOpen = newestEntry.id !== null && newestEntry.clockOutAt === null;
  return {
    openEntry: isEntryOpen ? newestEntry : null,
    lastClockOutAt: newestEntry.clockOutAt,
    lastScanAt,
    tag,
    shifts: shifts ?? [],
  };
}

export async function insertTagScan(database, { companyId, userId }, tagId, scannedAt) {
  await database.query({
    name: 'insert_tag_scan',
    text: 'INSERT INTO tag_scans (company_id, user_id, tag_id, scanned_at) VALUES ($1, $2, $3, $4)',
    values: [companyId, userId, tagId, scannedAt],
  });
}

export async function insertClockConflict(database, { companyId, userId }, clockAction, code) {
  const { clientId, entryClientId = clientId, action, occurredAt, tagUid, isSelfReported } = clockAction;
  await database.query(
    `INSERT INTO clock_conflicts
       (company_id, user_id, client_id, entry_client_id, action, occurred_at, tag_uid, is_self_reported, code)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [companyId, userId, clientId, entryClientId, action, occurredAt, tagUid, isSelfReported ?? false, code],
  );
}

export async function listSnapshotTags(database, companyId) {
  const { rows } = await database.query(
    `SELECT id, tag_uid AS "tagUid", location_id AS "locationId", label, active
     FROM nfc_tags
     WHERE company_id = $1
     ORDER BY tag_uid`,
    [companyId],
  );
  return rows;
}

export async function listSnapshotLocations(database, companyId) {
  const { rows } = await database.query(
    'SELECT id, name, active FROM locations WHERE company_id = $1 ORDER BY lower(name)',
    [companyId],
  );
  return rows;
}
