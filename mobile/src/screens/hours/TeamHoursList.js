import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sumEntries } from '@dutytap/domain/hours';
import { InitialsAvatar } from '../../components/Avatars';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { StaleDataNotice } from '../../components/QueryStatus';
import { useCompanyQuery, usePagedQuery } from '../../hooks/useCompanyQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { HoursList } from './HoursList';
import { ShiftTotalRow, TeamEntryRow, TotalRow } from './HoursRows';
import { HoursSummary } from './HoursSummary';

const MONTH_GROUPINGS = ['byMember', 'byDay'];

/** Returns the PagedList props for `rowType`: 'day', 'shift' or one of MONTH_GROUPINGS. */
function useTeamListProps({ date, chartRange, updateSelection }, rowType, reportQuery) {
  const { formatDate } = useFormatters();
  const entriesQuery = usePagedQuery(
    '/team/time-entries',
    { from: date, to: date },
    { enabled: rowType === 'day' },
  );
  const shiftsQuery = usePagedQuery(
    '/team/hours',
    { ...chartRange, groupBy: 'shift' },
    { enabled: rowType === 'shift' },
  );

  function openShiftEntries({ userId, shift, workDate }) {
    updateSelection({ filterUserId: userId, view: shift ? 'day' : 'shift', date: workDate });
  }

  return {
    day: { query: entriesQuery, renderItem: (entry) => <TeamEntryRow entry={entry} /> },
    shift: {
      query: shiftsQuery,
      getItemKey: (total) => `${total.userId} ${total.shiftId}`,
      renderItem: (total) => <ShiftTotalRow total={total} onPress={() => openShiftEntries(total)} />,
    },
    byMember: {
      query: reportQuery,
      items: reportQuery.data?.members,
      getItemKey: (member) => member.userId,
      renderItem: ({ userId, displayName, workedMinutes }) => (
        <TotalRow
          leading={<InitialsAvatar name={displayName} />}
          title={displayName}
          minutes={workedMinutes}
          onPress={() => updateSelection({ filterUserId: userId })}
        />
      ),
    },
    byDay: {
      query: reportQuery,
      items: reportQuery.data?.days.slice().reverse(),
      getItemKey: (day) => day.date,
      renderItem: (day) => (
        <TotalRow
          title={formatDate(day.date, 'medium')}
          minutes={day.workedMinutes}
          onPress={() => updateSelection({ view: 'day', date: day.date })}
        />
      ),
    },
  }[rowType];
}

function TeamSummary({ selection, report }) {
  const { t } = useTranslation();
  const days = report?.days ?? [];
  if (selection.view !== 'day') {
    const memberCount = report?.members.length ?? 0;
    const middleTile = { label: t('hours.members', { count: memberCount }), value: memberCount };
    return <HoursSummary selection={selection} totals={report} middleTile={middleTile} days={days} />;
  }
  const dayTotals = days.find((day) => day.date === selection.date) ?? sumEntries([]);
  const middleTile = {
    label: t('hours.entries', { count: dayTotals.entryCount }),
    value: dayTotals.entryCount,
  };
  return (
    <HoursSummary selection={selection} totals={report && dayTotals} middleTile={middleTile} days={days} />
  );
}

/** The whole team's hours. The totals come from the server, so they do not depend on the loaded pages. */
export function TeamHoursList({ selection }) {
  const { t } = useTranslation();
  const [monthGrouping, setMonthGrouping] = useState(MONTH_GROUPINGS[0]);
  const isMonthView = selection.view === 'month';
  const reportQuery = useCompanyQuery('/team/hours', selection.chartRange);
  const listProps = useTeamListProps(selection, isMonthView ? monthGrouping : selection.view, reportQuery);
  return (
    <HoursList selection={selection} {...listProps}>
      {!reportQuery.isLoadingError && <TeamSummary selection={selection} report={reportQuery.data} />}
      {!listProps.query.isError && <StaleDataNotice query={reportQuery} />}
      {isMonthView && (
        <ChipRow>
          {MONTH_GROUPINGS.map((grouping) => (
            <FilterChip
              key={grouping}
              label={t(`hours.groupings.${grouping}`)}
              isSelected={grouping === monthGrouping}
              onPress={() => setMonthGrouping(grouping)}
            />
          ))}
        </ChipRow>
      )}
    </HoursList>
  );
}
