import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACING } from '../constants/theme';
import { IconAvatar } from './Avatars';
import { SecondaryText } from './SecondaryText';

/** A large icon above a centered title and description, for results and full-screen states. */
export function StateMessage({ icon, tone = 'primary', title, titleVariant = 'headlineSmall', description }) {
  return (
    <View style={styles.message}>
      <IconAvatar icon={icon} tone={tone} size={88} />
      <Text variant={titleVariant} role="heading" style={styles.title}>
        {title}
      </Text>
      {Boolean(description) && (
        <SecondaryText variant="bodyLarge" style={styles.description}>
          {description}
        </SecondaryText>
      )}
    </View>
  );
}

/** Takes the position of content that is empty or unavailable. `children` are its actions. */
export function EmptyState({ children, ...messageProps }) {
  return (
    <View style={styles.emptyState}>
      <StateMessage titleVariant="titleMedium" {...messageProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  title: { marginTop: SPACING.sm, textAlign: 'center' },
  description: { textAlign: 'center' },
  emptyState: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gap, padding: SPACING.lg },
});
