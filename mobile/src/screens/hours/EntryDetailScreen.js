import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { getRunningWorkMs } from '@dutytap/domain/entry-duration';
import { isEntryOpen } from '@dutytap/domain/entry-review';
import { formatMinutes, joinDetails } from '@dutytap/domain/formatting';
import { hasPermission } from '@dutytap/domain/permissions';
import { MINUTE_MS } from '@dutytap/domain/time';
import { Notice } from '../../components/Notice';
import { StaleDataNotice } from '../../components/QueryStatus';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionCard } from '../../components/SectionCard';
import { StackScreen } from '../../components/StackScreen';
import { EmptyState } from '../../components/StateMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { EntryActions } from './EntryActions';
import { EntryFlagNotices } from './EntryFlagNotices';
import { EntryHistory } from './EntryHistory';
import { EntryTimeline } from './EntryTimeline';
import { useCurrentEntry } from './useEntries';

function summarizeEntry(entry, now) {
  if (entry.isVoided) {
    return { tone: 'neutral', labelKey: 'hours.detail.notCounted', minutes: 0 };
  }
  if (isEntryOpen(entry)) {
    const minutes = Math.max(Math.floor(getRunningWorkMs(entry, now) / MINUTE_MS), 0);
    return { tone: 'success', labelKey: 'hours.running', minutes };
  }
  return { tone: 'primary', labelKey: 'hours.worked', minutes: entry.workedMinutes };
}

function EntryTotalCard({ entry, showsMember, now }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { tone, labelKey, minutes } = summarizeEntry(entry, now);
  const textStyle = [styles.totalText, { color: useTheme().tones[tone].foreground }];
  const shiftText = entry.shift
    ? t('hours.shiftTimes', { times: formatTimeRange(entry.shift.startsAt, entry.shift.endsAt) })
    : t('hours.unscheduled');
  return (
    <SectionCard tone={tone}>
      {showsMember && (
        <Text variant="titleMedium" style={textStyle}>
          {entry.displayName}
        </Text>
      )}
      <Text variant="displaySmall" style={textStyle}>
        {formatMinutes(minutes)}
      </Text>
      <Text variant="bodyMedium" style={textStyle}>
        {joinDetails([t(labelKey), shiftText])}
      </Text>
    </SectionCard>
  );
}

/** `route.params.entry` is a list item. It shows at once, and also without a connection. */
export function EntryDetailScreen({ route }) {
  const { t } = useTranslation();
  const { role, userId } = useMember();
  const { formatDate } = useFormatters();
  const now = useNow();
  const { query, entry } = useCurrentEntry(route.params.entry);
  const refreshControl = usePullToRefresh(() => entry.id && query.refetch());
  const isOwnEntry = entry.userId === userId;
  const isPending = entry.syncState === 'pending';
  const title = formatDate(entry.workDate, 'full');

  // The role can change while this screen is open.
  if (!isOwnEntry && !hasPermission(role, 'viewTeamHours')) {
    return (
      <StackScreen title={title}>
        <EmptyState icon="lock-outline" title={t('common.errors.forbidden')} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title}>
      <ScrollContent refreshControl={refreshControl}>
        <StaleDataNotice query={query} />
        <EntryTotalCard entry={entry} showsMember={!isOwnEntry} now={now} />
        {isPending && (
          <Notice tone="warning" icon="cloud-upload-outline" message={t('hours.detail.pending')} />
        )}
        <EntryFlagNotices entry={entry} now={now} />
        <EntryTimeline entry={entry} />
        {entry.events?.length > 0 && <EntryHistory events={entry.events} />}
        {hasPermission(role, 'editTimeEntries') && !isPending && <EntryActions entry={entry} now={now} />}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  totalText: { textAlign: 'center' },
});
