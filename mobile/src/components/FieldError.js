import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SPACING } from '../constants/theme';

export function FieldError({ message }) {
  const { colors } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <Text
      variant="bodySmall"
      role="alert"
      aria-live="polite"
      style={[styles.message, { color: colors.error }]}
    >
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.md },
});
