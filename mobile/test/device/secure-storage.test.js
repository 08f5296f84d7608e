import { getItemAsync } from 'expo-secure-store';
import { secureStorage } from '../../src/services/device/secure-storage';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

function rejectNextRead(code) {
  getItemAsync.mockRejectedValueOnce(Object.assign(new Error(`Read failed with code ${code}`), { code }));
}

test('a value that the Android keystore cannot decrypt reads as missing', async () => {
  rejectNextRead('ERR_DECRYPT');

  expect(await secureStorage.getItem('session-tokens')).toBeNull();
});

test('a locked iOS keychain does not read as missing', async () => {
  rejectNextRead('ERR_KEY_CHAIN');

  await expect(secureStorage.getItem('session-tokens')).rejects.toMatchObject({ code: 'ERR_KEY_CHAIN' });
});
