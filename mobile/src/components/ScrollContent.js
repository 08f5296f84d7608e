import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';

/** A scrolling column with the standard margins and gaps. */
export function ScrollContent({ isCentered = false, refreshControl, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, padding: SPACING.md, paddingTop: SPACING.xs },
  centered: { justifyContent: 'center', padding: SPACING.lg, paddingTop: SPACING.lg },
});
