import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getZonedDate } from '@dutytap/domain/time';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormFooter } from '../../components/FormFooter';
import { FormTextField } from '../../components/FormTextField';
import { IconAction } from '../../components/IconAction';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { DeleteShiftSheet } from './DeleteShiftSheet';
import { ShiftAssignmentFields } from './ShiftAssignmentFields';
import { ShiftBreakFields } from './ShiftBreakFields';
import { ShiftTimeFields } from './ShiftTimeFields';
import { useShiftForm } from './useShiftForm';

function useSaveErrorMessage(error) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDate, formatTimeRange } = useFormatters();
  const getErrorMessage = useErrorMessage('schedule');

  function describeOverlap({ displayName, otherShift }) {
    return t('schedule.form.overlap', {
      name: displayName,
      date: formatDate(getZonedDate(otherShift.startsAt, timeZone), 'medium'),
      times: formatTimeRange(otherShift.startsAt, otherShift.endsAt),
    });
  }

  if (!error) {
    return null;
  }
  return error.code === 'shift_overlap'
    ? error.details.map(describeOverlap).join('\n')
    : getErrorMessage(error);
}

/** Route parameters: the `shift` to edit, or the `date` of a new one. */
export function ShiftFormScreen({ route }) {
  const { shift, date } = route.params;
  const { t } = useTranslation();
  const { form, saveMutation } = useShiftForm(shift, date);
  const { errors, isDirty, isSubmitted } = form.formState;
  const saveErrorMessage = useSaveErrorMessage(saveMutation.error);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  // The form revalidates only the edited field, but one time can resolve the error of another.
  function revalidateTimes() {
    if (isSubmitted) {
      form.trigger();
    }
  }

  const deleteAction = shift && (
    <IconAction
      icon="trash-can-outline"
      label={t('schedule.deletion.action')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <StackScreen title={shift ? t('schedule.editShift') : t('schedule.addShift')} headerAction={deleteAction}>
      <ScrollContent>
        <ShiftAssignmentFields control={form.control} savedShift={shift} />
        <ShiftTimeFields control={form.control} onTimeChange={revalidateTimes} />
        <ShiftBreakFields control={form.control} onTimeChange={revalidateTimes} />
        <FormTextField multiline control={form.control} name="note" label={t('schedule.form.note')} />
      </ScrollContent>
      <FormFooter
        errorMessage={Object.keys(errors).length > 0 ? t('common.checkFields') : saveErrorMessage}
        label={t('common.save')}
        isLoading={saveMutation.isPending || saveMutation.isSuccess}
        onPress={form.handleSubmit((fields) => saveMutation.mutate(fields))}
      />
      {isConfirmingDeletion && !isDeleted && (
        <DeleteShiftSheet
          shift={shift}
          onDeleted={() => setIsDeleted(true)}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardGuard hasChanges={isDirty} isSaved={saveMutation.isSuccess || isDeleted} />
    </StackScreen>
  );
}
