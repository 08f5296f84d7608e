import { mdiTrashCanOutline } from '@mdi/js';
import { IconButton, Tooltip } from '@mui/material';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createShiftFormSchema } from '@dutytap/domain/schemas/shifts';
import { pickChangedFields } from '@dutytap/domain/changed-fields';
import { toShiftFormValues } from '@dutytap/domain/shift-times';
import { FormAutocompleteField } from '../../components/FormAutocompleteField';
import { Icon } from '../../components/Icon';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useDialog } from '../../hooks/useDialog';
import { useMember } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../stores/toast-store';
import { DaysField } from './DaysField';
import { DeleteShiftDialog } from './DeleteShiftDialog';
import { PlannerFormDialog } from './PlannerFormDialog';
import { listMemberOptions } from './shift-form-values';
import { ShiftFields } from './ShiftFields';

// Places the button beside the dialog's title. The doubled selector overrides the form's spacing.
const DELETE_BUTTON_STYLES = { '&&': { position: 'absolute', top: 12, right: 12, m: 0 } };

/** The optional `targetCell`, `{ userId, date }`, is the cell on which `shift` was dropped. */
export function EditShiftDialog({ plan, shift, targetCell, onClose }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { dialog, openDialog } = useDialog();
  const defaultValues = { ...toShiftFormValues(shift, timeZone), ...targetCell };
  const form = useSchemaForm(createShiftFormSchema(timeZone), defaultValues, 'planner');
  const date = useWatch({ control: form.control, name: 'date' });
  const mutation = useCompanyMutation(
    // Omitting unchanged fields preserves another manager's edits to them.
    (fields, { api }) => api.patch(`/shifts/${shift.id}`, pickChangedFields(shift, fields)),
    { onSuccess: () => showToast(t('planner.form.saved')) },
  );

  return (
    <>
      <PlannerFormDialog
        title={t(targetCell ? 'planner.moveShift' : 'planner.editShift')}
        form={form}
        mutation={mutation}
        onClose={onClose}
      >
        <FormAutocompleteField
          name="userId"
          label={t('planner.form.member')}
          options={listMemberOptions(plan.members, shift.userId)}
        />
        <DaysField name="date" label={t('planner.form.day')} week={plan.week} isExclusive />
        <ShiftFields plan={plan} date={date} savedLocationId={shift.locationId} autoFocus />
        <Tooltip title={t('planner.deletion.action')}>
          <IconButton
            color="error"
            onClick={() => openDialog(DeleteShiftDialog, { shift, onDeleted: onClose })}
            sx={DELETE_BUTTON_STYLES}
          >
            <Icon path={mdiTrashCanOutline} />
          </IconButton>
        </Tooltip>
      </PlannerFormDialog>
      {dialog}
    </>
  );
}
