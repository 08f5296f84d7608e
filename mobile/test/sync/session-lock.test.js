import { setUpWorker, WORKER_EMAIL } from '../support/sync-harness';

const SECOND_EMAIL = 'second@example.com';

/** Returns an offline phone that has restarted into the lock with one pending clock-in. */
async function setUpLockedWorker() {
  const { phone, ...worker } = await setUpWorker();
  phone.biometricAuthenticator.setEnrolled(true);
  await phone.biometricService.enableUnlock();
  await phone.setConnected(false);
  await phone.recordAction(worker.membership, 'clock_in');
  return { ...worker, phone: await phone.restartPhone() };
}

test('the queue uploads while the app is locked', async () => {
  const { phone, membership } = await setUpLockedWorker();

  await phone.setConnected(true);

  expect(phone.sessionStore.getState().lock).not.toBeNull();
  expect(membership.snapshot.recentEntries).toHaveLength(1);
});

test.each(['cancelled', 'unavailable'])(
  'the prompt result %s opens the password fallback without using an attempt',
  async (result) => {
    const { phone } = await setUpLockedWorker();
    phone.biometricAuthenticator.setPromptResult(result);

    await phone.biometricService.unlockSession();

    expect(phone.sessionStore.getState().lock).toEqual({ failedPromptCount: 0, fallbackReason: result });
  },
);

test('a wrong password keeps the locked session', async () => {
  const { phone } = await setUpLockedWorker();
  await phone.setConnected(true);
  const lockedSession = phone.sessionStore.getState();

  const signIn = phone.sessionService.signIn({ email: WORKER_EMAIL, password: 'wrong password' });

  await expect(signIn).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(phone.sessionStore.getState()).toEqual(lockedSession);
});

test('the password removes the lock and keeps the setting', async () => {
  const { phone } = await setUpLockedWorker();
  await phone.setConnected(true);

  await phone.signIn(WORKER_EMAIL);

  expect(phone.sessionStore.getState()).toMatchObject({ lock: null, biometricEnabled: true });
});

test('a sign-in revokes the locked session that it replaces', async () => {
  const { api, phone } = await setUpLockedWorker();
  api.addMembership(SECOND_EMAIL);
  await phone.setConnected(true);

  await phone.signIn(SECOND_EMAIL);

  expect(phone.faultInjector.countRequests('POST /auth/logout')).toBe(1);
});

test("a second user gets the offer instead of the first user's setting", async () => {
  const { api, phone } = await setUpLockedWorker();
  api.addMembership(SECOND_EMAIL);
  await phone.setConnected(true);

  await phone.signIn(SECOND_EMAIL);

  expect(phone.sessionStore.getState()).toMatchObject({ biometricEnabled: null, isBiometricOfferOpen: true });
});

test("a second user who signs in at the lock gets neither the first user's queue nor companies", async () => {
  const { api, phone } = await setUpLockedWorker();
  const { company } = api.addMembership(SECOND_EMAIL);
  phone.faultInjector.injectFault('lost_request', { request: 'POST /time-entries', count: Infinity });
  await phone.setConnected(true);

  await phone.signIn(SECOND_EMAIL);

  expect(phone.listQueueItems()).toEqual([]);
  expect(phone.sessionStore.getState().companies).toEqual([{ ...company, hasAccess: true }]);
});

test('a declined offer is not repeated at the next sign-in', async () => {
  const { phone } = await setUpWorker();
  phone.biometricAuthenticator.setEnrolled(true);
  await phone.biometricService.disableUnlock();
  await phone.sessionService.signOut();

  await phone.signIn(WORKER_EMAIL);

  expect(phone.sessionStore.getState().isBiometricOfferOpen).toBe(false);
});

test('a failed prompt does not turn biometric unlock on', async () => {
  const { phone } = await setUpWorker();
  phone.biometricAuthenticator.setEnrolled(true);
  phone.biometricAuthenticator.setPromptResult('failed');

  await phone.biometricService.enableUnlock();

  const restartedPhone = await phone.restartPhone();
  expect(restartedPhone.sessionStore.getState().lock).toBeNull();
});

test('a session that expired behind the lock keeps its e-mail address across a restart', async () => {
  const { api, phone } = await setUpLockedWorker();
  api.expireAccessTokens();
  api.expireRefreshTokens();
  await phone.setConnected(true);

  const restartedPhone = await phone.restartPhone();

  expect(restartedPhone.sessionStore.getState()).toMatchObject({
    user: null,
    lock: null,
    expiredUser: { email: WORKER_EMAIL },
  });
});
