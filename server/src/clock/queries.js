import { toIsoString } from '@dutytap/domain/time';
import { SESSION_ACTOR_QUERY } from '../auth/queries.js';
import { TIME_ENTRY_COLUMNS } from '../time-entries/queries.js';

function toClockContext({ clockVersion, newestEntry, lastScanAt, tag, shifts }) {
  const isEntryOpen = newestEntry?.clockOutAt === null;
  return {
    clockVersion,
    // PostgreSQL's JSON has timestamps in the connection's time zone, and the API returns UTC.
    openEntry: isEntryOpen ? { ...newestEntry, clockInAt: toIsoString(newestEntry.clockInAt) } : null,
    lastScanAt: lastScanAt && toIsoString(lastScanAt),
    lastClockOutAt: newestEntry?.clockOutAt,
    tag,
    shifts: shifts ?? [],
  };
}

/**
 * Like findSessionActor, plus a `clockContext`: the member's clock state, the tag with `tagUid`, and the
 * shifts within a day of `occurredAt`. One statement, because this runs for every clock action.
 */
export async function findClockingActor(database, { sessionId, companyId }, { occurredAt, tagUid } = {}) {
  const { rows } = await database.query({
    name: 'find_clocking_actor',
    text: `SELECT actor.*, json_build_object(
             'clockVersion', (
               SELECT clock_version FROM memberships WHERE company_id = $2 AND user_id = actor."userId"
             ),
             'newestEntry', (
               SELECT to_json(entry)
               FROM (
                 SELECT ${TIME_ENTRY_COLUMNS}
                 FROM time_entries
                 WHERE company_id = $2 AND user_id = actor."userId" AND NOT is_voided
                 ORDER BY clock_out_at DESC NULLS FIRST
                 LIMIT 1
               ) AS entry
             ),
             'lastScanAt', (
               SELECT scanned_at
               FROM tag_scans
               WHERE company_id = $2 AND user_id = actor."userId"
               ORDER BY id DESC
               LIMIT 1
             ),
             'tag', (
               SELECT json_build_object('id', id, 'locationId', location_id, 'active', active)
               FROM nfc_tags
               WHERE company_id = $2 AND tag_uid = $4
             ),
             'shifts', (
               SELECT json_agg(json_build_object('id', id, 'startsAt', starts_at, 'endsAt', ends_at))
               FROM shifts
               WHERE company_id = $2 AND user_id = actor."userId"
                 AND starts_at BETWEEN $3::timestamptz - interval '24 hours' AND $3 + interval '24 hours'
             )
           ) AS "clockContext"
           FROM (${SESSION_ACTOR_QUERY}) AS actor`,
    values: [sessionId, companyId, occurredAt, tagUid],
  });
  const [actor] = rows;
  return actor ? { ...actor, clockContext: toClockContext(actor.clockContext) } : null;
}

/**
 * Returns the WITH clause that saves `entry` and the scan of `scannedTagId`, on the precondition that the
 * member's entries have not changed since `clockVersion` was read.
 */
export function buildSaveActionQuery(entry, { clockVersion, scannedTagId, occurredAt }) {
  return {
    name: 'save_clock_action',
    text: `WITH precondition AS (
             UPDATE memberships SET clock_version = clock_version + 1
             WHERE company_id = $1 AND user_id = $2 AND clock_version = $3
             RETURNING company_id, user_id
           ),
           saved_scan AS (
             INSERT INTO tag_scans (company_id, user_id, tag_id, scanned_at)
             SELECT company_id, user_id, $4::uuid, $5 FROM precondition WHERE $4 IS NOT NULL
           ),
           saved_entry AS (
             INSERT INTO time_entries (
               company_id, user_id, id, version, client_id, shift_id, work_date, clock_in_at, clock_out_at,
               breaks, worked_minutes, break_duration_minutes, source, tag_id, location_id, clock_out_tag_id,
               clock_out_location_id, flags, needs_review
             )
             SELECT company_id, user_id, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19,
                    $20, $21, $22
             FROM precondition
             ON CONFLICT (id) DO UPDATE SET
               version = EXCLUDED.version,
               clock_out_at = EXCLUDED.clock_out_at,
               breaks = EXCLUDED.breaks,
               worked_minutes = EXCLUDED.worked_minutes,
               break_duration_minutes = EXCLUDED.break_duration_minutes,
               clock_out_tag_id = EXCLUDED.clock_out_tag_id,
               clock_out_location_id = EXCLUDED.clock_out_location_id,
               flags = EXCLUDED.flags,
               needs_review = EXCLUDED.needs_review
           )`,
    values: [
      entry.companyId,
      entry.userId,
      clockVersion,
      scannedTagId,
      occurredAt,
      entry.id,
      entry.version,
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
    ],
  };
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
    'SELECT id, name, active FROM locations WHERE company_id = $1 ORDER BY name',
    [companyId],
  );
  return rows;
}
