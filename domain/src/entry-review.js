import { LONG_ENTRY_MS } from './entry-flags.js';
import { groupItems } from './grouping.js';
import { getElapsedMs } from './time.js';

export function isEntryOpen({ clockOutAt, isVoided }) {
  return !clockOutAt && !isVoided;
}

/** Returns true when `entry` has been open for more than 14 hours. */
export function isEntryOverdue(entry, now) {
  return isEntryOpen(entry) && getElapsedMs(entry.clockInAt, now) > LONG_ENTRY_MS;
}

/** Returns one list of `conflicts` per member and entry, each sorted by `occurredAt`. */
export function groupConflictsByEntry(conflicts) {
  return groupItems(conflicts, ({ userId, entryClientId }) => `${userId} ${entryClientId}`).map((group) =>
    group.sort((first, second) => getElapsedMs(second.occurredAt, first.occurredAt)),
  );
}

/** Returns the entry times that one group of `conflicts` records. A time without an action is null. */
export function getConflictTimes(conflicts) {
  const findActionTime = (action) =>
    conflicts.find((conflict) => conflict.action === action)?.occurredAt ?? null;
  const breaks = conflicts.flatMap(({ action, occurredAt }, index) =>
    action === 'start_break'
      ? [{ startAt: occurredAt, endAt: conflicts[index + 1]?.occurredAt ?? null }]
      : [],
  );
  return { clockInAt: findActionTime('clock_in'), clockOutAt: findActionTime('clock_out'), breaks };
}
