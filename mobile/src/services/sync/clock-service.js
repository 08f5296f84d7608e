import { Mutex } from 'async-mutex';
import { findClockConflict } from '@dutytap/domain/clock';
import {
  addEntryToSnapshot,
  applyPendingActions,
  EMPTY_CLOCK_SNAPSHOT,
} from '@dutytap/domain/clock-snapshot';

export const CLOCK_ACTION_KIND = 'clock_action';

function listPendingActions({ items }, companyId) {
  return items
    .filter(
      (item) => item.kind === CLOCK_ACTION_KIND && item.status === 'pending' && item.companyId === companyId,
    )
    .map((item) => item.payload);
}

/** Returns the company's last snapshot with its pending actions applied. */
export function selectClockState(syncState, { companyId, timeZone }) {
  const snapshot = syncState.snapshotsByCompanyId[companyId] ?? EMPTY_CLOCK_SNAPSHOT;
  return applyPendingActions(snapshot, listPendingActions(syncState, companyId), timeZone);
}

/** A `scope` is `{ userId, companyId, timeZone }`. */
export function createClockService({ syncStorage, apiClient, deviceClock, createUuid }) {
  const recordingMutex = new Mutex();
  // Orders snapshot requests and uploads, so that an outdated response can be recognized.
  let sequenceNumber = 0;
  const lastUploadNumberByCompanyId = new Map();
  const lastSnapshotNumberByCompanyId = new Map();

  function getClockState(scope) {
    return selectClockState(syncStorage.store.getState(), scope);
  }

  function hasPendingActions({ companyId }) {
    return listPendingActions(syncStorage.store.getState(), companyId).length > 0;
  }

  function buildClockAction(clockState, actionInput, now) {
    return {
      clientId: createUuid(),
      entryClientId: clockState.openEntry?.clientId,
      occurredAt: now,
      lastServerTime: clockState.serverTime,
      ...actionInput,
    };
  }

  function enqueueActions({ userId, companyId }, clockActions, createdAt) {
    return syncStorage.enqueueItems(
      clockActions.map((payload) => ({
        clientId: payload.clientId,
        userId,
        companyId,
        kind: CLOCK_ACTION_KIND,
        payload,
        createdAt,
      })),
    );
  }

  /**
   * Commits all of `actionInputs` or none. Each is `{ action }`, plus any other field of a clock action.
   * Resolves without the network, with `{ clockActions }` or `{ conflictCode }`.
   */
  function recordActions(scope, actionInputs) {
    const now = deviceClock.getNow();
    return recordingMutex.runExclusive(async () => {
      const clockActions = [];
      for (const actionInput of actionInputs) {
        const clockState = applyPendingActions(getClockState(scope), clockActions, scope.timeZone);
        const clockAction = buildClockAction(clockState, actionInput, now);
        const conflictCode = findClockConflict(clockState, clockAction, now);
        if (conflictCode) {
          return { conflictCode };
        }
        clockActions.push(clockAction);
      }
      await enqueueActions(scope, clockActions, now);
      return { clockActions };
    });
  }

  /**
   * Stores the response of GET /clock. If an action was pending during the request, the response may or may
   * not include it, so only tags, locations and shifts are taken.
   */
  async function refreshSnapshot(scope) {
    const { companyId } = scope;
    sequenceNumber += 1;
    const requestNumber = sequenceNumber;
    const hadPendingActions = hasPendingActions(scope);
    const response = await apiClient.createScopedApi(scope).get('/clock');

    await syncStorage.updateSnapshot(scope, (snapshot) => {
      if (lastSnapshotNumberByCompanyId.get(companyId) > requestNumber) {
        return snapshot;
      }
      lastSnapshotNumberByCompanyId.set(companyId, requestNumber);
      const overlapsAction = hadPendingActions || lastUploadNumberByCompanyId.get(companyId) > requestNumber;
      const { openEntry, lastScanAt, recentEntries } = snapshot;
      return overlapsAction ? { ...response, openEntry, lastScanAt, recentEntries } : response;
    });
  }

  async function uploadAction(item) {
    sequenceNumber += 1;
    lastUploadNumberByCompanyId.set(item.companyId, sequenceNumber);
    // The OS can suspend the app during a token refresh. The server would take an old sentAt for clock skew.
    const buildRequestBody = () => ({ ...item.payload, sentAt: deviceClock.getNow() });
    const entry = await apiClient.createScopedApi(item).post('/time-entries', buildRequestBody);
    await syncStorage.removeItem(item, (snapshot) => addEntryToSnapshot(snapshot, entry, item.payload));
  }

  return { getClockState, hasPendingActions, recordActions, refreshSnapshot, uploadAction };
}
