import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';

async function deleteShift(shiftId, { api }) {
  try {
    await api.delete(`/shifts/${shiftId}`);
  } catch (error) {
    // The shift is already deleted, by another manager or by an attempt whose response was lost.
    if (error.code !== 'not_found') {
      throw error;
    }
  }
}

export function DeleteShiftSheet({ shift, onDeleted, onDismiss }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const getErrorMessage = useErrorMessage('schedule');
  const deleteMutation = useCompanyMutation(deleteShift, {
    onSuccess() {
      showToast(t('schedule.deletion.done'));
      onDeleted();
    },
  });
  return (
    <ConfirmSheet
      title={t('schedule.deletion.title')}
      message={t('schedule.deletion.message', {
        name: shift.displayName,
        start: formatDateTime(shift.startsAt),
      })}
      confirmLabel={t('common.delete')}
      isLoading={deleteMutation.isPending}
      onConfirm={() => deleteMutation.mutate(shift.id)}
      onDismiss={onDismiss}
    >
      {deleteMutation.isError && <Notice message={getErrorMessage(deleteMutation.error)} />}
    </ConfirmSheet>
  );
}
