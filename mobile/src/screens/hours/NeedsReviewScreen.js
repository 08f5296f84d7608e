import { useTranslation } from 'react-i18next';
import { groupConflictsByEntry } from '@dutytap/domain/entry-review';
import { PagedList } from '../../components/PagedList';
import { LoadingIndicator, StaleDataNotice } from '../../components/QueryStatus';
import { StackScreen } from '../../components/StackScreen';
import { EmptyState } from '../../components/StateMessage';
import { useFullListQuery, usePagedQuery } from '../../hooks/useCompanyQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { ConflictCard } from './ConflictCard';
import { CorrectionButtons } from './EntryActions';
import { EntryFlagNotices } from './EntryFlagNotices';
import { ReviewCard } from './ReviewCard';
import { useEntryFormatters } from './useEntryFormatters';

function NoItemsState({ conflictsQuery }) {
  const { t } = useTranslation();
  if (!conflictsQuery.isSuccess) {
    return conflictsQuery.isPending && <LoadingIndicator />;
  }
  return (
    <EmptyState
      icon="check-all"
      tone="success"
      title={t('hours.review.empty')}
      description={t('hours.review.emptyDescription')}
    />
  );
}

export function NeedsReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatEntryTimes } = useEntryFormatters();
  const now = useNow();
  // A card needs all actions of its entry, so the conflicts are not loaded page by page.
  const conflictsQuery = useFullListQuery('/team/clock-conflicts');
  const entriesQuery = usePagedQuery('/team/time-entries', { needsReview: true });
  const items = [
    ...groupConflictsByEntry(conflictsQuery.data ?? []).map((conflicts) => ({
      id: conflicts[0].id,
      conflicts,
    })),
    ...(entriesQuery.data ?? []).map((entry) => ({ id: entry.id, entry })),
  ];

  function renderItem({ conflicts, entry }) {
    if (conflicts) {
      return <ConflictCard conflicts={conflicts} now={now} />;
    }
    return (
      <ReviewCard
        displayName={entry.displayName}
        description={[formatDate(entry.workDate, 'full'), formatEntryTimes(entry)].join('\n')}
        onPress={() => navigation.navigate('EntryDetail', { entry })}
      >
        <EntryFlagNotices entry={entry} now={now} />
        <CorrectionButtons entry={entry} now={now} />
      </ReviewCard>
    );
  }

  return (
    <StackScreen title={t('hours.review.title')}>
      <PagedList
        query={entriesQuery}
        items={items}
        renderItem={renderItem}
        header={conflictsQuery.isError && !entriesQuery.isError && <StaleDataNotice query={conflictsQuery} />}
        emptyState={<NoItemsState conflictsQuery={conflictsQuery} />}
        onRefresh={() => Promise.all([conflictsQuery.refetch(), entriesQuery.refetch()])}
      />
    </StackScreen>
  );
}
