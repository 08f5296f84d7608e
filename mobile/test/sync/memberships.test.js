import { flushPendingWork, setUpWorker, WORKER_EMAIL } from '../support/sync-harness';

function getRole(phone, { company }) {
  return phone.sessionStore.getState().companies.find(({ id }) => id === company.id).role;
}

async function foregroundApp(phone) {
  phone.appStateMonitor.simulateForegrounding();
  await flushPendingWork();
}

test('a token refresh updates the role', async () => {
  const { api, phone, membership } = await setUpWorker();
  membership.company = { ...membership.company, role: 'manager' };
  api.expireAccessTokens();

  await phone.recordAction(membership, 'clock_in');

  expect(getRole(phone, membership)).toBe('manager');
});

test('a 403 response updates the role', async () => {
  const { phone, membership } = await setUpWorker();
  membership.company = { ...membership.company, role: 'manager' };
  phone.faultInjector.injectFault('forbidden');

  await phone.recordAction(membership, 'clock_in');

  expect(getRole(phone, membership)).toBe('manager');
});

test('an out-of-order response does not restore a removed role', async () => {
  const { phone, membership } = await setUpWorker();
  membership.company = { ...membership.company, role: 'admin' };
  const { releaseResponse } = phone.faultInjector.delayResponse('GET /me/companies');
  await foregroundApp(phone);
  membership.company = { ...membership.company, role: 'staff' };
  await foregroundApp(phone);

  releaseResponse();
  await flushPendingWork();

  expect(getRole(phone, membership)).toBe('staff');
});

test('a new company gets its clock snapshot before it is selected', async () => {
  const { api, phone } = await setUpWorker();
  const { company } = api.addMembership(WORKER_EMAIL);

  await foregroundApp(phone);

  expect(phone.syncStorage.store.getState().snapshotsByCompanyId).toHaveProperty(company.id);
});
