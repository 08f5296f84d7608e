import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { MAX_BULK_LOCATION_COUNT, MAX_LOCATION_NAME_LENGTH } from '@dutytap/domain/schemas/locations';
import { FormDialog } from '../../components/FormDialog';
import { FormTextField } from '../../components/FormTextField';
import { PreviewTable } from '../../components/PreviewTable';
import { StatusBadge } from '../../components/StatusBadge';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useFullListQuery } from '../../hooks/useCompanyQuery';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../stores/toast-store';
import { createPastedListSchema } from '../pasted-list-schema';
import { parseLocationList } from './location-list';

const TONE_BY_STATUS = { new: 'success', duplicate: 'neutral', invalid: 'error', invalid_quotes: 'error' };

function isValidRow({ status }) {
  return status === 'new' || status === 'duplicate';
}

function listNewNames(rows) {
  return rows.filter(({ status }) => status === 'new').map(({ name }) => name);
}

function createFormSchema(parseRows, t) {
  const listOptions = {
    parseRows,
    isValidRow,
    listNewItems: listNewNames,
    maxItemCount: MAX_BULK_LOCATION_COUNT,
    feature: 'locations',
  };
  return z.object({ names: createPastedListSchema(listOptions, t) });
}

function LocationPreview({ rows }) {
  const { t } = useTranslation();
  const columns = [
    { label: t('common.name'), renderCell: ({ name }) => name },
    {
      label: t('common.status'),
      renderCell: ({ status }) => (
        <StatusBadge
          label={t(`locations.rowStatuses.${status}`, { maximum: MAX_LOCATION_NAME_LENGTH })}
          tone={TONE_BY_STATUS[status]}
        />
      ),
    },
  ];
  return (
    <PreviewTable columns={columns} rows={rows} isValidRow={isValidRow} getRowKey={(row) => row.index} />
  );
}

export function AddLocationsDialog({ onClose }) {
  const { t } = useTranslation();
  const { data: locations = [] } = useFullListQuery('/locations');
  const existingNames = locations.map(({ name }) => name);
  const parseRows = (text) => parseLocationList(text, existingNames);
  const form = useSchemaForm(createFormSchema(parseRows, t), { names: '' });
  const rows = parseRows(useWatch({ control: form.control, name: 'names' }));
  const newCount = listNewNames(rows).length;
  const mutation = useCompanyMutation(
    ({ names }, { api, clientId }) => api.post('/locations/bulk', { names, clientId }),
    {
      onSuccess: ({ items }) => showToast(t('locations.added', { count: items.length })),
    },
  );

  return (
    <FormDialog
      maxWidth="sm"
      title={t('locations.add')}
      description={t('locations.addDescription')}
      submitLabel={newCount > 0 ? t('locations.addCount', { count: newCount }) : t('common.add')}
      feature="locations"
      form={form}
      mutation={mutation}
      onClose={onClose}
    >
      <FormTextField
        name="names"
        label={t('locations.names')}
        placeholder={t('locations.example')}
        multiline
        rows={5}
        autoFocus
      />
      {rows.length > 0 && <LocationPreview rows={rows} />}
    </FormDialog>
  );
}
