import { listDates, toInstantRange } from '@dutytap/domain/calendar';
import { groupItems } from '@dutytap/domain/grouping';
import { matchesSearch } from '@dutytap/domain/search';
import { computePlannedMinutes } from '@dutytap/domain/shift-lookup';
import { toInstant } from '@dutytap/domain/time';

function sumMinutes(items) {
  return items.reduce((total, { plannedMinutes }) => total + plannedMinutes, 0);
}

function buildRow(member, shifts, days) {
  const cells = days.map(({ date }) => ({ date, shifts: [], plannedMinutes: 0 }));
  for (const shift of shifts) {
    // Comparing UTC strings avoids one time zone conversion per shift.
    const cell = cells[days.findLastIndex((day) => day.startsAt <= shift.startsAt)];
    cell.shifts.push(shift);
    cell.plannedMinutes += computePlannedMinutes(shift);
  }
  return { member, cells, plannedMinutes: sumMinutes(cells) };
}

/**
 * Arranges those `shifts` that start in `week` in one row per member and one column per date. A member
 * without shifts has no row if deactivated or if `locationId` is set. Totals count only the resulting cells.
 */
export function buildWeekGrid({ members, shifts, week, timeZone }, { searchText, locationId }) {
  const dates = listDates(week);
  const days = dates.map((date) => ({ date, startsAt: toInstant(date, '00:00', timeZone) }));
  const { start, end } = toInstantRange(week, timeZone);
  const matchingShifts = shifts
    // After a change of the company's time zone, cached shifts can be outside the week.
    .filter(({ startsAt }) => start <= startsAt && startsAt < end)
    .filter((shift) => !locationId || shift.locationId === locationId);
  const shiftsByUserId = new Map(
    groupItems(matchingShifts, (shift) => shift.userId).map((group) => [group[0].userId, group]),
  );
  const rows = members
    .filter(({ userId, active }) => shiftsByUserId.has(userId) || (active && !locationId))
    .filter(({ displayName }) => matchesSearch(displayName, searchText))
    .map((member) => buildRow(member, shiftsByUserId.get(member.userId) ?? [], days));
  const columns = dates.map((date, columnIndex) => ({
    date,
    plannedMinutes: sumMinutes(rows.map(({ cells }) => cells[columnIndex])),
  }));
  return { rows, columns, plannedMinutes: sumMinutes(rows) };
}
