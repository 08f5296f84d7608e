import { mdiMagnify } from '@mdi/js';
import { Button } from '@mui/material';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../components/StateMessage';
import { useMember } from '../../hooks/useMember';
import { buildWeekGrid } from './week-grid';
import { WeekGrid } from './WeekGrid';

/** Shows the part of `plan`, `{ week, members, locations, shifts }`, that matches `filters`. */
export function WeekView({ plan, filters, onClearFilters, ...gridProps }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { week, members, locations, shifts } = plan;
  const { from, to } = week;
  const grid = useMemo(
    () => buildWeekGrid({ members, shifts, week: { from, to }, timeZone }, filters),
    [members, shifts, from, to, timeZone, filters],
  );

  if (grid.rows.length > 0) {
    return <WeekGrid grid={grid} week={week} locations={locations} {...gridProps} />;
  }
  return (
    <StateMessage
      icon={mdiMagnify}
      tone="neutral"
      title={t('common.noMatches.title')}
      description={t('planner.noMatches')}
    >
      <Button variant="outlined" onClick={onClearFilters}>
        {t('planner.clearFilters')}
      </Button>
    </StateMessage>
  );
}
