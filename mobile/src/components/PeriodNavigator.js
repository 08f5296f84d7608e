import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { addDays, addMonths } from '@dutytap/domain/calendar';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/theme';
import { DateTimeDialog } from './DateTimeDialog';
import { IconAction } from './IconAction';

const DAY_COUNT_BY_PERIOD = { day: 1, week: 7 };

function addPeriods(date, period, periodCount) {
  return period === 'month'
    ? addMonths(date, periodCount)
    : addDays(date, periodCount * DAY_COUNT_BY_PERIOD[period]);
}

/** The arrows move `date` by one `period`: 'day', 'week' or 'month'. `title` opens the date picker. */
export function PeriodNavigator({ title, period, date, color, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const foreground = color ?? colors.onSurface;
  return (
    <View style={styles.row}>
      <IconAction
        icon="chevron-left"
        label={t(`common.previousPeriod.${period}`)}
        color={foreground}
        onPress={() => onChange(addPeriods(date, period, -1))}
      />
      <TouchableRipple
        borderless
        role="button"
        aria-live="polite"
        onPress={() => setIsPickerOpen(true)}
        style={styles.titleArea}
      >
        <Text variant="titleMedium" style={[styles.title, { color: foreground }]}>
          {title}
        </Text>
      </TouchableRipple>
      <IconAction
        icon="chevron-right"
        label={t(`common.nextPeriod.${period}`)}
        color={foreground}
        onPress={() => onChange(addPeriods(date, period, 1))}
      />
      {isPickerOpen && (
        <DateTimeDialog
          title={t('common.goToDate')}
          mode="date"
          value={date}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titleArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADIUS.md },
  title: { textAlign: 'center' },
});
