import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';

/** A section title that has the same height with and without its button. */
export function ScheduleHeading({ title, isLoading = false, actionLabel, onAction }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Text variant="titleMedium" role="heading" style={styles.title}>
        {title}
      </Text>
      {isLoading && <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />}
      {actionLabel && <ActionButton variant="text" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.sm },
  title: { flex: 1 },
});
