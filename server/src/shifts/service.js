// Each exported function runs in the transaction of `client`.
import { randomUUID } from 'node:crypto';
import { countDaysBetween, getWeekRange, toInstantRange } from '@dutytap/domain/calendar';
import { shiftSchema } from '@dutytap/domain/schemas/shifts';
import { pickChangedFields } from '@dutytap/domain/changed-fields';
import { listShiftNotifications } from '@dutytap/domain/shift-changes';
import { findMatchingShift } from '@dutytap/domain/shift-lookup';
import { copyShifts } from '@dutytap/domain/shift-times';
import { createNotFoundError } from '../http/http-error.js';
import { listLocationsById } from '../locations/queries.js';
import { enqueuePush } from '../push/enqueue-push.js';
import { lockMemberEntries } from '../time-entries/queries.js';
import {
  deleteShift,
  findShift,
  insertShifts,
  listLinkedEntries,
  listShifts,
  lockSchedule,
  unlinkEntry,
  updateShift,
} from './queries.js';
import {
  assertActiveLocations,
  assertNoOverlaps,
  assertValidCopies,
  attachActiveMembers,
  listDistinctValues,
} from './validation.js';

async function notifyMembers(client, actor, changedShifts) {
  for (const { userId, date } of listShiftNotifications(changedShifts, new Date(), actor.timeZone)) {
    await enqueuePush(client, actor, userId, { type: 'shiftChanged', date });
  }
}

/** Also locks the member's entries, so a concurrent clock-in cannot link to the shift's old version. */
async function loadShiftForUpdate(client, companyId, shiftId) {
  await lockSchedule(client, companyId);
  const shift = await findShift(client, companyId, shiftId);
  if (!shift) {
    throw createNotFoundError('Shift');
  }
  await lockMemberEntries(client, shift);
  return shift;
}

async function unlinkMismatchedEntries(client, shift) {
  for (const entry of await listLinkedEntries(client, shift.id)) {
    if (entry.userId !== shift.userId || !findMatchingShift([shift], entry.clockInAt)) {
      await unlinkEntry(client, entry.id);
    }
  }
}

/** Returns the saved shifts in the order of `requestedShifts`. */
export async function createShifts(client, actor, requestedShifts) {
  const { companyId } = actor;
  await lockSchedule(client, companyId);
  const newShifts = await attachActiveMembers(client, companyId, requestedShifts);
  await assertActiveLocations(client, companyId, newShifts);
  await assertNoOverlaps(client, companyId, newShifts);

  const shifts = newShifts.map((shift) => ({ id: randomUUID(), companyId, ...shift }));
  await insertShifts(client, companyId, shifts);
  await notifyMembers(client, actor, shifts);
  return shifts;
}

/** A shift may keep a deactivated member or an archived location, but cannot be changed to one. */
export async function editShift(client, actor, shiftId, fields) {
  const { companyId } = actor;
  const savedShift = await loadShiftForUpdate(client, companyId, shiftId);
  const changes = pickChangedFields(savedShift, shiftSchema.parse({ ...savedShift, ...fields }));
  if (Object.keys(changes).length === 0) {
    return savedShift;
  }

  let shift = { ...savedShift, ...changes };
  if (changes.userId) {
    [shift] = await attachActiveMembers(client, companyId, [shift]);
  }
  if (changes.locationId) {
    await assertActiveLocations(client, companyId, [shift]);
  }
  await assertNoOverlaps(client, companyId, [shift]);

  await updateShift(client, shift);
  await unlinkMismatchedEntries(client, shift);
  await notifyMembers(client, actor, [savedShift, shift]);
  return shift;
}

/** The foreign key of time_entries.shift_id unlinks the shift's entries. */
export async function removeShift(client, actor, shiftId) {
  const shift = await loadShiftForUpdate(client, actor.companyId, shiftId);
  await deleteShift(client, shift.id);
  await notifyMembers(client, actor, [shift]);
}

/** Skips the shifts of deactivated members and archived locations. */
export async function copyWeek(client, actor, { sourceWeekStart, targetWeekStart }) {
  const { companyId, timeZone } = actor;
  const sourceShifts = await listShifts(
    client,
    companyId,
    toInstantRange(getWeekRange(sourceWeekStart), timeZone),
  );
  const locations = await listLocationsById(
    client,
    companyId,
    listDistinctValues(sourceShifts, 'locationId'),
  );
  const activeLocationIds = new Set(locations.filter(({ active }) => active).map(({ id }) => id));
  const copyableShifts = sourceShifts.filter(
    (shift) => shift.isMemberActive && activeLocationIds.has(shift.locationId),
  );

  const copies = copyShifts(copyableShifts, countDaysBetween(sourceWeekStart, targetWeekStart), timeZone);
  assertValidCopies(copies);
  await createShifts(client, actor, copies);
  return { createdCount: copies.length, skippedCount: sourceShifts.length - copies.length };
}
