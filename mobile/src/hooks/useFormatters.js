import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime, formatTimeRange } from '@dutytap/domain/formatting';
import { getZonedTime } from '@dutytap/domain/time';
import { useMember } from './useMember';

/** Returns formatters bound to the current language and the active company's time zone. */
export function useFormatters() {
  const { timeZone } = useMember();
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  return useMemo(() => {
    /** Formats `totalMinutes` in words: '30 min', '2 h' or '2 h 5 min'. */
    function formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) {
        return t('common.duration.minutes', { minutes });
      }
      return minutes === 0
        ? t('common.duration.hours', { hours })
        : t('common.duration.hoursAndMinutes', { hours, minutes });
    }

    return {
      formatDuration,
      formatDate: (date, style) => formatDate(date, style, language),
      formatTime: (instant) => getZonedTime(instant, timeZone),
      formatDateTime: (instant) => formatDateTime(instant, timeZone, language),
      formatTimeRange: (start, end) => formatTimeRange(start, end, timeZone),
    };
  }, [t, language, timeZone]);
}
