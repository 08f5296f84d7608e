import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween } from './calendar.js';
import { getZonedDate, getZonedTime, MINUTE_MS, SECOND_MS } from './time.js';

const DATE_LOCALES = { en: enGB, de, pl };

const DATE_PATTERNS = {
  full: { en: 'EEEE, d MMMM', de: 'EEEE, d. MMMM', pl: 'EEEE, d MMMM' },
  medium: { en: 'EEE, d MMM', de: 'EEE, d. MMM', pl: 'EEE, d MMM' },
  dayMonth: { en: 'd MMM', de: 'd. MMM', pl: 'd MMM' },
  dayMonthYear: { en: 'd MMM yyyy', de: 'd. MMM yyyy', pl: 'd MMM yyyy' },
  monthYear: { en: 'LLLL yyyy', de: 'LLLL yyyy', pl: 'LLLL yyyy' },
  weekday: { en: 'EEE', de: 'EEEEEE', pl: 'EEE' },
  day: { en: 'd', de: 'd', pl: 'd' },
};

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Formats a 'YYYY-MM-DD' `date`. `style` is a key of DATE_PATTERNS. */
export function formatDate(date, style, language) {
  return format(parseISO(date), DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] });
}

/** Formats `instant` as, for example, 'Fri, 8 Jan, 07:58'. */
export function formatDateTime(instant, timeZone, language) {
  return `${formatDate(getZonedDate(instant, timeZone), 'medium', language)}, ${getZonedTime(instant, timeZone)}`;
}

/** Joins the non-empty strings of `details` with a middle dot. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Formats `minutes` as 'H:mm', for example '160:20'. */
export function formatMinutes(minutes) {
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

/** Formats `durationMs` as 'H:mm:ss'. A negative duration (the device clock moved back) gives '0:00:00'. */
export function formatElapsedTime(durationMs) {
  const clampedMs = Math.max(durationMs, 0);
  const seconds = Math.floor((clampedMs % MINUTE_MS) / SECOND_MS);
  return `${formatMinutes(Math.floor(clampedMs / MINUTE_MS))}:${padTwoDigits(seconds)}`;
}

/** Formats two instants as '08:00 – 16:30', or as '22:00 – 06:30 (+1)' when `end` is on a later date. */
export function formatTimeRange(start, end, timeZone) {
  const dayOffset = countDaysBetween(getZonedDate(start, timeZone), getZonedDate(end, timeZone));
  const timeRange = `${getZonedTime(start, timeZone)} – ${getZonedTime(end, timeZone)}`;
  return dayOffset > 0 ? `${timeRange} (+${dayOffset})` : timeRange;
}

/** Returns the uppercase first letters of the first and last word of `displayName`. */
export function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => [...word][0].toUpperCase()).join('');
}
