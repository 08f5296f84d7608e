import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { GRADIENT_DIRECTION, GRADIENTS, ON_GRADIENT_COLOR, SPACING } from '../../constants/theme';
import { CLOCK_ACTION_ICONS } from './clock-action-icons';

const DIAMETER = 148;
const MAX_FONT_SCALE = 1.1;
const GRADIENT_BY_ACTION = {
  clock_in: GRADIENTS.primary,
  end_break: GRADIENTS.success,
  clock_out: GRADIENTS.error,
};

export function RoundActionButton({ action, isLocked, onPress }) {
  const { t } = useTranslation();
  const label = t(`clock.actions.${action}`);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isLocked}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <LinearGradient colors={GRADIENT_BY_ACTION[action]} {...GRADIENT_DIRECTION} style={styles.gradient}>
        <Icon source={CLOCK_ACTION_ICONS[action]} size={44} color={ON_GRADIENT_COLOR} />
        <Text variant="titleLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
          {label}
        </Text>
      </LinearGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    marginBottom: SPACING.xs,
    boxShadow: '0 6px 12px rgba(0, 0, 0, 0.25)',
  },
  pressed: { transform: [{ scale: 0.96 }] },
  gradient: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: DIAMETER / 2,
  },
  label: { color: ON_GRADIENT_COLOR, fontSize: 17, lineHeight: 20, textAlign: 'center' },
});
