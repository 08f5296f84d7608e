import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime, formatMinutes } from '@dutytap/domain/formatting';
import { useMember } from './useMember';

/** Returns formatters bound to the current language and the active company's time zone. */
export function useFormatters() {
  const { timeZone } = useMember();
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return {
    formatDate: (date, style) => formatDate(date, style, language),
    formatDateTime: (instant) => formatDateTime(instant, timeZone, language),
    formatHours: (minutes) => t('common.hours', { duration: formatMinutes(minutes) }),
  };
}
