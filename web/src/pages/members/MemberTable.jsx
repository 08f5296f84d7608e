import { mdiAccountCheckOutline, mdiAccountOffOutline, mdiShieldAccountOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { RowActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PersonLabel } from '../../components/PersonLabel';
import { SearchableTable } from '../../components/SearchableTable';
import { StatusBadge } from '../../components/StatusBadge';
import { useDialog } from '../../hooks/useDialog';
import { useMember } from '../../hooks/useMember';
import { useToastMutation } from '../../hooks/useToastMutation';
import { showToast } from '../../stores/toast-store';
import { RoleDialog } from './RoleDialog';

function DeactivateDialog({ member, onClose }) {
  const { t } = useTranslation();
  const isOwnMembership = useMember().userId === member.userId;
  return (
    <ConfirmDialog
      isDestructive
      feature="members"
      title={t('members.deactivateTitle', { name: member.displayName })}
      description={t(isOwnMembership ? 'members.deactivateSelfDescription' : 'members.deactivateDescription')}
      confirmLabel={t('common.deactivate')}
      sendRequest={({ api }) => api.patch(`/members/${member.userId}`, { active: false })}
      onSuccess={() => showToast(t('members.deactivated'))}
      onClose={onClose}
    />
  );
}

export function MemberTable({ members }) {
  const { t } = useTranslation();
  const { dialog, openDialog } = useDialog();
  const reactivation = useToastMutation(
    (userId, { api }) => api.patch(`/members/${userId}`, { active: true }),
    {
      feature: 'members',
      successMessage: t('members.reactivated'),
    },
  );
  const getRoleLabel = ({ role }) => t(`common.roles.${role}`);
  const getStatusLabel = ({ active }) => t(active ? 'members.active' : 'members.inactive');

  const columns = [
    {
      label: t('common.personName'),
      renderCell: ({ displayName, email, active }) => (
        <PersonLabel displayName={displayName} detail={email} tone={active ? 'primary' : 'neutral'} />
      ),
    },
    { label: t('members.role'), renderCell: getRoleLabel },
    {
      label: t('common.status'),
      renderCell: (member) => (
        <StatusBadge label={getStatusLabel(member)} tone={member.active ? 'success' : 'neutral'} />
      ),
    },
  ];

  function listActions(member) {
    return [
      {
        label: t('members.changeRole'),
        icon: mdiShieldAccountOutline,
        onSelect: () => openDialog(RoleDialog, { member }),
      },
      member.active
        ? {
            label: t('common.deactivate'),
            icon: mdiAccountOffOutline,
            onSelect: () => openDialog(DeactivateDialog, { member }),
          }
        : {
            label: t('common.reactivate'),
            icon: mdiAccountCheckOutline,
            onSelect: () => reactivation.mutate(member.userId),
          },
    ];
  }

  return (
    <>
      <SearchableTable
        label={t('members.title')}
        columns={columns}
        rows={members}
        getRowKey={(member) => member.userId}
        getSearchText={(member) =>
          [member.displayName, member.email, getRoleLabel(member), getStatusLabel(member)].join(' ')
        }
        renderActions={(member) => <RowActionMenu rowName={member.displayName} items={listActions(member)} />}
      />
      {dialog}
    </>
  );
}
