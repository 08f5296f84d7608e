import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS } from '../constants/theme';

const CHIP_HEIGHT = 36;

/** A selected chip without an `icon` shows a check mark. Paper's Chip has a touch target of only 32 dp. */
export function FilterChip({ label, accessibilityLabel = label, icon, isSelected, onPress }) {
  const { colors, tones } = useTheme();
  const color = isSelected ? tones.primary.foreground : colors.onSurface;
  const backgroundColor = isSelected ? tones.primary.background : colors.surface;
  const leadingIcon = icon ?? (isSelected ? 'check' : null);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.chip, { backgroundColor, borderColor: colors.outlineVariant }]}>
        {leadingIcon && <Icon source={leadingIcon} size={16} color={color} />}
        {Boolean(label) && (
          <Text variant="labelLarge" style={[styles.label, { color }]}>
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function ChipRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    // Offsets the part of each touch target that is outside its chip.
    marginVertical: (CHIP_HEIGHT - MIN_TOUCH_SIZE) / 2,
  },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
