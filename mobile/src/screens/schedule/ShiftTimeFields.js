import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computePlannedMinutes } from '@dutytap/domain/shift-lookup';
import { buildShiftTimes, isOvernightShift } from '@dutytap/domain/shift-times';
import { FieldError } from '../../components/FieldError';
import { SectionTitle } from '../../components/SectionTitle';
import { BadgeRow, StatusBadge } from '../../components/StatusBadge';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { FormWallClockField } from './FormWallClockField';

function DurationBadges({ control }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDuration } = useFormatters();
  const values = useWatch({ control });
  const breaks = values.breaks.map((plannedBreak) => ({
    ...plannedBreak,
    minutes: Number(plannedBreak.minutes),
  }));
  const plannedMinutes = computePlannedMinutes(buildShiftTimes({ ...values, breaks }, timeZone));
  return (
    <BadgeRow>
      {plannedMinutes > 0 && (
        <StatusBadge
          tone="primary"
          icon="timer-outline"
          label={t('schedule.form.plannedTime', { duration: formatDuration(plannedMinutes) })}
        />
      )}
      {isOvernightShift(values) && (
        <StatusBadge icon="weather-night" label={t('schedule.form.endsNextDay')} />
      )}
    </BadgeRow>
  );
}

export function ShiftTimeFields({ control, onTimeChange }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const fieldProps = { control, onChange: onTimeChange };
  return (
    <>
      <SectionTitle>{t('schedule.form.times')}</SectionTitle>
      <FormWallClockField
        {...fieldProps}
        name="date"
        mode="date"
        icon="calendar-outline"
        label={t('schedule.form.date')}
      />
      <View>
        <View style={styles.row}>
          <FormWallClockField
            {...fieldProps}
            name="startTime"
            mode="time"
            label={t('common.start')}
            style={styles.field}
          />
          <FormWallClockField
            {...fieldProps}
            name="endTime"
            mode="time"
            label={t('common.end')}
            style={styles.field}
          />
        </View>
        <FieldError message={(errors.date ?? errors.endTime)?.message} />
      </View>
      <DurationBadges control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
