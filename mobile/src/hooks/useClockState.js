import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '@dutytap/domain/time';
import { selectClockState } from '../services/sync/clock-service';
import { useMember } from './useMember';
import { useRuntime } from './useRuntime';

const SNAPSHOT_REFRESH_INTERVAL_MS = MINUTE_MS;

function skipSubscription() {
  return () => {};
}

/** Returns the active company's stored snapshot with the pending actions applied. Works offline. */
export function useClockState() {
  const member = useMember();
  const { subscribe, getState } = useRuntime().syncStorage.store;
  // A hidden tab updates when it regains focus, so its rendering does not delay a tap's confirmation.
  const syncState = useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, getState);
  return useMemo(() => selectClockState(syncState, member), [syncState, member]);
}

/** Refreshes the snapshot while the screen is focused. Returns the query for its status and `refetch`. */
export function useSnapshotRefresh() {
  const member = useMember();
  const { clockService } = useRuntime();
  return useQuery({
    // Not a company query key: background sync refreshes the snapshot itself, also without a mounted screen.
    queryKey: ['clock-snapshot', member.userId, member.companyId],
    queryFn: () => clockService.refreshSnapshot(member).then(() => null),
    refetchInterval: SNAPSHOT_REFRESH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
