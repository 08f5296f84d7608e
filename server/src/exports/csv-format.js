import { stringify } from 'csv-stringify/sync';
import { getWallClock } from '@dutytap/domain/time';

// Excel takes both separators from the computer's regional settings, not from the file.
const SEPARATORS_BY_LOCALE = {
  en: { delimiter: ',', decimalSeparator: '.' },
  de: { delimiter: ';', decimalSeparator: ',' },
  pl: { delimiter: ';', decimalSeparator: ',' },
};

// Text that Excel would convert to a number, date or time, such as the room names 007, 1.10, 2-14 and 3E1.
const NUMERIC_TEXT_PATTERN = /^[\d(.,][\d\s.,:/%()e+-]*$/i;

/** Formats `instant` as 'YYYY-MM-DD HH:mm', which Excel reads as a date and time in every locale. */
export function formatTimestamp(instant, timeZone) {
  const { date, time } = getWallClock(instant, timeZone);
  return `${date} ${time}`;
}

/** Formats `minutes` as hours with two decimals. Null stays null, which is an empty cell. */
export function formatDecimalHours(minutes, locale) {
  if (minutes === null) {
    return null;
  }
  return (minutes / 60).toFixed(2).replace('.', SEPARATORS_BY_LOCALE[locale].decimalSeparator);
}

/** Prefixes number-like `text` with an apostrophe, as the stringifier does for formulas. */
export function escapeNumericText(text) {
  return text && NUMERIC_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns one CSV row for each array of cells in `records`. */
export function formatRecords(records, locale) {
  return stringify(records, {
    delimiter: SEPARATORS_BY_LOCALE[locale].delimiter,
    record_delimiter: 'windows',
    // Excel also ends a row at an unquoted CR or LF that is not part of a CRLF.
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  });
}
