import { useTranslation } from 'react-i18next';
import { formatMinutes } from '@dutytap/domain/formatting';
import { groupEntriesByDay, groupEntriesByShift, sumEntries, sumPlannedMinutes } from '@dutytap/domain/hours';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { HoursList } from './HoursList';
import { DayRow, EntryRow, ShiftTotalRow } from './HoursRows';
import { HoursSummary } from './HoursSummary';
import { useMemberEntries } from './useEntries';

function ShiftGroupCard({ group: { entries, ...totals } }) {
  const { shift, workDate } = entries.at(-1);
  return (
    <ListCard>
      <ShiftTotalRow total={{ shift, workDate, ...totals }} />
      {entries.map((entry) => (
        <EntryRow key={entry.clientId} entry={entry} showsDate={!shift} />
      ))}
    </ListCard>
  );
}

/** One member's hours. All entries of the period are loaded, so the totals are computed on the phone. */
export function MemberHoursList({ selection }) {
  const { t } = useTranslation();
  const { view, date, userId, chartRange, updateSelection } = selection;
  const { query, entries } = useMemberEntries(userId, chartRange);
  const days = groupEntriesByDay(entries);
  const dayEntries = entries.filter((entry) => entry.workDate === date);
  const totals = sumEntries(view === 'day' ? dayEntries : entries);
  const workedDayCount = days.filter((day) => day.entryCount > 0).length;
  const hasOnlyLocalEntries = query.isLoadingError && entries.length > 0;
  const isUnavailable = query.isLoadingError && entries.length === 0;

  const { middleTile, ...listProps } = {
    day: {
      middleTile: { label: t('hours.entries', { count: totals.entryCount }), value: totals.entryCount },
      items: dayEntries,
      getItemKey: (entry) => entry.clientId,
      renderItem: (entry) => <EntryRow entry={entry} />,
    },
    month: {
      middleTile: { label: t('hours.days', { count: workedDayCount }), value: workedDayCount },
      items: days,
      getItemKey: (day) => day.date,
      renderItem: (day) => (
        <DayRow day={day} onOpenDay={() => updateSelection({ view: 'day', date: day.date })} />
      ),
    },
    shift: {
      middleTile: { label: t('hours.planned'), value: formatMinutes(sumPlannedMinutes(entries)) },
      items: groupEntriesByShift(entries),
      getItemKey: (group) => String(group.shiftId),
      renderItem: (group) => <ShiftGroupCard group={group} />,
      isGrouped: false,
    },
  }[view];

  return (
    <HoursList selection={selection} query={query} {...listProps}>
      {!isUnavailable && (
        <HoursSummary
          selection={selection}
          totals={query.data || hasOnlyLocalEntries ? totals : undefined}
          middleTile={middleTile}
          days={days}
        />
      )}
      {hasOnlyLocalEntries && view !== 'day' && (
        <Notice tone="warning" icon="cellphone" message={t('hours.onlyLocalEntries')} />
      )}
    </HoursList>
  );
}
