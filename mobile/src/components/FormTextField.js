import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme';
import { FieldError } from './FieldError';

/** A text input bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, label, icon, style, ...inputProps }) {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(error)}
        left={icon && <TextInput.Icon icon={icon} aria-hidden focusable={false} />}
        // iOS scrolls a focused multiline input above the keyboard only if the input itself cannot scroll.
        scrollEnabled={false}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: colors.surface }, style]}
        {...inputProps}
      />
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.sm },
});
