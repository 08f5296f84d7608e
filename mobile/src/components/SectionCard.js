import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme';

/** A padded card on the surface color, or tinted with `tone`. */
export function SectionCard({ tone, style, children }) {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].background : colors.surface;
  return <View style={[styles.card, { backgroundColor }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.lg, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
});
