// Mocks of the native module below react-native-nfc-manager, modelled on its Swift and Java source. The
// library's own JavaScript runs on them, so it creates its real error classes.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/** iOS reports an invalidated session only after the sheet's closing animation. */
export const INVALIDATION_DURATION_MS = 2000;
const USER_CANCEL_ERROR = 'NFCError:200';

export const nativeState = {};

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(nativeState, {
    hasHardware: true,
    isEnabled: true,
    readerOptions: null,
    session: null,
    sheet: null,
  });
});

afterEach(() => jest.useRealTimers());

/** Ends the iOS session as Core NFC does, with an error such as 'NFCError:201'. */
export function endIosSession(nativeError) {
  const { requestCallback, invalidationCallback } = nativeState.session;
  nativeState.session = null;
  requestCallback?.(nativeError);
  invalidationCallback?.();
}

export function detectIosTag(tag) {
  const { requestCallback } = nativeState.session;
  nativeState.session = { tag };
  requestCallback(null, tag.tech);
}

export function detectAndroidTag(id, technologies) {
  const techTypes = technologies.map((technology) => `android.nfc.tech.${technology}`);
  DeviceEventEmitter.emit('NfcManagerDiscoverTag', { id, techTypes });
}

export function setAndroidNfcEnabled(isEnabled) {
  nativeState.isEnabled = isEnabled;
  DeviceEventEmitter.emit('NfcManagerStateChanged', { state: isEnabled ? 'on' : 'off' });
}

/** Starts a read. `resultPromise` resolves with `{ tagUid }` or `{ error }`. */
export async function startRead(reader) {
  const resultPromise = reader.readTag('Prompt text').then(
    (tagUid) => ({ tagUid }),
    (error) => ({ error }),
  );
  await jest.advanceTimersByTimeAsync(0);
  return { resultPromise };
}

function invalidateIosSession(callback) {
  if (!nativeState.session) {
    callback('Not even registered');
    return;
  }
  nativeState.session.invalidationCallback = callback;
  setTimeout(() => endIosSession(USER_CANCEL_ERROR), INVALIDATION_DURATION_MS);
}

const IOS_METHODS = {
  requestTechnology(technologies, { alertMessage }, callback) {
    if (nativeState.session) {
      callback('Duplicated registration');
      return;
    }
    nativeState.session = { requestCallback: callback };
    nativeState.sheet = { text: alertMessage, isError: false };
  },
  getTag: (readNdef, callback) => callback(null, nativeState.session.tag),
  setAlertMessage(text, callback) {
    nativeState.sheet = { text, isError: false };
    callback(nativeState.session ? null : 'Not even registered');
  },
  invalidateSessionWithError(text, callback) {
    nativeState.sheet = { text, isError: true };
    invalidateIosSession(callback);
  },
  cancelTechnologyRequest: invalidateIosSession,
};

const ANDROID_METHODS = {
  start: (callback) => callback(),
  isEnabled: (callback) => callback(null, nativeState.isEnabled),
  goToNfcSetting: jest.fn((callback) => callback(null, true)),
  registerTagEvent(options, callback) {
    nativeState.readerOptions = options;
    callback();
  },
  unregisterTagEvent(callback) {
    nativeState.readerOptions = null;
    callback();
  },
};

// The library reads this when it is imported, so a test imports this file first.
NativeModules.NfcManager = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  isSupported: (technology, callback) => callback(null, nativeState.hasHardware),
  ...(Platform.OS === 'ios' ? IOS_METHODS : ANDROID_METHODS),
};
