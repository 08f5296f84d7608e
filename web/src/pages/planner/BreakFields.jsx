import { mdiClose, mdiCoffeeOutline } from '@mdi/js';
import { Button, IconButton, Stack } from '@mui/material';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_SHIFT_BREAK_COUNT, wallClockShiftSchema } from '@dutytap/domain/schemas/shifts';
import { computePlannedMinutes } from '@dutytap/domain/shift-lookup';
import { buildShiftTimes, isOvernightShift, suggestBreakStartTime } from '@dutytap/domain/shift-times';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { TimeField } from './TimeField';

const DEFAULT_BREAK_MINUTES = '30';

function BreakRow({ index, onRemove }) {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <Stack direction="row" spacing={1.5} sx={{ pb: 0.5 }}>
      <TimeField name={`breaks.${index}.startTime`} label={t('planner.form.breakStart', { number })} />
      <Stack direction="row" sx={{ width: '100%', alignItems: 'flex-start' }}>
        <FormTextField
          name={`breaks.${index}.minutes`}
          label={t('planner.form.minutes')}
          autoComplete="off"
          slotProps={{
            htmlInput: { inputMode: 'numeric', 'aria-label': t('planner.form.breakMinutes', { number }) },
          }}
        />
        <IconButton
          edge="end"
          aria-label={t('planner.form.removeBreak', { number })}
          onClick={onRemove}
          sx={{ mt: 0.5 }}
        >
          <Icon path={mdiClose} />
        </IconButton>
      </Stack>
    </Stack>
  );
}

function DurationBadges({ wallClockShift }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatHours } = useFormatters();
  const plannedMinutes = computePlannedMinutes(buildShiftTimes(wallClockShift, timeZone));
  return (
    <>
      {isOvernightShift(wallClockShift) && (
        <StatusBadge tone="neutral" label={t('planner.form.endsNextDay')} />
      )}
      {plannedMinutes > 0 && (
        <StatusBadge
          tone="primary"
          label={t('planner.form.plannedTime', { duration: formatHours(plannedMinutes) })}
        />
      )}
    </>
  );
}

/** Edits the useFieldArray `breakArray`, and shows the working time that remains on `date`. */
export function BreakFields({ breakArray: { fields, append, remove }, date }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const values = useWatch();
  const { data: wallClockShift } = wallClockShiftSchema.safeParse({ ...values, date });

  function addBreak() {
    const startTime = wallClockShift ? suggestBreakStartTime(wallClockShift, timeZone) : '';
    append({ startTime, minutes: DEFAULT_BREAK_MINUTES });
  }

  return (
    <Stack spacing={1.5}>
      {fields.map(({ id }, index) => (
        <BreakRow key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <Stack direction="row" sx={{ flexWrap: 'wrap', alignItems: 'center', gap: 1 }}>
        <Button
          variant="outlined"
          startIcon={<Icon path={mdiCoffeeOutline} />}
          disabled={fields.length >= MAX_SHIFT_BREAK_COUNT}
          onClick={addBreak}
          sx={{ mr: 'auto' }}
        >
          {t('planner.form.addBreak')}
        </Button>
        {wallClockShift && <DurationBadges wallClockShift={wallClockShift} />}
      </Stack>
    </Stack>
  );
}
