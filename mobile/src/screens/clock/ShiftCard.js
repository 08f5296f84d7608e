import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { joinDetails } from '@dutytap/domain/formatting';
import { findNextPlannedBreak, findNextShift, findTodaysShift } from '@dutytap/domain/shift-lookup';
import { getZonedDate } from '@dutytap/domain/time';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionCard } from '../../components/SectionCard';
import { BadgeRow, StatusBadge } from '../../components/StatusBadge';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useLocations';
import { useMember } from '../../hooks/useMember';
import { ShiftProgressBar } from './ShiftProgressBar';

function ShiftDetails({ shift, now }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration, formatTime, formatTimeRange } = useFormatters();
  const locationName = useLocations().getLocationName(shift.locationId);
  const nextBreak = findNextPlannedBreak(shift, now);
  return (
    <>
      <BadgeRow style={styles.timeRow}>
        <Text variant="headlineSmall" style={{ color: colors.primary }}>
          {formatTimeRange(shift.startsAt, shift.endsAt)}
        </Text>
        {locationName && <StatusBadge icon="map-marker-outline" label={locationName} />}
      </BadgeRow>
      <ShiftProgressBar shift={shift} now={now} />
      {Boolean(shift.note) && <Text variant="bodyMedium">{shift.note}</Text>}
      {nextBreak && (
        <SecondaryText>
          {t('clock.nextBreak', {
            time: formatTime(nextBreak.startsAt),
            duration: formatDuration(nextBreak.minutes),
          })}
        </SecondaryText>
      )}
    </>
  );
}

// Two texts, so that a narrow screen wraps after the label and not inside the time range.
function NextShiftRow({ shift }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDate, formatTimeRange } = useFormatters();
  const dateText = formatDate(getZonedDate(shift.startsAt, timeZone), 'medium');
  return (
    <View style={styles.nextShiftRow}>
      <SecondaryText>{t('clock.nextShift')}</SecondaryText>
      <SecondaryText>{joinDetails([dateText, formatTimeRange(shift.startsAt, shift.endsAt)])}</SecondaryText>
    </View>
  );
}

export function ShiftCard({ shifts, now }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const todaysShift = findTodaysShift(shifts, now, timeZone);
  const nextShift = findNextShift(shifts, todaysShift?.startsAt ?? now);
  return (
    <SectionCard style={styles.card}>
      <SecondaryText>{t('clock.todaysShift')}</SecondaryText>
      {todaysShift ? (
        <ShiftDetails shift={todaysShift} now={now} />
      ) : (
        <Text variant="titleLarge">{t('clock.noShiftToday')}</Text>
      )}
      {nextShift && <NextShiftRow shift={nextShift} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  nextShiftRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  timeRow: { justifyContent: 'space-between' },
});
