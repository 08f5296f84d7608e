import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestTimesForConflicts } from '@dutytap/domain/entry-draft';
import { getConflictTimes } from '@dutytap/domain/entry-review';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { CLOCK_ACTION_ICONS } from '../clock/clock-action-icons';
import { ReviewCard } from './ReviewCard';
import { useEntryFormatters } from './useEntryFormatters';

function dismissConflicts(conflicts, { api }) {
  return Promise.all(conflicts.map(({ id }) => api.post(`/team/clock-conflicts/${id}/dismiss`)));
}

function DismissConflictsSheet({ conflicts, onClose }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const mutation = useCompanyMutation(dismissConflicts, { onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('hours.conflicts.dismissTitle')}
      message={t('hours.conflicts.dismissMessage')}
      confirmLabel={t('hours.conflicts.dismissConfirm')}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(conflicts)}
      onDismiss={onClose}
    >
      {mutation.isError && <Notice message={getErrorMessage(mutation.error)} />}
    </ConfirmSheet>
  );
}

/** The rejected clock actions of one entry, oldest first, and the ways to resolve them. */
export function ConflictCard({ conflicts, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatConflict, formatInterval } = useEntryFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [{ userId, displayName }] = conflicts;
  const { entryId, entryClockInAt, entryClockOutAt } = conflicts.find((conflict) => conflict.entryId) ?? {};
  const description = entryId
    ? t('hours.conflicts.existingEntry', { times: formatInterval(entryClockInAt, entryClockOutAt) })
    : t('hours.conflicts.noEntry');

  function openCreationForm() {
    const initialValues = { userId, ...suggestTimesForConflicts(conflicts, now) };
    navigation.navigate('EntryForm', { initialValues, conflicts });
  }

  function openCorrectionForm() {
    const initialValues = { clockOutAt: getConflictTimes(conflicts).clockOutAt };
    navigation.navigate('EntryForm', { entryId, initialValues, conflicts });
  }

  return (
    <ReviewCard displayName={displayName} description={description}>
      {conflicts.map((conflict) => (
        <Notice
          key={conflict.id}
          tone="warning"
          icon={CLOCK_ACTION_ICONS[conflict.action]}
          message={[formatConflict(conflict), t(`hours.conflicts.reasons.${conflict.code}`)].join('\n')}
        />
      ))}
      <ButtonRow>
        {entryId && (
          <ActionButton
            icon="pencil-outline"
            label={t('hours.conflicts.correct')}
            onPress={openCorrectionForm}
          />
        )}
        <ActionButton
          variant={entryId ? 'tonal' : 'filled'}
          icon="plus"
          label={t('hours.addEntry')}
          onPress={openCreationForm}
        />
        <ActionButton
          variant="outlined"
          label={t('hours.conflicts.dismiss')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      {isSheetOpen && <DismissConflictsSheet conflicts={conflicts} onClose={() => setIsSheetOpen(false)} />}
    </ReviewCard>
  );
}
