import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import { SecondaryText } from './SecondaryText';

/**
 * A row that starts with an `icon` name or a `leading` element. `children` appear below the description.
 * A pressable row without `trailing` ends in a chevron.
 */
export function ListRow({
  icon,
  leading,
  title,
  description,
  trailing,
  onPress,
  children,
  ...accessibilityProps
}) {
  const { colors } = useTheme();
  const chevron = onPress && <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />;
  const content = (
    <View style={styles.row}>
      {icon ? <Icon source={icon} size={24} color={colors.onSurfaceVariant} /> : leading}
      <View style={styles.textColumn}>
        <Text variant="titleMedium">{title}</Text>
        {Boolean(description) && <SecondaryText>{description}</SecondaryText>}
        {children}
      </View>
      {trailing ?? chevron}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple role="button" onPress={() => onPress()} {...accessibilityProps}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.gap,
  },
  textColumn: { flex: 1 },
});
