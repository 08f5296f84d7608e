import { useTranslation } from 'react-i18next';
import { tagFormSchema } from '@dutytap/domain/schemas/nfc-tags';
import { pickChangedFields } from '@dutytap/domain/changed-fields';
import { FormAutocompleteField } from '../../components/FormAutocompleteField';
import { FormDialog } from '../../components/FormDialog';
import { FormTextField } from '../../components/FormTextField';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../stores/toast-store';
import { listLocationOptions } from '../locations/location-options';

export function EditTagDialog({ tag, locations, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(tagFormSchema, { label: tag.label, locationId: tag.locationId });
  const mutation = useCompanyMutation(
    (fields, { api }) => api.patch(`/nfc-tags/${tag.id}`, pickChangedFields(tag, fields)),
    { onSuccess: () => showToast(t('nfc.saved')) },
  );
  const locationOptions = listLocationOptions(locations, tag.locationId);

  return (
    <FormDialog
      title={t('nfc.editTitle')}
      description={t('nfc.editDescription')}
      form={form}
      mutation={mutation}
      onClose={onClose}
    >
      <FormTextField name="label" label={t('nfc.label')} autoComplete="off" autoFocus />
      <FormAutocompleteField name="locationId" label={t('common.location')} options={locationOptions} />
    </FormDialog>
  );
}
