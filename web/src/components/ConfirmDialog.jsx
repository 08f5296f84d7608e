import { Button } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { useCompanyMutation } from '../hooks/useCompanyMutation';
import { BaseDialog } from './BaseDialog';
import { SubmitButton } from './SubmitButton';

/** Asks before `sendRequest({ api, clientId })`, then calls `onSuccess(result)` and closes. */
export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  sendRequest,
  onSuccess,
  onClose,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const mutation = useCompanyMutation((variables, context) => sendRequest(context), { onSuccess });
  return (
    <BaseDialog
      {...dialogProps}
      error={mutation.error}
      onClose={mutation.isPending ? undefined : onClose}
      actions={
        <>
          <Button autoFocus disabled={mutation.isPending} onClick={onClose}>
            {t('common.cancel')}
          </Button>
          <SubmitButton
            color={isDestructive ? 'error' : 'primary'}
            isPending={mutation.isPending}
            onClick={() => mutation.mutate(null, { onSuccess: onClose })}
          >
            {confirmLabel}
          </SubmitButton>
        </>
      }
    />
  );
}
