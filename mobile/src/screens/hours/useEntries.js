import { isDateInRange } from '@dutytap/domain/calendar';
import { reconcileEntries } from '@dutytap/domain/hours';
import { useClockState, useSnapshotRefresh } from '../../hooks/useClockState';
import { useCompanyQuery, useFullListQuery } from '../../hooks/useCompanyQuery';
import { useMember } from '../../hooks/useMember';

/** Returns the entries of `userId` that this phone stores, in the shape of the API's lists. */
function useLocalEntries(userId) {
  const { user } = useMember();
  const { recentEntries, shifts } = useClockState();
  if (userId !== user.id) {
    return [];
  }
  return recentEntries.map((entry) => ({
    ...entry,
    userId,
    displayName: user.displayName,
    shift: shifts.find((shift) => shift.id === entry.shiftId) ?? null,
  }));
}

/** Returns all of one member's entries in `range`. The user's own include pending ones, also offline. */
export function useMemberEntries(userId, range) {
  const path = userId === useMember().userId ? '/time-entries' : '/team/time-entries';
  const query = useFullListQuery(path, { ...range, userId });
  // An outdated snapshot would list an entry that a manager has moved out of `range`.
  useSnapshotRefresh();
  const entries = reconcileEntries(query.data ?? [], useLocalEntries(userId));
  return { query, entries: entries.filter((entry) => isDateInRange(entry.workDate, range)) };
}

/** Without an `entryId` the query is disabled. */
export function useEntryQuery(entryId) {
  return useCompanyQuery(`/time-entries/${entryId}`, undefined, { enabled: Boolean(entryId) });
}

/** Returns the most recent state of `listedEntry`, which has no `id` until its clock-in is uploaded. */
export function useCurrentEntry(listedEntry) {
  const localEntries = useLocalEntries(listedEntry.userId).filter(
    ({ clientId }) => clientId === listedEntry.clientId,
  );
  const query = useEntryQuery(listedEntry.id ?? localEntries[0]?.id);
  const isDetailOutdated = !query.data || query.data.version < listedEntry.version;
  const latestEntry = isDetailOutdated ? listedEntry : query.data;
  const serverEntries = [latestEntry].filter(({ syncState }) => syncState === 'synced');
  return { query, entry: reconcileEntries(serverEntries, localEntries)[0] ?? listedEntry };
}
