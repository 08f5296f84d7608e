import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { joinDetails } from '@dutytap/domain/formatting';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionCard } from '../../components/SectionCard';
import { BadgeRow, PendingUploadBadge } from '../../components/StatusBadge';
import { RADIUS, SPACING } from '../../constants/theme';
import { PhotoImage } from '../photos/PhotoImage';
import { RejectionNotice } from '../uploads/RejectionNotice';
import { DefectStatusBadge, PriorityBadge } from './DefectBadges';

const THUMBNAIL_SIZE = 72;

function DefectThumbnail({ defect: { queueItem, thumbnailKey } }) {
  const { colors } = useTheme();
  const photo = thumbnailKey ? { storageKey: thumbnailKey } : queueItem?.payload.photos[0];
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.surfaceVariant }]}>
      {photo ? (
        <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon source="wrench-outline" size={28} color={colors.onSurfaceVariant} />
      )}
    </View>
  );
}

export function DefectCard({ defect, timeText, onPress }) {
  const { id, title, locationName, assigneeName, priority, status, queueItem } = defect;
  const isPending = queueItem?.status === 'pending';
  return (
    <SectionCard isFlush>
      <TouchableRipple role="button" onPress={onPress}>
        <View style={styles.content}>
          <DefectThumbnail defect={defect} />
          <View style={styles.textColumn}>
            <Text variant="titleMedium" numberOfLines={2}>
              {title}
            </Text>
            <SecondaryText numberOfLines={2}>
              {joinDetails([locationName, assigneeName, timeText])}
            </SecondaryText>
            <BadgeRow style={styles.badges}>
              <PriorityBadge priority={priority} />
              {isPending && <PendingUploadBadge />}
              {!isPending && id && <DefectStatusBadge status={status} />}
            </BadgeRow>
          </View>
        </View>
      </TouchableRipple>
      <RejectionNotice queueItem={queueItem} style={styles.rejection} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: SPACING.gap, padding: SPACING.gap },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  textColumn: { flex: 1 },
  badges: { marginTop: 6 },
  rejection: { padding: SPACING.gap, paddingTop: 0 },
});
