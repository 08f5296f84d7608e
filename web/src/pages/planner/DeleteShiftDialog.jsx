import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showToast } from '../../stores/toast-store';
import { usePlannerFormatters } from './usePlannerFormatters';

// not_found means that another manager, or an attempt whose response was lost, has deleted the shift.
function ignoreNotFound(error) {
  if (error.code !== 'not_found') {
    throw error;
  }
}

export function DeleteShiftDialog({ shift, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { formatShift } = usePlannerFormatters();

  function handleSuccess() {
    showToast(t('planner.deletion.done'));
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('planner.deletion.title')}
      description={t('planner.deletion.description', { name: shift.displayName, shift: formatShift(shift) })}
      confirmLabel={t('planner.deletion.confirm')}
      sendRequest={({ api }) => api.delete(`/shifts/${shift.id}`).catch(ignoreNotFound)}
      onSuccess={handleSuccess}
      onClose={onClose}
    />
  );
}
