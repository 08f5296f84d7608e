import { Card } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { companyUpdateSchema } from '@dutytap/domain/schemas/company';
import { pickChangedFields } from '@dutytap/domain/changed-fields';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormAutocompleteField } from '../../components/FormAutocompleteField';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { PageForm } from '../../components/PageForm';
import { PageHeader } from '../../components/PageHeader';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useMember } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../stores/toast-store';

// The browser's list can lack UTC and can spell `currentTimeZone` differently from the server.
function listTimeZoneOptions(currentTimeZone) {
  const timeZones = new Set([...Intl.supportedValuesOf('timeZone'), 'UTC', currentTimeZone]);
  return [...timeZones].map((timeZone) => ({ value: timeZone, label: timeZone.replaceAll('_', ' ') }));
}

export default function CompanyPage() {
  const { t } = useTranslation();
  const { companyName, timeZone } = useMember();
  const form = useSchemaForm(companyUpdateSchema, { name: companyName, timezone: timeZone });
  const { defaultValues, isDirty, dirtyFields } = form.formState;

  function handleSaved({ name, timezone }) {
    form.reset({ name, timezone });
    showToast(t('company.saved'));
  }
  const mutation = useCompanyMutation(
    (fields, { api }) => api.patch('/company', pickChangedFields(defaultValues, fields)),
    { onSuccess: handleSaved },
  );

  return (
    <>
      <PageHeader title={t('company.title')} description={t('company.description')} />
      <Card sx={{ maxWidth: 560, p: { xs: 2, sm: 3 }, pt: { xs: 3 } }}>
        <PageForm form={form} mutation={mutation} submitLabel={t('common.save')} submitAlignment="flex-end">
          <FormTextField name="name" label={t('company.name')} autoComplete="organization" />
          <FormAutocompleteField
            name="timezone"
            label={t('company.timeZone')}
            helperText={t('company.timeZoneHint')}
            options={listTimeZoneOptions(timeZone)}
          />
          {dirtyFields.timezone && <Notice tone="warning">{t('company.timeZoneWarning')}</Notice>}
        </PageForm>
      </Card>
      {isDirty && <DiscardGuard />}
    </>
  );
}
