import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme';

/** A padded card on the surface color, or tinted with `tone`. With `isFlush` it has no padding. */
export function SectionCard({ tone, isFlush = false, style, children }) {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].background : colors.surface;
  return <View style={[styles.card, { backgroundColor }, isFlush && styles.flush, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.lg, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
  flush: { padding: 0, overflow: 'hidden' },
});
