import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { findOpenBreak, getClockStatus } from '@dutytap/domain/clock';
import { countMinutesBetween } from '@dutytap/domain/entry-duration';
import { joinDetails } from '@dutytap/domain/formatting';
import { findTodaysShift } from '@dutytap/domain/shift-lookup';
import { getZonedDate, isBefore } from '@dutytap/domain/time';
import { SecondaryText } from '../../components/SecondaryText';
import { BadgeRow, PendingUploadBadge, StatusBadge } from '../../components/StatusBadge';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useLocations';
import { useMember } from '../../hooks/useMember';
import { ClockDisplay } from './ClockDisplay';

const TONE_BY_STATUS = { off: 'neutral', on_duty: 'success', on_break: 'warning' };

function useClockCaption({ openEntry, recentEntries, shifts }, now) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDateTime, formatDuration, formatTime } = useFormatters();
  const { getLocationName } = useLocations();
  const isToday = (instant) => getZonedDate(instant, timeZone) === getZonedDate(now, timeZone);
  const formatStart = (instant) => (isToday(instant) ? formatTime(instant) : formatDateTime(instant));

  if (openEntry) {
    const openBreak = findOpenBreak(openEntry);
    return openBreak
      ? t('clock.captions.breakSince', { time: formatStart(openBreak.startAt) })
      : joinDetails([
          t('clock.captions.since', { time: formatStart(openEntry.clockInAt) }),
          getLocationName(openEntry.locationId),
        ]);
  }
  const shift = findTodaysShift(shifts, now, timeZone);
  if (shift && isBefore(now, shift.startsAt)) {
    return t('clock.captions.shiftStartsIn', {
      duration: formatDuration(countMinutesBetween(now, shift.startsAt)),
    });
  }
  const lastClockOutAt = recentEntries.find((entry) => !entry.isVoided)?.clockOutAt;
  if (lastClockOutAt && isToday(lastClockOutAt)) {
    return t('clock.captions.offSince', { time: formatTime(lastClockOutAt) });
  }
  if (shift && isBefore(now, shift.endsAt)) {
    return t('clock.captions.shiftStartedAt', { time: formatTime(shift.startsAt) });
  }
  return t('clock.captions.notClockedIn');
}

export function ClockSummary({ clockState, now }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDate } = useFormatters();
  const caption = useClockCaption(clockState, now);
  const status = getClockStatus(clockState.openEntry);
  const hasPendingEntry = clockState.recentEntries.some((entry) => entry.syncState === 'pending');
  return (
    <View>
      <BadgeRow style={styles.header}>
        <Text variant="titleMedium">{formatDate(getZonedDate(now, timeZone), 'full')}</Text>
        <StatusBadge icon="circle-medium" tone={TONE_BY_STATUS[status]} label={t(`clock.status.${status}`)} />
      </BadgeRow>
      <ClockDisplay openEntry={clockState.openEntry} now={now} />
      <BadgeRow style={styles.captionRow}>
        <SecondaryText style={styles.caption}>{caption}</SecondaryText>
        {hasPendingEntry && <PendingUploadBadge />}
      </BadgeRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', marginBottom: SPACING.sm },
  captionRow: { justifyContent: 'center', minHeight: SPACING.lg },
  caption: { textAlign: 'center' },
});
