import { HOUR_MS } from '@dutytap/domain/time';
import { MAX_BACKOFF_MS } from '../../src/services/sync/backoff';
import { createTestDevice } from '../support/device';
import { flushPendingWork, setUpWorker, startPhone, WORKER_EMAIL } from '../support/sync-harness';

const REFRESH_REQUEST = 'POST /auth/refresh';

/** On reconnection, the upload, the memberships and both snapshots get a 401 in parallel. */
async function setUpExpiredOfflineWorker() {
  const worker = await setUpWorker();
  await worker.phone.setConnected(false);
  await worker.phone.recordAction(worker.membership, 'clock_in');
  worker.api.expireAccessTokens();
  return worker;
}

test('parallel 401 responses cause one refresh', async () => {
  const { phone } = await setUpExpiredOfflineWorker();

  await phone.setConnected(true);

  expect(phone.faultInjector.countRequests(REFRESH_REQUEST)).toBe(1);
  expect(phone.listQueueItems()).toEqual([]);
});

test('after a lost refresh response the retry succeeds and the queue uploads', async () => {
  const { phone, membership } = await setUpExpiredOfflineWorker();
  phone.faultInjector.injectFault('lost_response', { request: REFRESH_REQUEST });
  await phone.setConnected(true);

  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(phone.faultInjector.countRequests(REFRESH_REQUEST)).toBe(2);
  expect(membership.snapshot.recentEntries).toHaveLength(1);
});

test('a rejected refresh signs the user out', async () => {
  const { api, phone } = await setUpExpiredOfflineWorker();
  api.expireRefreshTokens();

  await phone.setConnected(true);

  expect(phone.sessionStore.getState().user).toBeNull();
});

test('after a rejected refresh and a new sign-in the queued items upload', async () => {
  const { api, phone, membership } = await setUpExpiredOfflineWorker();
  api.expireRefreshTokens();
  await phone.setConnected(true);

  await phone.signIn(WORKER_EMAIL);

  expect(membership.snapshot.recentEntries).toHaveLength(1);
});

test("a second user neither sees nor uploads the first user's queue", async () => {
  const { api, phone, membership } = await setUpWorker();
  api.addMembership('second@example.com');
  await phone.setConnected(false);
  await phone.recordAction(membership, 'clock_in');
  await phone.sessionService.signOut();
  const uploadAttemptCount = phone.faultInjector.countRequests('POST /time-entries');
  await phone.setConnected(true);

  await phone.signIn('second@example.com');

  expect(phone.listQueueItems()).toEqual([]);
  expect(phone.faultInjector.countRequests('POST /time-entries')).toBe(uploadAttemptCount);
});

test('a refresh response that arrives after sign-out does not restore the session', async () => {
  const { phone } = await setUpExpiredOfflineWorker();
  const { releaseResponse } = phone.faultInjector.delayResponse(REFRESH_REQUEST);
  await phone.setConnected(true);
  await phone.sessionService.signOut();

  releaseResponse();
  await flushPendingWork();

  const restartedPhone = await phone.restartPhone();
  expect(restartedPhone.sessionStore.getState().user).toBeNull();
});

test('an offline sign-out ends the session on the server after reconnection', async () => {
  const { phone, membership } = await setUpWorker();
  const { refreshToken } = phone.tokenManager.getTokens(membership.user.id);
  await phone.setConnected(false);
  await phone.sessionService.signOut();
  await flushPendingWork();

  await phone.setConnected(true);

  const refresh = phone.httpClient.sendRequest({
    method: 'POST',
    url: '/auth/refresh',
    data: { refreshToken },
  });
  await expect(refresh).rejects.toMatchObject({ status: 401 });
});

test('tokens that outlived an uninstall do not sign anyone in', async () => {
  const { api, phone } = await setUpWorker();
  const reinstalledDevice = {
    ...createTestDevice({ sendRequest: api.sendRequest }),
    secureStorage: phone.secureStorage,
  };

  const reinstalledPhone = await startPhone(reinstalledDevice);

  expect(reinstalledPhone.sessionStore.getState().user).toBeNull();
});

test('an app suspension during the token refresh does not flag the entry for clock skew', async () => {
  const { phone, membership } = await setUpExpiredOfflineWorker();
  const { releaseResponse } = phone.faultInjector.delayResponse(REFRESH_REQUEST);
  await phone.setConnected(true);
  jest.setSystemTime(Date.now() + HOUR_MS);

  releaseResponse();
  await flushPendingWork();

  expect(membership.snapshot.openEntry.flags).toEqual(['recorded_offline']);
});

test('signing out removes the downloaded photos', async () => {
  const { phone } = await setUpWorker();

  await phone.sessionService.signOut();

  expect(phone.photoService.getImageCacheClearCount()).toBe(1);
});

test("a sign-in that replaces another user's session removes the downloaded photos", async () => {
  const { api, phone } = await setUpWorker();
  api.addMembership('second@example.com');

  await phone.signIn('second@example.com');

  expect(phone.photoService.getImageCacheClearCount()).toBe(1);
});
