import { useTranslation } from 'react-i18next';
import { getScanDebounceRemainingMs } from '@dutytap/domain/scan-debounce';
import { SECOND_MS } from '@dutytap/domain/time';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { StateMessage } from '../../components/StateMessage';
import { useNow } from '../../hooks/useNow';
import { useCheckInMessage } from './useCheckInMessage';

/** Shows the unchanged clock status after an ignored scan, and counts down to the next possible scan. */
export function DebouncedScanSheet({ scanner }) {
  const { t } = useTranslation();
  const describeOutcome = useCheckInMessage();
  const now = useNow(SECOND_MS);
  const { outcome, closeScanner, startScan } = scanner;
  const remainingMs = getScanDebounceRemainingMs(outcome.lastScanAt, now);
  return (
    <BottomSheet onDismiss={closeScanner}>
      <StateMessage {...describeOutcome({ ...outcome, remainingMs })} />
      <ActionButton label={t('common.done')} onPress={closeScanner} />
      <ActionButton
        variant="outlined"
        label={t('nfc.scanAgain')}
        isDisabled={remainingMs > 0}
        onPress={startScan}
      />
    </BottomSheet>
  );
}
