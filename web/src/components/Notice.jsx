import { Alert } from '@mui/material';
import { getToneStyles } from '../constants/theme';

/** `tone` is 'primary', 'success', 'warning' or 'error'. */
export function Notice({ tone = 'primary', sx, ...alertProps }) {
  const severity = tone === 'primary' ? 'info' : tone;
  return <Alert severity={severity} sx={{ ...getToneStyles(tone), ...sx }} {...alertProps} />;
}
