import {
  detectAndroidTag,
  nativeState,
  setAndroidNfcEnabled,
  startRead,
} from '../../support/nfc-native-module';
import { Linking, NativeModules } from 'react-native';
import { createNfcReader } from '../../../src/services/device/nfc-reader';

async function readNativeTag(id, technologies) {
  const { resultPromise } = await startRead(createNfcReader());
  detectAndroidTag(id, technologies);
  return resultPromise;
}

test('a read enables reader mode for NFC-A, B, F and V without NDEF check and platform sound', async () => {
  await startRead(createNfcReader());

  expect(nativeState.readerOptions).toMatchObject({ isReaderModeEnabled: true, readerModeFlags: 0x18f });
});

test('a 7-byte Type 2 UID is not reversed', async () => {
  expect(await readNativeTag('04A23B1C5D6E80', ['NfcA', 'MifareUltralight'])).toEqual({
    tagUid: '04A23B1C5D6E80',
  });
});

test('an ISO 15693 UID is reversed into the byte order of iOS', async () => {
  expect(await readNativeTag('CD34AB12500104E0', ['NfcV'])).toEqual({ tagUid: 'E004015012AB34CD' });
});

test.each([
  { description: 'a Type B card', id: '1A2B3C4D', technologies: ['NfcB', 'IsoDep'] },
  { description: 'a FeliCa tag', id: '012E4CD8A1B2C3D4', technologies: ['NfcF'] },
  { description: 'a MIFARE Classic tag', id: '1A2B3C4D', technologies: ['NfcA', 'MifareClassic'] },
  { description: 'a tag without a UID', id: '', technologies: ['NfcA'] },
])('$description is unsupported', async ({ id, technologies }) => {
  expect((await readNativeTag(id, technologies)).error.code).toBe('unsupported_tag');
});

test('reader mode stays on after a read until releaseReader', async () => {
  const reader = createNfcReader();
  await startRead(reader);
  detectAndroidTag('04A23B1C5D6E80', ['NfcA']);
  await reader.closeSystemSheet({ text: 'Clocked in at 07:58', isError: false });
  await jest.runAllTimersAsync();
  const optionsBeforeRelease = nativeState.readerOptions;

  await reader.releaseReader();

  expect(optionsBeforeRelease).not.toBeNull();
  expect(nativeState.readerOptions).toBeNull();
});

test('a tag that is detected between two reads does not resolve the second', async () => {
  const reader = createNfcReader();
  await startRead(reader);
  detectAndroidTag('04A23B1C5D6E80', ['NfcA']);
  detectAndroidTag('04A23B1C5D6E80', ['NfcA']);

  const { resultPromise } = await startRead(reader);
  detectAndroidTag('0451C7D2A91F80', ['NfcA']);

  expect(await resultPromise).toEqual({ tagUid: '0451C7D2A91F80' });
});

test('a read with NFC off is nfc_disabled and does not enable reader mode', async () => {
  setAndroidNfcEnabled(false);

  const { resultPromise } = await startRead(createNfcReader());

  expect((await resultPromise).error.code).toBe('nfc_disabled');
  expect(nativeState.readerOptions).toBeNull();
});

test('switching NFC off fails a pending read', async () => {
  const { resultPromise } = await startRead(createNfcReader());

  setAndroidNfcEnabled(false);

  expect((await resultPromise).error.code).toBe('nfc_disabled');
});

test('a subscriber is notified when NFC is switched on', () => {
  const listener = jest.fn();
  createNfcReader().subscribe(listener);

  setAndroidNfcEnabled(true);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('openSettings opens the general settings when the phone has no NFC settings screen', async () => {
  NativeModules.NfcManager.goToNfcSetting.mockImplementationOnce((callback) => callback(null, false));

  await createNfcReader().openSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.SETTINGS');
});
