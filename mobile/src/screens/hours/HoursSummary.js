import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { formatMinutes } from '@dutytap/domain/formatting';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionCard } from '../../components/SectionCard';
import { MAX_CELL_FONT_SCALE, SPACING } from '../../constants/theme';
import { DayBarChart } from './DayBarChart';

const UNKNOWN_VALUE = '–';

function SummaryTile({ label, value = UNKNOWN_VALUE, color }) {
  return (
    <SectionCard style={styles.tile}>
      <View accessible role="group" aria-label={`${label}: ${value}`}>
        <Text
          variant="headlineSmall"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.tileText, { color }]}
        >
          {value}
        </Text>
        <SecondaryText
          variant="bodySmall"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={styles.tileText}
        >
          {label}
        </SecondaryText>
      </View>
    </SectionCard>
  );
}

/**
 * Three tiles above the chart of `days`. `totals` is undefined while it is unknown. `middleTile` is
 * `{ label, value }`.
 */
export function HoursSummary({ selection, totals, middleTile, days }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <>
      <View style={styles.tiles}>
        <SummaryTile
          label={t('hours.worked')}
          value={totals && formatMinutes(totals.workedMinutes)}
          color={colors.primary}
        />
        <SummaryTile
          label={middleTile.label}
          value={totals && middleTile.value}
          color={tones.success.foreground}
        />
        <SummaryTile
          label={t('common.breaks')}
          value={totals && formatMinutes(totals.breakDurationMinutes)}
          color={tones.warning.foreground}
        />
      </View>
      <DayBarChart selection={selection} days={days} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  tileText: { textAlign: 'center' },
});
