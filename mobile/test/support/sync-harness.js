import { createApiFake } from '../../../dev/api-fake';
import { TEST_PASSWORD } from '../../../dev/test-logins';
import { createRuntime } from '../../src/services/runtime';
import { startBackgroundSync } from '../../src/services/sync/background-sync';
import { createTestDevice } from './device';

export const WORKER_EMAIL = 'worker@example.com';

const stopFunctions = [];

// With api-fake.js and fake timers, nothing in these tests depends on real time.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

afterEach(() => {
  stopFunctions.splice(0).forEach((stopFunction) => stopFunction());
  jest.useRealTimers();
});

/** Lets all work finish that does not wait for a timer. */
export function flushPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}

function toScope({ user, company }) {
  return { userId: user.id, companyId: company.id, timeZone: company.timezone };
}

/** Starts the app's runtime without its screens. */
export async function startPhone(device) {
  const runtime = await createRuntime(device);
  const stopSync = startBackgroundSync(runtime);
  stopFunctions.push(stopSync);

  async function signIn(email) {
    await runtime.sessionService.signIn({ email, password: TEST_PASSWORD });
    await flushPendingWork();
  }

  async function recordAction(membership, action, fields) {
    const result = await runtime.clockService.recordActions(toScope(membership), [{ action, ...fields }]);
    await flushPendingWork();
    return result;
  }

  async function setConnected(isConnected) {
    device.networkMonitor.setConnected(isConnected);
    await flushPendingWork();
  }

  function restartPhone() {
    stopSync();
    return startPhone(device);
  }

  await flushPendingWork();
  return {
    ...runtime,
    signIn,
    recordAction,
    setConnected,
    restartPhone,
    getClockState: (membership) => runtime.clockService.getClockState(toScope(membership)),
    listQueueItems: () => runtime.syncStorage.store.getState().items,
  };
}

export async function startSignedInPhone(api) {
  const phone = await startPhone(createTestDevice({ sendRequest: api.sendRequest }));
  await phone.signIn(WORKER_EMAIL);
  return phone;
}

/** Returns a fake API with one worker in two companies, and that worker's signed-in phone. */
export async function setUpWorker() {
  const api = createApiFake();
  const membership = api.addMembership(WORKER_EMAIL);
  const secondMembership = api.addMembership(WORKER_EMAIL);
  return { api, membership, secondMembership, phone: await startSignedInPhone(api) };
}
