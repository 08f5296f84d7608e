import { StyleSheet, View } from 'react-native';
import { getWeekRange } from '@dutytap/domain/calendar';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { SectionCard } from '../../components/SectionCard';
import { WeekStrip } from '../../components/WeekStrip';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** Gives, for example, '28 Dec – 3 Jan', with the year if the week ends in another year than `today`. */
function formatWeekTitle({ from, to }, today, formatDate) {
  const [endYear] = to.split('-');
  const endText = formatDate(to, today.startsWith(endYear) ? 'dayMonth' : 'dayMonthYear');
  return `${formatDate(from, 'dayMonth')} – ${endText}`;
}

export function WeekPicker({ days, selectedDate, today, onSelectDate }) {
  const { formatDate } = useFormatters();
  return (
    <SectionCard style={styles.card}>
      <View style={styles.navigator}>
        <PeriodNavigator
          title={formatWeekTitle(getWeekRange(selectedDate), today, formatDate)}
          period="week"
          date={selectedDate}
          onChange={onSelectDate}
        />
      </View>
      <WeekStrip days={days} selectedDate={selectedDate} today={today} onSelectDate={onSelectDate} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: SPACING.gap },
  navigator: { marginHorizontal: -SPACING.md },
});
