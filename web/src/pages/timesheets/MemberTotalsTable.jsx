import { mdiChartBoxOutline, mdiChevronRight } from '@mdi/js';
import { IconButton } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '@dutytap/domain/formatting';
import { Icon } from '../../components/Icon';
import { PersonLabel } from '../../components/PersonLabel';
import { SearchableTable } from '../../components/SearchableTable';
import { StateMessage } from '../../components/StateMessage';
import { StatusBadge } from '../../components/StatusBadge';
import { buildMemberRows } from './member-rows';

export function MemberTotalsTable({ members, reviewEntries, onSelect }) {
  const { t, i18n } = useTranslation();
  const getReviewLabel = ({ reviewCount }) =>
    reviewCount > 0 ? t('timesheets.review.badge', { reviewCount }) : '';

  const columns = [
    { label: t('common.personName'), renderCell: (row) => <PersonLabel displayName={row.displayName} /> },
    {
      label: t('timesheets.notes'),
      renderCell: (row) => row.reviewCount > 0 && <StatusBadge tone="warning" label={getReviewLabel(row)} />,
    },
    { label: t('timesheets.entries'), align: 'right', renderCell: (row) => row.entryCount },
    {
      label: t('timesheets.breaks'),
      align: 'right',
      renderCell: (row) => formatMinutes(row.breakDurationMinutes),
    },
    {
      label: t('timesheets.worked'),
      align: 'right',
      renderCell: (row) => <b>{formatMinutes(row.workedMinutes)}</b>,
    },
  ];

  return (
    <SearchableTable
      label={t('timesheets.title')}
      columns={columns}
      rows={buildMemberRows(members, reviewEntries, i18n.language)}
      getRowKey={(row) => row.userId}
      getSearchText={(row) => `${row.displayName} ${getReviewLabel(row)}`}
      renderActions={(row) => (
        <IconButton
          aria-label={t('timesheets.showEntries', { name: row.displayName })}
          onClick={() => onSelect(row)}
        >
          <Icon path={mdiChevronRight} />
        </IconButton>
      )}
      onRowClick={onSelect}
      emptyState={
        <StateMessage
          icon={mdiChartBoxOutline}
          title={t('timesheets.empty.title')}
          description={t('timesheets.empty.description')}
        />
      }
    />
  );
}
