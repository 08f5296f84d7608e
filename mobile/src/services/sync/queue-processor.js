import { ApiError, isPermanentRejection } from '@dutytap/domain/api-error';
import { hasCompanyAccess } from '../../stores/session-store';
import { getBackoffDelayMs } from './backoff';

/**
 * Uploads queue items, one at a time per kind, so one kind never delays another.
 *
 * A handler in `handlersByKind` has:
 * - `uploadItem(item)`: sends the item and removes it from the queue, or throws;
 * - `discardItem(item)`: removes a rejected item and anything that it owns;
 * - `isOrdered`: true when an item must wait for the earlier items of its company;
 * - `onSettled(item)`: optional, called after the item was uploaded or rejected.
 */
export function createQueueProcessor({ syncStorage, sessionStore, handlersByKind, crashReporter }) {
  const uploadingKinds = new Set();
  const failureCountByClientId = new Map();
  const retryTimerByClientId = new Map();
  let isRunning = false;

  function findNextItem(kind) {
    const session = sessionStore.getState();
    const items = syncStorage.store
      .getState()
      .items.filter(
        (item) => item.kind === kind && item.status === 'pending' && hasCompanyAccess(session, item),
      );
    const isFirstOfCompany = (item) => items.find(({ companyId }) => companyId === item.companyId) === item;
    const candidates = handlersByKind[kind].isOrdered ? items.filter(isFirstOfCompany) : items;
    return candidates.find((item) => !retryTimerByClientId.has(item.clientId));
  }

  function reportFailure(item, error) {
    crashReporter.reportError(error, { operation: `upload_${item.kind}` });
  }

  function scheduleRetry(item, error) {
    if (!isRunning) {
      return;
    }
    const failureCount = (failureCountByClientId.get(item.clientId) ?? 0) + 1;
    failureCountByClientId.set(item.clientId, failureCount);
    const isUnexpected = !(error instanceof ApiError) || error.status >= 500;
    if (isUnexpected && failureCount === 1) {
      reportFailure(item, error);
    }
    const timer = setTimeout(() => {
      retryTimerByClientId.delete(item.clientId);
      processQueue();
    }, getBackoffDelayMs(failureCount));
    retryTimerByClientId.set(item.clientId, timer);
  }

  async function uploadOrReject(item) {
    const handler = handlersByKind[item.kind];
    try {
      await handler.uploadItem(item);
    } catch (error) {
      if (!isPermanentRejection(error)) {
        throw error;
      }
      await syncStorage.setItemStatus(item, error.status === 409 ? 'conflict' : 'failed', error.code);
      reportFailure(item, error);
    }
    failureCountByClientId.delete(item.clientId);
    handler.onSettled?.(item);
  }

  async function processItem(item) {
    uploadingKinds.add(item.kind);
    try {
      await uploadOrReject(item);
    } catch (error) {
      scheduleRetry(item, error);
    }
    uploadingKinds.delete(item.kind);
    processQueue();
  }

  function processQueue() {
    if (!isRunning) {
      return;
    }
    const idleKinds = Object.keys(handlersByKind).filter((kind) => !uploadingKinds.has(kind));
    idleKinds.map(findNextItem).filter(Boolean).forEach(processItem);
  }

  function resetBackoff() {
    retryTimerByClientId.forEach((timer) => clearTimeout(timer));
    retryTimerByClientId.clear();
    failureCountByClientId.clear();
  }

  function retryPendingItems() {
    resetBackoff();
    processQueue();
  }

  function retryFailedItem(item) {
    return syncStorage.setItemStatus(item, 'pending');
  }

  function discardItem(item) {
    return handlersByKind[item.kind].discardItem(item);
  }

  /** Returns the function that stops processing. */
  function startProcessing() {
    isRunning = true;
    const unsubscribeFromQueue = syncStorage.store.subscribe(processQueue);
    const unsubscribeFromSession = sessionStore.subscribe(processQueue);
    processQueue();
    return () => {
      isRunning = false;
      unsubscribeFromQueue();
      unsubscribeFromSession();
      resetBackoff();
    };
  }

  return { startProcessing, retryPendingItems, retryFailedItem, discardItem };
}
