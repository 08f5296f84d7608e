import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, useTheme } from 'react-native-paper';
import { ROLES } from '@dutytap/domain/permissions';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { useCompanyMutation } from '../../hooks/useCompanyMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useMember } from '../../hooks/useMember';
import { useRuntime } from '../../hooks/useRuntime';

function RoleOption({ role, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={t(`common.roles.${role}`)}
      description={t(`settings.members.roleDescriptions.${role}`)}
      trailing={
        <Icon
          source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? colors.primary : colors.outline}
        />
      }
      onPress={onPress}
    />
  );
}

export function RoleSheet({ member, onDismiss }) {
  const { t } = useTranslation();
  const { sessionService, runInBackground } = useRuntime();
  const getErrorMessage = useErrorMessage('settings');
  const isCurrentUser = member.userId === useMember().userId;
  const [selectedRole, setSelectedRole] = useState(member.role);
  const hasChanged = selectedRole !== member.role;

  function handleSuccess({ displayName, role }) {
    showToast(t('settings.members.roleSaved', { name: displayName, role: t(`common.roles.${role}`) }));
    onDismiss();
    if (isCurrentUser) {
      runInBackground(sessionService.refreshMemberships());
    }
  }

  const roleChange = useCompanyMutation((role, { api }) => api.patch(`/members/${member.userId}`, { role }), {
    onSuccess: handleSuccess,
  });

  return (
    <BottomSheet title={member.displayName} onDismiss={onDismiss}>
      <ListCard>
        {ROLES.map((role) => (
          <RoleOption
            key={role}
            role={role}
            isSelected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </ListCard>
      {isCurrentUser && hasChanged && !roleChange.isError && (
        <Notice tone="warning" icon="alert-outline" message={t('settings.members.ownRoleWarning')} />
      )}
      {roleChange.isError && <Notice message={getErrorMessage(roleChange.error)} />}
      <ActionButton
        label={t('common.save')}
        isDisabled={!hasChanged}
        isLoading={roleChange.isPending}
        onPress={() => roleChange.mutate(selectedRole)}
      />
    </BottomSheet>
  );
}
