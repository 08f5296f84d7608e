import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createBulkShiftFormSchema } from '@dutytap/domain/schemas/shifts';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useMember } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../stores/toast-store';
import { listLocationOptions } from '../locations/location-options';
import { DaysField } from './DaysField';
import { MembersField } from './MembersField';
import { PlannerFormDialog } from './PlannerFormDialog';
import { findDefaultLocationId, listMemberOptions } from './shift-form-values';
import { ShiftFields } from './ShiftFields';

function buildDefaultValues(plan, cell, filterLocationId) {
  const memberShift = plan.shifts.findLast(({ userId }) => userId === cell?.userId);
  return {
    userIds: cell ? [cell.userId] : [],
    dates: cell ? [cell.date] : [],
    locationId: findDefaultLocationId(listLocationOptions(plan.locations), [
      filterLocationId,
      memberShift?.locationId,
    ]),
    startTime: '08:00',
    endTime: '16:00',
    breaks: [],
    note: '',
  };
}

/** Creates one shift for each chosen member and day. The optional `cell`, `{ userId, date }`, preselects both. */
export function AddShiftsDialog({ plan, cell, locationId, onClose }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const form = useSchemaForm(
    createBulkShiftFormSchema(timeZone),
    buildDefaultValues(plan, cell, locationId),
    'planner',
  );
  const [userIds, dates] = useWatch({ control: form.control, name: ['userIds', 'dates'] });
  const shiftCount = userIds.length * dates.length;
  const memberOptions = useMemo(() => listMemberOptions(plan.members), [plan.members]);
  const mutation = useCompanyMutation(
    ({ shifts }, { api, clientId }) => api.post('/shifts/bulk', { shifts, clientId }),
    { onSuccess: ({ items }) => showToast(t('planner.form.added', { count: items.length })) },
  );

  return (
    <PlannerFormDialog
      title={t('planner.addShift')}
      submitLabel={shiftCount > 0 ? t('planner.form.addCount', { count: shiftCount }) : t('common.add')}
      form={form}
      mutation={mutation}
      onClose={onClose}
    >
      <MembersField name="userIds" options={memberOptions} autoFocus={!cell} />
      <DaysField name="dates" label={t('planner.form.days')} week={plan.week} />
      <ShiftFields plan={plan} date={dates[0] ?? plan.week.from} autoFocus={Boolean(cell)} />
    </PlannerFormDialog>
  );
}
