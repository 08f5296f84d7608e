import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { defectFieldsSchema } from '@dutytap/domain/schemas/defects';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconAction } from '../../components/IconAction';
import { StackScreen } from '../../components/StackScreen';
import { showToast } from '../../components/ToastHost';
import { useFormDraft } from '../../hooks/useDraft';
import { useQueueSubmit } from '../../hooks/useQueueSubmit';
import { useEnqueueItem } from '../../hooks/useQueuedContent';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DEFECT_REPORT_KIND } from '../../services/sync/content-kinds';
import { REPORT_DRAFT_NAME, ReportFields } from './ReportFields';

const EMPTY_REPORT = { title: '', description: '', locationId: null, priority: 'normal', photos: [] };

/** Going back keeps the input as a draft. */
export function ReportDefectScreen({ navigation }) {
  const { t } = useTranslation();
  const { photoService } = useRuntime();
  const form = useSchemaForm(defectFieldsSchema, EMPTY_REPORT);
  const { isRestored, hasContent, moveDraftToQueue } = useFormDraft(REPORT_DRAFT_NAME, form, EMPTY_REPORT);
  const enqueueItem = useEnqueueItem();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitReport = useQueueSubmit(form, async (fields) => {
    await moveDraftToQueue(() =>
      enqueueItem(DEFECT_REPORT_KIND, { fields, photos: form.getValues('photos') }),
    );
    showToast(t('defects.report.saved'));
    navigation.goBack();
  });

  function discardDraft() {
    form.getValues('photos').forEach(({ fileName }) => photoService.deletePhoto(fileName));
    form.reset();
    setIsConfirmingDiscard(false);
    navigation.goBack();
  }

  return (
    <StackScreen
      title={t('defects.report.title')}
      headerAction={
        hasContent && (
          <IconAction
            icon="trash-can-outline"
            label={t('defects.draft.discard')}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )
      }
    >
      {isRestored && <ReportFields form={form} onSubmit={submitReport} />}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('defects.draft.discardTitle')}
          message={t('defects.draft.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.discardChanges.keepEditing')}
          onConfirm={discardDraft}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </StackScreen>
  );
}
