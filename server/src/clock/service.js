import { addDays, getWeekRange, toInstantRange } from '@dutytap/domain/calendar';
import { applyClockAction, findClockConflict } from '@dutytap/domain/clock';
import { addUploadFlags } from '@dutytap/domain/entry-flags';
import { getZonedDate } from '@dutytap/domain/time';
import { HttpError } from '../http/http-error.js';
import { listMemberShifts } from '../shifts/queries.js';
import { listMemberEntries, saveTimeEntry } from '../time-entries/queries.js';
import {
  findClockContext,
  insertClockConflict,
  insertTagScan,
  listSnapshotLocations,
  listSnapshotTags,
  lockMemberEntries,
} from './queries.js';

const SNAPSHOT_DAYS_BEFORE_WEEK = 7;
const SNAPSHOT_DAYS_AFTER_WEEK = 28;

const CONFLICT_MESSAGES = {
  already_clocked_in: 'Already clocked in',
  entry_not_open: 'entryClientId does not identify the open entry',
  already_on_break: 'The entry already has an open break',
  not_on_break: 'The entry has no open break',
  entry_overlap: 'occurredAt is before the end of an existing entry',
  scan_debounced: 'occurredAt is less than 60 seconds after the last accepted scan',
  time_out_of_range: 'occurredAt is more than 24 hours in the future',
};

/** Applies `clockAction` or stores it as a conflict, in the transaction of `client`. Returns the response. */
export async function recordClockAction(client, actor, clockAction, receivedAt) {
  const { action, occurredAt, tagUid } = clockAction;
  await lockMemberEntries(client, actor);
  const { tag, shifts, ...clockState } = await findClockContext(client, actor, {
    instant: occurredAt,
    tagUid,
  });
  if (tagUid && !tag) {
    throw new HttpError(422, 'tag_not_registered', 'Tag not registered for this company');
  }

  const conflictCode = findClockConflict(clockState, clockAction, receivedAt);
  if (conflictCode) {
    await insertClockConflict(client, actor, clockAction, conflictCode);
    return { status: 409, body: { code: conflictCode, message: CONFLICT_MESSAGES[conflictCode] } };
  }

  const entry = applyClockAction(clockState.openEntry, clockAction, {
    timeZone: actor.timeZone,
    shifts,
    tag,
  });
  const storedEntry = await saveTimeEntry(client, actor, addUploadFlags(entry, clockAction, receivedAt));
  if (tag) {
    await insertTagScan(client, actor, tag.id, occurredAt);
  }
  return { status: action === 'clock_in' ? 201 : 200, body: storedEntry };
}

export async function buildClockSnapshot(pool, actor, now) {
  const week = getWeekRange(getZonedDate(now, actor.timeZone));
  const range = {
    from: addDays(week.from, -SNAPSHOT_DAYS_BEFORE_WEEK),
    to: addDays(week.to, SNAPSHOT_DAYS_AFTER_WEEK),
  };
  const [{ openEntry, lastScanAt }, recentEntries, shifts, tags, locations] = await Promise.all([
    findClockContext(pool, actor, { instant: now, tagUid: null }),
    listMemberEntries(pool, actor, { ...range, after: null, rowLimit: null }),
    listMemberShifts(pool, actor, toInstantRange(range, actor.timeZone)),
    listSnapshotTags(pool, actor.companyId),
    listSnapshotLocations(pool, actor.companyId),
  ]);
  return { serverTime: now, openEntry, lastScanAt, recentEntries, shifts, tags, locations };
}
