import { Box } from '@mui/material';
import { getToneStyles, RADIUS } from '../constants/theme';

const BADGE_STYLES = {
  display: 'inline-block',
  px: 1.25,
  py: 0.375,
  borderRadius: RADIUS.md,
  fontSize: '0.8125rem',
  fontWeight: 500,
};

export function StatusBadge({ label, tone }) {
  return (
    <Box component="span" sx={[BADGE_STYLES, getToneStyles(tone)]}>
      {label}
    </Box>
  );
}
