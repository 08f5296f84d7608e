import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { QueryFallback } from '../../components/QueryStatus';
import { useMemberOptions } from '../../hooks/useMemberOptions';

export function AssigneeSheet({ currentAssigneeId, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { memberOptions, membersQuery } = useMemberOptions();
  const title = t('defects.assignee.choose');
  if (!membersQuery.data) {
    return (
      <BottomSheet title={title} onDismiss={onDismiss}>
        <QueryFallback query={membersQuery} />
      </BottomSheet>
    );
  }
  return (
    <OptionSheet
      isSearchable
      title={title}
      options={memberOptions.filter(({ value }) => value !== currentAssigneeId)}
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}
