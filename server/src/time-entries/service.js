import { randomUUID } from 'node:crypto';
import { recomputeEntry } from '@dutytap/domain/entry-edit';
import { hasPermission } from '@dutytap/domain/permissions';
import { createEntryTimesSchema } from '@dutytap/domain/schemas/time-entries';
import { addMilliseconds, DAY_MS } from '@dutytap/domain/time';
import { dismissConflicts } from '../clock-conflicts/queries.js';
import { createNotFoundError, HttpError } from '../http/http-error.js';
import { listMemberShifts } from '../shifts/queries.js';
import { insertEntryEvent, listEntryEvents } from './event-queries.js';
import {
  findEndInStartMinute,
  findEntry,
  lockMemberEntries,
  markEntryReviewed,
  upsertEntry,
} from './queries.js';

const OVERLAP_CONSTRAINTS = ['time_entries_no_overlap', 'time_entries_one_open_entry'];

async function getVisibleEntry(database, actor, entryId) {
  const entry = await findEntry(database, actor.companyId, entryId);
  if (!entry || (entry.userId !== actor.userId && !hasPermission(actor.role, 'viewTeamHours'))) {
    throw createNotFoundError('Time entry');
  }
  return entry;
}

export async function getEntryWithEvents(database, actor, entryId) {
  const entry = await getVisibleEntry(database, actor, entryId);
  return { ...entry, events: await listEntryEvents(database, entryId) };
}

/** Locks the entry's member and returns the entry. An undefined `expectedVersion` accepts any version. */
async function lockEntry(client, actor, entryId, expectedVersion) {
  await lockMemberEntries(client, await getVisibleEntry(client, actor, entryId));
  // Another write may have committed while this one waited for the lock.
  const currentEntry = await getVisibleEntry(client, actor, entryId);
  if (expectedVersion !== undefined && expectedVersion !== currentEntry.version) {
    const message = `version is ${expectedVersion}, but the entry has version ${currentEntry.version}`;
    throw new HttpError(409, 'version_conflict', message, { currentEntry });
  }
  return currentEntry;
}

/**
 * Returns `entry` with valid times, or throws. A start of 11:00 after an entry that ended at 11:00:40 moves
 * to 11:00:40: both display as 11:00, so they must not count as an overlap, and the minutes are the same.
 */
async function validateEntryTimes(client, entry) {
  const clockInAt = (await findEndInStartMinute(client, entry)) ?? entry.clockInAt;
  return { ...entry, ...createEntryTimesSchema(new Date()).parse({ ...entry, clockInAt }) };
}

function getEventType(previousEntry, newEntry) {
  if (!previousEntry) {
    return 'created';
  }
  if (previousEntry.isVoided === newEntry.isVoided) {
    return 'edited';
  }
  return newEntry.isVoided ? 'voided' : 'restored';
}

async function saveEntryWithEvent(client, actor, previousEntry, editedEntry) {
  const shifts = await listMemberShifts(client, editedEntry, {
    start: addMilliseconds(editedEntry.clockInAt, -DAY_MS),
    end: addMilliseconds(editedEntry.clockInAt, DAY_MS),
  });
  const newEntry = recomputeEntry(
    { ...editedEntry, editedBy: actor.userId },
    { timeZone: actor.timeZone, shifts },
  );
  try {
    await upsertEntry(client, newEntry);
  } catch (error) {
    if (OVERLAP_CONSTRAINTS.includes(error.constraint)) {
      throw new HttpError(
        409,
        'entry_overlap',
        'clockInAt to clockOutAt overlaps another entry of the member',
      );
    }
    throw error;
  }
  await insertEntryEvent(client, {
    entryId: newEntry.id,
    actorId: actor.userId,
    type: getEventType(previousEntry, newEntry),
    reason: newEntry.editReason,
    previousEntry,
    newEntry,
  });
}

async function resolveConflicts(client, actor, { userId }, conflictIds) {
  if (conflictIds.length === 0) {
    return;
  }
  const conflicts = await dismissConflicts(client, actor, conflictIds);
  if (conflicts.filter((conflict) => conflict.userId === userId).length < new Set(conflictIds).size) {
    throw createNotFoundError('Clock conflict');
  }
}

/** Like editEntry and reviewEntry, it runs in the transaction of `client` and returns the entry with its events. */
export async function createEntry(client, actor, { resolvedConflictIds, ...fields }) {
  const { companyId } = actor;
  const entry = {
    ...fields,
    id: randomUUID(),
    companyId,
    source: 'manual',
    flags: [],
    isVoided: false,
    version: 1,
  };
  const isMember = await lockMemberEntries(client, entry);
  if (!isMember) {
    throw createNotFoundError('Member');
  }
  await saveEntryWithEvent(client, actor, null, await validateEntryTimes(client, entry));
  await resolveConflicts(client, actor, entry, resolvedConflictIds);
  return getEntryWithEvents(client, actor, entry.id);
}

export async function editEntry(client, actor, entryId, { version, resolvedConflictIds, ...changes }) {
  const previousEntry = await lockEntry(client, actor, entryId, version);
  const changedEntry = { ...previousEntry, ...changes, version: version + 1 };
  // A recorded entry can have times that a manager may not enter. Voiding it must still be possible.
  const hasTimeChanges = Boolean(changes.clockInAt || changes.clockOutAt || changes.breaks);
  const entry = hasTimeChanges ? await validateEntryTimes(client, changedEntry) : changedEntry;
  await saveEntryWithEvent(client, actor, previousEntry, entry);
  await resolveConflicts(client, actor, entry, resolvedConflictIds);
  return getEntryWithEvents(client, actor, entryId);
}

export async function reviewEntry(client, actor, entryId, expectedVersion) {
  const entry = await lockEntry(client, actor, entryId, expectedVersion);
  if (entry.needsReview) {
    await markEntryReviewed(client, entryId);
    await insertEntryEvent(client, { entryId, actorId: actor.userId, type: 'reviewed' });
  }
  return getEntryWithEvents(client, actor, entryId);
}
