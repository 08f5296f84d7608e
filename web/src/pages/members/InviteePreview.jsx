import { Typography } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { PreviewTable } from '../../components/PreviewTable';
import { StatusBadge } from '../../components/StatusBadge';

function RowStatus({ row: { errorCode, skipCode, roleName } }) {
  const { t } = useTranslation();
  if (errorCode) {
    return <StatusBadge tone="error" label={t(`invitations.bulk.rowErrors.${errorCode}`, { roleName })} />;
  }
  if (skipCode) {
    return <StatusBadge tone="neutral" label={t(`invitations.bulk.skipped.${skipCode}`)} />;
  }
  return <StatusBadge tone="success" label={t('invitations.bulk.ready')} />;
}

export function InviteePreview({ rows }) {
  const { t } = useTranslation();
  const columns = [
    {
      label: t('common.personName'),
      renderCell: ({ displayName, email }) => (
        <>
          {displayName}
          <Typography variant="body2" color="textSecondary">
            {email}
          </Typography>
        </>
      ),
    },
    { label: t('invitations.bulk.row'), renderCell: ({ rowNumber }) => rowNumber },
    {
      label: t('members.role'),
      renderCell: ({ role, roleName }) => (role ? t(`common.roles.${role}`) : roleName),
    },
    { label: t('common.status'), renderCell: (row) => <RowStatus row={row} /> },
  ];
  return (
    <PreviewTable
      columns={columns}
      rows={rows}
      isValidRow={(row) => !row.errorCode}
      getRowKey={(row) => row.rowNumber}
    />
  );
}
