import { useTranslation } from 'react-i18next';
import { formatTimeRange } from '@dutytap/domain/formatting';
import { getZonedDate } from '@dutytap/domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';

/** Extends useFormatters with the planner's formats. */
export function usePlannerFormatters() {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const formatters = useFormatters();
  const { formatDate } = formatters;

  function formatShift({ startsAt, endsAt }) {
    const dateText = formatDate(getZonedDate(startsAt, timeZone), 'medium');
    return `${dateText}, ${formatTimeRange(startsAt, endsAt, timeZone)}`;
  }

  /** Formats one of the `details` of a shift_overlap or invalid_shift_copy error. */
  function formatConflict({ shift, otherShift, code }) {
    if (!otherShift) {
      return `${formatShift(shift)}. ${t(`planner.validation.${code}`)}`;
    }
    return t(otherShift.id ? 'planner.conflicts.savedShift' : 'planner.conflicts.newShift', {
      shift: formatShift(shift),
      otherShift: formatShift(otherShift),
    });
  }

  return {
    ...formatters,
    formatShift,
    formatConflict,
    formatWeek: ({ from, to }) => `${formatDate(from, 'dayMonth')} – ${formatDate(to, 'dayMonthYear')}`,
  };
}
