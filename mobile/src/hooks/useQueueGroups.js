import { hasCompanyAccess } from '../stores/session-store';
import { useQueueItems } from './useQueueItems';
import { useSession } from './useSession';

/**
 * Splits the user's queue. `pendingItems` upload by themselves. `rejectedItems` have the status 'failed' or
 * 'conflict', or 'paused' while the user has no access to their company.
 */
export function useQueueGroups() {
  const session = useSession();
  const items = useQueueItems().map((item) =>
    item.status === 'pending' && !hasCompanyAccess(session, item)
      ? { ...item, status: 'paused', errorCode: 'no_access' }
      : item,
  );
  return {
    pendingItems: items.filter((item) => item.status === 'pending'),
    rejectedItems: items.filter((item) => item.status !== 'pending'),
  };
}
