import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme';
import { SecondaryText } from './SecondaryText';

const FIELD_HEIGHT = 56;

/** A button that looks like an outlined input and opens a picker. */
export function PickerField({ label, valueText, icon, trailingIcon, hasError = false, onPress, style }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      onPress={onPress}
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.error : colors.outline },
        style,
      ]}
    >
      <View style={styles.content}>
        {icon && <Icon source={icon} size={24} color={colors.onSurfaceVariant} />}
        <View style={styles.textColumn}>
          <SecondaryText variant={valueText ? 'bodySmall' : 'bodyLarge'}>{label}</SecondaryText>
          {Boolean(valueText) && <Text variant="bodyLarge">{valueText}</Text>}
        </View>
        {trailingIcon && <Icon source={trailingIcon} size={24} color={colors.onSurfaceVariant} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: FIELD_HEIGHT, justifyContent: 'center', borderWidth: 1, borderRadius: RADIUS.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.gap,
    paddingVertical: SPACING.xs,
  },
  textColumn: { flex: 1 },
});
