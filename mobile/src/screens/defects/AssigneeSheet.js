import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';
import { useMemberOptions } from '../../hooks/useMemberOptions';

export function AssigneeSheet({ currentAssigneeId, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { memberOptions, membersQuery } = useMemberOptions();
  return (
    <OptionSheet
      isSearchable
      title={t('defects.assignee.choose')}
      options={memberOptions.filter(({ value }) => value !== currentAssigneeId)}
      optionsQuery={membersQuery}
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}
