import { useFormContext } from 'react-hook-form';
import { normalizeTimeText } from '@dutytap/domain/shift-times';
import { FormTextField } from '../../components/FormTextField';

/** A text field for a 24-hour time. A native time input would follow the browser's 12-hour locale. */
export function TimeField({ name, ...fieldProps }) {
  const { setValue } = useFormContext();
  return (
    <FormTextField
      name={name}
      autoComplete="off"
      onFocus={(event) => event.target.select()}
      onBlur={(event) => setValue(name, normalizeTimeText(event.target.value), { shouldDirty: true })}
      slotProps={{ htmlInput: { inputMode: 'numeric' } }}
      {...fieldProps}
    />
  );
}
