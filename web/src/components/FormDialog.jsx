import { Button, Stack } from '@mui/material';
import { useId, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BaseDialog } from './BaseDialog';
import { DiscardDialog } from './DiscardDialog';
import { DiscardGuard } from './DiscardGuard';
import { SubmitButton } from './SubmitButton';

/**
 * Passes the valid values of `form` (useSchemaForm) to `mutation` (useCompanyMutation) and closes on success.
 * A failure keeps the input, and closing with changes asks first.
 */
export function FormDialog({ form, mutation, submitLabel, onClose, children, ...dialogProps }) {
  const { t } = useTranslation();
  const formId = useId();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;
  const submitForm = form.handleSubmit((values) => mutation.mutate(values, { onSuccess: onClose }));

  function requestClose() {
    if (mutation.isPending) {
      return;
    }
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <>
      <BaseDialog
        error={mutation.error}
        onClose={requestClose}
        actions={
          <>
            <Button disabled={mutation.isPending} onClick={requestClose}>
              {t('common.cancel')}
            </Button>
            <SubmitButton form={formId} isPending={mutation.isPending}>
              {submitLabel ?? t('common.save')}
            </SubmitButton>
          </>
        }
        {...dialogProps}
      >
        <Stack component="form" id={formId} noValidate spacing={2.5} onSubmit={submitForm}>
          <FormProvider {...form}>{children}</FormProvider>
        </Stack>
      </BaseDialog>
      {isDirty && <DiscardGuard />}
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
