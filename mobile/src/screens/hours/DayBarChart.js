import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { listDates } from '@dutytap/domain/calendar';
import { formatMinutes } from '@dutytap/domain/formatting';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionCard } from '../../components/SectionCard';
import { MAX_CELL_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const MONTH_PLOT_HEIGHT = 72;
const WEEK_PLOT_HEIGHT = 48;
// Keeps a period with only a few minutes from drawing a full bar.
const MIN_SCALE_MINUTES = 8 * 60;
const MONTH_LABEL_INTERVAL_DAYS = 7;

function buildBars(range, days) {
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.workedMinutes));
  return listDates(range).map((date) => {
    const workedMinutes = days.find((day) => day.date === date)?.workedMinutes ?? 0;
    return { date, workedMinutes, ratio: workedMinutes / scaleMinutes };
  });
}

function BarColumn({ ratio, plotHeight, label, labelStyle }) {
  const { colors } = useTheme();
  const backgroundColor = ratio > 0 ? colors.primary : colors.outlineVariant;
  return (
    <View style={styles.column}>
      <View style={[styles.plot, { height: plotHeight }]}>
        <View style={[styles.bar, { height: ratio * plotHeight, backgroundColor }]} />
      </View>
      {label && (
        <SecondaryText
          variant="bodySmall"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={[styles.label, labelStyle]}
        >
          {label}
        </SecondaryText>
      )}
    </View>
  );
}

function WeekChart({ bars, selectedDate, onSelectDate }) {
  const { foreground, background } = useTheme().tones.primary;
  const { formatDate } = useFormatters();
  return (
    <SectionCard style={[styles.row, styles.weekCard]}>
      {bars.map(({ date, workedMinutes, ratio }) => (
        <TouchableRipple
          key={date}
          borderless
          role="button"
          aria-label={`${formatDate(date, 'full')}: ${formatMinutes(workedMinutes)}`}
          aria-selected={date === selectedDate}
          onPress={() => onSelectDate(date)}
          style={[styles.weekDay, date === selectedDate && { backgroundColor: background }]}
        >
          <BarColumn
            ratio={ratio}
            plotHeight={WEEK_PLOT_HEIGHT}
            label={formatDate(date, 'weekday')}
            labelStyle={date === selectedDate && [styles.selectedLabel, { color: foreground }]}
          />
        </TouchableRipple>
      ))}
    </SectionCard>
  );
}

function MonthChart({ bars }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <SectionCard style={styles.monthCard}>
      <View accessible role="img" aria-label={t('hours.chart')} style={styles.row}>
        {bars.map(({ date, ratio }, index) => (
          <View key={date} style={styles.monthDay}>
            <BarColumn
              ratio={ratio}
              plotHeight={MONTH_PLOT_HEIGHT}
              label={index % MONTH_LABEL_INTERVAL_DAYS === 0 && formatDate(date, 'day')}
            />
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

/** A bar for each date of the selection's `chartRange`. Each of `days` is `{ date, workedMinutes }`. */
export function DayBarChart({ selection, days }) {
  const bars = buildBars(selection.chartRange, days);
  if (selection.view !== 'day') {
    return <MonthChart bars={bars} />;
  }
  return (
    <WeekChart
      bars={bars}
      selectedDate={selection.date}
      onSelectDate={(date) => selection.updateSelection({ date })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekCard: { padding: SPACING.sm },
  monthCard: { paddingBottom: SPACING.gap },
  weekDay: { flex: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.xs, borderRadius: RADIUS.md },
  monthDay: { flex: 1 },
  column: { alignItems: 'center', gap: SPACING.xs },
  plot: { width: '70%', maxWidth: 18, justifyContent: 'flex-end' },
  bar: { minHeight: 2, borderRadius: 4 },
  label: { width: 40, textAlign: 'center' },
  selectedLabel: { fontWeight: '700' },
});
