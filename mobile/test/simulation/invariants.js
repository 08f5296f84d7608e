// The checks use only entries, conflicts and the phones' state, never the server's deduplication records.
import { listStoredEntries, pool } from '../support/database';

function listRecordedTimes(entry, action) {
  const timesByAction = {
    clock_in: [entry.clockInAt],
    start_break: entry.breaks.map(({ startAt }) => startAt),
    end_break: entry.breaks.map(({ endAt }) => endAt),
    clock_out: [entry.clockOutAt],
  };
  return timesByAction[action].filter(Boolean);
}

/** An action is recorded at its own time, or later and flagged when the device clock had moved back. */
function isRecordedIn(entry, { action, occurredAt }) {
  const isFlagged = entry.flags.includes('clock_skew');
  return listRecordedTimes(entry, action).some(
    (time) => time === occurredAt || (isFlagged && time > occurredAt),
  );
}

function belongsToEntry({ clientId, entryClientId = clientId }, entry) {
  return entry.clientId === entryClientId;
}

function findActionViolation(clockAction, entries, conflictClientIds) {
  const { action, clientId, phone } = clockAction;
  const conflictCount = conflictClientIds.filter((id) => id === clientId).length;
  const queueStatus = phone.listQueueItems().find((item) => item.clientId === clientId)?.status ?? 'uploaded';
  if (conflictCount === 1 && queueStatus === 'conflict') {
    return null;
  }
  const entryCount = entries.filter(
    (entry) => belongsToEntry(clockAction, entry) && isRecordedIn(entry, clockAction),
  ).length;
  if (conflictCount === 0 && queueStatus === 'uploaded' && entryCount === 1) {
    return null;
  }
  return `${action} ${clientId}: ${entryCount} entries, ${conflictCount} conflicts, ${queueStatus} on the phone`;
}

/** An entry's version counts its writes, so an action that was applied twice or despite a conflict shows. */
function findEntryViolation(entry, appliedActions, editedEntryIds) {
  const actionCount = appliedActions.filter((clockAction) => belongsToEntry(clockAction, entry)).length;
  const expectedVersion = actionCount + (editedEntryIds.has(entry.id) ? 1 : 0);
  return entry.version === expectedVersion
    ? null
    : `entry ${entry.id}: version ${entry.version}, expected ${expectedVersion}`;
}

function serializeVersions(entries) {
  return entries
    .map(({ id, version }) => `${id}@${version}`)
    .sort()
    .join();
}

function findDivergence(phone, member, entries) {
  const { openEntry, recentEntries } = phone.app.clockService.getClockState(member);
  const storedOpenEntry = entries.find(({ clockOutAt, isVoided }) => !clockOutAt && !isVoided);
  const hasConverged =
    openEntry?.id === storedOpenEntry?.id && serializeVersions(recentEntries) === serializeVersions(entries);
  return hasConverged ? null : `company ${member.companyId}: phone and server have different entries`;
}

/** Returns the `violations` in one company as messages, and its entry and conflict counts. */
export async function checkInvariants({ confirmedActions, editedEntryIds, phones }, membership) {
  const { member } = membership;
  const entries = await listStoredEntries(member);
  const { rows } = await pool.query('SELECT client_id FROM clock_conflicts WHERE company_id = $1', [
    member.companyId,
  ]);
  const conflictClientIds = rows.map((row) => row.client_id);
  const actions = confirmedActions.filter((clockAction) => clockAction.membership === membership);
  const appliedActions = actions.filter(({ clientId }) => !conflictClientIds.includes(clientId));
  const violations = [
    ...actions.map((clockAction) => findActionViolation(clockAction, entries, conflictClientIds)),
    ...entries.map((entry) => findEntryViolation(entry, appliedActions, editedEntryIds)),
    ...phones.map((phone) => findDivergence(phone, member, entries)),
  ];
  return { violations: violations.filter(Boolean), entryCount: entries.length, conflictCount: rows.length };
}
