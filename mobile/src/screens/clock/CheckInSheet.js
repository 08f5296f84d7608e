import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CompanySheet } from '../../components/CompanyList';
import { TagScanSheet } from '../../components/TagScanSheet';
import { useSession } from '../../hooks/useSession';
import { listAccessibleCompanies } from '../../stores/session-store';
import { DebouncedScanSheet } from './DebouncedScanSheet';
import { ForgottenEntryScanSheet } from './ForgottenEntryScanSheet';

/** The sheet for each phase and outcome of a check-in scan. `onManualAction(action)` clocks without a tag. */
export function CheckInSheet({ scanner, clockState, onManualAction }) {
  const { t } = useTranslation();
  const hasSeveralCompanies = listAccessibleCompanies(useSession()).length > 1;
  const [isCompanySheetOpen, setIsCompanySheetOpen] = useState(false);
  const outcomeCode = scanner.outcome?.code;
  const manualAction = clockState.openEntry ? 'clock_out' : 'clock_in';

  function requestManualAction() {
    scanner.closeScanner();
    onManualAction(manualAction);
  }

  function openCompanySheet() {
    scanner.closeScanner();
    setIsCompanySheetOpen(true);
  }

  if (isCompanySheetOpen) {
    return <CompanySheet onDismiss={() => setIsCompanySheetOpen(false)} />;
  }
  if (outcomeCode === 'scan_debounced') {
    return <DebouncedScanSheet scanner={scanner} />;
  }
  if (outcomeCode === 'clock_out_forgotten') {
    return <ForgottenEntryScanSheet scanner={scanner} shifts={clockState.shifts} />;
  }
  return (
    <TagScanSheet scanner={scanner}>
      <ActionButton
        variant="outlined"
        label={t(`nfc.checkIn.withoutTag.${manualAction}`)}
        onPress={requestManualAction}
      />
      {outcomeCode === 'tag_not_registered' && hasSeveralCompanies ? (
        <ActionButton variant="text" label={t('common.switchCompany')} onPress={openCompanySheet} />
      ) : (
        <ActionButton variant="text" label={t('common.close')} onPress={scanner.closeScanner} />
      )}
    </TagScanSheet>
  );
}
