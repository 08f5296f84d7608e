import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';
import { SPACING } from '../constants/theme';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingButton({ label, onPress }) {
  const { colors } = useTheme();
  return (
    <FAB
      icon="plus"
      label={label}
      color={colors.onPrimary}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
