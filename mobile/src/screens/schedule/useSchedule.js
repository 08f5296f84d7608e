import { useMemo } from 'react';
import { getWeekRange, isDateInRange, listDates } from '@dutytap/domain/calendar';
import { compareByStart } from '@dutytap/domain/shift-rules';
import { getZonedDate } from '@dutytap/domain/time';
import { summarizeWeek } from '@dutytap/domain/week-summary';
import { useSnapshotList } from '../../hooks/useSnapshotList';
import { useCompanyQuery, useFullListQuery, usePagedQuery } from '../../hooks/useCompanyQuery';
import { useMember } from '../../hooks/useMember';

// In a longer list the user's own shifts come first, because they could be many pages down.
const MAX_CHRONOLOGICAL_SHIFT_COUNT = 10;

/** `ownShifts` is undefined while neither the server nor the stored snapshot has data for `week`. */
function useOwnShifts(week) {
  const { userId, timeZone } = useMember();
  const ownShiftsQuery = useFullListQuery('/shifts', { ...week, userId });
  const { data, isSuccess } = ownShiftsQuery;
  const snapshotShifts = useSnapshotList('shifts');
  const ownShifts = useMemo(() => {
    const storedShifts = snapshotShifts.filter(({ startsAt }) =>
      isDateInRange(getZonedDate(startsAt, timeZone), week),
    );
    return isSuccess || storedShifts.length === 0 ? data : storedShifts;
  }, [data, isSuccess, snapshotShifts, timeZone, week]);
  return { ownShifts, ownShiftsQuery };
}

/** Returns the loaded shifts of `date`. Until all pages are loaded, the user's own come from `ownShifts`. */
function useDayShifts(date, ownShifts) {
  const { user, userId, timeZone } = useMember();
  const dayQuery = usePagedQuery('/shifts', { from: date, to: date });
  const loadedShifts = dayQuery.data ?? [];
  const isComplete = dayQuery.isSuccess && !dayQuery.hasNextPage;
  const ownDayShifts =
    isComplete || !ownShifts
      ? loadedShifts.filter((shift) => shift.userId === userId)
      : ownShifts
          .filter(({ startsAt }) => getZonedDate(startsAt, timeZone) === date)
          .map((shift) => ({ ...shift, displayName: user.displayName, isMemberActive: true }));
  const shifts = [...ownDayShifts, ...loadedShifts.filter((shift) => shift.userId !== userId)];
  return {
    dayQuery,
    dayShifts: shifts.length > MAX_CHRONOLOGICAL_SHIFT_COUNT ? shifts : shifts.sort(compareByStart),
  };
}

/** Loads one day of the team's shifts and one week of the user's, so the cost is independent of team size. */
export function useSchedule(date) {
  const { timeZone } = useMember();
  const week = useMemo(() => getWeekRange(date), [date]);
  const { ownShifts, ownShiftsQuery } = useOwnShifts(week);
  const { dayShifts, dayQuery } = useDayShifts(date, ownShifts);
  const isDayEmpty = dayQuery.data?.length === 0;
  const firstShiftQuery = useCompanyQuery('/shifts', { ...week, limit: 1 }, { enabled: isDayEmpty });
  const weekDays = ownShifts
    ? summarizeWeek({ entries: [], shifts: ownShifts }, week, timeZone).days
    : listDates(week).map((weekDate) => ({ date: weekDate, status: null }));

  function refetchSchedule() {
    return Promise.all([
      dayQuery.refetch(),
      ownShiftsQuery.refetch(),
      isDayEmpty && firstShiftQuery.refetch(),
    ]);
  }

  const isWeekEmpty = firstShiftQuery.data?.items.length === 0;
  return { weekDays, dayShifts, dayQuery, isWeekEmpty, refetchSchedule };
}
