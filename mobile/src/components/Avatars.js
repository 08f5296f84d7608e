import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { getInitials } from '@dutytap/domain/formatting';

const DEFAULT_SIZE = 40;

function AvatarCircle({ size, backgroundColor, children }) {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      {children}
    </View>
  );
}

export function IconAvatar({ icon, tone = 'neutral', size = DEFAULT_SIZE }) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <AvatarCircle size={size} backgroundColor={background}>
      <Icon source={icon} size={size * 0.55} color={foreground} />
    </AvatarCircle>
  );
}

export function InitialsAvatar({ name, tone = 'neutral', size = DEFAULT_SIZE }) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <AvatarCircle size={size} backgroundColor={background}>
      <Text variant="labelLarge" allowFontScaling={false} style={{ color: foreground }}>
        {getInitials(name)}
      </Text>
    </AvatarCircle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
