import {
  mdiArchiveArrowUpOutline,
  mdiArchiveOutline,
  mdiMapMarkerOutline,
  mdiPencilOutline,
  mdiPlus,
} from '@mdi/js';
import { Button } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { RowActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { QueryStatus } from '../../components/QueryStatus';
import { SearchableTable } from '../../components/SearchableTable';
import { StateMessage } from '../../components/StateMessage';
import { StatusBadge } from '../../components/StatusBadge';
import { useFullListQuery } from '../../hooks/useCompanyQuery';
import { useDialog } from '../../hooks/useDialog';
import { useToastMutation } from '../../hooks/useToastMutation';
import { showToast } from '../../stores/toast-store';
import { AddLocationsDialog } from './AddLocationsDialog';
import { RenameLocationDialog } from './RenameLocationDialog';

export default function LocationsPage() {
  const { t } = useTranslation();
  const { dialog, openDialog } = useDialog();
  const locationsQuery = useFullListQuery('/locations');
  const restoration = useToastMutation((id, { api }) => api.patch(`/locations/${id}`, { active: true }), {
    feature: 'locations',
    successMessage: t('locations.restored'),
  });
  const getStatusLabel = ({ active }) => t(active ? 'locations.active' : 'locations.inactive');

  const columns = [
    { label: t('common.name'), renderCell: ({ name }) => name },
    {
      label: t('common.status'),
      renderCell: (location) => (
        <StatusBadge label={getStatusLabel(location)} tone={location.active ? 'success' : 'neutral'} />
      ),
    },
  ];

  function confirmArchiving({ id, name }) {
    openDialog(ConfirmDialog, {
      title: t('locations.archiveTitle', { name }),
      description: t('locations.archiveDescription'),
      confirmLabel: t('locations.archive'),
      sendRequest: ({ api }) => api.patch(`/locations/${id}`, { active: false }),
      onSuccess: () => showToast(t('locations.archived')),
    });
  }

  function listActions(location) {
    return [
      {
        label: t('locations.rename'),
        icon: mdiPencilOutline,
        onSelect: () => openDialog(RenameLocationDialog, { location }),
      },
      location.active
        ? {
            label: t('locations.archive'),
            icon: mdiArchiveOutline,
            onSelect: () => confirmArchiving(location),
          }
        : {
            label: t('locations.restore'),
            icon: mdiArchiveArrowUpOutline,
            onSelect: () => restoration.mutate(location.id),
          },
    ];
  }

  return (
    <>
      <PageHeader title={t('locations.title')} description={t('locations.description')}>
        <Button
          variant="contained"
          startIcon={<Icon path={mdiPlus} />}
          onClick={() => openDialog(AddLocationsDialog)}
        >
          {t('locations.add')}
        </Button>
      </PageHeader>
      <QueryStatus queries={[locationsQuery]}>
        {(locations) => (
          <SearchableTable
            label={t('locations.title')}
            columns={columns}
            rows={locations}
            getSearchText={(location) => `${location.name} ${getStatusLabel(location)}`}
            renderActions={(location) => (
              <RowActionMenu rowName={location.name} items={listActions(location)} />
            )}
            emptyState={
              <StateMessage
                icon={mdiMapMarkerOutline}
                title={t('locations.empty.title')}
                description={t('locations.empty.description')}
              />
            }
          />
        )}
      </QueryStatus>
      {dialog}
    </>
  );
}
