import { createStore } from 'zustand';
import { MINUTE_MS } from '@dutytap/domain/time';
import { NfcReadError } from '../../mobile/src/services/nfc/nfc-read-error';
import { createTagReader } from '../../mobile/src/services/nfc/tag-reader';

/** The production reader on a driver that behaves like Android's, where the app shows its own sheet. */
export function createNfcReaderFake() {
  const store = createStore(() => ({
    isSupported: true,
    isEnabled: true,
    isPolling: false,
    settingsOpenCount: 0,
  }));
  let readCallbacks = null;

  function startPolling(callbacks) {
    if (!store.getState().isEnabled) {
      throw new NfcReadError('nfc_disabled');
    }
    readCallbacks = callbacks;
    store.setState({ isPolling: true });
  }

  function stopPolling() {
    readCallbacks = null;
    store.setState({ isPolling: false });
  }

  /** `code` is one of NFC_READ_ERROR_CODES, or 'unexpected' for an error that the app does not know. */
  function failRead(code) {
    readCallbacks?.onError(code === 'unexpected' ? new Error('Injected NFC fault') : new NfcReadError(code));
  }

  function setEnabled(isEnabled) {
    store.setState({ isEnabled });
    if (!isEnabled) {
      failRead('nfc_disabled');
    }
  }

  const reader = createTagReader({
    hasSystemSheet: false,
    readTimeoutMs: MINUTE_MS,
    isSupported: async () => store.getState().isSupported,
    isEnabled: async () => store.getState().isEnabled,
    subscribe: (listener) =>
      store.subscribe((state, previousState) => state.isEnabled !== previousState.isEnabled && listener()),
    openSettings: async () => store.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 })),
    startPolling,
    stopPolling,
  });

  return {
    ...reader,
    store,
    presentTag: (tagUid) => readCallbacks?.onTag(tagUid),
    failRead,
    setEnabled,
    setSupported: (isSupported) => store.setState({ isSupported }),
  };
}
