import { useTranslation } from 'react-i18next';
import { getWeekRange, isDateInRange } from '@dutytap/domain/calendar';
import { joinDetails } from '@dutytap/domain/formatting';
import { copyWeekFormSchema } from '@dutytap/domain/schemas/shifts';
import { ApiError } from '@dutytap/domain/api-error';
import { FormSelectField } from '../../components/FormSelectField';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../stores/toast-store';
import { PlannerFormDialog } from './PlannerFormDialog';
import { usePlannerFormatters } from './usePlannerFormatters';
import { addWeeks, useSelectedWeek } from './useSelectedWeek';

const MAX_WEEK_OFFSET = 13;

function listNearbyWeeks(weekStart) {
  return Array.from({ length: 2 * MAX_WEEK_OFFSET + 1 }, (_, index) =>
    getWeekRange(addWeeks(weekStart, index - MAX_WEEK_OFFSET)),
  );
}

async function copyWeek(weekStarts, { api, clientId }) {
  const result = await api.post('/shifts/copy-week', { ...weekStarts, clientId });
  if (result.createdCount + result.skippedCount === 0) {
    throw new ApiError({
      code: 'empty_source_week',
      message: `The week of ${weekStarts.sourceWeekStart} has no shifts`,
    });
  }
  return result;
}

/** Suggests copying the week of `sourceWeekStart` to the next one. After the copy it selects the target week. */
export function CopyWeekDialog({ sourceWeekStart, onClose }) {
  const { t } = useTranslation();
  const { formatWeek } = usePlannerFormatters();
  const { today, selectWeek } = useSelectedWeek();
  const defaultValues = { sourceWeekStart, targetWeekStart: addWeeks(sourceWeekStart, 1) };
  const form = useSchemaForm(copyWeekFormSchema, defaultValues, 'planner');
  const weekOptions = listNearbyWeeks(sourceWeekStart).map((week) => ({
    value: week.from,
    label: joinDetails([formatWeek(week), isDateInRange(today, week) && t('planner.currentWeek')]),
  }));

  function showResult({ createdCount, skippedCount }, { targetWeekStart }) {
    const skippedText = skippedCount > 0 && t('planner.copy.skipped', { total: skippedCount });
    showToast(joinDetails([t('planner.copy.done', { count: createdCount }), skippedText]));
    selectWeek(targetWeekStart);
  }

  const mutation = useCompanyMutation(copyWeek, { onSuccess: showResult });
  return (
    <PlannerFormDialog
      title={t('planner.copy.action')}
      description={t('planner.copy.description')}
      submitLabel={t('planner.copy.submit')}
      form={form}
      mutation={mutation}
      onClose={onClose}
    >
      <FormSelectField name="sourceWeekStart" label={t('planner.copy.source')} options={weekOptions} />
      <FormSelectField name="targetWeekStart" label={t('planner.copy.target')} options={weekOptions} />
    </PlannerFormDialog>
  );
}
