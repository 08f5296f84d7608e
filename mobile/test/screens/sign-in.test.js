import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, launchSignedIn, pressButton, restartApp, signIn } from '../support/app-driver';
import { insertCompanyWithMember } from '../support/database';
import { createTestDevice } from '../support/device';

test('a wrong password shows the message and keeps the e-mail address', async () => {
  const { member } = await insertCompanyWithMember();
  launchApp(createTestDevice());

  await signIn(member, 'wrong password');

  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(member.email);
});

test('a malformed e-mail address is explained beside the field', async () => {
  launchApp(createTestDevice());

  await signIn({ email: 'anna' });

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

test('signing in without a connection says so', async () => {
  const device = createTestDevice();
  device.networkMonitor.setConnected(false);
  launchApp(device);

  await signIn({ email: 'worker@example.com' });

  expect(await screen.findByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
});

test('an offline cold start opens the Clock tab from the stored session', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  device.networkMonitor.setConnected(false);

  restartApp(device);

  expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('a secure storage error at launch offers a retry that keeps the session', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  jest.spyOn(device.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  restartApp(device);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('signing out with a pending action warns first', async () => {
  const { member } = await insertCompanyWithMember();
  const device = await launchSignedIn(member);
  device.networkMonitor.setConnected(false);
  await pressButton('Clock in');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText('1 item is not uploaded yet')).toBeOnTheScreen();
});

test("the keyboard's Go key does not start a second sign-in while one is in flight", async () => {
  const { member } = await insertCompanyWithMember();
  const device = createTestDevice();
  const { waitForResponse, releaseResponse } = device.faultInjector.delayResponse('POST /auth/login');
  launchApp(device);
  await signIn(member);
  await screen.findByRole('button', { name: 'Sign in', disabled: true });

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await waitForResponse();
  releaseResponse();
  await screen.findByRole('timer');

  expect(device.faultInjector.countRequests('POST /auth/login')).toBe(1);
});
