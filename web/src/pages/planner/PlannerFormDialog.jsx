import { AlertTitle, Box } from '@mui/material';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/FormDialog';
import { Notice } from '../../components/Notice';
import { usePlannerFormatters } from './usePlannerFormatters';

const CONFLICT_ERROR_CODES = ['shift_overlap', 'invalid_shift_copy'];
const MAX_LISTED_CONFLICT_COUNT = 50;

function scrollIntoView(element) {
  element?.scrollIntoView({ block: 'nearest' });
}

function ConflictNotice({ error: { code, details } }) {
  const { t } = useTranslation();
  const { formatConflict } = usePlannerFormatters();
  const omittedCount = details.length - MAX_LISTED_CONFLICT_COUNT;
  return (
    <Notice tone="error" ref={scrollIntoView}>
      <AlertTitle>{t(`planner.errors.${code}`)}</AlertTitle>
      <Box component="ul" sx={{ display: 'grid', gap: 0.5, m: 0, p: 0, listStyle: 'none' }}>
        {details.slice(0, MAX_LISTED_CONFLICT_COUNT).map((conflict, index) => (
          <li key={index}>
            <strong>{conflict.displayName}:</strong> {formatConflict(conflict)}
          </li>
        ))}
        {omittedCount > 0 && <li>{t('planner.more', { total: omittedCount })}</li>}
      </Box>
    </Notice>
  );
}

/** A FormDialog that lists the shifts for which the server rejected the request. */
export function PlannerFormDialog({ form, mutation, children, ...dialogProps }) {
  const hasConflicts = CONFLICT_ERROR_CODES.includes(mutation.error?.code);
  const {
    subscribe,
    trigger,
    formState: { isSubmitted },
  } = form;

  // The form revalidates only the edited field, but here one field can resolve the error of another.
  useEffect(() => {
    if (isSubmitted) {
      return subscribe({ formState: { values: true }, callback: () => trigger() });
    }
  }, [isSubmitted, subscribe, trigger]);

  return (
    <FormDialog
      maxWidth="sm"
      feature="planner"
      form={form}
      mutation={mutation}
      error={hasConflicts ? null : mutation.error}
      {...dialogProps}
    >
      {children}
      {hasConflicts && <ConflictNotice error={mutation.error} />}
    </FormDialog>
  );
}
