import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { SectionCard } from '../../components/SectionCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import { TeamControls } from './TeamControls';

const VIEWS = ['day', 'month', 'shift'];

function PeriodCard({ selection: { view, date, today, updateSelection } }) {
  const { tones } = useTheme();
  const { formatDate } = useFormatters();
  const isDayView = view === 'day';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const dayStyle = isCurrentYear ? 'full' : 'dayMonthYear';
  return (
    <SectionCard tone="primary" style={styles.periodCard}>
      <PeriodNavigator
        title={formatDate(date, isDayView ? dayStyle : 'monthYear')}
        period={isDayView ? 'day' : 'month'}
        date={date}
        color={tones.primary.foreground}
        onChange={(newDate) => updateSelection({ date: newDate })}
      />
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
