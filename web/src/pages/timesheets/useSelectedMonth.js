import { useSearchParams } from 'react-router';
import { getMonthRange, isDateInRange } from '@dutytap/domain/calendar';
import { dateSchema } from '@dutytap/domain/schemas/common';
import { getZonedDate } from '@dutytap/domain/time';
import { useMember } from '../../hooks/useMember';

/** Keeps the month in the URL as `?month=YYYY-MM`. A missing or invalid value selects the current month. */
export function useSelectedMonth() {
  const [searchParams, setSearchParams] = useSearchParams();
  const today = getZonedDate(new Date(), useMember().timeZone);
  const range = getMonthRange(dateSchema.safeParse(`${searchParams.get('month')}-01`).data ?? today);
  return {
    range,
    isCurrentMonth: isDateInRange(today, range),
    selectMonth: (date) => setSearchParams({ month: date.slice(0, 'YYYY-MM'.length) }, { replace: true }),
    selectCurrentMonth: () => setSearchParams({}, { replace: true }),
  };
}
