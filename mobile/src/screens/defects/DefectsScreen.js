import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../components/StateMessage';
import { TabScreen } from '../../components/TabScreen';
import { usePagedQuery } from '../../hooks/useCompanyQuery';
import { useHasDraft } from '../../hooks/useDraft';
import { useLocations } from '../../hooks/useLocations';
import { useMember } from '../../hooks/useMember';
import { mergeQueueItems, useCompanyQueueItems } from '../../hooks/useQueuedContent';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { includesNewReports } from '../../services/api/content-cache';
import { DEFECT_REPORT_KIND } from '../../services/sync/content-kinds';
import { DefectCard } from './DefectCard';
import { DefectFilters } from './DefectFilters';
import { REPORT_DRAFT_NAME } from './ReportFields';

const UNFILTERED_LIST_PARAMS = { filter: 'all', status: null };

export function DefectsScreen({ navigation }) {
  const { t } = useTranslation();
  const { userId } = useMember();
  const { getLocationName } = useLocations();
  const formatRelativeTime = useRelativeTime({ includesTime: false });
  const hasDraft = useHasDraft(REPORT_DRAFT_NAME);
  const [listParams, setListParams] = useState(UNFILTERED_LIST_PARAMS);
  const defectsQuery = usePagedQuery('/defects', listParams);
  const queuedReports = useCompanyQueueItems(DEFECT_REPORT_KIND);

  function openReportForm() {
    // A saved report that the filters hide looks lost, and would be reported again.
    if (!includesNewReports(listParams)) {
      setListParams(UNFILTERED_LIST_PARAMS);
    }
    navigation.navigate('ReportDefect');
  }

  function buildQueuedDefect({ payload: { fields, defectId } }) {
    return {
      ...fields,
      id: defectId,
      status: 'open',
      reporterId: userId,
      locationName: getLocationName(fields.locationId),
    };
  }

  function openDefect({ queueItem, ...listedDefect }) {
    if (listedDefect.id) {
      navigation.navigate('DefectDetail', { defectId: listedDefect.id, listedDefect });
    } else {
      navigation.navigate('Uploads');
    }
  }

  const listedReports = includesNewReports(listParams) ? queuedReports : [];
  const isFiltered = listParams.filter !== 'all' || listParams.status !== null;
  return (
    <TabScreen>
      <PagedList
        query={defectsQuery}
        items={mergeQueueItems(defectsQuery.data ?? [], listedReports, buildQueuedDefect)}
        getItemKey={(defect) => `${defect.reporterId}/${defect.clientId}`}
        renderItem={(defect) => (
          <DefectCard
            defect={defect}
            timeText={formatRelativeTime(defect.createdAt)}
            onPress={() => openDefect(defect)}
          />
        )}
        header={
          <>
            <DefectFilters value={listParams} onChange={setListParams} />
            {hasDraft && (
              <Notice
                tone="primary"
                icon="pencil-outline"
                message={t('defects.draft.notice')}
                onPress={openReportForm}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="wrench-outline"
            title={t('defects.empty')}
            description={isFiltered && t('defects.filters.emptyHint')}
          />
        }
        hasFloatingButton
      />
      <FloatingButton label={t('defects.report.action')} onPress={openReportForm} />
    </TabScreen>
  );
}
