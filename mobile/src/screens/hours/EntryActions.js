import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEntryOpen } from '@dutytap/domain/entry-review';
import { suggestClockOutTime } from '@dutytap/domain/forgotten-clock-out';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { showToast } from '../../components/ToastHost';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { VoidEntrySheet } from './VoidEntrySheet';

function ReviewButton({ entry: { id, version } }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('hours');
  const mutation = useCompanyMutation((body, { api }) => api.post(`/time-entries/${id}/review`, body), {
    onSuccess: () => showToast(t('hours.history.types.reviewed')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  return (
    <ActionButton
      icon="check"
      label={t('hours.actions.review')}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ version })}
    />
  );
}

/** The buttons that review, close and edit `entry`, as far as each applies. */
export function CorrectionButtons({ entry, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = isEntryOpen(entry);

  function openForm(initialValues) {
    navigation.navigate('EntryForm', { entryId: entry.id, initialValues });
  }

  function openFormWithEnd() {
    openForm({ clockOutAt: suggestClockOutTime(entry, entry.shift ? [entry.shift] : [], now) });
  }

  return (
    <ButtonRow>
      {entry.needsReview && <ReviewButton entry={entry} />}
      {isOpen && <ActionButton icon="logout" label={t('hours.actions.close')} onPress={openFormWithEnd} />}
      <ActionButton
        variant={entry.needsReview || isOpen ? 'tonal' : 'filled'}
        icon="pencil-outline"
        label={t('hours.actions.edit')}
        onPress={openForm}
      />
    </ButtonRow>
  );
}

export function EntryActions({ entry, now }) {
  const { t } = useTranslation();
  // Fixed when the sheet opens, so a refetch cannot turn a confirmation to void into one to restore.
  const [sheetAction, setSheetAction] = useState(null);
  const action = entry.isVoided ? 'restore' : 'void';
  return (
    <>
      {!entry.isVoided && <CorrectionButtons entry={entry} now={now} />}
      <ActionButton
        variant="outlined"
        isDestructive={!entry.isVoided}
        icon={entry.isVoided ? 'restore' : 'cancel'}
        label={t(`hours.${action}.action`)}
        onPress={() => setSheetAction(action)}
      />
      {sheetAction && (
        <VoidEntrySheet entry={entry} action={sheetAction} onDismiss={() => setSheetAction(null)} />
      )}
    </>
  );
}
