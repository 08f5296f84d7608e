import { Stack } from '@mui/material';
import { FormProvider } from 'react-hook-form';
import { ErrorNotice } from './ErrorNotice';
import { SubmitButton } from './SubmitButton';

/** The counterpart of FormDialog for a form on a page. */
export function PageForm({ form, mutation, feature, submitLabel, submitAlignment = 'stretch', children }) {
  return (
    <Stack
      component="form"
      noValidate
      spacing={2.5}
      onSubmit={form.handleSubmit((values) => mutation.mutate(values))}
    >
      <FormProvider {...form}>{children}</FormProvider>
      <ErrorNotice error={mutation.error} feature={feature} />
      <SubmitButton isPending={mutation.isPending} sx={{ alignSelf: submitAlignment }}>
        {submitLabel}
      </SubmitButton>
    </Stack>
  );
}
