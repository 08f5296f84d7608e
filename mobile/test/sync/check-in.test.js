import { buildEndedEarlierActions } from '@dutytap/domain/tag-scan';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@dutytap/domain/time';
import { insertLocation, insertTag } from '../../../dev/fixtures/time-tracking';
import { TEST_PASSWORD } from '../../../dev/test-logins';
import { beginCheckIn, recordScanActions } from '../../src/services/nfc/check-in';
import { createRuntime } from '../../src/services/runtime';
import { listStoredEntries, pool } from '../support/database';
import { createTestDevice } from '../support/device';
import { insertMemberWithTag } from '../support/tag-scans';

const FIRST_SCAN_AT = addMilliseconds(new Date(), -2 * DAY_MS);
const SECOND_TAG_UID = '0451C7D2A91F80';

/** Returns a signed-in runtime that uploads nothing by itself. */
async function signInRuntime(member, device = createTestDevice()) {
  const runtime = await createRuntime(device);
  await runtime.sessionService.signIn({ email: member.email, password: TEST_PASSWORD });
  return runtime;
}

async function setUpPhone() {
  const fixtures = await insertMemberWithTag();
  const { company, member, tag } = fixtures;
  const kitchen = await insertLocation(pool, company, { name: 'Kitchen' });
  const device = createTestDevice();
  const runtime = await signInRuntime(member, device);
  await runtime.clockService.refreshSnapshot(member);

  /** Scans exactly `elapsedMs` after FIRST_SCAN_AT by the device clock. */
  function scanAfter(elapsedMs, { tagUid = tag.tagUid, scanRuntime = runtime } = {}) {
    const deviceClock = { getNow: () => addMilliseconds(FIRST_SCAN_AT, elapsedMs) };
    return beginCheckIn({ ...scanRuntime, deviceClock }, member)(tagUid);
  }

  return { ...fixtures, kitchen, device, runtime, scanAfter };
}

async function setUpOfflinePhone() {
  const phone = await setUpPhone();
  phone.device.networkMonitor.setConnected(false);
  return phone;
}

async function uploadQueue({ networkMonitor, syncStorage, clockService }) {
  networkMonitor.setConnected(true);
  for (const item of syncStorage.store.getState().items) {
    await clockService.uploadAction(item);
  }
}

afterEach(() => jest.useRealTimers());

test.each([
  { elapsedMs: 59_999, expectedCode: 'scan_debounced' },
  { elapsedMs: 60_000, expectedCode: 'accepted' },
])('a second scan after $elapsedMs ms is $expectedCode', async ({ elapsedMs, expectedCode }) => {
  const { scanAfter } = await setUpOfflinePhone();
  await scanAfter(0);

  expect((await scanAfter(elapsedMs)).code).toBe(expectedCode);
});

test('a scan after the device clock moved back is not debounced', async () => {
  const { scanAfter } = await setUpOfflinePhone();
  await scanAfter(0);

  expect((await scanAfter(-HOUR_MS)).code).toBe('accepted');
});

test('the debounce survives a restart', async () => {
  const { device, scanAfter } = await setUpOfflinePhone();
  await scanAfter(0);

  const outcome = await scanAfter(20_000, { scanRuntime: await createRuntime(device) });

  expect(outcome).toMatchObject({ code: 'scan_debounced', clockStatus: 'on_duty', remainingMs: 40_000 });
});

test('the debounce applies to a second tag', async () => {
  const { kitchen, scanAfter } = await setUpPhone();
  await insertTag(pool, kitchen, { tagUid: SECOND_TAG_UID });
  await scanAfter(0);

  expect((await scanAfter(20_000, { tagUid: SECOND_TAG_UID })).code).toBe('scan_debounced');
});

test('the debounce applies to a second device', async () => {
  const { member, runtime, scanAfter } = await setUpOfflinePhone();
  await scanAfter(0);
  await uploadQueue(runtime);
  const secondRuntime = await signInRuntime(member);
  await secondRuntime.clockService.refreshSnapshot(member);

  expect((await scanAfter(20_000, { scanRuntime: secondRuntime })).code).toBe('scan_debounced');
});

test('two offline scans 8 hours apart upload together as one entry of 480 minutes', async () => {
  const { member, runtime, scanAfter } = await setUpOfflinePhone();
  await scanAfter(0);
  await scanAfter(8 * HOUR_MS);

  await uploadQueue(runtime);

  expect(await listStoredEntries(member)).toMatchObject([{ source: 'nfc', workedMinutes: 480 }]);
});

test('a known tag is accepted without waiting for a server that does not answer', async () => {
  const { device, scanAfter } = await setUpPhone();
  device.faultInjector.injectFault('timeout');
  // No timer fires from here on, so any wait would time the test out.
  jest.useFakeTimers();

  expect((await scanAfter(0)).code).toBe('accepted');
});

test('an unknown tag is rejected after 2 seconds without an answer from the server', async () => {
  const { device, scanAfter } = await setUpPhone();
  device.faultInjector.injectFault('timeout');
  jest.useFakeTimers();

  const outcomePromise = scanAfter(0, { tagUid: SECOND_TAG_UID });
  await jest.advanceTimersByTimeAsync(2000);

  expect(await outcomePromise).toMatchObject({ code: 'tag_not_registered', isTagListCurrent: false });
});

test('a tag that was registered after the last refresh is accepted', async () => {
  const { kitchen, scanAfter } = await setUpPhone();
  await insertTag(pool, kitchen, { tagUid: SECOND_TAG_UID });

  const outcome = await scanAfter(0, { tagUid: SECOND_TAG_UID });

  expect(outcome).toMatchObject({ code: 'accepted', locationName: 'Kitchen' });
});

test('an offline scan before the first snapshot is tag_list_missing', async () => {
  const { member, tag } = await insertMemberWithTag();
  const runtime = await signInRuntime(member);
  runtime.networkMonitor.setConnected(false);

  expect((await beginCheckIn(runtime, member)(tag.tagUid)).code).toBe('tag_list_missing');
});

test('a scan that cannot be stored is not confirmed', async () => {
  const { device, scanAfter } = await setUpOfflinePhone();
  device.localDatabase.setWriteError(new Error('database or disk is full'));

  expect((await scanAfter(0)).code).toBe('not_saved');
});

test('the answer for a forgotten entry that was closed meanwhile records nothing', async () => {
  const { member, runtime, scanAfter } = await setUpOfflinePhone();
  await scanAfter(0);
  const outcome = await scanAfter(DAY_MS);
  await runtime.clockService.recordActions(member, [{ action: 'clock_out' }]);
  const actionInputs = buildEndedEarlierActions(outcome.scan, outcome.openEntry, FIRST_SCAN_AT);

  const { code } = await recordScanActions(runtime, member, outcome, actionInputs);

  expect(code).toBe('clock_state_changed');
  expect(runtime.clockService.getClockState(member).openEntry).toBeNull();
});
