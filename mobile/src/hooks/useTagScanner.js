import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { NfcReadError } from '../services/nfc/nfc-read-error';
import { useNfcRecheck } from './useNfcRecheck';
import { useRuntime } from './useRuntime';

const IDLE_STATE = { phase: 'idle' };
const SETTINGS_ERROR_CODES = ['nfc_disabled', 'permission_denied'];

function announceMessage({ haptics, nfcReader, runInBackground }, { tone, title, description }) {
  const signalByTone = { warning: haptics.signalWarning, error: haptics.signalError };
  const playSignal = signalByTone[tone] ?? haptics.signalSuccess;
  playSignal();
  AccessibilityInfo.announceForAccessibility(`${title}\n${description}`);
  // A warning counts as an error here: the checkmark of the iOS sheet would suggest that the scan counted.
  runInBackground(
    nfcReader.closeSystemSheet({ text: title, isError: tone === 'warning' || tone === 'error' }),
  );
}

/**
 * Runs one scan at a time for TagScanSheet. `phase` is 'idle', 'reading', 'processing' or 'finished'.
 *
 * `beginScan()` is called as a scan starts, and returns the function that turns the UID into an outcome,
 * `{ code, ...details }`. `describeOutcome(outcome)` returns its `{ icon, tone, title, description }`.
 */
export function useTagScanner({ beginScan, describeOutcome }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { appStateMonitor, crashReporter, nfcReader, runInBackground } = runtime;
  const [scanState, setScanState] = useState(IDLE_STATE);
  // Two taps can arrive before the state above has rendered.
  const isScanningRef = useRef(false);
  const needsSettings = SETTINGS_ERROR_CODES.includes(scanState.outcome?.code);

  function showOutcome(outcome) {
    const message = describeOutcome(outcome);
    setScanState({ phase: 'finished', outcome, message });
    announceMessage(runtime, message);
  }

  async function readAndProcessTag() {
    try {
      setScanState({ phase: 'reading' });
      const processTag = beginScan();
      const tagUid = await nfcReader.readTag(t('nfc.prompt.systemSheet'));
      setScanState({ phase: 'processing' });
      return await processTag(tagUid);
    } catch (error) {
      if (error instanceof NfcReadError) {
        return { code: error.code };
      }
      crashReporter.reportError(error, { operation: 'nfc_scan' });
      return { code: 'unexpected' };
    }
  }

  async function startScan() {
    if (isScanningRef.current) {
      return;
    }
    isScanningRef.current = true;
    const outcome = await readAndProcessTag();
    isScanningRef.current = false;
    if (outcome.code === 'cancelled') {
      setScanState(IDLE_STATE);
      return;
    }
    showOutcome(outcome);
  }

  const closeScanner = useCallback(() => {
    setScanState(IDLE_STATE);
    runInBackground(nfcReader.releaseReader());
  }, [nfcReader, runInBackground]);

  // The cleanup runs when the screen loses focus or unmounts, which includes a company switch.
  useFocusEffect(useCallback(() => closeScanner, [closeScanner]));

  // Backgrounding cancels a read, but an outcome stays visible.
  useEffect(
    () =>
      appStateMonitor.subscribe((appState) => {
        if (appState === 'background') {
          runInBackground(nfcReader.releaseReader());
        }
      }),
    [appStateMonitor, nfcReader, runInBackground],
  );

  useNfcRecheck(needsSettings, startScan);

  return { ...scanState, needsSettings, startScan, showOutcome, closeScanner };
}
