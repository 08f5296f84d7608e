// A snapshot is the response of GET /clock: everything that the app needs to clock without a connection.
import { applyClockAction, findClockConflict } from './clock.js';
import { getElapsedMs } from './time.js';

export const EMPTY_CLOCK_SNAPSHOT = {
  serverTime: null,
  openEntry: null,
  lastScanAt: null,
  recentEntries: [],
  tags: [],
  locations: [],
  shifts: [],
};

/** Returns `entries` newest first, with `updatedEntries` added or replacing those of the same clientId. */
export function mergeEntries(entries, updatedEntries) {
  const entryByClientId = new Map([...entries, ...updatedEntries].map((entry) => [entry.clientId, entry]));
  return [...entryByClientId.values()].sort((first, second) =>
    getElapsedMs(first.clockInAt, second.clockInAt),
  );
}

/** Returns `snapshot` with the `entry` that resulted from `clockAction`. */
export function addEntryToSnapshot(snapshot, entry, clockAction) {
  return {
    ...snapshot,
    openEntry: entry.clockOutAt ? null : entry,
    lastScanAt: clockAction.tagUid ? clockAction.occurredAt : snapshot.lastScanAt,
    recentEntries: mergeEntries(snapshot.recentEntries, [entry]),
  };
}

function applyPendingAction(snapshot, clockAction, timeZone) {
  if (findClockConflict(snapshot, clockAction, clockAction.occurredAt)) {
    return snapshot;
  }
  const tag = snapshot.tags.find(({ tagUid }) => tagUid === clockAction.tagUid);
  const entry = applyClockAction(snapshot.openEntry, clockAction, { timeZone, shifts: snapshot.shifts, tag });
  return addEntryToSnapshot(snapshot, { ...entry, syncState: 'pending' }, clockAction);
}

/** Returns the state to display: `snapshot` with `pendingActions` applied in order, skipping conflicts. */
export function applyPendingActions(snapshot, pendingActions, timeZone) {
  return pendingActions.reduce(
    (state, clockAction) => applyPendingAction(state, clockAction, timeZone),
    snapshot,
  );
}
