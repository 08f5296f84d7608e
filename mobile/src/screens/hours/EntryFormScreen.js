import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { createEntryFormSchema } from '@dutytap/domain/schemas/time-entries';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormFooter } from '../../components/FormFooter';
import { FormSelectField } from '../../components/FormSelectField';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryStatus';
import { ScrollContent } from '../../components/ScrollContent';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { showToast } from '../../components/ToastHost';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberOptions } from '../../hooks/useMemberOptions';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { EntryTimeFields } from './EntryTimeFields';
import { useEntryQuery } from './useEntries';
import { useEntryFormatters } from './useEntryFormatters';

function pickFormValues({ userId, clockInAt, clockOutAt, breaks }) {
  return { userId, clockInAt, clockOutAt, breaks };
}

function MemberField({ control }) {
  const { t } = useTranslation();
  const { memberOptions, membersQuery } = useMemberOptions({ includesInactive: true });
  return (
    <FormSelectField
      control={control}
      name="userId"
      label={t('common.member')}
      icon="account-outline"
      options={memberOptions}
      optionsQuery={membersQuery}
    />
  );
}

function ConflictsNotice({ conflicts }) {
  const { t } = useTranslation();
  const { formatConflict } = useEntryFormatters();
  const lines = [t('hours.form.resolvesConflicts'), ...conflicts.map(formatConflict)];
  return <Notice tone="warning" icon="flag-outline" message={lines.join('\n')} />;
}

function NewerEntryFooter({ entry, onAccept }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatEntryTimes } = useEntryFormatters();
  const values = joinDetails([
    formatDate(entry.workDate, 'medium'),
    formatEntryTimes(entry),
    entry.isVoided && t('hours.voided'),
  ]);
  return (
    <FormFooter
      errorMessage={t('hours.form.newerValues', { values })}
      icon="refresh"
      label={t('hours.form.loadNewerValues')}
      onPress={onAccept}
    />
  );
}

function EntryForm({ entry, initialValues, conflicts = [] }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('hours');
  const now = useNow();
  // The version of the values that the manager has seen. A background refetch of `entry` must not change it.
  const [version, setVersion] = useState(entry?.version);
  const defaultValues = {
    ...pickFormValues(entry ?? initialValues),
    clockOutAt: entry?.clockOutAt ?? initialValues?.clockOutAt ?? null,
    editReason: '',
  };
  const form = useSchemaForm(createEntryFormSchema(now), defaultValues, 'hours');

  function sendEntry(values, { api, clientId }) {
    // The API refuses null, because an edit cannot reopen an entry.
    const clockOutAt = values.clockOutAt ?? undefined;
    const body = { ...values, clockOutAt, clientId, resolvedConflictIds: conflicts.map(({ id }) => id) };
    return entry ? api.patch(`/time-entries/${entry.id}`, body) : api.post('/team/time-entries', body);
  }

  const mutation = useCompanyMutation(sendEntry, { onSuccess: () => showToast(t('hours.form.saved')) });
  const submitForm = form.handleSubmit((values) => mutation.mutate({ ...values, version }));
  const newerEntry = mutation.error?.details?.currentEntry;
  const { errors, isDirty, isSubmitted } = form.formState;
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
  const saveErrorMessage = mutation.error && getErrorMessage(mutation.error);
  const memberName = (entry ?? conflicts[0])?.displayName;

  function loadNewerEntry() {
    const values = form.getValues();
    const clockOutAt = newerEntry.clockOutAt ?? values.clockOutAt;
    setVersion(newerEntry.version);
    form.reset({ ...values, ...pickFormValues(newerEntry), clockOutAt }, { keepDefaultValues: true });
    mutation.reset();
  }

  return (
    <>
      <ScrollContent>
        {memberName ? <SectionTitle>{memberName}</SectionTitle> : <MemberField control={form.control} />}
        {conflicts.length > 0 && <ConflictsNotice conflicts={conflicts} />}
        <EntryTimeFields form={form} isNewEntry={!entry} now={now} />
        <FormTextField multiline control={form.control} name="editReason" label={t('hours.form.reason')} />
        <SecondaryText variant="bodySmall">{t('hours.form.reasonHint')}</SecondaryText>
      </ScrollContent>
      {newerEntry ? (
        <NewerEntryFooter entry={newerEntry} onAccept={loadNewerEntry} />
      ) : (
        <FormFooter
          errorMessage={hasFieldErrors ? t('common.checkFields') : saveErrorMessage}
          label={t('common.save')}
          isLoading={mutation.isPending || mutation.isSuccess}
          onPress={submitForm}
        />
      )}
      <DiscardGuard hasChanges={isDirty} isSaved={mutation.isSuccess} />
    </>
  );
}

/**
 * Edits the entry `route.params.entryId`, or adds one. `initialValues` has the values of a new entry, or the
 * suggested `clockOutAt` of an open one. Saving dismisses `conflicts`.
 */
export function EntryFormScreen({ route }) {
  const { t } = useTranslation();
  const { entryId, initialValues, conflicts } = route.params;
  const query = useEntryQuery(entryId);
  return (
    <StackScreen title={entryId ? t('hours.actions.edit') : t('hours.addEntry')}>
      {entryId && !query.data ? (
        <QueryFallback query={query} />
      ) : (
        <EntryForm entry={query.data} initialValues={initialValues} conflicts={conflicts} />
      )}
    </StackScreen>
  );
}
