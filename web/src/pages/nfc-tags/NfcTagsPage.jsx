import { mdiCancel, mdiCheckCircleOutline, mdiNfcVariant, mdiPencilOutline } from '@mdi/js';
import { Typography } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { formatTagUid } from '@dutytap/domain/tag-uid';
import { getZonedDate } from '@dutytap/domain/time';
import { RowActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PageHeader } from '../../components/PageHeader';
import { QueryStatus } from '../../components/QueryStatus';
import { SearchableTable } from '../../components/SearchableTable';
import { StateMessage } from '../../components/StateMessage';
import { StatusBadge } from '../../components/StatusBadge';
import { useFullListQuery } from '../../hooks/useCompanyQuery';
import { useDialog } from '../../hooks/useDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useToastMutation } from '../../hooks/useToastMutation';
import { showToast } from '../../stores/toast-store';
import { EditTagDialog } from './EditTagDialog';

export default function NfcTagsPage() {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDate } = useFormatters();
  const { dialog, openDialog } = useDialog();
  const tagsQuery = useFullListQuery('/nfc-tags');
  const locationsQuery = useFullListQuery('/locations');
  const reactivation = useToastMutation((id, { api }) => api.patch(`/nfc-tags/${id}`, { active: true }), {
    successMessage: t('nfc.reactivated'),
  });

  const columns = [
    {
      label: t('nfc.label'),
      renderCell: ({ label, tagUid }) => (
        <>
          {label}
          <Typography variant="body2" color="textSecondary">
            {formatTagUid(tagUid)}
          </Typography>
        </>
      ),
    },
    { label: t('common.location'), renderCell: ({ locationName }) => locationName },
    {
      label: t('nfc.lastUsed'),
      renderCell: ({ lastUsedAt }) =>
        lastUsedAt ? formatDate(getZonedDate(lastUsedAt, timeZone), 'dayMonthYear') : t('nfc.neverUsed'),
    },
    {
      label: t('common.status'),
      renderCell: ({ active }) => (
        <StatusBadge
          label={t(active ? 'nfc.active' : 'nfc.inactive')}
          tone={active ? 'success' : 'neutral'}
        />
      ),
    },
  ];

  function confirmDeactivation({ id, label }) {
    openDialog(ConfirmDialog, {
      isDestructive: true,
      title: t('nfc.deactivateTitle', { label }),
      description: t('nfc.deactivateDescription'),
      confirmLabel: t('common.deactivate'),
      sendRequest: ({ api }) => api.patch(`/nfc-tags/${id}`, { active: false }),
      onSuccess: () => showToast(t('nfc.deactivated')),
    });
  }

  function listActions(tag, locations) {
    return [
      {
        label: t('nfc.edit'),
        icon: mdiPencilOutline,
        onSelect: () => openDialog(EditTagDialog, { tag, locations }),
      },
      tag.active
        ? { label: t('common.deactivate'), icon: mdiCancel, onSelect: () => confirmDeactivation(tag) }
        : {
            label: t('common.reactivate'),
            icon: mdiCheckCircleOutline,
            onSelect: () => reactivation.mutate(tag.id),
          },
    ];
  }

  return (
    <>
      <PageHeader title={t('nfc.title')} description={t('nfc.description')} />
      <QueryStatus queries={[tagsQuery, locationsQuery]}>
        {(tags, locations) => (
          <SearchableTable
            label={t('nfc.title')}
            columns={columns}
            rows={tags}
            getSearchText={({ label, locationName, tagUid }) =>
              [label, locationName, tagUid, formatTagUid(tagUid)].join(' ')
            }
            renderActions={(tag) => <RowActionMenu rowName={tag.label} items={listActions(tag, locations)} />}
            emptyState={
              <StateMessage
                icon={mdiNfcVariant}
                title={t('nfc.empty.title')}
                description={t('nfc.empty.description')}
              />
            }
          />
        )}
      </QueryStatus>
      {dialog}
    </>
  );
}
