import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { getWeekRange } from '@dutytap/domain/calendar';
import { formatMinutes } from '@dutytap/domain/formatting';
import { getZonedDate } from '@dutytap/domain/time';
import { summarizeWeek } from '@dutytap/domain/week-summary';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionCard } from '../../components/SectionCard';
import { BadgeRow } from '../../components/StatusBadge';
import { WeekStrip } from '../../components/WeekStrip';
import { SPACING } from '../../constants/theme';
import { useMember } from '../../hooks/useMember';

export function WeekCard({ entries, shifts, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useMember();
  const today = getZonedDate(now, timeZone);
  const { days, workedMinutes, plannedMinutes } = summarizeWeek(
    { entries, shifts },
    getWeekRange(today),
    timeZone,
  );
  const totals = { worked: formatMinutes(workedMinutes), planned: formatMinutes(plannedMinutes) };

  function openDay(date) {
    const { status } = days.find((day) => day.date === date);
    navigation.navigate(status === 'worked' ? 'Hours' : 'Schedule', { date });
  }

  return (
    <SectionCard style={styles.card}>
      <BadgeRow style={styles.header}>
        <Text variant="titleMedium">{t('clock.thisWeek')}</Text>
        <SecondaryText>
          {plannedMinutes > 0 ? t('clock.workedOfPlanned', totals) : t('clock.workedTotal', totals)}
        </SecondaryText>
      </BadgeRow>
      <WeekStrip days={days} selectedDate={today} onSelectDate={openDay} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.gap },
  header: { justifyContent: 'space-between' },
});
