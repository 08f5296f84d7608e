import { useEffect, useState } from 'react';
import { SECOND_MS } from '@dutytap/domain/time';

const FIRST_SNAPSHOT_TIMEOUT_MS = 2 * SECOND_MS;

/**
 * A phone without clock data awaits its first snapshot, because the user may be clocked in on another one.
 * Clocking works without it once the request has failed or exceeded FIRST_SNAPSHOT_TIMEOUT_MS.
 */
export function useIsAwaitingFirstSnapshot({ serverTime, recentEntries }, snapshotQuery) {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isFirstRequestPending = serverTime === null && recentEntries.length === 0 && !snapshotQuery.isFetched;

  useEffect(() => {
    if (!isFirstRequestPending) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), FIRST_SNAPSHOT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isFirstRequestPending]);

  return isFirstRequestPending && !hasTimedOut;
}
