import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { addDays } from '@dutytap/domain/calendar';
import { getZonedDate, getZonedTime, MINUTE_MS, toInstant } from '@dutytap/domain/time';
import { insertCompany, insertMembership } from '../../../dev/fixtures/accounts';
import { insertTimeEntry } from '../../../dev/fixtures/time-tracking';
import { launchApp, launchSignedIn, pressButton, signIn, waitUntilTextIsGone } from '../support/app-driver';
import { listStoredEntries, pool } from '../support/database';
import { createTestDevice } from '../support/device';
import { buildShiftPush } from '../support/push-device';
import { insertMemberWithTag, scanTag, startScan, waitForPollingState } from '../support/tag-scans';

const TIME_ZONE = 'Europe/Berlin';
const TODAY = getZonedDate(new Date(), TIME_ZONE);

function getInstantDaysAgo(dayCount, time) {
  return toInstant(addDays(TODAY, -dayCount), time, TIME_ZONE);
}

function waitForStoredEntries(member, expectedEntries) {
  return waitFor(async () => expect(await listStoredEntries(member)).toMatchObject(expectedEntries));
}

async function launchWithTag(device) {
  const fixtures = await insertMemberWithTag();
  return { ...fixtures, device: await launchSignedIn(fixtures.member, device) };
}

/** Opens Wisła Facility for a user whose other company, Hotel Seeblick, has the tag. */
async function launchInSecondCompany() {
  const { member, tag } = await insertMemberWithTag();
  await insertMembership(pool, await insertCompany(pool, { name: 'Wisła Facility' }), member);
  const device = createTestDevice();
  launchApp(device);
  await signIn(member);
  await pressButton(/Wisła Facility/);
  return { device, tag, hotelMember: member };
}

test("acceptance check 2: a scan clocks in with source nfc at the tag's location", async () => {
  const { device, member, lobby, tag } = await launchWithTag();

  await scanTag(device, tag.tagUid);

  expect(await screen.findByText('Lobby · Front desk tag')).toBeOnTheScreen();
  await waitForStoredEntries(member, [{ source: 'nfc', locationId: lobby.id, clockOutAt: null }]);
});

test('acceptance check 2: a second scan within 60 seconds changes nothing', async () => {
  const { device, member, tag } = await launchWithTag();
  await scanTag(device, tag.tagUid);
  await pressButton('Done');

  await scanTag(device, tag.tagUid);

  expect(await screen.findByText('Already clocked in')).toBeOnTheScreen();
  expect(screen.getByText(/You can scan again in \d+ seconds/)).toBeOnTheScreen();
  await waitForStoredEntries(member, [{ clockOutAt: null, version: 1 }]);
});

test("acceptance check 3: another company's tag is not registered for the active company", async () => {
  const { device, tag } = await launchInSecondCompany();

  await scanTag(device, tag.tagUid);

  expect(await screen.findByText('Tag not registered for this company')).toBeOnTheScreen();
  expect(screen.getByText(/This tag belongs to Hotel Seeblick/)).toBeOnTheScreen();
});

test('an offline scan is confirmed with haptics and a screen reader announcement', async () => {
  const { device, tag } = await launchWithTag();
  device.networkMonitor.setConnected(false);
  device.deviceClock.setNow(getInstantDaysAgo(1, '07:58'));

  await scanTag(device, tag.tagUid);

  expect(await screen.findByText('Clocked in at 07:58')).toBeOnTheScreen();
  expect(device.haptics.signals).toEqual(['success']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Clocked in at 07:58\nLobby · Front desk tag',
  );
});

test('a scan 23:58 hours after a clock-in asks for its end and starts a new entry at the scan time', async () => {
  const { member, tag } = await insertMemberWithTag();
  await insertTimeEntry(pool, member, { clockInAt: getInstantDaysAgo(2, '07:00') });
  const device = await launchSignedIn(member);
  device.deviceClock.setNow(getInstantDaysAgo(1, '06:58'));
  await scanTag(device, tag.tagUid);
  await screen.findByText('Did you forget to clock out?');
  device.deviceClock.advanceTime(10 * MINUTE_MS);

  await pressButton('It ended at 15:00');

  await waitForStoredEntries(member, [{ workedMinutes: 480 }, { source: 'nfc', clockOutAt: null }]);
  const [, newEntry] = await listStoredEntries(member);
  expect(getZonedTime(newEntry.clockInAt, TIME_ZONE)).toBe('06:58');
});

