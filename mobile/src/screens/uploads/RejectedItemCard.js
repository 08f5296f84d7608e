import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { SecondaryText } from '../../components/SecondaryText';
import { SPACING } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRuntime } from '../../hooks/useRuntime';
import { FEED_POST_KIND } from '../../services/sync/content-kinds';
import { PostWithoutPhotoButton } from './PostWithoutPhotoButton';
import { QueueItemRow } from './QueueItemRow';

/** A conflict is stored on the server, so dismissing it loses nothing. Any other item exists only here. */
export function RejectedItemCard({ item }) {
  const { t } = useTranslation();
  const { queueProcessor, runInBackground } = useRuntime();
  const getErrorMessage = useErrorMessage('uploads');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const canRetry = item.status === 'failed';
  const discardItem = () => runInBackground(queueProcessor.discardItem(item));
  const retryItem = () => runInBackground(queueProcessor.retryFailedItem(item));

  return (
    <ListCard>
      <QueueItemRow item={item} />
      <View style={styles.details}>
        <Notice message={getErrorMessage({ code: item.errorCode })} />
        {item.status === 'paused' && <SecondaryText>{t('uploads.pausedHint')}</SecondaryText>}
        {item.status === 'conflict' ? (
          <>
            <SecondaryText>{t('uploads.sentToManager')}</SecondaryText>
            <ActionButton variant="tonal" label={t('uploads.acknowledge')} onPress={discardItem} />
          </>
        ) : (
          <ButtonRow>
            <ActionButton
              variant="outlined"
              isDestructive
              label={t('common.discard')}
              onPress={() => setIsConfirmingDiscard(true)}
            />
            {canRetry && <ActionButton variant="tonal" label={t('common.retry')} onPress={retryItem} />}
          </ButtonRow>
        )}
        {canRetry && item.kind === FEED_POST_KIND && item.payload.photos.length > 0 && (
          <PostWithoutPhotoButton item={item} />
        )}
        {isConfirmingDiscard && (
          <ConfirmSheet
            title={t('uploads.discard.title')}
            message={t('uploads.discard.message')}
            confirmLabel={t('uploads.discard.confirm')}
            onConfirm={discardItem}
            onDismiss={() => setIsConfirmingDiscard(false)}
          />
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, padding: SPACING.md },
});
