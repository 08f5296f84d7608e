import { screen, waitFor } from '@testing-library/react-native';
import * as queueQueries from '../../src/services/sync/queries';
import {
  enterText,
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
  waitUntilTextIsGone,
} from '../support/app-driver';
import { insertCompanyWithMember } from '../support/database';
import { listStoredDefects } from '../support/team-content';

const TITLE = 'Shower is leaking';

async function openDefectList() {
  const { member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  await openTab('Defects');
  await screen.findByText('No defects — tap Report to add one.');
  return { member, device };
}

async function openReportForm(title = TITLE) {
  const context = await openDefectList();
  await pressButton('Report');
  await enterText('Title', title);
  return context;
}

async function pickTwoPhotos() {
  await pressButton('Library');
  await screen.findByText('2 of 5');
}

test('acceptance check 4: an offline report with 2 photos is pending and then syncs once', async () => {
  const { member, device } = await openReportForm();
  device.networkMonitor.setConnected(false);
  await pickTwoPhotos();
  await pressButton('Save report');
  await screen.findByText('Pending upload');

  device.networkMonitor.setConnected(true);
  await waitUntilTextIsGone('Pending upload');

  expect(screen.getAllByText(TITLE)).toHaveLength(1);
  expect(await listStoredDefects(member)).toEqual([{ title: TITLE, status: 'open', photoCount: 2 }]);
});

test('a report that the server already lists shows once while its photos upload', async () => {
  const { device } = await openReportForm();
  const { waitForResponse } = device.faultInjector.delayResponse('POST /defects/');
  await pickTwoPhotos();
  await pressButton('Save report');
  await waitForResponse();

  device.appStateMonitor.simulateForegrounding();
  await waitFor(() => screen.UNSAFE_getAllByProps({ cachePolicy: 'memory-disk' }));

  expect(screen.getAllByText(TITLE)).toHaveLength(1);
  expect(screen.getByText('Pending upload')).toBeOnTheScreen();
});

test('an uploaded report stays listed when the list cannot be refreshed', async () => {
  const { device } = await openReportForm();
  device.faultInjector.injectFault('lost_request', { request: 'GET /defects', count: Infinity });

  await pressButton('Save report');
  await screen.findByText('Open');

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('a double tap on Save report creates one report', async () => {
  const { member } = await openReportForm();

  await Promise.all([pressButton('Save report'), pressButton('Save report')]);
  await screen.findByText('Open');
  await waitUntilTextIsGone('Pending upload');

  expect(await listStoredDefects(member)).toHaveLength(1);
});

test('a title of 2 characters shows its error beside the field', async () => {
  await openReportForm('ab');

  await pressButton('Save report');

  expect(await screen.findByText('Enter at least 3 characters.')).toBeOnTheScreen();
});

test('the library remains available when the camera is denied', async () => {
  const { device } = await openReportForm();
  device.photoService.setBehavior({ isCameraAllowed: false });
  await pressButton('Camera');
  await screen.findByText(/Allow the camera/);

  await pressButton('Library');

  expect(await screen.findByText('2 of 5')).toBeOnTheScreen();
});

test('the draft and the new photo survive the end of the app while the camera is open', async () => {
  const { device } = await openReportForm();
  await pickTwoPhotos();
  device.photoService.setBehavior({ isNextCaptureInterrupted: true });
  await pressButton('Camera');
  await waitFor(() => expect(device.photoService.store.getState().isNextCaptureInterrupted).toBe(false));

  restartApp(device);
  await openTab('Defects');
  await pressButton(/Continue the draft/);

  expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TITLE)).toBeOnTheScreen();
});

test('discarding a draft deletes its photos', async () => {
  const { device } = await openReportForm();
  await pickTwoPhotos();

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(device.photoService.listFileNames()).toEqual([]);
});

test('a draft that was kept by going back can be discarded', async () => {
  await openReportForm();
  await pressButton('Back');
  await waitUntilTextIsGone('Save report');
  await pressButton(/Continue the draft/);

  await pressButton('Discard draft');
  await pressButton('Discard');
  await waitUntilTextIsGone('Save report');
  await pressButton('Report');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('a new report is listed although the previous filter excludes it', async () => {
  await openDefectList();
  await pressButton('My assigned');
  await pressButton('Report');
  await enterText('Title', TITLE);

  await pressButton('Save report');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('a report that could not be queued remains as a draft', async () => {
  const { device } = await openReportForm();
  jest.spyOn(queueQueries, 'insertQueueItem').mockRejectedValueOnce(new Error('database or disk is full'));
  await pressButton('Save report');
  await screen.findByText("This could not be saved. Check your phone's free storage and try again.");

  restartApp(device);
  await openTab('Defects');
  await pressButton('Report');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(TITLE);
});

test('going back while a photo is being processed asks for confirmation', async () => {
  const { device } = await openReportForm();
  device.photoService.setBehavior({ isNextCaptureInterrupted: true });
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Save report', disabled: true });

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
