import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { toIsoString } from '@dutytap/domain/time';
import { useMember } from './useMember';
import { useRuntime } from './useRuntime';

/** Returns the active company's queue items of `kind`, oldest first. */
export function useCompanyQueueItems(kind) {
  const { companyId } = useMember();
  // The shallow comparison keeps a clock action from re-rendering the lists of other tabs.
  return useStore(
    useRuntime().syncStorage.store,
    useShallow(({ items }) => items.filter((item) => item.companyId === companyId && item.kind === kind)),
  );
}

/** Returns `enqueueItem(kind, payload)`, which resolves once the item is committed to the queue. */
export function useEnqueueItem() {
  const { userId, companyId } = useMember();
  const { createUuid, deviceClock, syncStorage } = useRuntime();
  return (kind, payload) => {
    const createdAt = toIsoString(deviceClock.getNow());
    return syncStorage.enqueueItems([
      { clientId: createUuid(), userId, companyId, kind, payload, createdAt },
    ]);
  };
}

/**
 * Returns the newest-first `records` of the server after a record from `buildRecord(queueItem)` for each of
 * `queueItems` that they lack. A record whose upload is incomplete has its `queueItem`.
 */
export function mergeQueueItems(records, queueItems, buildRecord) {
  const localRecords = queueItems
    .filter((item) => !records.some(({ clientId }) => clientId === item.clientId))
    .map((item) => ({ ...buildRecord(item), clientId: item.clientId, createdAt: item.createdAt }))
    .reverse();
  return [...localRecords, ...records].map((record) => ({
    ...record,
    queueItem: queueItems.find(({ clientId }) => clientId === record.clientId),
  }));
}
