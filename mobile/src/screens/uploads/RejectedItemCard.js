import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { SecondaryText } from '../../components/SecondaryText';
import { SPACING } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRuntime } from '../../hooks/useRuntime';
import { QueueItemRow } from './QueueItemRow';

/** A conflict is stored on the server, so dismissing it loses nothing. A failed item exists only here. */
export function RejectedItemCard({ item }) {
  const { t } = useTranslation();
  const { queueProcessor, runInBackground } = useRuntime();
  const getErrorMessage = useErrorMessage('uploads');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const discardItem = () => runInBackground(queueProcessor.discardItem(item));
  const retryItem = () => runInBackground(queueProcessor.retryFailedItem(item));

  return (
    <ListCard>
      <QueueItemRow item={item} />
      <View style={styles.details}>
        <Text variant="bodyMedium">{getErrorMessage({ code: item.errorCode })}</Text>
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
            <ActionButton variant="tonal" label={t('common.retry')} onPress={retryItem} />
          </ButtonRow>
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
