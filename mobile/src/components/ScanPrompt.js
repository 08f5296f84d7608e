import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SPACING } from '../constants/theme';
import { IconAvatar } from './Avatars';
import { SecondaryText } from './SecondaryText';

const ICON_SIZE = 96;
const RING_SIZES = [144, 120];
const RING_OPACITY = { min: 0.15, max: 0.5 };
const PULSE_DURATION_MS = 900;

function ScanIcon({ isPulsing }) {
  const backgroundColor = useTheme().tones.primary.background;
  const [opacity] = useState(() => new Animated.Value(RING_OPACITY.min));

  useEffect(() => {
    if (!isPulsing) {
      return undefined;
    }
    const createFade = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(
      Animated.sequence([createFade(RING_OPACITY.max), createFade(RING_OPACITY.min)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isPulsing, opacity]);

  return (
    <View style={styles.iconArea}>
      {RING_SIZES.map((size) => (
        <Animated.View
          key={size}
          style={[
            styles.ring,
            { width: size, height: size, borderRadius: size / 2, backgroundColor, opacity },
          ]}
        />
      ))}
      <IconAvatar icon="cellphone-nfc" tone="primary" size={ICON_SIZE} />
    </View>
  );
}

export function ScanPrompt({ isReading }) {
  const { t } = useTranslation();
  const description = t('nfc.prompt.description');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(description);
  }, [description]);

  return (
    <View style={styles.prompt}>
      <ScanIcon isPulsing={isReading} />
      <Text variant="headlineSmall" role="heading" style={styles.text}>
        {t('nfc.prompt.title')}
      </Text>
      <SecondaryText variant="bodyLarge" style={styles.text}>
        {description}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  iconArea: { height: Math.max(...RING_SIZES), alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  text: { textAlign: 'center' },
});
