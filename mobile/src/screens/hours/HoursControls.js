import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { addDays, addMonths } from '@dutytap/domain/calendar';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { SectionCard } from '../../components/SectionCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import { TeamControls } from './TeamControls';

const VIEWS = ['day', 'month', 'shift'];

function PeriodCard({ selection: { view, date, today, updateSelection } }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDayView = view === 'day';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const dayStyle = isCurrentYear ? 'full' : 'dayMonthYear';
  const addPeriods = isDayView ? addDays : addMonths;
  return (
    <SectionCard tone="primary" style={styles.periodCard}>
      <PeriodNavigator
        title={formatDate(date, isDayView ? dayStyle : 'monthYear')}
        previousLabel={isDayView ? t('hours.previousDay') : t('hours.previousMonth')}
        nextLabel={isDayView ? t('hours.nextDay') : t('hours.nextMonth')}
        color={tones.primary.foreground}
        onPrevious={() => updateSelection({ date: addPeriods(date, -1) })}
        onNext={() => updateSelection({ date: addPeriods(date, 1) })}
        onPressTitle={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          title={t('hours.goToDate')}
          mode="date"
          value={date}
          onChange={(newDate) => updateSelection({ date: newDate })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </SectionCard>
  );
}

export function HoursControls({ selection }) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('hours.view')}
        options={VIEWS.map((view) => ({ value: view, label: t(`hours.views.${view}`) }))}
        value={selection.view}
        onChange={(view) => selection.updateSelection({ view })}
      />
      {selection.canViewTeam && <TeamControls selection={selection} />}
      <PeriodCard selection={selection} />
    </>
  );
}

const styles = StyleSheet.create({
  periodCard: { padding: 2 },
});
