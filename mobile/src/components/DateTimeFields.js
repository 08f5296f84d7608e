import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getZonedDate, getZonedTime, toInstant } from '@dutytap/domain/time';
import { SPACING } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { useMember } from '../hooks/useMember';
import { DateTimeDialog } from './DateTimeDialog';
import { FieldError } from './FieldError';
import { PickerField } from './PickerField';

/** A field for a wall-clock date or time. See DateTimeDialog for `mode` and `value`. */
export function WallClockField({ label, mode, value, onChange, ...fieldProps }) {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' ? formatDate(value, 'medium') : value;
  return (
    <>
      <PickerField label={label} valueText={valueText} onPress={() => setIsOpen(true)} {...fieldProps} />
      {isOpen && (
        <DateTimeDialog
          title={label}
          mode={mode}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/**
 * Edits the instant `value` as a date and a time in the company's time zone. An untouched value keeps its
 * seconds, and its offset in a repeated daylight-saving hour.
 */
export function InstantField({ label, value, errorMessage, onChange }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const date = getZonedDate(value, timeZone);
  const time = getZonedTime(value, timeZone);
  const hasError = Boolean(errorMessage);
  return (
    <View>
      <View style={styles.row}>
        <WallClockField
          label={t('common.dateOf', { label })}
          mode="date"
          value={date}
          hasError={hasError}
          onChange={(newDate) => onChange(toInstant(newDate, time, timeZone))}
          style={styles.field}
        />
        <WallClockField
          label={t('common.timeOf', { label })}
          mode="time"
          value={time}
          hasError={hasError}
          onChange={(newTime) => onChange(toInstant(date, newTime, timeZone))}
          style={styles.field}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
