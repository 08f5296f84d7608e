import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';

/** An inline message, such as a failed save. With `onPress` it is a button that ends in `actionIcon`. */
export function Notice({
  message,
  tone = 'error',
  icon = 'alert-circle-outline',
  actionIcon = 'chevron-right',
  onPress,
  style,
}) {
  const { foreground, background } = useTheme().tones[tone];
  const content = (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: background }, style]}>
      <Icon source={icon} size={22} color={foreground} />
      <Text variant="bodyMedium" style={[styles.message, { color: foreground }]}>
        {message}
      </Text>
      {onPress && <Icon source={actionIcon} size={22} color={foreground} />}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={message}
      onPress={() => onPress()}
      style={styles.button}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.gap,
    borderRadius: RADIUS.md,
  },
  message: { flex: 1 },
  button: { borderRadius: RADIUS.md },
});
