import { Text, useTheme } from 'react-native-paper';

export function SecondaryText({ variant = 'bodyMedium', style, ...textProps }) {
  const { colors } = useTheme();
  return <Text variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} {...textProps} />;
}
