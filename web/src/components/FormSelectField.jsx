import { MenuItem } from '@mui/material';
import { FormTextField } from './FormTextField';

/** For a few `options`, each `{ value, label }`. For a long list, use FormAutocompleteField. */
export function FormSelectField({ options, ...fieldProps }) {
  return (
    <FormTextField select {...fieldProps}>
      {options.map(({ value, label }) => (
        <MenuItem key={value} value={value}>
          {label}
        </MenuItem>
      ))}
    </FormTextField>
  );
}
