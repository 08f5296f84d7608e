import { useNavigation, useRoute } from '@react-navigation/native';
import { getMonthRange, getWeekRange } from '@dutytap/domain/calendar';
import { hasPermission } from '@dutytap/domain/permissions';
import { getZonedDate } from '@dutytap/domain/time';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';

/**
 * Returns what the Hours tab shows. `userId` is null for the whole team, and `chartRange` is the week in the
 * Day view, else the month. The state is in the route's params, so navigating with `{ date }` opens the
 * user's own day.
 */
export function useHoursSelection() {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const member = useMember();
  const today = getZonedDate(useNow(), member.timeZone);
  const { view = 'day', date = today, filterUserId = null } = params;
  const canViewTeam = hasPermission(member.role, 'viewTeamHours');
  const isTeam = canViewTeam && Boolean(params.isTeam);
  return {
    view,
    date,
    today,
    chartRange: view === 'day' ? getWeekRange(date) : getMonthRange(date),
    canViewTeam,
    isTeam,
    userId: isTeam ? filterUserId : member.userId,
    updateSelection: (changes) => navigation.setParams(changes),
  };
}
