import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/theme';

export function StatusBadge({ label, icon, tone = 'neutral' }) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon source={icon} size={14} color={foreground} />}
      <Text variant="labelMedium" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

export function RoleBadge({ role }) {
  const { t } = useTranslation();
  return <StatusBadge tone="primary" label={t(`common.roles.${role}`)} />;
}

export function PendingUploadBadge() {
  const { t } = useTranslation();
  return <StatusBadge tone="warning" icon="cloud-upload-outline" label={t('common.pendingUpload')} />;
}

/** A wrapping row of badges. */
export function BadgeRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
