import { mdiDownload } from '@mdi/js';
import { Button, Stack } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { addMonths } from '@dutytap/domain/calendar';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { QueryStatus } from '../../components/QueryStatus';
import { useCompanyQuery, useFullListQuery } from '../../hooks/useCompanyQuery';
import { useDialog } from '../../hooks/useDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { ExportDialog } from './ExportDialog';
import { MemberEntriesDialog } from './MemberEntriesDialog';
import { MemberTotalsTable } from './MemberTotalsTable';
import { ReviewNotice } from './ReviewNotice';
import { TotalsSummary } from './TotalsSummary';
import { useSelectedMonth } from './useSelectedMonth';

function useRangeQuery(path, range) {
  return useCompanyQuery([path, range], (api) => api.get(path, range));
}

export default function TimesheetsPage() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { dialog, openDialog } = useDialog();
  const { range, isCurrentMonth, selectMonth, selectCurrentMonth } = useSelectedMonth();
  const reportQuery = useRangeQuery('/team/hours', range);
  const reviewCountQuery = useRangeQuery('/team/review-count', range);
  const reviewEntriesQuery = useFullListQuery('/team/time-entries', { ...range, needsReview: true });

  return (
    <>
      <PageHeader title={t('timesheets.title')} description={t('timesheets.description')}>
        <Button
          variant="contained"
          startIcon={<Icon path={mdiDownload} />}
          onClick={() => openDialog(ExportDialog, { monthRange: range })}
        >
          {t('timesheets.export.action')}
        </Button>
      </PageHeader>
      <Stack spacing={2}>
        <PeriodNavigator
          title={formatDate(range.from, 'monthYear')}
          previousLabel={t('timesheets.previousMonth')}
          nextLabel={t('timesheets.nextMonth')}
          currentLabel={t('timesheets.currentMonth')}
          isCurrent={isCurrentMonth}
          onPrevious={() => selectMonth(addMonths(range.from, -1))}
          onNext={() => selectMonth(addMonths(range.from, 1))}
          onCurrent={selectCurrentMonth}
        />
        <QueryStatus queries={[reportQuery, reviewCountQuery, reviewEntriesQuery]}>
          {(report, reviewCounts, reviewEntries) => (
            <>
              {reviewCounts.count > 0 && <ReviewNotice counts={reviewCounts} />}
              {report.entryCount > 0 && <TotalsSummary totals={report} />}
              <MemberTotalsTable
                members={report.members}
                reviewEntries={reviewEntries}
                onSelect={(member) => openDialog(MemberEntriesDialog, { member, range })}
              />
            </>
          )}
        </QueryStatus>
      </Stack>
      {dialog}
    </>
  );
}
