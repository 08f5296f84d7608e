import { useSearchParams } from 'react-router';
import { addDays, getWeekRange } from '@dutytap/domain/calendar';
import { dateRangeSchema, dateSchema } from '@dutytap/domain/schemas/common';
import { getZonedDate } from '@dutytap/domain/time';
import { useMember } from '../../hooks/useMember';

const DAYS_PER_WEEK = 7;

const weekParameterSchema = dateSchema.transform(getWeekRange).pipe(dateRangeSchema);

export function addWeeks(date, weekCount) {
  return addDays(date, weekCount * DAYS_PER_WEEK);
}

/** The URL parameter `week` is any date of the selected week. Without a valid one, it is the current week. */
export function useSelectedWeek() {
  const { timeZone } = useMember();
  const [searchParams, setSearchParams] = useSearchParams();
  const today = getZonedDate(new Date(), timeZone);
  const week = weekParameterSchema.safeParse(searchParams.get('week')).data ?? getWeekRange(today);
  const selectWeek = (date) => setSearchParams({ week: getWeekRange(date).from });
  return { week, today, selectWeek };
}
