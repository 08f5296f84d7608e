import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { matchesSearch } from '@dutytap/domain/search';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { SecondaryText } from '../../components/SecondaryText';
import { StackScreen } from '../../components/StackScreen';
import { EmptyState } from '../../components/StateMessage';
import { SPACING } from '../../constants/theme';
import { useFullListQuery } from '../../hooks/useCompanyQuery';
import { MemberListItem } from './MemberListItem';
import { RoleSheet } from './RoleSheet';

/** Returns the members whose name, e-mail address or role matches, deactivated ones last. */
function searchMembers(members, searchText, t) {
  const matches = members.filter(({ displayName, email, role }) =>
    matchesSearch([displayName, email, t(`common.roles.${role}`)].join(' '), searchText),
  );
  return [...matches.filter((member) => member.active), ...matches.filter((member) => !member.active)];
}

export function MembersScreen() {
  const { t } = useTranslation();
  const membersQuery = useFullListQuery('/members');
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState(null);

  return (
    <StackScreen title={t('settings.members.title')}>
      <SearchField value={searchText} onChange={setSearchText} style={styles.searchField} />
      <PagedList
        isGrouped
        query={membersQuery}
        items={searchMembers(membersQuery.data ?? [], searchText, t)}
        getItemKey={(member) => member.userId}
        renderItem={(member) => <MemberListItem member={member} onPress={() => setSelectedMember(member)} />}
        header={
          membersQuery.isSuccess &&
          searchText === '' && <SecondaryText>{t('settings.members.hint')}</SecondaryText>
        }
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={t('common.noMatches')}
            description={t('settings.members.noMatchesHint')}
          />
        }
      />
      {selectedMember && <RoleSheet member={selectedMember} onDismiss={() => setSelectedMember(null)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
