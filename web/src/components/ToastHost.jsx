import { Alert, Snackbar } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { hideToast, useToastStore } from '../stores/toast-store';

const SUCCESS_DURATION_MS = 5000;

function handleClose(event, reason) {
  if (reason !== 'clickaway') {
    hideToast();
  }
}

/** Shows the message of showToast. An error stays until the user closes it. */
export function ToastHost() {
  const { t } = useTranslation();
  const { toastId, message, severity, isOpen } = useToastStore();
  return (
    <Snackbar
      key={toastId}
      open={isOpen}
      autoHideDuration={severity === 'success' ? SUCCESS_DURATION_MS : null}
      anchorOrigin={{ vertical: 'bottom', horizontal: 'center' }}
      onClose={handleClose}
    >
      <Alert
        variant="filled"
        severity={severity}
        closeText={t('common.close')}
        onClose={hideToast}
        sx={{ alignItems: 'center', color: `${severity}.contrastText`, bgcolor: `${severity}.main` }}
        slotProps={{ action: { sx: { pt: 0 } } }}
      >
        {message}
      </Alert>
    </Snackbar>
  );
}
