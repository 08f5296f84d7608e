import { REQUEST_TIMEOUT_MS } from '../../src/services/api/http-client';
import { getBackoffDelayMs, MAX_BACKOFF_MS } from '../../src/services/sync/backoff';
import { flushPendingWork, setUpWorker } from '../support/sync-harness';

const UPLOAD_REQUEST = 'POST /time-entries';

test.each(['lost_request', 'lost_response', 'timeout', 'wifi_login_page', 'server_error'])(
  'an action stays pending after the fault %s and is then applied once',
  async (fault) => {
    const { phone, membership } = await setUpWorker();
    phone.faultInjector.injectFault(fault, { request: UPLOAD_REQUEST });
    await phone.recordAction(membership, 'clock_in');
    expect(phone.listQueueItems()).toMatchObject([{ status: 'pending' }]);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + MAX_BACKOFF_MS);

    expect(phone.listQueueItems()).toEqual([]);
    expect(membership.snapshot.recentEntries).toHaveLength(1);
  },
);

test('an action is still retried after 100 failures', async () => {
  const { phone, membership } = await setUpWorker();
  phone.faultInjector.injectFault('server_error', { request: UPLOAD_REQUEST, count: 100 });
  await phone.recordAction(membership, 'clock_in');

  await jest.advanceTimersByTimeAsync(100 * MAX_BACKOFF_MS);

  expect(membership.snapshot.openEntry).not.toBeNull();
});

test.each([
  { failureCount: 1, minimumMs: 500, maximumMs: 1000 },
  { failureCount: 4, minimumMs: 4000, maximumMs: 8000 },
  { failureCount: 5000, minimumMs: 30_000, maximumMs: 60_000 },
])(
  'the delay after failure $failureCount is $minimumMs to $maximumMs ms',
  ({ failureCount, minimumMs, maximumMs }) => {
    const delayMs = getBackoffDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(minimumMs);
    expect(delayMs).toBeLessThanOrEqual(maximumMs);
  },
);

test('reconnection retries without waiting for the backoff', async () => {
  const { phone, membership } = await setUpWorker();
  await phone.setConnected(false);
  await phone.recordAction(membership, 'clock_in');

  await phone.setConnected(true);

  expect(phone.listQueueItems()).toEqual([]);
});

test('foregrounding retries without waiting for the backoff', async () => {
  const { phone, membership } = await setUpWorker();
  phone.faultInjector.injectFault('lost_request', { request: UPLOAD_REQUEST });
  await phone.recordAction(membership, 'clock_in');

  phone.appStateMonitor.simulateForegrounding();
  await flushPendingWork();

  expect(phone.listQueueItems()).toEqual([]);
});

test('a later clock action waits for an earlier one that is retrying', async () => {
  const { phone, membership } = await setUpWorker();
  phone.faultInjector.injectFault('lost_request', { request: UPLOAD_REQUEST });
  await phone.recordAction(membership, 'clock_in');

  await phone.recordAction(membership, 'clock_out');

  expect(phone.faultInjector.countRequests(UPLOAD_REQUEST)).toBe(1);
});

test('sentAt is the time of the attempt, so a late upload is not clock skew', async () => {
  const { phone, membership } = await setUpWorker();
  await phone.setConnected(false);
  await phone.recordAction(membership, 'clock_in');
  await jest.advanceTimersByTimeAsync(30 * MAX_BACKOFF_MS);

  await phone.setConnected(true);

  expect(membership.snapshot.openEntry.flags).toEqual(['recorded_offline']);
});
