import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { MAX_CELL_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';

function Segment({ option, isSelected, onPress }) {
  const { foreground, background } = useTheme().tones[option.tone ?? 'primary'];
  return (
    <TouchableRipple
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, isSelected && { backgroundColor: background }]}
    >
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={[styles.label, isSelected && [styles.selectedLabel, { color: foreground }]]}
      >
        {option.label}
      </Text>
    </TouchableRipple>
  );
}

/** Each of `options` is `{ value, label, tone? }`. Paper's SegmentedButtons truncates long labels. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.xl, overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  label: { textAlign: 'center' },
  selectedLabel: { fontWeight: '700' },
});
