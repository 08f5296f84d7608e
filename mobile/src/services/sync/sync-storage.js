import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { EMPTY_CLOCK_SNAPSHOT } from '@dutytap/domain/clock-snapshot';
import {
  deleteQueueItem,
  insertQueueItem,
  listQueueItems,
  loadSnapshotsByCompanyId,
  saveSnapshot,
  updateQueueItemPayload,
  updateQueueItemStatus,
} from './queries';

async function transformStoredSnapshot(transaction, scope, transformSnapshot) {
  const snapshotsByCompanyId = await loadSnapshotsByCompanyId(transaction, scope.userId);
  const snapshot = snapshotsByCompanyId[scope.companyId] ?? EMPTY_CLOCK_SNAPSHOT;
  await saveSnapshot(transaction, scope, transformSnapshot(snapshot));
}

/**
 * The upload queue and the clock snapshots. `store` mirrors the selected user's rows and changes only
 * after a commit, so the screen never shows anything that a crash could lose.
 */
export function createSyncStorage(database) {
  const store = createStore(() => ({ items: [], snapshotsByCompanyId: {} }));
  let selectedUserId = null;

  async function readState(transaction) {
    const userId = selectedUserId;
    return {
      items: await listQueueItems(transaction, userId),
      snapshotsByCompanyId: await loadSnapshotsByCompanyId(transaction, userId),
    };
  }

  async function commitChange(applyChange) {
    const state = await database.runTransaction(async (transaction) => {
      await applyChange(transaction);
      return readState(transaction);
    });
    store.setState((previousState) => replaceEqualDeep(previousState, state));
  }

  /** `userId` is null while nobody is signed in. */
  async function selectUser(userId) {
    selectedUserId = userId;
    store.setState(await database.runTransaction(readState));
  }

  /** Appends `items`, each `{ clientId, userId, companyId, kind, payload, createdAt }`, atomically. */
  function enqueueItems(items) {
    return commitChange(async (transaction) => {
      for (const item of items) {
        await insertQueueItem(transaction, item);
      }
    });
  }

  function setItemStatus(item, status, errorCode = null) {
    return commitChange((transaction) =>
      updateQueueItemStatus(transaction, item.clientId, status, errorCode),
    );
  }

  function setItemPayload(item, payload) {
    return commitChange((transaction) => updateQueueItemPayload(transaction, item.clientId, payload));
  }

  /** An optional `transformSnapshot` changes the snapshot of the item's company in the same transaction. */
  function removeItem(item, transformSnapshot) {
    return commitChange(async (transaction) => {
      await deleteQueueItem(transaction, item.clientId);
      if (transformSnapshot) {
        await transformStoredSnapshot(transaction, item, transformSnapshot);
      }
    });
  }

  function updateSnapshot(scope, transformSnapshot) {
    return commitChange((transaction) => transformStoredSnapshot(transaction, scope, transformSnapshot));
  }

  return { store, selectUser, enqueueItems, setItemStatus, setItemPayload, removeItem, updateSnapshot };
}
