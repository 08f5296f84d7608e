import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays, getWeekRange } from '@dutytap/domain/calendar';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { SectionCard } from '../../components/SectionCard';
import { WeekStrip } from '../../components/WeekStrip';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const DAYS_PER_WEEK = 7;

/** Gives, for example, '28 Dec – 3 Jan', with the year if the week ends in another year than `today`. */
function formatWeekTitle({ from, to }, today, formatDate) {
  const [endYear] = to.split('-');
  const endText = formatDate(to, today.startsWith(endYear) ? 'dayMonth' : 'dayMonthYear');
  return `${formatDate(from, 'dayMonth')} – ${endText}`;
}

export function WeekPicker({ days, selectedDate, today, onSelectDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  return (
    <SectionCard style={styles.card}>
      <View style={styles.navigator}>
        <PeriodNavigator
          title={formatWeekTitle(getWeekRange(selectedDate), today, formatDate)}
          previousLabel={t('schedule.previousWeek')}
          nextLabel={t('schedule.nextWeek')}
          onPrevious={() => onSelectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
          onNext={() => onSelectDate(addDays(selectedDate, DAYS_PER_WEEK))}
          onPressTitle={() => setIsDatePickerOpen(true)}
        />
      </View>
      <WeekStrip days={days} selectedDate={selectedDate} today={today} onSelectDate={onSelectDate} />
      {isDatePickerOpen && (
        <DateTimeDialog
          title={t('schedule.goToDate')}
          mode="date"
          value={selectedDate}
          onChange={onSelectDate}
          onDismiss={() => setIsDatePickerOpen(false)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: SPACING.gap },
  navigator: { marginHorizontal: -SPACING.md },
});
