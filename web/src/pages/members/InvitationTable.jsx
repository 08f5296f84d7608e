import { mdiEmailOutline, mdiLinkOff, mdiRefresh } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { RowActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PersonLabel } from '../../components/PersonLabel';
import { SearchableTable } from '../../components/SearchableTable';
import { StateMessage } from '../../components/StateMessage';
import { StatusBadge } from '../../components/StatusBadge';
import { useDialog } from '../../hooks/useDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { showToast } from '../../stores/toast-store';

const TONE_BY_STATUS = { pending: 'primary', expired: 'warning', email_failed: 'error' };

export function InvitationTable({ invitations, onReissued }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { dialog, openDialog } = useDialog();

  const columns = [
    {
      label: t('common.personName'),
      renderCell: ({ displayName, email }) => (
        <PersonLabel displayName={displayName} detail={email} tone="neutral" />
      ),
    },
    { label: t('members.role'), renderCell: ({ role }) => t(`common.roles.${role}`) },
    { label: t('invitations.validUntil'), renderCell: ({ expiresAt }) => formatDateTime(expiresAt) },
    {
      label: t('common.status'),
      renderCell: ({ status }) => (
        <StatusBadge label={t(`invitations.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
      ),
    },
  ];

  function confirmReissue({ id, email }) {
    openDialog(ConfirmDialog, {
      title: t('invitations.reissueTitle'),
      description: t('invitations.reissueDescription', { email }),
      confirmLabel: t('invitations.reissue'),
      sendRequest: ({ api }) => api.post(`/invitations/${id}/reissue`),
      onSuccess: (invitation) => onReissued([invitation]),
    });
  }

  function confirmRevocation({ id, email }) {
    openDialog(ConfirmDialog, {
      isDestructive: true,
      title: t('invitations.revokeTitle'),
      description: t('invitations.revokeDescription', { email }),
      confirmLabel: t('invitations.revoke'),
      sendRequest: ({ api }) => api.delete(`/invitations/${id}`),
      onSuccess: () => showToast(t('invitations.revoked')),
    });
  }

  function listActions(invitation) {
    return [
      { label: t('invitations.reissue'), icon: mdiRefresh, onSelect: () => confirmReissue(invitation) },
      { label: t('invitations.revoke'), icon: mdiLinkOff, onSelect: () => confirmRevocation(invitation) },
    ];
  }

  return (
    <>
      <SearchableTable
        label={t('invitations.title')}
        columns={columns}
        rows={invitations}
        getSearchText={({ displayName, email, status }) =>
          [displayName, email, t(`invitations.statuses.${status}`)].join(' ')
        }
        renderActions={(invitation) => (
          <RowActionMenu rowName={invitation.displayName} items={listActions(invitation)} />
        )}
        emptyState={
          <StateMessage
            icon={mdiEmailOutline}
            title={t('invitations.empty.title')}
            description={t('invitations.empty.description')}
          />
        }
      />
      {dialog}
    </>
  );
}
