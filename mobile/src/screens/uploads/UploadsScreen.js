import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListCard } from '../../components/ListCard';
import { ScrollContent } from '../../components/ScrollContent';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { EmptyState } from '../../components/StateMessage';
import { useQueueGroups } from '../../hooks/useQueueGroups';
import { useRuntime } from '../../hooks/useRuntime';
import { QueueItemRow } from './QueueItemRow';
import { RejectedItemCard } from './RejectedItemCard';

export function UploadsScreen() {
  const { t } = useTranslation();
  const { queueProcessor } = useRuntime();
  const { pendingItems, rejectedItems } = useQueueGroups();

  return (
    <StackScreen title={t('uploads.title')}>
      <ScrollContent>
        {pendingItems.length === 0 && rejectedItems.length === 0 && (
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('uploads.empty.title')}
            description={t('uploads.empty.description')}
          />
        )}
        {rejectedItems.length > 0 && <SectionTitle>{t('uploads.notApplied')}</SectionTitle>}
        {rejectedItems.map((item) => (
          <RejectedItemCard key={item.clientId} item={item} />
        ))}
        {pendingItems.length > 0 && (
          <>
            <SectionTitle>{t('common.pendingUpload')}</SectionTitle>
            <SecondaryText>{t('uploads.pendingHint')}</SecondaryText>
            <ListCard>
              {pendingItems.map((item) => (
                <QueueItemRow key={item.clientId} item={item} />
              ))}
            </ListCard>
            <ActionButton
              variant="tonal"
              icon="cloud-upload-outline"
              label={t('uploads.uploadNow')}
              onPress={queueProcessor.retryPendingItems}
            />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
