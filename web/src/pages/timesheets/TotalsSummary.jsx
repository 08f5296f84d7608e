import { Box, Card, Typography } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

function SummaryValue({ label, value, color }) {
  return (
    <Box sx={{ flex: { xs: '1 1 auto', sm: 1 } }}>
      <Typography component="dt" variant="body2" color="textSecondary">
        {label}
      </Typography>
      <Typography
        component="dd"
        color={color}
        sx={{ fontSize: { xs: '1.125rem', sm: '1.625rem' }, fontWeight: 700 }}
      >
        {value}
      </Typography>
    </Box>
  );
}

export function TotalsSummary({ totals: { workedMinutes, breakDurationMinutes, entryCount } }) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  return (
    <Card component="dl" sx={{ display: 'flex', flexWrap: 'wrap', gap: 2, p: 2 }}>
      <SummaryValue label={t('timesheets.worked')} value={formatHours(workedMinutes)} color="primary" />
      <SummaryValue label={t('timesheets.breaks')} value={formatHours(breakDurationMinutes)} />
      <SummaryValue label={t('timesheets.entries')} value={entryCount} />
    </Card>
  );
}
