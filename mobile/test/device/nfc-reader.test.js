import { INVALIDATION_DURATION_MS, nativeState, startRead } from '../support/nfc-native-module';
import { createNfcReader } from '../../src/services/device/nfc-reader';

function isReaderAcquired() {
  return Boolean(nativeState.session ?? nativeState.readerOptions);
}

test('a phone without NFC hardware is not supported', async () => {
  nativeState.hasHardware = false;

  expect(await createNfcReader().isSupported()).toBe(false);
});

test('a second read during a read is reader_busy', async () => {
  const reader = createNfcReader();
  await startRead(reader);

  await expect(reader.readTag('Prompt text')).rejects.toMatchObject({ code: 'reader_busy' });
});

test('releaseReader cancels a pending read and releases the reader', async () => {
  const reader = createNfcReader();
  const { resultPromise } = await startRead(reader);

  await Promise.all([reader.releaseReader(), jest.runAllTimersAsync()]);

  expect((await resultPromise).error.code).toBe('cancelled');
  expect(isReaderAcquired()).toBe(false);
});

test('releaseReader in the same tick as readTag releases the reader', async () => {
  const reader = createNfcReader();

  await Promise.all([startRead(reader), reader.releaseReader(), jest.runAllTimersAsync()]);

  expect(isReaderAcquired()).toBe(false);
});

test('a read that starts while the previous one is being released keeps the reader', async () => {
  const reader = createNfcReader();
  await startRead(reader);

  const releasePromise = reader.releaseReader();
  await startRead(reader);
  await Promise.all([releasePromise, jest.advanceTimersByTimeAsync(2 * INVALIDATION_DURATION_MS)]);

  expect(isReaderAcquired()).toBe(true);
});

test('a read that the native module never answers times out and can be released', async () => {
  const reader = createNfcReader();
  const { resultPromise } = await startRead(reader);

  await jest.runAllTimersAsync();
  await Promise.all([reader.releaseReader(), jest.runAllTimersAsync()]);

  expect((await resultPromise).error.code).toBe('timeout');
  expect(isReaderAcquired()).toBe(false);
});
