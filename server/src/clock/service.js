import { randomUUID } from 'node:crypto';
import { applyClockAction, findClockConflict } from '@dutytap/domain/clock';
import { addUploadFlags } from '@dutytap/domain/entry-flags';
import { HttpError } from '../http/http-error.js';
import { runIdempotentStatement, runIdempotentWrite } from '../http/idempotency.js';
import { buildSaveActionQuery, insertClockConflict } from './queries.js';

export const CONFLICT_MESSAGES = {
  already_clocked_in: 'Already clocked in',
  entry_not_open: 'entryClientId does not identify the open entry',
  already_on_break: 'The entry already has an open break',
  not_on_break: 'The entry has no open break',
  entry_overlap: 'occurredAt is before the end of an existing entry',
  scan_debounced: 'occurredAt is less than 60 seconds after the last accepted scan',
  time_out_of_range: 'occurredAt is more than 24 hours in the future',
};

function recordConflict(pool, { actor, clockAction, idempotencyKey }, code) {
  return runIdempotentWrite(pool, idempotencyKey, async (client) => {
    await insertClockConflict(client, actor, clockAction, code);
    return { status: 409, body: { code, message: CONFLICT_MESSAGES[code] } };
  });
}

/** Returns the entry as it will be stored after `clockAction`. */
function buildNextEntry({ actor, clockAction, receivedAt }) {
  const { companyId, userId, timeZone } = actor;
  const { openEntry, shifts, tag } = actor.clockContext;
  const appliedEntry = applyClockAction(openEntry, clockAction, { timeZone, shifts, tag });
  const entry = addUploadFlags(appliedEntry, clockAction, receivedAt);
  if (openEntry) {
    return { ...entry, version: openEntry.version + 1 };
  }
  return {
    id: randomUUID(),
    companyId,
    userId,
    ...entry,
    isVoided: false,
    editedBy: null,
    editReason: null,
    version: 1,
    syncState: 'synced',
  };
}

/**
 * Applies the action of `upload` (`{ actor, clockAction, idempotencyKey, receivedAt }`) or stores it as a
 * conflict. Returns the response as `{ status, body }`, or null when `actor.clockContext` is outdated.
 */
export async function tryRecordClockAction(pool, upload) {
  const { actor, clockAction, idempotencyKey, receivedAt } = upload;
  const { action, occurredAt, tagUid } = clockAction;
  const { clockVersion, tag } = actor.clockContext;
  if (tagUid && !tag) {
    throw new HttpError(422, 'tag_not_registered', 'Tag not registered for this company');
  }

  const conflictCode = findClockConflict(actor.clockContext, clockAction, receivedAt);
  if (conflictCode) {
    return recordConflict(pool, upload, conflictCode);
  }

  const entry = buildNextEntry(upload);
  const outcome = { status: action === 'clock_in' ? 201 : 200, body: entry };
  const saveQuery = buildSaveActionQuery(entry, { clockVersion, scannedTagId: tag?.id, occurredAt });
  return runIdempotentStatement(pool, idempotencyKey, outcome, saveQuery);
}
