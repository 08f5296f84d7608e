import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TAP_LOCK_MS } from '../constants/interaction';
import { useRuntime } from '../hooks/useRuntime';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { ScanPrompt } from './ScanPrompt';
import { StateMessage } from './StateMessage';

function NextStepButton({ scanner }) {
  const { t } = useTranslation();
  const { nfcReader, runInBackground } = useRuntime();
  if (scanner.outcome.code === 'accepted') {
    return <ActionButton label={t('common.done')} onPress={scanner.closeScanner} />;
  }
  if (scanner.outcome.code === 'nfc_unsupported') {
    return null;
  }
  if (scanner.needsSettings) {
    return (
      <ActionButton
        label={t('common.openSettings')}
        onPress={() => runInBackground(nfcReader.openSettings())}
      />
    );
  }
  return <ActionButton label={t('nfc.scanAgain')} onPress={scanner.startScan} />;
}

/**
 * Shows the prompt and then the outcome of a `scanner` from useTagScanner. `children` are further buttons
 * for an outcome other than 'accepted'.
 */
export function TagScanSheet({ scanner, children }) {
  const { t } = useTranslation();
  const { nfcReader } = useRuntime();
  const { phase, outcome, message, closeScanner } = scanner;
  const isDismissLockedRef = useRef(false);

  // The second tap of a double tap on a scan button lands on the backdrop, and must not cancel the scan.
  useEffect(() => {
    isDismissLockedRef.current = phase === 'reading';
    const timer = setTimeout(() => {
      isDismissLockedRef.current = false;
    }, TAP_LOCK_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function dismissSheet() {
    // A tag that is being processed can no longer be cancelled.
    if (phase !== 'processing' && !isDismissLockedRef.current) {
      closeScanner();
    }
  }

  if (phase === 'finished') {
    return (
      <BottomSheet onDismiss={dismissSheet}>
        <StateMessage {...message} />
        <NextStepButton scanner={scanner} />
        {outcome.code !== 'accepted' && children}
      </BottomSheet>
    );
  }
  if (phase === 'idle' || nfcReader.hasSystemSheet) {
    return null;
  }
  return (
    <BottomSheet onDismiss={dismissSheet}>
      <ScanPrompt isReading={phase === 'reading'} />
      <ActionButton
        variant="outlined"
        label={phase === 'processing' ? t('nfc.prompt.processing') : t('common.cancel')}
        isLoading={phase === 'processing'}
        onPress={closeScanner}
      />
    </BottomSheet>
  );
}
