import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, launchSignedIn, pressButton, restartApp, signIn } from '../support/app-driver';
import { insertCompanyWithMember, pool } from '../support/database';
import { createPushDevice, waitForRegistration } from '../support/push-device';

const REGISTRATION_REQUEST = 'POST /device-tokens';
const DEFAULT_REGISTRATION = { platform: 'ios', locale: 'en' };

let member;
let device;

beforeEach(async () => {
  ({ member } = await insertCompanyWithMember());
  device = createPushDevice();
});

test('the permission prompt does not appear before sign-in', async () => {
  launchApp(device);

  await screen.findByLabelText('E-mail');

  expect(device.pushService.store.getState().permissionStatus).toBe('undetermined');
});

test('a refused prompt is not repeated, although the system would allow it', async () => {
  const permission = { isGranted: false, canRequest: true };
  jest.spyOn(device.pushService, 'getPermission').mockResolvedValue(permission);
  const promptSpy = jest.spyOn(device.pushService, 'requestPermission').mockResolvedValue(permission);
  await launchSignedIn(member, device);
  const registerSpy = jest.spyOn(device.pushService, 'register');

  restartApp(device);
  await waitFor(() => expect(registerSpy).toHaveBeenCalled());

  expect(promptSpy).toHaveBeenCalledTimes(1);
});

test('a token request that never settles does not block clocking in', async () => {
  jest.spyOn(device.pushService, 'register').mockReturnValue(new Promise(() => {}));
  await launchSignedIn(member, device);

  await pressButton('Clock in');

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});

test('a failed registration is repeated on foregrounding', async () => {
  device.faultInjector.injectFault('lost_request', { request: REGISTRATION_REQUEST });
  await launchSignedIn(member, device);
  await waitFor(() => expect(device.faultInjector.countRequests(REGISTRATION_REQUEST)).toBe(1));

  device.appStateMonitor.simulateForegrounding();

  expect(await waitForRegistration(device, member)).toEqual(DEFAULT_REGISTRATION);
});

test("a rotated token is registered with the device's language", async () => {
  await launchSignedIn(member, device);
  await waitForRegistration(device, member);
  jest.spyOn(device.deviceLocale, 'getLanguageCodes').mockReturnValue(['uk', 'pl']);

  device.pushService.setToken(crypto.randomUUID());

  expect(await waitForRegistration(device, member)).toEqual({ platform: 'ios', locale: 'pl' });
});

test('a new session of the same user registers the token again', async () => {
  await launchSignedIn(member, device);
  await waitForRegistration(device, member);
  await pool.query('DELETE FROM sessions WHERE user_id = $1', [member.userId]);
  device.appStateMonitor.simulateForegrounding();

  await signIn(member);

  expect(await waitForRegistration(device, member)).toEqual(DEFAULT_REGISTRATION);
});
