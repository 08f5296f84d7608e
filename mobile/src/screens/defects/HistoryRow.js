import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { joinDetails } from '@dutytap/domain/formatting';
import { IconAvatar, InitialsAvatar } from '../../components/Avatars';
import { ListRow } from '../../components/ListRow';
import { SecondaryText } from '../../components/SecondaryText';
import { BadgeRow, PendingUploadBadge } from '../../components/StatusBadge';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { RejectionNotice } from '../uploads/RejectionNotice';
import { STATUS_APPEARANCE } from './DefectBadges';

function describeEvent({ type, fromStatus, toStatus, assigneeName, count }, t) {
  if (type === 'photo_added') {
    return { icon: 'camera-outline', title: t('defects.history.photosAdded', { count }) };
  }
  if (fromStatus === 'resolved' && toStatus === 'in_progress') {
    return { icon: 'restore', title: t('defects.history.reopened') };
  }
  return {
    icon: STATUS_APPEARANCE[toStatus].icon,
    title: t(`defects.history.statuses.${toStatus}`, { name: assigneeName }),
  };
}

export function HistoryRow({ event }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { type, actorName, text, queueItem } = event;
  const description = joinDetails([actorName, formatDateTime(event.at)]);

  if (type !== 'comment') {
    const { icon, title } = describeEvent(event, t);
    return <ListRow leading={<IconAvatar icon={icon} />} title={title} description={description} />;
  }
  return (
    <View style={styles.comment}>
      <InitialsAvatar name={actorName} tone="primary" />
      <View style={styles.textColumn}>
        <Text selectable variant="bodyLarge">
          {text}
        </Text>
        <SecondaryText>{description}</SecondaryText>
        {queueItem?.status === 'pending' && (
          <BadgeRow style={styles.uploadStatus}>
            <PendingUploadBadge />
          </BadgeRow>
        )}
        <RejectionNotice queueItem={queueItem} style={styles.uploadStatus} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: {
    flexDirection: 'row',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.gap,
  },
  textColumn: { flex: 1 },
  uploadStatus: { marginTop: SPACING.xs },
});
