import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { MAX_CELL_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';

const MARKER_SIZE = 17;

function WeekDay({ date, status, isSelected, isToday, onPress }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatDate } = useFormatters();
  const markers = {
    worked: { icon: 'check-circle', color: tones.success.foreground },
    planned: { icon: 'circle-outline', color: colors.primary },
    free: { icon: 'minus', color: colors.onSurfaceVariant },
  };
  const statusText = status && t(`common.dayStatus.${status}`);
  const textStyle = isSelected && { color: tones.primary.foreground };
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={[formatDate(date, 'full'), statusText].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.day,
        isToday && { borderColor: colors.outlineVariant },
        isSelected && { backgroundColor: tones.primary.background, borderColor: colors.primary },
      ]}
    >
      <View style={styles.dayContent}>
        <Text variant="bodySmall" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={textStyle}>
          {formatDate(date, 'weekday')}
        </Text>
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={[styles.dayNumber, textStyle]}
        >
          {formatDate(date, 'day')}
        </Text>
        <View style={styles.marker}>
          {status && <Icon source={markers[status].icon} size={MARKER_SIZE} color={markers[status].color} />}
        </View>
      </View>
    </TouchableRipple>
  );
}

/** Each of `days` is `{ date, status }`, where `status` is 'worked', 'planned', 'free', or null when unknown. */
export function WeekStrip({ days, selectedDate, today, onSelectDate }) {
  return (
    <View style={styles.strip}>
      {days.map(({ date, status }) => (
        <WeekDay
          key={date}
          date={date}
          status={status}
          isSelected={date === selectedDate}
          isToday={date === today}
          onPress={() => onSelectDate(date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  day: { flex: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.md },
  dayContent: { alignItems: 'center', gap: 1, paddingVertical: SPACING.xs },
  dayNumber: { fontWeight: '700' },
  marker: { height: MARKER_SIZE },
});
