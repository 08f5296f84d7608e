import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACING } from '../constants/theme';

export function SectionTitle({ children }) {
  return (
    <Text variant="titleMedium" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs },
});
