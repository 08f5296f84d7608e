import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { useFormatters } from '../../hooks/useFormatters';

export function useEntryFormatters() {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatTime, formatTimeRange } = useFormatters();

  /** `end` is null for an open entry or break. */
  function formatInterval(start, end) {
    return end ? formatTimeRange(start, end) : t('clock.captions.since', { time: formatTime(start) });
  }

  function formatBreakDuration({ breakDurationMinutes }) {
    return breakDurationMinutes
      ? t('hours.breakDuration', { duration: formatDuration(breakDurationMinutes) })
      : null;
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
