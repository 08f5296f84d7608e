import { screen, waitFor } from '@testing-library/react-native';
import { findUser } from '../../../server/src/me/queries';
import { launchSignedIn, pressButton, pressByRole } from '../support/app-driver';
import { insertCompanyWithMember, pool } from '../support/database';
import { createPushDevice, waitForRegistration } from '../support/push-device';

const PERMISSION_HINT = /^This phone does not allow notifications/;
const SHIFT_SWITCH_NAME = /Shift changes/;

async function openSettings({ promptResult = 'granted' } = {}) {
  const { member } = await insertCompanyWithMember();
  const device = createPushDevice();
  device.pushService.setPromptResult(promptResult);
  await launchSignedIn(member, device);
  await pressButton('Settings');
  return { member, device };
}

test('turning off one type is saved and shown in Settings', async () => {
  const { member } = await openSettings();
  await pressButton(/Notifications/);

  await pressByRole('switch', SHIFT_SWITCH_NAME);
  await pressButton('Back');

  expect(await screen.findByText('2 of 3 on')).toBeOnTheScreen();
  const { notificationPreferences } = await findUser(pool, member.userId);
  expect(notificationPreferences).toEqual({
    defectAssigned: true,
    defectResolved: true,
    shiftChanged: false,
  });
});

test('a change without a connection is reported and reverted', async () => {
  const { device } = await openSettings();
  await screen.findByText('All on');
  await pressButton(/Notifications/);
  device.networkMonitor.setConnected(false);

  await pressByRole('switch', SHIFT_SWITCH_NAME);

  expect(await screen.findByText(/^Not saved\. No connection/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch', { name: SHIFT_SWITCH_NAME })).toBeChecked());
});

test('Settings shows a hint after the permission was refused', async () => {
  await openSettings({ promptResult: 'denied' });

  expect(await screen.findByText('Not allowed on this phone')).toBeOnTheScreen();
});

test('allowing notifications after a refusal registers the device and removes the hint', async () => {
  const { member, device } = await openSettings({ promptResult: 'denied' });
  await pressButton(/Notifications/);
  await screen.findByText(PERMISSION_HINT);

  await pressButton('Allow notifications');
  await waitForRegistration(device, member);

  expect(screen.queryByText(PERMISSION_HINT)).not.toBeOnTheScreen();
});
