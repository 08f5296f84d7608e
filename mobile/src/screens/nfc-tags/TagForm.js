import { useTranslation } from 'react-i18next';
import { tagCreationSchema } from '@dutytap/domain/schemas/nfc-tags';
import { ActionButton } from '../../components/ActionButton';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DuplicateTagSheet } from './DuplicateTagSheet';
import { LocationField } from './LocationField';
import { TagUidField } from './TagUidField';

const registrationSchema = tagCreationSchema.pick({ tagUid: true, label: true, locationId: true });
const EMPTY_REGISTRATION = { tagUid: null, label: '', locationId: null };

function postTag(registration, { api, clientId }) {
  return api.post('/nfc-tags', { clientId, ...registration });
}

export function TagForm() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('nfc');
  const { control, formState, handleSubmit, reset } = useSchemaForm(registrationSchema, EMPTY_REGISTRATION);

  // The screen stays open, because tags are usually registered several at a time.
  function completeRegistration(tag) {
    reset();
    showToast(t('nfc.registration.registered', { location: tag.locationName }));
  }

  const tagMutation = useCompanyMutation(postTag, { onSuccess: completeRegistration });
  const isDuplicate = tagMutation.error?.code === 'tag_already_registered';

  function completeRepeatedRegistration(tag) {
    tagMutation.reset();
    completeRegistration(tag);
  }

  return (
    <>
      <TagUidField control={control} />
      <FormTextField
        control={control}
        name="label"
        label={t('nfc.registration.label')}
        placeholder={t('nfc.registration.labelExample')}
        icon="tag-outline"
        returnKeyType="done"
      />
      <LocationField control={control} />
      {tagMutation.isError && !isDuplicate && <Notice message={getErrorMessage(tagMutation.error)} />}
      <ActionButton
        label={t('nfc.registration.submit')}
        isLoading={tagMutation.isPending}
        onPress={handleSubmit((registration) => tagMutation.mutate(registration))}
      />
      {isDuplicate && (
        <DuplicateTagSheet
          existingTag={tagMutation.error.details}
          registration={tagMutation.variables}
          onRegistered={completeRepeatedRegistration}
          onDismiss={tagMutation.reset}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty} />
    </>
  );
}
