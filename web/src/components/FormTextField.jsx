import { TextField } from '@mui/material';
import { useController } from 'react-hook-form';

/** A TextField bound to the field `name` of the enclosing form. Its error replaces `helperText`. */
export function FormTextField({ name, helperText, ...textFieldProps }) {
  const {
    field: { ref, ...field },
    fieldState: { error },
  } = useController({ name });
  return (
    <TextField
      fullWidth
      inputRef={ref}
      error={Boolean(error)}
      helperText={error?.message ?? helperText}
      {...field}
      {...textFieldProps}
    />
  );
}
