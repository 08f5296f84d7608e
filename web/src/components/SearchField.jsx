import { mdiMagnify } from '@mdi/js';
import { InputAdornment, OutlinedInput } from '@mui/material';
import { RADIUS } from '../constants/theme';
import { Icon } from './Icon';

export function SearchField({ label, value, onChange }) {
  return (
    <OutlinedInput
      type="search"
      size="small"
      fullWidth
      placeholder={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      inputProps={{ 'aria-label': label }}
      startAdornment={
        <InputAdornment position="start">
          <Icon path={mdiMagnify} />
        </InputAdornment>
      }
      sx={{ maxWidth: { sm: 360 }, py: 0.25, borderRadius: RADIUS.xl }}
    />
  );
}
