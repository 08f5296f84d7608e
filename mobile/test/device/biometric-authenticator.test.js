import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { createBiometricAuthenticator } from '../../src/services/device/biometric-authenticator';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn(), isEnrolledAsync: jest.fn() }));

const PROMPT_TEXTS = { promptMessage: 'Unlock Dutytap', cancelLabel: 'Use password' };

const authenticator = createBiometricAuthenticator();

test('a recognized user gives success', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await authenticator.authenticateUser(PROMPT_TEXTS)).toBe('success');
});

test('the prompt does not accept the device PIN', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await authenticator.authenticateUser(PROMPT_TEXTS);

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ ...PROMPT_TEXTS, disableDeviceFallback: true }),
  );
});

test.each([
  ['authentication_failed', 'failed'],
  ['timeout', 'failed'],
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'unavailable'],
  ['not_enrolled', 'unavailable'],
  ['unknown: -1004', 'unavailable'],
])('the error %s gives %s', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await authenticator.authenticateUser(PROMPT_TEXTS)).toBe(expectedResult);
});

test('a native exception in the prompt gives unavailable', async () => {
  authenticateAsync.mockRejectedValue(new Error('Activity is not available'));

  expect(await authenticator.authenticateUser(PROMPT_TEXTS)).toBe('unavailable');
});

test('a native exception in the enrollment check counts as not enrolled', async () => {
  isEnrolledAsync.mockRejectedValue(new Error('Sensor is not available'));

  expect(await authenticator.isEnrolled()).toBe(false);
});
