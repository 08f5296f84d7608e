import { useController } from 'react-hook-form';
import { WallClockField } from '../../components/DateTimeFields';

/** A WallClockField bound to the field `name` of a react-hook-form `control`. */
export function FormWallClockField({ control, name, onChange, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });

  function changeValue(value) {
    field.onChange(value);
    onChange();
  }

  return (
    <WallClockField
      value={field.value}
      hasError={fieldState.invalid}
      onChange={changeValue}
      {...fieldProps}
    />
  );
}
