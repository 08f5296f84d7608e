import { Linking } from 'react-native';
import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';
import { SECOND_MS } from '@dutytap/domain/time';
import { NfcReadError } from '../nfc/nfc-read-error';

// iOS ends a session after 60 seconds. This timeout covers a request that never settles.
const READ_TIMEOUT_MS = 65 * SECOND_MS;

const TECHNOLOGIES = [NfcTech.MifareIOS, NfcTech.Iso15693IOS, NfcTech.IsoDep];

const CODE_BY_ERROR_CLASS = new Map([
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.SystemBusy, 'reader_busy'],
  [NfcError.RadioDisabled, 'nfc_disabled'],
  [NfcError.SecurityViolation, 'permission_denied'],
  [NfcError.UnsupportedFeature, 'nfc_unsupported'],
  [NfcError.TagConnectionLost, 'tag_lost'],
  [NfcError.TagNotConnected, 'tag_lost'],
  [NfcError.TagResponseError, 'tag_lost'],
  [NfcError.RetryExceeded, 'tag_lost'],
  [NfcError.SessionInvalidated, 'tag_lost'],
]);

// The library has no class for these. Core NFC's code 7 is "ineligible", and 8 is "access not accepted".
const CODE_BY_ERROR_MESSAGE = new Map([
  ['Duplicated registration', 'reader_busy'],
  ['No session available', 'tag_lost'],
  ['Not support in this device', 'nfc_unsupported'],
  ['NFCError:7', 'nfc_unsupported'],
  ['NFCError:8', 'permission_denied'],
]);

function convertLibraryError(error) {
  // An underlying error follows after a comma.
  const [primaryMessage] = error.message.split(',');
  const code = CODE_BY_ERROR_CLASS.get(error.constructor) ?? CODE_BY_ERROR_MESSAGE.get(primaryMessage);
  if (code) {
    return new NfcReadError(code);
  }
  // The library's error classes have neither a message nor a name, so their crash reports would be empty.
  const className = Object.entries(NfcError).find(([, value]) => value === error.constructor)?.[0];
  return new Error(`Core NFC session failed: ${error.message || className}`, { cause: error });
}

async function requestTag(promptText) {
  try {
    await NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage: promptText });
    return await NfcManager.getTag({ readNdef: false });
  } catch (error) {
    throw convertLibraryError(error);
  }
}

function getTagUid(tag) {
  // getTag returns an empty object when no tag is connected any more.
  if (!tag.tech) {
    throw new NfcReadError('tag_lost');
  }
  // Only ISO 14443 Type B tags have application data. Their identifier can change on every read.
  if (tag.applicationData?.length > 0) {
    throw new NfcReadError('unsupported_tag');
  }
  return tag.id;
}

function startPolling({ promptText, onTag, onError }) {
  requestTag(promptText).then(getTagUid).then(onTag, onError);
}

function stopPolling() {
  return NfcManager.cancelTechnologyRequest();
}

async function closeSystemSheet({ text, isError }) {
  // Either call rejects when the user or iOS has already closed the sheet, which leaves nothing to do.
  const sheetUpdate = isError
    ? NfcManager.invalidateSessionWithErrorIOS(text)
    : NfcManager.setAlertMessageIOS(text);
  await sheetUpdate.catch(() => null);
  await stopPolling();
}

export const iosNfcDriver = {
  hasSystemSheet: true,
  readTimeoutMs: READ_TIMEOUT_MS,
  isSupported: () => NfcManager.isSupported(),
  // iOS has no NFC switch and no state events. A disabled radio shows only as a failed read.
  isEnabled: () => NfcManager.isEnabled(),
  subscribe: () => () => {},
  openSettings: () => Linking.openSettings(),
  startPolling,
  stopPolling,
  closeSystemSheet,
};
