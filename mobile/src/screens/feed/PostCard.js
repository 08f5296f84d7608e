import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { canDeleteComment } from '@dutytap/domain/comments';
import { InitialsAvatar } from '../../components/Avatars';
import { IconAction } from '../../components/IconAction';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionCard } from '../../components/SectionCard';
import { BadgeRow, PendingUploadBadge } from '../../components/StatusBadge';
import { SPACING } from '../../constants/theme';
import { useMember } from '../../hooks/useMember';
import { PhotoTile } from '../photos/PhotoTiles';
import { RejectionNotice } from '../uploads/RejectionNotice';
import { DeletePostSheet } from './DeletePostSheet';

const AVATAR_TONES = ['primary', 'success', 'warning'];

/** The same author always has the same tone. */
function getAvatarTone(authorId) {
  return AVATAR_TONES[parseInt(authorId.slice(0, 2), 16) % AVATAR_TONES.length];
}

function listPhotos({ queueItem, photoKey }) {
  if (queueItem) {
    return queueItem.payload.photos;
  }
  return photoKey ? [{ storageKey: photoKey }] : [];
}

export function PostCard({ post, timeText }) {
  const { t } = useTranslation();
  const member = useMember();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { authorId, authorName, text, queueItem } = post;
  const photos = listPhotos(post);

  return (
    <SectionCard style={styles.card}>
      <View style={styles.header}>
        <InitialsAvatar name={authorName} tone={getAvatarTone(authorId)} />
        <View style={styles.authorColumn}>
          <Text variant="titleMedium">{authorName}</Text>
          <SecondaryText variant="bodySmall">{timeText}</SecondaryText>
        </View>
        {!queueItem && canDeleteComment(member, post) && (
          <View style={styles.deleteAction}>
            <IconAction
              icon="trash-can-outline"
              label={t('feed.delete.action')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </View>
        )}
      </View>
      <Text selectable variant="bodyLarge">
        {text}
      </Text>
      {photos.length > 0 && <PhotoTile photos={photos} size="full" aspectRatio={16 / 10} />}
      {queueItem?.status === 'pending' && (
        <BadgeRow>
          <PendingUploadBadge />
        </BadgeRow>
      )}
      <RejectionNotice queueItem={queueItem} />
      {isConfirmingDeletion && (
        <DeletePostSheet post={post} onDismiss={() => setIsConfirmingDeletion(false)} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  authorColumn: { flex: 1 },
  deleteAction: { marginVertical: -SPACING.xs, marginRight: -SPACING.gap },
});
