import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useRuntime } from '../hooks/useRuntime';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';

/**
 * The native picker, open while mounted. `value` is 'YYYY-MM-DD' in `mode` 'date' and 'HH:mm' in `mode`
 * 'time'. A confirmed change calls `onChange(value)`; every way of closing calls `onDismiss`.
 */
export function DateTimeDialog({ title, mode, value, onChange, onDismiss }) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const { isInline, Picker } = useRuntime().dateTimePicker;
  const [draftValue, setDraftValue] = useState(value);

  function confirmValue(selectedValue) {
    if (selectedValue !== value) {
      onChange(selectedValue);
    }
    onDismiss();
  }

  if (!isInline) {
    return <Picker mode={mode} value={value} onChange={confirmValue} onDismiss={onDismiss} />;
  }
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View style={styles.picker}>
        <Picker
          mode={mode}
          value={draftValue}
          language={i18n.language}
          isDark={theme.dark}
          onChange={setDraftValue}
        />
      </View>
      <ActionButton label={t('common.done')} onPress={() => confirmValue(draftValue)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
