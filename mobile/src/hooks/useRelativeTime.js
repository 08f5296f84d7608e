import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '@dutytap/domain/calendar';
import { getElapsedMs, getZonedDate, HOUR_MS, MINUTE_MS } from '@dutytap/domain/time';
import { useFormatters } from './useFormatters';
import { useMember } from './useMember';
import { useNow } from './useNow';

const MAX_DAYS_WITHOUT_YEAR = 180;

/**
 * Returns a function that formats a past instant: 'just now', '12 min ago', '2 h ago', or an earlier day,
 * which is followed by the time of day with `includesTime`.
 */
export function useRelativeTime({ includesTime }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();

  return function formatRelativeTime(instant) {
    const elapsedMs = getElapsedMs(instant, now);
    if (elapsedMs < MINUTE_MS) {
      return t('common.relativeTime.justNow');
    }
    if (elapsedMs < HOUR_MS) {
      return t('common.relativeTime.minutesAgo', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
    }
    const date = getZonedDate(instant, timeZone);
    const elapsedDays = countDaysBetween(date, getZonedDate(now, timeZone));
    if (elapsedDays === 0) {
      return t('common.relativeTime.hoursAgo', { hours: Math.floor(elapsedMs / HOUR_MS) });
    }
    const dateStyle = elapsedDays <= MAX_DAYS_WITHOUT_YEAR ? 'dayMonth' : 'dayMonthYear';
    const dayText = elapsedDays === 1 ? t('common.relativeTime.yesterday') : formatDate(date, dateStyle);
    return includesTime ? `${dayText}, ${formatTime(instant)}` : dayText;
  };
}
