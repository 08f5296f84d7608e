import { Linking } from 'react-native';
import NfcManager, { NfcAdapter, NfcEvents } from 'react-native-nfc-manager';
import { reverseTagUidBytes } from '@dutytap/domain/tag-uid';
import { SECOND_MS } from '@dutytap/domain/time';
import { NfcReadError } from '../nfc/nfc-read-error';

const READ_TIMEOUT_MS = 30 * SECOND_MS;

// NFC-B and NFC-F are polled only so that such a tag gets an explanation instead of a timeout.
// The platform sound is off because it also plays for a tag that the app rejects.
const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_NFC_F |
  NfcAdapter.FLAG_READER_NFC_V |
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
  NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS;

function hasTechnology(tag, technology) {
  return tag.techTypes.includes(`android.nfc.tech.${technology}`);
}

/** MIFARE Classic is excluded because iPhones cannot read it, and a tag must work for the whole team. */
function isTagSupported(tag) {
  return (hasTechnology(tag, 'NfcA') || hasTechnology(tag, 'NfcV')) && !hasTechnology(tag, 'MifareClassic');
}

/** Android reports an ISO 15693 UID with the least significant byte first, and iOS with the most. */
function getTagUid(tag) {
  return hasTechnology(tag, 'NfcV') ? reverseTagUidBytes(tag.id) : tag.id;
}

async function openSettings() {
  const hasOpenedNfcSettings = await NfcManager.goToNfcSetting();
  if (!hasOpenedNfcSettings) {
    await Linking.sendIntent('android.settings.SETTINGS');
  }
}

/**
 * Reads through reader mode, which stays on until `stopPolling`. Without it, Android opens its own dialog
 * for a tag that is still near the phone.
 */
export function createAndroidNfcDriver() {
  // The library keeps one listener per event.
  const stateListeners = new Set();
  let readCallbacks = null;

  NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag) => {
    if (isTagSupported(tag)) {
      readCallbacks?.onTag(getTagUid(tag));
    } else {
      readCallbacks?.onError(new NfcReadError('unsupported_tag'));
    }
  });

  NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
    if (state === 'off') {
      readCallbacks?.onError(new NfcReadError('nfc_disabled'));
    }
    stateListeners.forEach((listener) => listener());
  });

  /** Calls `listener` when NFC is switched on or off. */
  function subscribe(listener) {
    stateListeners.add(listener);
    return () => stateListeners.delete(listener);
  }

  async function startPolling({ onTag, onError }) {
    readCallbacks = { onTag, onError };
    // Repeated for every read, because a destroyed Activity loses the receiver of state changes.
    await NfcManager.start();
    if (!(await NfcManager.isEnabled())) {
      throw new NfcReadError('nfc_disabled');
    }
    await NfcManager.registerTagEvent({ isReaderModeEnabled: true, readerModeFlags: READER_MODE_FLAGS });
  }

  function stopPolling() {
    readCallbacks = null;
    return NfcManager.unregisterTagEvent();
  }

  return {
    hasSystemSheet: false,
    readTimeoutMs: READ_TIMEOUT_MS,
    isSupported: () => NfcManager.isSupported(),
    isEnabled: () => NfcManager.isEnabled(),
    subscribe,
    openSettings,
    startPolling,
    stopPolling,
  };
}