test('after a read error the worker can clock in without a tag', async () => {
  const { device, member } = await launchWithTag();
  await startScan(device);
  device.nfcReader.failRead('tag_lost');
  await screen.findByText('Phone moved away too early');

  await pressButton('Clock in without a tag');

  await waitForStoredEntries(member, [{ source: 'manual' }]);
});

test('an unexpected read error is reported to crashReporter', async () => {
  const { device } = await launchWithTag();
  await startScan(device);

  device.nfcReader.failRead('unexpected');

  expect(await screen.findByText('The scan failed')).toBeOnTheScreen();
  expect(device.crashReporter.reports).toMatchObject([{ tags: { operation: 'nfc_scan' } }]);
});

test('with NFC off the hint opens settings, and the scan resumes on return', async () => {
  const { device } = await launchWithTag();
  device.nfcReader.setEnabled(false);
  await pressButton('Scan NFC tag');

  await pressButton('Open settings');
  device.appStateMonitor.setAppState('background');
  device.nfcReader.setEnabled(true);
  device.appStateMonitor.setAppState('active');

  expect(await screen.findByText('Ready to scan')).toBeOnTheScreen();
  expect(device.nfcReader.store.getState().settingsOpenCount).toBe(1);
});

test('a phone without NFC has no scan button', async () => {
  const device = createTestDevice();
  device.nfcReader.setSupported(false);
  await launchWithTag(device);

  await pressButton('Clock in');

  expect(await screen.findByRole('button', { name: 'Start break' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan NFC tag' })).toBeNull();
});

test('a double tap on the scan button starts one scan', async () => {
  const { device } = await launchWithTag();
  const scanButton = await screen.findByRole('button', { name: 'Scan NFC tag' });

  fireEvent.press(scanButton);
  fireEvent.press(scanButton);

  await waitForPollingState(device, true);
  expect(await screen.findByText('Ready to scan')).toBeOnTheScreen();
});

test.each([
  { exitName: 'Cancel', exitScan: () => pressButton('Cancel') },
  { exitName: 'backgrounding', exitScan: (device) => device.appStateMonitor.setAppState('background') },
  {
    exitName: 'a tapped push',
    exitScan: (device, member) => device.pushService.tapPush(buildShiftPush(member)),
  },
])('$exitName ends a scan silently and releases the reader', async ({ exitScan }) => {
  const { device, member } = await launchWithTag();
  await startScan(device);

  await exitScan(device, member);

  await waitForPollingState(device, false);
  await waitUntilTextIsGone('Ready to scan');
  expect(device.haptics.signals).toEqual([]);
});

test("Android's back button ends a scan and releases the reader", async () => {
  const { device } = await launchWithTag();
  await startScan(device);

  // The sheet ignores a dismissal for the duration of a double tap, so the press is repeated.
  await waitFor(() => {
    device.backButton.pressButton();
    expect(device.nfcReader.store.getState().isPolling).toBe(false);
  });
});

test('a company switch during a scan releases the reader', async () => {
  const { device, hotelMember } = await launchInSecondCompany();
  await startScan(device);

  device.pushService.tapPush(buildShiftPush(hotelMember));

  await waitForPollingState(device, false);
});

test('the reader stays acquired until the result is dismissed', async () => {
  const { device, tag } = await launchWithTag();
  await scanTag(device, tag.tagUid);
  await screen.findByText('Lobby · Front desk tag');
  const wasPollingDuringResult = device.nfcReader.store.getState().isPolling;

  await pressButton('Close');

  expect(wasPollingDuringResult).toBe(true);
  await waitForPollingState(device, false);
});
