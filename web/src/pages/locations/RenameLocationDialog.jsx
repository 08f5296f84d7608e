import { useTranslation } from 'react-i18next';
import { locationFormSchema } from '@dutytap/domain/schemas/locations';
import { FormDialog } from '../../components/FormDialog';
import { FormTextField } from '../../components/FormTextField';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../stores/toast-store';

export function RenameLocationDialog({ location, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(locationFormSchema, { name: location.name });
  const mutation = useCompanyMutation((changes, { api }) => api.patch(`/locations/${location.id}`, changes), {
    onSuccess: () => showToast(t('locations.renamed')),
  });
  return (
    <FormDialog
      title={t('locations.renameTitle')}
      description={t('locations.renameDescription')}
      feature="locations"
      form={form}
      mutation={mutation}
      onClose={onClose}
    >
      <FormTextField name="name" label={t('common.name')} autoComplete="off" autoFocus />
    </FormDialog>
  );
}
