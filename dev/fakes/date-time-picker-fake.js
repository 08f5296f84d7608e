import { TextInput } from 'react-native-paper';
import { dateSchema } from '@dutytap/domain/schemas/common';

const FORMATS = {
  date: { label: 'YYYY-MM-DD', isValid: (text) => dateSchema.safeParse(text).success },
  time: { label: 'HH:mm', isValid: (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text) },
};

function TextPicker({ mode, value, onChange }) {
  const { label, isValid } = FORMATS[mode];
  return (
    <TextInput
      mode="outlined"
      label={label}
      aria-label="Picker value"
      defaultValue={value}
      onChangeText={(text) => isValid(text) && onChange(text)}
    />
  );
}

export const dateTimePickerFake = { isInline: true, Picker: TextPicker };
