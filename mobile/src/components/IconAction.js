import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../constants/theme';

/** An icon button with a full-size touch target. `label` is for screen readers. */
export function IconAction({ icon, label, color, isDisabled, onPress }) {
  return (
    <IconButton
      icon={icon}
      iconColor={color}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, margin: 0 },
});
