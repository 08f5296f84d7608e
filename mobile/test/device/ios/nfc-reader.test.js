import { detectIosTag, endIosSession, nativeState, startRead } from '../../support/nfc-native-module';
import { Linking, NativeModules } from 'react-native';
import { NfcError } from 'react-native-nfc-manager';
import { createNfcReader } from '../../../src/services/device/nfc-reader';

const TYPE_2_TAG = { tech: 'mifare', id: '04A23B1C5D6E80' };

async function readNativeTag(tag, reader = createNfcReader()) {
  const { resultPromise } = await startRead(reader);
  detectIosTag(tag);
  return resultPromise;
}

async function failRead(nativeError, reader = createNfcReader()) {
  const { resultPromise } = await startRead(reader);
  endIosSession(nativeError);
  return (await resultPromise).error;
}

test('the system sheet shows the prompt text', async () => {
  await startRead(createNfcReader());

  expect(nativeState.sheet.text).toBe('Prompt text');
});

test.each([TYPE_2_TAG, { tech: 'iso15693', id: 'E004015012AB34CD' }])(
  'the UID of a $tech tag keeps its byte order',
  async (tag) => {
    expect(await readNativeTag(tag)).toEqual({ tagUid: tag.id });
  },
);

test.each([
  { text: 'Clocked in at 07:58', isError: false },
  { text: 'Tag not registered for this company', isError: true },
])('closeSystemSheet shows "$text" and ends the session', async (result) => {
  const reader = createNfcReader();
  await readNativeTag(TYPE_2_TAG, reader);

  await Promise.all([reader.closeSystemSheet(result), jest.runAllTimersAsync()]);

  expect(nativeState).toMatchObject({ sheet: result, session: null });
});

test('closeSystemSheet resolves when iOS has already ended the session', async () => {
  const reader = createNfcReader();
  await failRead('NFCError:201', reader);

  await expect(reader.closeSystemSheet({ text: 'No tag found', isError: true })).resolves.toBeUndefined();
});

test.each([
  { nativeError: 'NFCError:200', expectedCode: 'cancelled' },
  { nativeError: 'NFCError:201', expectedCode: 'timeout' },
  { nativeError: 'NFCError:203', expectedCode: 'reader_busy' },
  { nativeError: 'Duplicated registration', expectedCode: 'reader_busy' },
  { nativeError: 'NFCError:6', expectedCode: 'nfc_disabled' },
  { nativeError: 'NFCError:2', expectedCode: 'permission_denied' },
  { nativeError: 'NFCError:8,nfcd:64', expectedCode: 'permission_denied' },
  { nativeError: 'NFCError:1', expectedCode: 'nfc_unsupported' },
  { nativeError: 'NFCError:100', expectedCode: 'tag_lost' },
])('$nativeError becomes $expectedCode', async ({ nativeError, expectedCode }) => {
  expect((await failRead(nativeError)).code).toBe(expectedCode);
});

test("an unexpected error names the library's error class", async () => {
  const error = await failRead('NFCError:202');

  expect(error.message).toBe('Core NFC session failed: Unexpected');
  expect(error.cause).toBeInstanceOf(NfcError.Unexpected);
});

test('a tag that disconnects before getTag is tag_lost', async () => {
  expect((await readNativeTag({})).error.code).toBe('tag_lost');
});

test('an ISO 14443 Type B tag is unsupported', async () => {
  const { error } = await readNativeTag({ tech: 'IsoDep', id: '1A2B3C4D', applicationData: [0, 0, 0, 0] });

  expect(error.code).toBe('unsupported_tag');
});

test('releaseReader ends a session that a failed read left open', async () => {
  const reader = createNfcReader();
  await readNativeTag({}, reader);

  await Promise.all([reader.releaseReader(), jest.runAllTimersAsync()]);

  expect(nativeState.session).toBeNull();
});

test('a read is reader_busy when the previous session never finishes closing', async () => {
  const reader = createNfcReader();
  await readNativeTag(TYPE_2_TAG, reader);
  jest.spyOn(NativeModules.NfcManager, 'cancelTechnologyRequest').mockImplementationOnce(jest.fn());
  reader.releaseReader();

  const { resultPromise } = await startRead(reader);
  await jest.runAllTimersAsync();

  expect((await resultPromise).error.code).toBe('reader_busy');
});

test("openSettings opens the app's settings", async () => {
  await createNfcReader().openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
