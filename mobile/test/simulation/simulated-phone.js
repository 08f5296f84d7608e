import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { addMilliseconds } from '@dutytap/domain/time';
import { TEST_PASSWORD } from '../../../dev/test-logins';
import { createRuntime } from '../../src/services/runtime';
import { startBackgroundSync } from '../../src/services/sync/background-sync';
import { createTestDevice } from '../support/device';

const POLL_INTERVAL_MS = 5;

/** Starts the app's real runtime. After `killProcess`, no response reaches it. */
async function startAppProcess(device) {
  let isAlive = true;
  const blockIfKilled = () => (isAlive ? undefined : new Promise(() => {}));
  const adapter = (config) => device.apiConfig.adapter(config).finally(blockIfKilled);
  const runtime = await createRuntime({ ...device, apiConfig: { ...device.apiConfig, adapter } });
  const stopSync = startBackgroundSync(runtime);

  function killProcess() {
    isAlive = false;
    stopSync();
  }

  return { ...runtime, killProcess };
}

/** A phone of the user with `email`. Its clock shows `getSimulatedTime()` plus `clockOffsetMs`. */
export async function createSimulatedPhone({ email, getSimulatedTime, sendRequest }) {
  const deviceClock = { getNow: () => addMilliseconds(getSimulatedTime(), phone.clockOffsetMs) };
  const device = { ...createTestDevice({ sendRequest }), deviceClock };

  function listQueueItems() {
    return phone.app.syncStorage.store.getState().items;
  }

  function isSignedIn() {
    return phone.app.sessionStore.getState().user !== null;
  }

  async function restartApp() {
    phone.app.killProcess();
    phone.app = await startAppProcess(device);
  }

  /** Ends all faults and waits until nothing is pending, signing in again if the session was revoked. */
  async function drainQueue() {
    device.faultInjector.clearFaults();
    device.networkMonitor.setConnected(true);
    do {
      await waitForTimeout(POLL_INTERVAL_MS);
      if (!isSignedIn()) {
        await phone.app.sessionService.signIn({ email, password: TEST_PASSWORD });
      }
      phone.app.queueProcessor.retryPendingItems();
    } while (listQueueItems().some((item) => item.status === 'pending'));
  }

  /** A delayed refresh request can have revoked the session without the phone having noticed yet. */
  async function refreshSnapshots(scopes) {
    try {
      await Promise.all(scopes.map(phone.app.clockService.refreshSnapshot));
    } catch (error) {
      if (error.code !== 'unauthorized') {
        throw error;
      }
      await drainQueue();
      await refreshSnapshots(scopes);
    }
  }

  const phone = {
    device,
    clockOffsetMs: 0,
    listQueueItems,
    isSignedIn,
    restartApp,
    drainQueue,
    refreshSnapshots,
  };
  phone.app = await startAppProcess(device);
  await drainQueue();
  return phone;
}
