import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

/** A searchable choice bound to the field `name` of a react-hook-form `control`. See OptionSheet. */
export function FormSelectField({ control, name, label, icon, options, optionsQuery, renderFooter }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <View>
      <PickerField
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        icon={icon}
        trailingIcon="chevron-down"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={error?.message} />
      {isOpen && (
        <OptionSheet
          isSearchable
          title={label}
          options={options}
          optionsQuery={optionsQuery}
          value={value}
          renderFooter={(searchText) => renderFooter?.({ searchText, closeSheet })}
          onSelect={onChange}
          onDismiss={closeSheet}
        />
      )}
    </View>
  );
}
