import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SHIFT_BREAK_COUNT } from '@dutytap/domain/schemas/shifts';
import { suggestBreakStartTime } from '@dutytap/domain/shift-times';
import { ActionButton } from '../../components/ActionButton';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { IconAction } from '../../components/IconAction';
import { SectionTitle } from '../../components/SectionTitle';
import { SPACING } from '../../constants/theme';
import { useMember } from '../../hooks/useMember';
import { FormWallClockField } from './FormWallClockField';

const DEFAULT_BREAK_MINUTES = '30';
// Paper draws the outline of a labelled TextInput 6 dp below its top. The picker beside it must match.
const TEXT_INPUT_OUTLINE = { top: 6, height: 50 };

function BreakRow({ control, index, onTimeChange, onRemove }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const number = index + 1;
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.field}>
          <FormWallClockField
            control={control}
            name={`breaks.${index}.startTime`}
            mode="time"
            label={t('schedule.form.breakStart', { number })}
            onChange={onTimeChange}
            style={styles.picker}
          />
        </View>
        <View style={styles.field}>
          <FormTextField
            selectTextOnFocus
            control={control}
            name={`breaks.${index}.minutes`}
            label={t('schedule.form.minutes')}
            aria-label={t('schedule.form.breakMinutes', { number })}
            inputMode="numeric"
            onEndEditing={onTimeChange}
          />
        </View>
        <View style={styles.removeButton}>
          <IconAction icon="close" label={t('schedule.form.removeBreak', { number })} onPress={onRemove} />
        </View>
      </View>
      <FieldError message={errors.breaks?.[index]?.startTime?.message} />
    </View>
  );
}

export function ShiftBreakFields({ control, onTimeChange }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });
  const values = useWatch({ control });

  function addBreak() {
    const startTime = suggestBreakStartTime(values, timeZone);
    append({ startTime, minutes: DEFAULT_BREAK_MINUTES }, { shouldFocus: false });
  }

  function removeBreak(index) {
    remove(index);
    onTimeChange();
  }

  return (
    <>
      <SectionTitle>{t('common.breaks')}</SectionTitle>
      {fields.map(({ id }, index) => (
        <BreakRow
          key={id}
          control={control}
          index={index}
          onTimeChange={onTimeChange}
          onRemove={() => removeBreak(index)}
        />
      ))}
      {fields.length < MAX_SHIFT_BREAK_COUNT && (
        <ActionButton variant="tonal" icon="plus" label={t('common.addBreak')} onPress={addBreak} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flex: 1 },
  picker: { marginTop: TEXT_INPUT_OUTLINE.top, minHeight: TEXT_INPUT_OUTLINE.height },
  removeButton: { marginTop: TEXT_INPUT_OUTLINE.top, marginHorizontal: -SPACING.sm },
});
