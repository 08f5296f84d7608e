import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { ListCardSegment } from './ListCard';
import { LoadingIndicator, QueryFallback, StaleDataNotice } from './QueryStatus';

function CardGap() {
  return <View style={styles.cardGap} />;
}

/**
 * A virtualized list of the items of `query`, with paging, pull to refresh, and loading, empty, error and
 * offline states. `items` replaces `query.data`, for example to add queued items. With `isGrouped` the rows
 * form one card; otherwise `renderItem(item)` returns a card of its own.
 */
export function PagedList({
  query,
  items = query.data ?? [],
  renderItem,
  getItemKey = (item) => item.id,
  header,
  emptyState,
  isGrouped = false,
  hasFloatingButton = false,
  onRefresh = query.refetch,
}) {
  const refreshControl = usePullToRefresh(onRefresh);
  const hasContent = query.data !== undefined || items.length > 0;
  const isStale = hasContent && query.isError;

  function renderRow({ item, index }) {
    if (!isGrouped) {
      return renderItem(item);
    }
    return (
      <ListCardSegment isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </ListCardSegment>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={items}
      renderItem={renderRow}
      keyExtractor={getItemKey}
      ListHeaderComponent={
        <View style={(header || isStale) && styles.header}>
          {header}
          {isStale && <StaleDataNotice query={query} />}
        </View>
      }
      ListEmptyComponent={hasContent ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={query.hasNextPage && query.isFetching ? <LoadingIndicator /> : null}
      ItemSeparatorComponent={isGrouped ? null : CardGap}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasFloatingButton && styles.floatingButtonClearance]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.md, paddingTop: SPACING.xs },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: SPACING.gap, marginBottom: SPACING.gap },
  cardGap: { height: SPACING.gap },
});
