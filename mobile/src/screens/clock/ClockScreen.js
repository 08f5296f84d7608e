import { StyleSheet } from 'react-native';
import { LoadingIndicator, QueryFallback } from '../../components/QueryStatus';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionCard } from '../../components/SectionCard';
import { TabScreen } from '../../components/TabScreen';
import { SPACING } from '../../constants/theme';
import { useClockState, useSnapshotRefresh } from '../../hooks/useClockState';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { RejectedItemsNotice } from '../uploads/RejectedItemsNotice';
import { ClockControls } from './ClockControls';
import { ClockSummary } from './ClockSummary';
import { ShiftCard } from './ShiftCard';
import { useIsAwaitingFirstSnapshot } from './useIsAwaitingFirstSnapshot';
import { WeekCard } from './WeekCard';

export function ClockScreen() {
  const clockState = useClockState();
  const snapshotQuery = useSnapshotRefresh();
  const refreshControl = usePullToRefresh(snapshotQuery.refetch);
  const isAwaitingFirstSnapshot = useIsAwaitingFirstSnapshot(clockState, snapshotQuery);
  const now = useNow();
  const { serverTime, recentEntries, shifts } = clockState;
  const hasSnapshot = serverTime !== null;

  if (isAwaitingFirstSnapshot) {
    return (
      <TabScreen>
        <LoadingIndicator />
      </TabScreen>
    );
  }
  return (
    <TabScreen>
      <ScrollContent refreshControl={refreshControl}>
        <RejectedItemsNotice />
        <SectionCard style={styles.clockCard}>
          <ClockSummary clockState={clockState} now={now} />
          <ClockControls clockState={clockState} />
        </SectionCard>
        {hasSnapshot ? (
          <>
            <ShiftCard shifts={shifts} now={now} />
            <WeekCard entries={recentEntries} shifts={shifts} now={now} />
          </>
        ) : (
          <QueryFallback query={snapshotQuery} />
        )}
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  clockCard: { gap: SPACING.gap },
});
