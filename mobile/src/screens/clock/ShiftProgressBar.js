import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getPlannedBreakEnd } from '@dutytap/domain/shift-lookup';
import { getElapsedMs } from '@dutytap/domain/time';
import { SPACING } from '../../constants/theme';

const BAR_HEIGHT = 6;

function Segment({ shift, start, end, color }) {
  const toPercentage = (durationMs) =>
    `${Math.max(durationMs / getElapsedMs(shift.startsAt, shift.endsAt), 0) * 100}%`;
  const left = toPercentage(getElapsedMs(shift.startsAt, start));
  const width = toPercentage(getElapsedMs(start, end));
  return <View style={[styles.segment, { left, width, backgroundColor: color }]} />;
}

export function ShiftProgressBar({ shift, now }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <Segment shift={shift} start={shift.startsAt} end={now} color={colors.primary} />
      {shift.breaks.map((plannedBreak) => (
        <Segment
          key={plannedBreak.startsAt}
          shift={shift}
          start={plannedBreak.startsAt}
          end={getPlannedBreakEnd(plannedBreak)}
          color={colors.breakMarker}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, marginVertical: SPACING.xs, overflow: 'hidden' },
  segment: { position: 'absolute', height: BAR_HEIGHT },
});
