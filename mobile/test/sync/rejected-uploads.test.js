import { flushPendingWork, setUpWorker, startSignedInPhone } from '../support/sync-harness';

const UNREGISTERED_TAG_UID = '04FFFFFFFFFFFF';

test('a 4xx marks the item as failed with its reason and lets later items proceed', async () => {
  const { phone, membership } = await setUpWorker();
  await phone.recordAction(membership, 'clock_in', { tagUid: UNREGISTERED_TAG_UID });

  await phone.recordAction(membership, 'clock_in');

  expect(phone.listQueueItems()).toMatchObject([{ status: 'failed', errorCode: 'tag_not_registered' }]);
  expect(membership.snapshot.openEntry.source).toBe('manual');
});

test('a failed item is reported to the crash reporter', async () => {
  const { phone, membership } = await setUpWorker();

  await phone.recordAction(membership, 'clock_in', { tagUid: UNREGISTERED_TAG_UID });

  expect(phone.crashReporter.reports).toMatchObject([{ tags: { operation: 'upload_clock_action' } }]);
});

test('a failed item uploads when the user retries it', async () => {
  const { phone, membership } = await setUpWorker();
  phone.faultInjector.injectFault('forbidden', { request: 'POST /time-entries' });
  await phone.recordAction(membership, 'clock_in');

  await phone.queueProcessor.retryFailedItem(phone.listQueueItems()[0]);
  await flushPendingWork();

  expect(membership.snapshot.openEntry).not.toBeNull();
});

test("after a conflict the phone keeps the item and shows the server's entry", async () => {
  const { api, phone, membership } = await setUpWorker();
  const otherPhone = await startSignedInPhone(api);
  await otherPhone.recordAction(membership, 'clock_in');

  await phone.recordAction(membership, 'clock_in');

  expect(phone.listQueueItems()).toMatchObject([{ status: 'conflict', errorCode: 'already_clocked_in' }]);
  expect(phone.getClockState(membership).openEntry).toEqual(membership.snapshot.openEntry);
});

test("no_access pauses one company's items while another company's upload", async () => {
  const { phone, membership, secondMembership } = await setUpWorker();
  membership.active = false;
  await phone.recordAction(membership, 'clock_in');

  await phone.recordAction(secondMembership, 'clock_in');
  await jest.runOnlyPendingTimersAsync();

  expect(phone.listQueueItems()).toMatchObject([{ status: 'pending', companyId: membership.company.id }]);
  expect(phone.faultInjector.countRequests('POST /time-entries')).toBe(2);
});

test('paused items upload after the membership is reactivated', async () => {
  const { phone, membership } = await setUpWorker();
  membership.active = false;
  await phone.recordAction(membership, 'clock_in');

  membership.active = true;
  phone.appStateMonitor.simulateForegrounding();
  await flushPendingWork();

  expect(membership.snapshot.openEntry).not.toBeNull();
});
