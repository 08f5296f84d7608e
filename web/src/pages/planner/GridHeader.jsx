import { Box } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { RADIUS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { DAY_COLUMN_STYLES, MEMBER_CELL_STYLES, ROW_STYLES } from './grid-styles';

const APP_BAR_HEIGHT = { xs: 56, sm: 64, md: 0 };
const HEADER_STYLES = {
  position: 'sticky',
  top: APP_BAR_HEIGHT,
  zIndex: 2,
  overflow: 'hidden',
  borderTop: 1,
  borderColor: 'divider',
  bgcolor: 'background.paper',
  fontSize: '0.9375rem',
  fontWeight: 700,
};
const DATE_STYLES = { width: 'fit-content', mx: 'auto', px: 1.25, borderRadius: RADIUS.md };
const TODAY_STYLES = { color: 'primary.contrastText', bgcolor: 'primary.main' };
const TOTAL_STYLES = { mt: 0.25, color: 'text.secondary', fontSize: '0.8125rem', fontWeight: 400 };

export function GridHeader({ ref, grid, today }) {
  const { t } = useTranslation();
  const { formatDate, formatHours } = useFormatters();
  return (
    <Box role="rowgroup" ref={ref} sx={HEADER_STYLES}>
      <Box role="row" aria-rowindex={1} sx={ROW_STYLES}>
        <Box role="columnheader" sx={MEMBER_CELL_STYLES}>
          <div>{t('planner.grid.memberCount', { count: grid.rows.length })}</div>
          <Box sx={TOTAL_STYLES}>{formatHours(grid.plannedMinutes)}</Box>
        </Box>
        {grid.columns.map(({ date, plannedMinutes }) => (
          <Box
            key={date}
            role="columnheader"
            aria-current={date === today ? 'date' : undefined}
            sx={{ ...DAY_COLUMN_STYLES, py: 1, alignContent: 'center', textAlign: 'center' }}
          >
            <Box sx={[DATE_STYLES, date === today && TODAY_STYLES]}>
              {formatDate(date, 'weekday')} {formatDate(date, 'day')}
            </Box>
            <Box sx={TOTAL_STYLES}>{formatHours(plannedMinutes)}</Box>
          </Box>
        ))}
      </Box>
    </Box>
  );
}
