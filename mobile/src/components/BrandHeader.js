import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { GRADIENT_DIRECTION, GRADIENTS, ON_GRADIENT_COLOR, RADIUS, SPACING } from '../constants/theme';
import { SecondaryText } from './SecondaryText';

export function BrandHeader({ subtitle }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <LinearGradient colors={GRADIENTS.primary} {...GRADIENT_DIRECTION} style={styles.logo}>
        <Icon source="clock-check-outline" size={54} color={ON_GRADIENT_COLOR} />
      </LinearGradient>
      <Text variant="headlineLarge" role="heading">
        {t('common.appName')}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.subtitle}>
        {subtitle}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', marginBottom: SPACING.md },
  logo: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.xl,
    marginBottom: SPACING.lg,
  },
  subtitle: { textAlign: 'center' },
});
