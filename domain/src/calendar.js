// Arithmetic on 'YYYY-MM-DD' dates. A range is { from, to } with both dates inclusive.
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { toInstant } from './time.js';

function toDateString(localDate) {
  return formatISO(localDate, { representation: 'date' });
}

export function addDays(date, dayCount) {
  return toDateString(addDaysToDate(parseISO(date), dayCount));
}

export function addMonths(date, monthCount) {
  return toDateString(addMonthsToDate(parseISO(date), monthCount));
}

export function countDaysBetween(from, to) {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date) {
  const from = toDateString(startOfISOWeek(parseISO(date)));
  return { from, to: addDays(from, 6) };
}

export function getMonthRange(date) {
  const localDate = parseISO(date);
  return { from: toDateString(startOfMonth(localDate)), to: toDateString(endOfMonth(localDate)) };
}

export function listDates({ from, to }) {
  return eachDayOfInterval({ start: parseISO(from), end: parseISO(to) }).map(toDateString);
}

export function isDateInRange(date, { from, to }) {
  return from <= date && date <= to;
}

/** Returns the instants that bound a date range in `timeZone`: `start` inclusive, `end` exclusive. */
export function toInstantRange({ from, to }, timeZone) {
  return { start: toInstant(from, '00:00', timeZone), end: toInstant(addDays(to, 1), '00:00', timeZone) };
}
