import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { useFormatters } from '../../hooks/useFormatters';

const NO_BREAK_SPACE = '\u00A0';

export function useEntryFormatters() {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatTime, formatTimeRange } = useFormatters();

  /** `end` is null for an open entry or break. */
  function formatInterval(start, end) {
    return end ? formatTimeRange(start, end) : t('clock.captions.since', { time: formatTime(start) });
  }

  function formatBreakDuration({ breakDurationMinutes }) {
    if (!breakDurationMinutes) {
      return null;
    }
    const text = t('hours.breakDuration', { duration: formatDuration(breakDurationMinutes) });
    return text.replaceAll(' ', NO_BREAK_SPACE);
  }

  function formatEntryTimes(entry) {
    return joinDetails([formatInterval(entry.clockInAt, entry.clockOutAt), formatBreakDuration(entry)]);
  }

  function formatBreaks(breaks) {
    const intervals = breaks.map(({ startAt, endAt }) => formatInterval(startAt, endAt));
    return intervals.length > 0 ? intervals.join(', ') : t('hours.history.noBreaks');
  }

  function formatConflict({ action, occurredAt }) {
    return joinDetails([t(`uploads.clockActions.${action}`), formatDateTime(occurredAt)]);
  }

  return { formatInterval, formatBreakDuration, formatEntryTimes, formatBreaks, formatConflict };
}
