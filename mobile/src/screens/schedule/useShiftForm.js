import { useTranslation } from 'react-i18next';
import { createShiftFormSchema } from '@dutytap/domain/schemas/shifts';
import { pickChangedFields } from '@dutytap/domain/changed-fields';
import { toShiftFormValues } from '@dutytap/domain/shift-times';
import { showToast } from '../../components/ToastHost';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useLocations } from '../../hooks/useLocations';
import { useMember } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';

function buildNewValues(date, locationOptions) {
  const locationId = locationOptions.length === 1 ? locationOptions[0].value : null;
  return { userId: null, locationId, date, startTime: '08:00', endTime: '16:00', breaks: [], note: '' };
}

/** Edits `savedShift`, or without one creates a shift on `date`. */
export function useShiftForm(savedShift, date) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { locationOptions } = useLocations();
  const defaultValues = savedShift
    ? toShiftFormValues(savedShift, timeZone)
    : buildNewValues(date, locationOptions);
  const form = useSchemaForm(createShiftFormSchema(timeZone), defaultValues, 'schedule');

  function saveShift(fields, { api, clientId }) {
    if (!savedShift) {
      return api.post('/shifts', { ...fields, clientId });
    }
    // Omitting unchanged fields preserves another manager's edits to them.
    return api.patch(`/shifts/${savedShift.id}`, pickChangedFields(savedShift, fields));
  }

  const saveMutation = useCompanyMutation(saveShift, {
    onSuccess: () => showToast(t('schedule.form.saved')),
  });
  return { form, saveMutation };
}
