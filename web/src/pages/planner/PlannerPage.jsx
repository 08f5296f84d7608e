import { mdiContentCopy, mdiPlus } from '@mdi/js';
import { Button, Card, Stack } from '@mui/material';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDateInRange } from '@dutytap/domain/calendar';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { QueryStatus } from '../../components/QueryStatus';
import { useFullListQuery } from '../../hooks/useCompanyQuery';
import { useDialog } from '../../hooks/useDialog';
import { useMember } from '../../hooks/useMember';
import { AddShiftsDialog } from './AddShiftsDialog';
import { CopyWeekDialog } from './CopyWeekDialog';
import { DeleteShiftDialog } from './DeleteShiftDialog';
import { EditShiftDialog } from './EditShiftDialog';
import { NextStepNotice } from './NextStepNotice';
import { PlannerFilters } from './PlannerFilters';
import { usePlannerFormatters } from './usePlannerFormatters';
import { addWeeks, useSelectedWeek } from './useSelectedWeek';
import { WeekView } from './WeekView';

const EMPTY_FILTERS = { searchText: '', locationId: null };

export function PlannerPage() {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatWeek } = usePlannerFormatters();
  const { dialog, openDialog } = useDialog();
  const { week, today, selectWeek } = useSelectedWeek();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const queries = [
    useFullListQuery('/members'),
    useFullListQuery('/locations'),
    useFullListQuery('/shifts', week),
  ];
  const [members, locations, shifts] = queries.map((query) => query.data);
  const isLoaded = queries.every((query) => query.data !== undefined);
  const plan = { week, members, locations, shifts };

  const openAddDialog = (cell) => openDialog(AddShiftsDialog, { plan, cell, locationId: filters.locationId });

  // An empty week is the likely target of a copy, and a planned week the likely source.
  function openCopyDialog() {
    const sourceWeekStart = shifts?.length === 0 ? addWeeks(week.from, -1) : week.from;
    openDialog(CopyWeekDialog, { sourceWeekStart });
  }

  return (
    <>
      <PageHeader
        title={t('planner.title')}
        description={t('planner.description', { timeZone: timeZone.replaceAll('_', ' ') })}
      >
        <Button variant="outlined" startIcon={<Icon path={mdiContentCopy} />} onClick={openCopyDialog}>
          {t('planner.copy.action')}
        </Button>
        <Button
          variant="contained"
          startIcon={<Icon path={mdiPlus} />}
          disabled={!isLoaded}
          onClick={() => openAddDialog()}
        >
          {t('planner.addShift')}
        </Button>
      </PageHeader>
      {/* Unlike `hidden`, `clip` lets the grid's header stick to the window. */}
      <Card sx={{ overflow: 'clip' }}>
        <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'center', gap: 1.5, p: 1.5 }}>
          <PeriodNavigator
            title={formatWeek(week)}
            previousLabel={t('planner.previousWeek')}
            nextLabel={t('planner.nextWeek')}
            currentLabel={t('planner.currentWeek')}
            isCurrent={isDateInRange(today, week)}
            onPrevious={() => selectWeek(addWeeks(week.from, -1))}
            onNext={() => selectWeek(addWeeks(week.from, 1))}
            onCurrent={() => selectWeek(today)}
          />
          <PlannerFilters locations={locations} filters={filters} onChange={setFilters} />
        </Stack>
        <QueryStatus queries={queries}>
          {() => (
            <>
              <NextStepNotice plan={plan} onCopyWeek={openCopyDialog} />
              <WeekView
                plan={plan}
                today={today}
                filters={filters}
                onClearFilters={() => setFilters(EMPTY_FILTERS)}
                onAddShift={openAddDialog}
                onEditShift={(shift, targetCell) => openDialog(EditShiftDialog, { plan, shift, targetCell })}
                onDeleteShift={(shift) => openDialog(DeleteShiftDialog, { shift })}
              />
            </>
          )}
        </QueryStatus>
      </Card>
      {dialog}
    </>
  );
}
