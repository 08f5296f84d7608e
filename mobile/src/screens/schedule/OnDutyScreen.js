import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { matchesSearch } from '@dutytap/domain/search';
import { InitialsAvatar } from '../../components/Avatars';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { StackScreen } from '../../components/StackScreen';
import { EmptyState } from '../../components/StateMessage';
import { useLocations } from '../../hooks/useLocations';
import { useOnDutyMembers } from './useOnDuty';

export function OnDutyScreen() {
  const { t } = useTranslation();
  const { getLocationName } = useLocations();
  const [searchText, setSearchText] = useState('');
  const query = useOnDutyMembers();
  const matchingMembers = query.data?.filter(({ displayName, locationId }) =>
    matchesSearch(joinDetails([displayName, getLocationName(locationId)]), searchText),
  );
  const emptyTitle = searchText ? t('common.noMatches') : t('schedule.onDuty.nobody');

  function renderMember({ displayName, locationId, isOnBreak }) {
    const statusText = isOnBreak ? t('schedule.onDuty.onBreak') : t('schedule.onDuty.working');
    return (
      <ListRow
        leading={<InitialsAvatar name={displayName} tone={isOnBreak ? 'warning' : 'success'} />}
        title={displayName}
        description={joinDetails([statusText, getLocationName(locationId)])}
      />
    );
  }

  return (
    <StackScreen title={t('schedule.onDuty.title')}>
      <PagedList
        isGrouped
        query={query}
        items={matchingMembers}
        getItemKey={(member) => member.userId}
        header={<SearchField value={searchText} onChange={setSearchText} />}
        renderItem={renderMember}
        emptyState={<EmptyState icon="account-clock-outline" title={emptyTitle} />}
      />
    </StackScreen>
  );
}
