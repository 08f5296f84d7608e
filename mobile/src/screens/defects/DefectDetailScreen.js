import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListCardSegment } from '../../components/ListCard';
import { LoadingIndicator, QueryFallback, StaleDataNotice } from '../../components/QueryStatus';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { EmptyState } from '../../components/StateMessage';
import { SPACING } from '../../constants/theme';
import { useCompanyQuery } from '../../hooks/useCompanyQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { DefectCommentBar } from './DefectCommentBar';
import { DefectPhotos } from './DefectPhotos';
import { DefectSummary } from './DefectSummary';
import { HistoryRow } from './HistoryRow';
import { useDefectHistory } from './useDefectHistory';

function DefectContent({ defect, defectQuery }) {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(defectQuery.refetch);
  const events = useDefectHistory(defect);
  const listRef = useRef(null);
  const shouldScrollToEndRef = useRef(false);

  function requestScrollToEnd() {
    shouldScrollToEndRef.current = true;
  }

  function handleContentSizeChange(_, contentHeight) {
    if (shouldScrollToEndRef.current) {
      shouldScrollToEndRef.current = false;
      listRef.current.scrollToOffset({ offset: contentHeight });
    }
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={events}
        keyExtractor={(event) => event.id ?? event.clientId}
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === events.length - 1}>
            <HistoryRow event={item} />
          </ListCardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <StaleDataNotice query={defectQuery} />
            <DefectSummary defect={defect} />
            <DefectPhotos defect={defect} />
            {events.length > 0 && <SectionTitle>{t('defects.history.title')}</SectionTitle>}
          </View>
        }
        ListFooterComponent={defectQuery.isPending ? <LoadingIndicator /> : null}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={handleContentSizeChange}
        contentContainerStyle={styles.content}
      />
      <DefectCommentBar defect={defect} onSent={requestScrollToEnd} />
    </>
  );
}

/**
 * Route parameters: `defectId` and an optional `listedDefect`, the row of the list. That row is displayed
 * until the detail loads, so photos and comments can be added without a connection.
 */
export function DefectDetailScreen({ route }) {
  const { defectId, listedDefect } = route.params;
  const { t } = useTranslation();
  const defectQuery = useCompanyQuery(`/defects/${defectId}`);
  const defect = defectQuery.data ?? (listedDefect && { photos: [], events: [], ...listedDefect });

  function renderContent() {
    if (defectQuery.error?.code === 'not_found') {
      return (
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          title={t('defects.unavailable.title')}
          description={t('defects.unavailable.description')}
        />
      );
    }
    if (!defect) {
      return <QueryFallback query={defectQuery} />;
    }
    return <DefectContent defect={defect} defectQuery={defectQuery} />;
  }

  return <StackScreen title={t('defects.detailTitle')}>{renderContent()}</StackScreen>;
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md, paddingTop: SPACING.xs },
  header: { gap: SPACING.gap, marginBottom: SPACING.gap },
});
