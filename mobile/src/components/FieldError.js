import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SPACING } from '../constants/theme';

export function FieldError({ message }) {
  const { colors } = useTheme();
  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite">
      <Text variant="bodySmall" style={[styles.message, { color: colors.error }]}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.md },
});
