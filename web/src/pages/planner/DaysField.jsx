import { FormHelperText, ToggleButton, ToggleButtonGroup } from '@mui/material';
import { useId } from 'react';
import { useController } from 'react-hook-form';
import { listDates } from '@dutytap/domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';

const DAY_STYLES = {
  flexDirection: 'column',
  px: 0,
  py: 1,
  color: 'text.primary',
  fontSize: '0.8125rem',
  fontWeight: 400,
  '& strong': { fontSize: '1rem' },
  '&.Mui-focusVisible': { zIndex: 1 },
  '&.Mui-selected, &.Mui-selected:hover': { color: 'primary.contrastText', bgcolor: 'primary.main' },
};

/** Selects dates of `week`. The field's value is an array of dates, or one date if `isExclusive`. */
export function DaysField({ name, label, week, isExclusive = false }) {
  const { formatDate } = useFormatters();
  const errorId = useId();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  return (
    <div>
      <ToggleButtonGroup
        fullWidth
        exclusive={isExclusive}
        value={value}
        aria-label={label}
        aria-describedby={error && errorId}
        // Pressing the selected date of an exclusive group gives null.
        onChange={(event, selection) => onChange(selection ?? value)}
      >
        {listDates(week).map((date, index) => (
          <ToggleButton
            key={date}
            value={date}
            ref={index === 0 ? ref : undefined}
            disableFocusRipple
            sx={DAY_STYLES}
          >
            {formatDate(date, 'weekday')} <strong>{formatDate(date, 'day')}</strong>
          </ToggleButton>
        ))}
      </ToggleButtonGroup>
      {error && (
        <FormHelperText id={errorId} error variant="outlined">
          {error.message}
        </FormHelperText>
      )}
    </div>
  );
}
