// One member's totals, which the app computes itself so that they include pending entries.
import { mergeEntries } from './clock-snapshot.js';
import { isEntryOpen } from './entry-review.js';
import { groupItems } from './grouping.js';
import { computePlannedMinutes } from './shift-lookup.js';

function isEntryCounted({ clockOutAt, isVoided }) {
  return Boolean(clockOutAt) && !isVoided;
}

/** Returns the totals of `entries`, without open and voided ones. */
export function sumEntries(entries) {
  const countedEntries = entries.filter(isEntryCounted);
  return {
    workedMinutes: countedEntries.reduce((total, entry) => total + entry.workedMinutes, 0),
    breakDurationMinutes: countedEntries.reduce((total, entry) => total + entry.breakDurationMinutes, 0),
    entryCount: countedEntries.length,
  };
}

/** Returns `{ date, entries }` and their totals for each work date. */
export function groupEntriesByDay(entries) {
  return groupItems(entries, (entry) => entry.workDate).map((dayEntries) => ({
    date: dayEntries[0].workDate,
    entries: dayEntries,
    ...sumEntries(dayEntries),
  }));
}

/** Returns `{ shiftId, entries }` and their totals for each shift, then for the entries without a shift. */
export function groupEntriesByShift(entries) {
  const scheduledEntries = entries.filter((entry) => entry.shiftId);
  const unscheduledEntries = entries.filter((entry) => !entry.shiftId);
  return groupItems([...scheduledEntries, ...unscheduledEntries], (entry) => entry.shiftId).map(
    (shiftEntries) => ({
      shiftId: shiftEntries[0].shiftId,
      entries: shiftEntries,
      ...sumEntries(shiftEntries),
    }),
  );
}

/** Returns the planned time of each distinct `shift` of `entries`, without open and voided entries. */
export function sumPlannedMinutes(entries) {
  const shifts = entries
    .filter(isEntryCounted)
    .map((entry) => entry.shift)
    .filter(Boolean);
  const distinctShifts = groupItems(shifts, (shift) => shift.id).map(([shift]) => shift);
  return distinctShifts.reduce((total, shift) => total + computePlannedMinutes(shift), 0);
}

function supersedesServerEntry(localEntry, serverEntry) {
  if (!serverEntry) {
    return true;
  }
  // Once the server's entry is closed or voided, a pending action is either already applied or a conflict.
  return localEntry.syncState === 'pending'
    ? isEntryOpen(serverEntry)
    : localEntry.version > serverEntry.version;
}

/** Returns each entry of both lists once, in its most recent state, newest first. */
export function reconcileEntries(serverEntries, localEntries) {
  const serverEntryByClientId = new Map(serverEntries.map((entry) => [entry.clientId, entry]));
  return mergeEntries(
    serverEntries,
    localEntries.filter((entry) => supersedesServerEntry(entry, serverEntryByClientId.get(entry.clientId))),
  );
}
