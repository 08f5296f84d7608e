import { Button, Card } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { formatMinutes, formatTimeRange } from '@dutytap/domain/formatting';
import { sumEntries } from '@dutytap/domain/hours';
import { getZonedTime } from '@dutytap/domain/time';
import { BaseDialog } from '../../components/BaseDialog';
import { DataTable } from '../../components/DataTable';
import { QueryStatus } from '../../components/QueryStatus';
import { useFullListQuery } from '../../hooks/useCompanyQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { EntryNotes } from './EntryNotes';
import { TotalsSummary } from './TotalsSummary';

/** Formats one duration of `entry`, or returns a dash when the entry does not count toward the totals. */
function formatCountedMinutes(entry, minutes) {
  return entry.clockOutAt && !entry.isVoided ? formatMinutes(minutes) : '–';
}

export function MemberEntriesDialog({ member: { userId, displayName }, range, onClose }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDate } = useFormatters();
  const entriesQuery = useFullListQuery('/team/time-entries', { ...range, userId });

  const columns = [
    { label: t('timesheets.date'), renderCell: (entry) => formatDate(entry.workDate, 'medium') },
    {
      label: t('timesheets.times'),
      renderCell: ({ clockInAt, clockOutAt }) =>
        clockOutAt
          ? formatTimeRange(clockInAt, clockOutAt, timeZone)
          : t('timesheets.since', { time: getZonedTime(clockInAt, timeZone) }),
    },
    {
      label: t('timesheets.shift'),
      renderCell: ({ shift }) =>
        shift ? formatTimeRange(shift.startsAt, shift.endsAt, timeZone) : t('timesheets.unscheduled'),
    },
    {
      label: t('timesheets.notes'),
      renderCell: (entry) => <EntryNotes entry={entry} now={entriesQuery.dataUpdatedAt} />,
    },
    {
      label: t('timesheets.breaks'),
      align: 'right',
      renderCell: (entry) => formatCountedMinutes(entry, entry.breakDurationMinutes),
    },
    {
      label: t('timesheets.worked'),
      align: 'right',
      renderCell: (entry) => <b>{formatCountedMinutes(entry, entry.workedMinutes)}</b>,
    },
  ];

  return (
    <BaseDialog
      title={displayName}
      description={formatDate(range.from, 'monthYear')}
      maxWidth="md"
      onClose={onClose}
      actions={<Button onClick={onClose}>{t('common.close')}</Button>}
    >
      <QueryStatus queries={[entriesQuery]}>
        {(entries) => (
          <>
            <TotalsSummary totals={sumEntries(entries)} />
            {/* The table has no controls, so it needs the focus itself to be scrolled by keyboard. */}
            <Card tabIndex={0} role="region" aria-label={t('timesheets.entries')}>
              <DataTable label={t('timesheets.entries')} columns={columns} rows={entries.toReversed()} />
            </Card>
          </>
        )}
      </QueryStatus>
    </BaseDialog>
  );
}
