import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InitialsAvatar } from '../../components/Avatars';
import { ListRow } from '../../components/ListRow';
import { BadgeRow, RoleBadge, StatusBadge } from '../../components/StatusBadge';
import { SPACING } from '../../constants/theme';
import { useMember } from '../../hooks/useMember';

export function MemberListItem({ member, onPress }) {
  const { t } = useTranslation();
  const isCurrentUser = member.userId === useMember().userId;
  return (
    <ListRow
      leading={<InitialsAvatar name={member.displayName} tone={isCurrentUser ? 'primary' : 'neutral'} />}
      title={member.displayName}
      description={member.email}
      onPress={member.active ? onPress : undefined}
    >
      <BadgeRow style={styles.badges}>
        {member.active ? (
          <RoleBadge role={member.role} />
        ) : (
          <StatusBadge icon="account-off-outline" label={t('settings.members.deactivated')} />
        )}
        {isCurrentUser && <StatusBadge label={t('common.you')} />}
      </BadgeRow>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: SPACING.xs },
});
