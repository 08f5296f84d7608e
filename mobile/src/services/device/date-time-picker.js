// A picker edits a wall-clock string: 'YYYY-MM-DD' in mode 'date', 'HH:mm' in mode 'time'. The native
// control runs in UTC, so neither the device's time zone nor daylight saving can shift the value.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { getZonedDate, getZonedTime } from '@dutytap/domain/time';

const PICKER_TIME_ZONE = 'UTC';
// These regions use a 24-hour clock and start the week on Monday, as the rest of the app does.
const IOS_LOCALES = { en: 'en-GB', de: 'de-DE', pl: 'pl-PL' };
const MONDAY = 1;

function toPickerDate(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function fromPickerDate(mode, date) {
  return mode === 'date' ? getZonedDate(date, PICKER_TIME_ZONE) : getZonedTime(date, PICKER_TIME_ZONE);
}

function IosPicker({ mode, value, language, isDark, onChange }) {
  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      value={toPickerDate(mode, value)}
      timeZoneName={PICKER_TIME_ZONE}
      locale={IOS_LOCALES[language]}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(fromPickerDate(mode, date))}
    />
  );
}

// Uses the imperative API, because the library's Android component reopens whenever a callback changes.
function AndroidPicker({ mode, value, onChange, onDismiss }) {
  const handleValueChange = useEffectEvent((event, date) => onChange(fromPickerDate(mode, date)));
  const handleDismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (event, date) => handleValueChange(event, date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}

/** With `isInline`, `Picker` draws in place and reports every change. Otherwise it opens its own dialog. */
export const dateTimePicker = Platform.select({
  ios: { isInline: true, Picker: IosPicker },
  android: { isInline: false, Picker: AndroidPicker },
});
