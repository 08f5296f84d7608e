import { useTranslation } from 'react-i18next';
import { getClockStatus } from '@dutytap/domain/clock';
import { joinDetails } from '@dutytap/domain/formatting';
import { SECOND_MS } from '@dutytap/domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useScanMessage } from '../../hooks/useScanMessage';

/** Returns a function that gives the StateMessage props for the outcome of a check-in scan. */
export function useCheckInMessage() {
  const { t } = useTranslation();
  const { company } = useMember();
  const { formatDateTime, formatTime } = useFormatters();
  const getScanMessage = useScanMessage();

  function describeSideEffect({ clockActions, openEntry }) {
    const selfReportedEnd = clockActions.find(({ isSelfReported }) => isSelfReported);
    if (selfReportedEnd) {
      return t('nfc.checkIn.previousEntryEnded', { time: formatDateTime(selfReportedEnd.occurredAt) });
    }
    return getClockStatus(openEntry) === 'on_break' ? t('nfc.checkIn.breakEnded') : null;
  }

  function describeAcceptedScan(outcome) {
    const { action, occurredAt } = outcome.clockActions.at(-1);
    const lines = [joinDetails([outcome.locationName, outcome.tag.label]), describeSideEffect(outcome)];
    return {
      icon: action === 'clock_in' ? 'check-bold' : 'logout',
      tone: 'success',
      title: t(`clock.confirmations.${action}`, { time: formatTime(occurredAt) }),
      description: lines.filter(Boolean).join('\n'),
    };
  }

  function describeDebouncedScan({ clockStatus, lastScanAt, remainingMs }) {
    const textValues = { time: formatTime(lastScanAt), count: Math.ceil(remainingMs / SECOND_MS) };
    return {
      icon: 'timer-sand',
      tone: 'warning',
      title: t(`nfc.debounce.titles.${clockStatus}`),
      description: t(remainingMs > 0 ? 'nfc.debounce.remaining' : 'nfc.debounce.elapsed', textValues),
    };
  }

  function getUnregisteredTagHint({ tagCompany, isTagListCurrent }) {
    if (tagCompany) {
      return t('nfc.checkIn.otherCompanyHint', { company: tagCompany.name });
    }
    return isTagListCurrent ? t('nfc.checkIn.askAdminHint') : t('nfc.checkIn.staleListHint');
  }

  return function describeOutcome(outcome) {
    switch (outcome.code) {
      case 'accepted':
        return describeAcceptedScan(outcome);
      case 'scan_debounced':
        return describeDebouncedScan(outcome);
      case 'tag_not_registered':
        return getScanMessage(outcome.code, { company: company.name, hint: getUnregisteredTagHint(outcome) });
      case 'clock_out_forgotten':
        return {
          tone: 'warning',
          title: t('clock.forgotten.title'),
          description: t('clock.forgotten.description', {
            time: formatDateTime(outcome.openEntry.clockInAt),
          }),
        };
      default:
        return getScanMessage(outcome.code);
    }
  };
}
