import { useRef } from 'react';
import { buildEndedEarlierActions, buildScanAction } from '@dutytap/domain/tag-scan';
import { useMember } from '../../hooks/useMember';
import { useRuntime } from '../../hooks/useRuntime';
import { recordScanActions } from '../../services/nfc/check-in';
import { ForgottenClockOutSheet } from './ForgottenClockOutSheet';

/** Asks when a forgotten entry ended, and then records the scan with its original time. */
export function ForgottenEntryScanSheet({ scanner, shifts }) {
  const member = useMember();
  const runtime = useRuntime();
  // The second tap of a double tap would replace the confirmation with a conflict.
  const isAnsweredRef = useRef(false);
  const { outcome } = scanner;
  const { scan, openEntry } = outcome;

  async function recordAnswer(actionInputs) {
    if (isAnsweredRef.current) {
      return;
    }
    isAnsweredRef.current = true;
    scanner.showOutcome(await recordScanActions(runtime, member, outcome, actionInputs));
  }

  return (
    <ForgottenClockOutSheet
      entry={openEntry}
      shifts={shifts}
      requestedAt={scan.scannedAt}
      onEndNow={() => recordAnswer([buildScanAction(scan, openEntry)])}
      onEndEarlier={(endedAt) => recordAnswer(buildEndedEarlierActions(scan, openEntry, endedAt))}
      onDismiss={scanner.closeScanner}
    />
  );
}
