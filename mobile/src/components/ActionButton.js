import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';

function getButtonColors({ colors, tones }, variant, isDestructive) {
  const accentColor = isDestructive ? colors.error : colors.primary;
  const colorsByVariant = {
    filled: { color: colors.onPrimary, backgroundColor: accentColor },
    tonal: { color: tones.primary.foreground, backgroundColor: tones.primary.background },
    outlined: { color: accentColor, borderColor: colors.outlineVariant, borderWidth: 1 },
    text: { color: accentColor },
  };
  return colorsByVariant[variant];
}

/**
 * `variant` is 'filled', 'tonal', 'outlined' or 'text'. Unlike Paper's Button, the label wraps, which long
 * translations and large font sizes need.
 */
export function ActionButton({
  label,
  icon,
  variant = 'filled',
  isDestructive = false,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const { color, ...containerColors } = getButtonColors(useTheme(), variant, isDestructive);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, containerColors, isDisabled && styles.disabled, style]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator size="small" color={color} />}
        {icon && !isLoading && <Icon source={icon} size={22} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.xl, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
