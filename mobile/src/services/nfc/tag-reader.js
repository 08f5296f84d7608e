import { Mutex, withTimeout } from 'async-mutex';
import { tagUidSchema } from '@dutytap/domain/schemas/common';
import { SECOND_MS } from '@dutytap/domain/time';
import { NfcReadError } from './nfc-read-error';

const DRIVER_LOCK_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Builds the `nfcReader` service on a platform's `driver`, and adds what both platforms need: one read at
 * a time, a timeout, cancellation and UID validation.
 */
export function createTagReader(driver) {
  // A native session that starts while the previous one is closing is rejected or loses its registration.
  const driverMutex = withTimeout(new Mutex(), DRIVER_LOCK_TIMEOUT_MS, new NfcReadError('reader_busy'));
  let pendingRead = null;
  let isAcquired = false;

  // A late callback of an earlier read must not clear the current one.
  function clearRead(read) {
    clearTimeout(read.timer);
    if (pendingRead === read) {
      pendingRead = null;
    }
  }

  function rejectRead(read, error) {
    clearRead(read);
    read.reject(error);
  }

  function resolveRead(read, rawTagUid) {
    const { success, data: tagUid } = tagUidSchema.safeParse(rawTagUid);
    if (!success) {
      rejectRead(read, new NfcReadError('unsupported_tag'));
      return;
    }
    clearRead(read);
    read.resolve(tagUid);
  }

  /**
   * Resolves with the normalized UID of the next tag. Rejects with an NfcReadError for an expected failure.
   * In both cases the reader stays acquired until `releaseReader`.
   */
  function readTag(promptText) {
    if (pendingRead) {
      return Promise.reject(new NfcReadError('reader_busy'));
    }
    return new Promise((resolve, reject) => {
      const read = { resolve, reject };
      const onTag = (rawTagUid) => resolveRead(read, rawTagUid);
      const onError = (error) => rejectRead(read, error);
      read.timer = setTimeout(() => onError(new NfcReadError('timeout')), driver.readTimeoutMs);
      pendingRead = read;
      isAcquired = true;
      driverMutex.runExclusive(() => driver.startPolling({ promptText, onTag, onError })).catch(onError);
    });
  }

  /** Closes the system sheet, if the platform has one, with `result`: `{ text, isError }`. */
  async function closeSystemSheet(result) {
    if (driver.hasSystemSheet) {
      await driverMutex.runExclusive(() => driver.closeSystemSheet(result));
    }
  }

  /** Returns the reader to the OS. A pending read rejects with the code 'cancelled'. */
  async function releaseReader() {
    if (pendingRead) {
      rejectRead(pendingRead, new NfcReadError('cancelled'));
    }
    if (isAcquired) {
      isAcquired = false;
      await driverMutex.runExclusive(() => driver.stopPolling());
    }
  }

  const { hasSystemSheet, isSupported, isEnabled, subscribe, openSettings } = driver;
  return {
    hasSystemSheet,
    isSupported,
    isEnabled,
    subscribe,
    openSettings,
    readTag,
    closeSystemSheet,
    releaseReader,
  };
}
