import { isDateInRange, listDates } from './calendar.js';
import { computePlannedMinutes } from './shift-lookup.js';
import { getZonedDate } from './time.js';

/** Returns one member's totals for the date range `week`, and each date as 'worked', 'planned' or 'free'. */
export function summarizeWeek({ entries, shifts }, week, timeZone) {
  const getShiftDate = (shift) => getZonedDate(shift.startsAt, timeZone);
  const weekEntries = entries.filter((entry) => !entry.isVoided && isDateInRange(entry.workDate, week));
  const weekShifts = shifts.filter((shift) => isDateInRange(getShiftDate(shift), week));
  const workedDates = new Set(weekEntries.map((entry) => entry.workDate));
  const plannedDates = new Set(weekShifts.map(getShiftDate));

  function getDayStatus(date) {
    if (workedDates.has(date)) {
      return 'worked';
    }
    return plannedDates.has(date) ? 'planned' : 'free';
  }

  return {
    workedMinutes: weekEntries.reduce((total, entry) => total + (entry.workedMinutes ?? 0), 0),
    plannedMinutes: weekShifts.reduce((total, shift) => total + computePlannedMinutes(shift), 0),
    days: listDates(week).map((date) => ({ date, status: getDayStatus(date) })),
  };
}
