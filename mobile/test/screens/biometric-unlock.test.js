import { screen, waitFor } from '@testing-library/react-native';
import {
  launchApp,
  launchSignedIn,
  pressButton,
  pressByRole,
  restartApp,
  signIn,
} from '../support/app-driver';
import { insertCompanyWithMember } from '../support/database';
import { createTestDevice } from '../support/device';

async function acceptOffer() {
  const { member } = await insertCompanyWithMember();
  const device = createTestDevice();
  device.biometricAuthenticator.setEnrolled(true);
  launchApp(device);
  await signIn(member);
  await pressButton('Turn on');
  await screen.findByRole('timer');
  return { device, member };
}

test('acceptance check 11: three failed face checks open the password sign-in', async () => {
  const { device, member } = await acceptOffer();
  device.biometricAuthenticator.setPromptResult('failed');

  restartApp(device);
  await screen.findByText('Not recognized. 2 attempts left.');
  await pressButton('Unlock');
  await screen.findByText('Not recognized. 1 attempt left.');
  await pressButton('Unlock');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(member.email);
  expect(screen.queryByText('Use face or fingerprint')).toBeNull();
});

test('after a cancelled prompt, Sign-in offers another attempt that works offline', async () => {
  const { device } = await acceptOffer();
  device.networkMonitor.setConnected(false);
  device.biometricAuthenticator.setPromptResult('cancelled');
  restartApp(device);
  await screen.findByLabelText('Password');
  device.biometricAuthenticator.setPromptResult('success');

  await pressButton('Use face or fingerprint');

  expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('with the setting turned on, the next launch renders nothing behind the lock', async () => {
  const { company, member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  device.biometricAuthenticator.setEnrolled(true);
  await pressButton('Settings');
  await pressByRole('switch', 'Biometric unlock');
  await screen.findByRole('switch', { name: 'Biometric unlock', checked: true, disabled: false });
  device.biometricAuthenticator.setPromptResult('failed');

  restartApp(device);

  await screen.findByText('Not recognized. 2 attempts left.');
  expect(screen.queryByText(company.name, { includeHiddenElements: true })).toBeNull();
});

test('a tapped push opens its target only after the password fallback', async () => {
  const { device, member } = await acceptOffer();
  const { userId, companyId } = member;
  device.biometricAuthenticator.setPromptResult('cancelled');
  screen.unmount();
  device.pushService.tapPush({ data: { type: 'shiftChanged', userId, companyId, date: '2027-01-08' } });

  launchApp(device);
  await screen.findByLabelText('Password');
  expect(screen.queryByLabelText('Schedule', { includeHiddenElements: true })).toBeNull();
  await signIn(member);

  await waitFor(() => expect(screen.getByLabelText('Schedule')).toBeSelected());
});
