// These tests use the real server and real timers, because api-fake.js has no photo routes.
import { waitFor } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../../dev/test-logins';
import { createRuntime } from '../../src/services/runtime';
import { startBackgroundSync } from '../../src/services/sync/background-sync';
import { DEFECT_REPORT_KIND } from '../../src/services/sync/content-kinds';
import { insertCompanyWithMember, listStoredEntries, pool } from '../support/database';
import { createTestDevice } from '../support/device';
import { countStoredPhotos, listStoredDefects } from '../support/team-content';

const TITLE = 'Shower is leaking';
const REPORT_REQUESTS = [
  { step: 'the report', request: 'POST /defects', precedingCount: 0 },
  { step: 'the first upload', request: 'POST /photos', precedingCount: 0 },
  { step: 'the first attachment', request: 'POST /defects/', precedingCount: 0 },
  { step: 'the second upload', request: 'POST /photos', precedingCount: 1 },
  { step: 'the second attachment', request: 'POST /defects/', precedingCount: 1 },
];

let member;
let device;
let runtime;
let stopSync;

async function startRuntime() {
  runtime = await createRuntime(device);
  stopSync = startBackgroundSync(runtime);
}

beforeEach(async () => {
  ({ member } = await insertCompanyWithMember());
  device = createTestDevice();
  await startRuntime();
  await runtime.sessionService.signIn({ email: member.email, password: TEST_PASSWORD });
});

afterEach(() => stopSync());

async function enqueueReport() {
  const { createUuid, photoService, syncStorage } = runtime;
  const createdAt = new Date().toISOString();
  const fileNames = await photoService.pickFromLibrary(2);
  const photos = fileNames.map((fileName) => ({
    clientId: createUuid(),
    uploadClientId: createUuid(),
    fileName,
    takenAt: createdAt,
  }));
  const payload = { fields: { title: TITLE }, photos };
  await syncStorage.enqueueItems([
    { ...member, clientId: createUuid(), kind: DEFECT_REPORT_KIND, payload, createdAt },
  ]);
}

function listQueueItems() {
  return runtime.syncStorage.store.getState().items;
}

function waitForQueue(expectedItems) {
  return waitFor(() => expect(listQueueItems()).toMatchObject(expectedItems), { timeout: 20_000 });
}

function forwardPrecedingRequests({ request, precedingCount }) {
  if (precedingCount > 0) {
    device.faultInjector.injectFault((config, sendRequest) => sendRequest(config), {
      request,
      count: precedingCount,
    });
  }
}

test.each(REPORT_REQUESTS)(
  'acceptance check 4: a lost response to $step causes no duplicate',
  async (step) => {
    forwardPrecedingRequests(step);
    device.faultInjector.injectFault('lost_response', { request: step.request });

    await enqueueReport();
    await waitForQueue([]);

    expect(device.faultInjector.store.getState().rules).toEqual([]);
    expect(await listStoredDefects(member)).toMatchObject([{ photoCount: 2 }]);
    expect(await countStoredPhotos(member)).toBe(2);
  },
);

test.each(REPORT_REQUESTS)('acceptance check 4: a restart after $step causes no duplicate', async (step) => {
  forwardPrecedingRequests(step);
  const { waitForResponse } = device.faultInjector.delayResponse(step.request);
  await enqueueReport();
  await waitForResponse();

  stopSync();
  await startRuntime();
  await waitForQueue([]);

  expect(await listStoredDefects(member)).toMatchObject([{ photoCount: 2 }]);
  expect(await countStoredPhotos(member)).toBe(2);
});

test('photo files stay on the phone until they are attached', async () => {
  const { waitForResponse, releaseResponse } = device.faultInjector.delayResponse('POST /defects/');
  await enqueueReport();
  await waitForResponse();
  const fileNamesBeforeAttachment = device.photoService.listFileNames();

  releaseResponse();
  await waitForQueue([]);

  expect(fileNamesBeforeAttachment).toHaveLength(2);
  expect(device.photoService.listFileNames()).toEqual([]);
});

test('a stalled photo upload does not delay a clock action', async () => {
  const { waitForResponse } = device.faultInjector.delayResponse('POST /photos');
  await enqueueReport();
  await waitForResponse();

  await runtime.clockService.recordActions(member, [{ action: 'clock_in' }]);
  await waitForQueue([{ kind: DEFECT_REPORT_KIND }]);

  expect(await listStoredEntries(member)).toHaveLength(1);
});

test('a corrupt photo costs the report neither its text nor its other photo', async () => {
  device.photoService.setBehavior({ isNextPhotoCorrupt: true });

  await enqueueReport();
  await waitForQueue([{ status: 'failed', errorCode: 'invalid_photo' }]);

  expect(await listStoredDefects(member)).toMatchObject([{ title: TITLE, photoCount: 1 }]);
});

test('discarding a rejected item deletes its photo files', async () => {
  device.photoService.setBehavior({ isNextPhotoCorrupt: true });
  await enqueueReport();
  await waitForQueue([{ status: 'failed' }]);

  await runtime.queueProcessor.discardItem(listQueueItems()[0]);

  expect(device.photoService.listFileNames()).toEqual([]);
});

test('retrying a rejected photo adds it to the same defect', async () => {
  device.faultInjector.injectFault('forbidden', { request: 'POST /photos' });
  await enqueueReport();
  await waitForQueue([{ status: 'failed' }]);

  await runtime.queueProcessor.retryFailedItem(listQueueItems()[0]);
  await waitForQueue([]);

  expect(await listStoredDefects(member)).toMatchObject([{ photoCount: 2 }]);
});

test('a missing photo file is rejected instead of retried forever', async () => {
  device.networkMonitor.setConnected(false);
  await enqueueReport();
  device.photoService.deletePhoto(device.photoService.listFileNames()[0]);

  device.networkMonitor.setConnected(true);
  await waitForQueue([{ status: 'failed' }]);

  expect(listQueueItems()[0].errorCode).toBe('photo_missing');
});

test('an upload that the server deleted before its attachment is uploaded again', async () => {
  const { waitForResponse, releaseResponse } = device.faultInjector.delayResponse('POST /photos');
  await enqueueReport();
  await waitForResponse();
  await pool.query('DELETE FROM photos WHERE company_id = $1', [member.companyId]);

  releaseResponse();
  await waitForQueue([]);

  expect(await listStoredDefects(member)).toMatchObject([{ photoCount: 2 }]);
});
