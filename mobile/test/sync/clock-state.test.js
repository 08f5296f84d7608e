import { flushPendingWork, setUpWorker, startSignedInPhone } from '../support/sync-harness';

async function startDelayedSnapshotRequest(phone) {
  const { releaseResponse } = phone.faultInjector.delayResponse('GET /clock');
  phone.appStateMonitor.simulateForegrounding();
  await flushPendingWork();
  return releaseResponse;
}

test('an action is confirmed while its upload has no answer', async () => {
  const { phone, membership } = await setUpWorker();
  phone.faultInjector.injectFault('timeout', { count: Infinity });

  await phone.recordAction(membership, 'clock_in');

  expect(phone.getClockState(membership).openEntry.syncState).toBe('pending');
});

test('of two simultaneous clock-ins the second is refused on the phone', async () => {
  const { phone, membership } = await setUpWorker();

  const results = await Promise.all([
    phone.recordAction(membership, 'clock_in'),
    phone.recordAction(membership, 'clock_in'),
  ]);

  expect(results.map((result) => result.conflictCode)).toEqual([undefined, 'already_clocked_in']);
});

test('a snapshot that was requested before an action does not undo it', async () => {
  const { phone, membership } = await setUpWorker();
  const releaseResponse = await startDelayedSnapshotRequest(phone);
  phone.faultInjector.injectFault('lost_request', { request: 'GET /clock' });
  await phone.recordAction(membership, 'clock_in');

  releaseResponse();
  await flushPendingWork();

  expect(phone.getClockState(membership).openEntry).not.toBeNull();
});

test('a pending action that the server has already applied is not applied twice', async () => {
  const { phone, membership } = await setUpWorker();
  await phone.recordAction(membership, 'clock_in');
  phone.faultInjector.injectFault('lost_response', { request: 'POST /time-entries', count: Infinity });
  await phone.recordAction(membership, 'start_break');

  phone.appStateMonitor.simulateForegrounding();
  await flushPendingWork();

  expect(phone.getClockState(membership).openEntry).toMatchObject({
    syncState: 'pending',
    breaks: [{ endAt: null }],
  });
});

test('an older snapshot response does not replace a newer one', async () => {
  const { api, phone, membership } = await setUpWorker();
  const releaseOlderResponse = await startDelayedSnapshotRequest(phone);
  const otherPhone = await startSignedInPhone(api);
  await otherPhone.recordAction(membership, 'clock_in');
  phone.appStateMonitor.simulateForegrounding();
  await flushPendingWork();

  releaseOlderResponse();
  await flushPendingWork();

  expect(phone.getClockState(membership).openEntry).not.toBeNull();
});

test('an uploaded entry is still open after an offline restart', async () => {
  const { phone, membership } = await setUpWorker();
  await phone.recordAction(membership, 'clock_in');
  await phone.setConnected(false);

  const restartedPhone = await phone.restartPhone();

  expect(restartedPhone.getClockState(membership).openEntry).toEqual(membership.snapshot.openEntry);
});

test('an action uploads to the company that it was recorded in, whichever is active', async () => {
  const { phone, membership, secondMembership } = await setUpWorker();
  await phone.setConnected(false);
  await phone.recordAction(membership, 'clock_in');
  await phone.sessionService.selectCompany(secondMembership.company.id);

  await phone.setConnected(true);

  expect(membership.snapshot.recentEntries).toHaveLength(1);
  expect(secondMembership.snapshot.recentEntries).toHaveLength(0);
});

test('a snapshot that was requested before the retry of a failed action does not undo it', async () => {
  const { phone, membership } = await setUpWorker();
  phone.faultInjector.injectFault('forbidden', { request: 'POST /time-entries' });
  await phone.recordAction(membership, 'clock_in');
  const releaseResponse = await startDelayedSnapshotRequest(phone);
  phone.faultInjector.injectFault('lost_request', { request: 'GET /clock' });
  await phone.queueProcessor.retryFailedItem(phone.listQueueItems()[0]);
  await flushPendingWork();

  releaseResponse();
  await flushPendingWork();

  expect(phone.getClockState(membership).openEntry).not.toBeNull();
});
