import { Chip, Stack } from '@mui/material';
import { useMemo } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAutocompleteField } from '../../components/FormAutocompleteField';
import { FormTextField } from '../../components/FormTextField';
import { useMember } from '../../hooks/useMember';
import { listLocationOptions } from '../locations/location-options';
import { BreakFields } from './BreakFields';
import { listFrequentTimes } from './shift-form-values';
import { TimeField } from './TimeField';

/** The times, breaks, location and note of a shift in the week of `plan`. The duration is shown for `date`. */
export function ShiftFields({ plan, date, savedLocationId, autoFocus }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { setValue } = useFormContext();
  const breakArray = useFieldArray({ name: 'breaks' });
  const frequentTimes = useMemo(() => listFrequentTimes(plan.shifts, timeZone), [plan.shifts, timeZone]);
  const locationOptions = listLocationOptions(plan.locations, savedLocationId);

  function applyTimes({ startTime, endTime, breaks }) {
    setValue('startTime', startTime, { shouldDirty: true });
    setValue('endTime', endTime, { shouldDirty: true });
    breakArray.replace(breaks);
  }

  return (
    <>
      <Stack spacing={1.25}>
        <Stack direction="row" spacing={1.5}>
          <TimeField name="startTime" label={t('planner.form.start')} autoFocus={autoFocus} />
          <TimeField name="endTime" label={t('planner.form.end')} />
        </Stack>
        {frequentTimes.length > 0 && (
          <Stack
            direction="row"
            role="group"
            aria-label={t('planner.form.frequentTimes')}
            sx={{ flexWrap: 'wrap', gap: 1 }}
          >
            {frequentTimes.map((times, index) => (
              <Chip
                key={index}
                variant="outlined"
                label={[times.startTime, times.endTime].join('–')}
                onClick={() => applyTimes(times)}
              />
            ))}
          </Stack>
        )}
      </Stack>
      <BreakFields breakArray={breakArray} date={date} />
      <Stack direction={{ sm: 'row' }} sx={{ columnGap: 1.5, rowGap: 2.5, '& > *': { flex: 1 } }}>
        <FormAutocompleteField
          name="locationId"
          label={t('common.location')}
          options={locationOptions}
          helperText={locationOptions.length === 0 && t('planner.noLocations')}
        />
        <FormTextField name="note" label={t('planner.form.note')} multiline />
      </Stack>
    </>
  );
}
