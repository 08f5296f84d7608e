import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findNextInstantAt, moveBreak } from '@dutytap/domain/entry-draft';
import { WallClockField } from '../../components/DateTimeFields';
import { FieldError } from '../../components/FieldError';
import { IconAction } from '../../components/IconAction';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';

export function BreakField({
  entryBreak,
  times: { clockInAt, clockOutAt },
  errorMessage,
  onChange,
  onRemove,
}) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatTime } = useFormatters();
  const { startAt } = entryBreak;
  const endAt = entryBreak.endAt ?? clockOutAt;
  const fieldProps = { mode: 'time', hasError: Boolean(errorMessage), style: styles.field };
  return (
    <View>
      <View style={styles.row}>
        <WallClockField
          label={t('hours.form.breakStart')}
          value={formatTime(startAt)}
          onChange={(time) => onChange(moveBreak(entryBreak, findNextInstantAt(time, clockInAt, timeZone)))}
          {...fieldProps}
        />
        <WallClockField
          label={t('hours.form.breakEnd')}
          value={formatTime(endAt ?? startAt)}
          valueText={endAt ? formatTime(endAt) : t('hours.running')}
          onChange={(time) => onChange({ startAt, endAt: findNextInstantAt(time, startAt, timeZone) })}
          {...fieldProps}
        />
        <IconAction icon="close" label={t('hours.form.removeBreak')} onPress={onRemove} />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
});
