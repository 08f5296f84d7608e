import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../components/StateMessage';
import { useMember } from '../../hooks/useMember';
import { useRuntime } from '../../hooks/useRuntime';
import { invalidateCompanyQueries } from '../../services/api/query-client';
import { HoursControls } from './HoursControls';

/** A PagedList below the tab's controls and `children`. A pull refreshes every query on the screen. */
export function HoursList({ selection, children, ...listProps }) {
  const { t } = useTranslation();
  const member = useMember();
  const { clockService, queryClient, runInBackground } = useRuntime();

  function refetchHours() {
    runInBackground(clockService.refreshSnapshot(member));
    return invalidateCompanyQueries(queryClient, member);
  }

  return (
    <PagedList
      isGrouped
      header={
        <>
          <HoursControls selection={selection} />
          {children}
        </>
      }
      emptyState={<EmptyState icon="chart-box-outline" title={t('hours.empty')} />}
      hasFloatingButton={selection.isTeam}
      onRefresh={refetchHours}
      {...listProps}
    />
  );
}
