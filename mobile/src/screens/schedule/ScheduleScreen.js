import { useTranslation } from 'react-i18next';
import { hasPermission } from '@dutytap/domain/permissions';
import { getZonedDate } from '@dutytap/domain/time';
import { FloatingButton } from '../../components/FloatingButton';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { EmptyState } from '../../components/StateMessage';
import { TabScreen } from '../../components/TabScreen';
import { useSnapshotRefresh } from '../../hooks/useClockState';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { OnDutySection } from './OnDutySection';
import { ScheduleHeading } from './ScheduleHeading';
import { ShiftRow } from './ShiftRow';
import { useOnDutyPreview } from './useOnDuty';
import { useSchedule } from './useSchedule';
import { WeekPicker } from './WeekPicker';

/** The route parameter `date` is the selected day, so other screens and pushes can open one. */
export function ScheduleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { role, timeZone } = useMember();
  const { formatDate } = useFormatters();
  const today = getZonedDate(useNow(), timeZone);
  const date = route.params?.date ?? today;
  const isToday = date === today;
  const canEditShifts = hasPermission(role, 'editShifts');
  const { weekDays, dayShifts, dayQuery, isWeekEmpty, refetchSchedule } = useSchedule(date);
  const onDutyQuery = useOnDutyPreview(isToday);
  // The snapshot holds the location names and the shifts that are shown offline.
  const snapshotQuery = useSnapshotRefresh();

  function selectDate(selectedDate) {
    // Without a parameter the selection follows the current date past midnight.
    navigation.setParams({ date: selectedDate === today ? undefined : selectedDate });
  }

  const hasOnlyOwnShifts = dayQuery.isLoadingError && dayShifts.length > 0;
  const header = (
    <>
      <WeekPicker days={weekDays} selectedDate={date} today={today} onSelectDate={selectDate} />
      {isToday && <OnDutySection query={onDutyQuery} />}
      <ScheduleHeading
        title={formatDate(date, 'full')}
        isLoading={dayQuery.isPending && dayShifts.length > 0}
        actionLabel={isToday ? null : t('schedule.today')}
        onAction={() => selectDate(today)}
      />
      {hasOnlyOwnShifts && <Notice tone="warning" icon="cellphone" message={t('schedule.ownShiftsOnly')} />}
    </>
  );
  const emptyTitle = isWeekEmpty ? t('schedule.noShiftsThisWeek') : t('schedule.noShiftsThisDay');

  return (
    <TabScreen>
      <PagedList
        isGrouped
        query={dayQuery}
        items={dayShifts}
        header={header}
        renderItem={(shift) => <ShiftRow shift={shift} isEditable={canEditShifts} />}
        emptyState={<EmptyState icon="calendar-blank-outline" title={emptyTitle} />}
        hasFloatingButton={canEditShifts}
        onRefresh={() => Promise.all([refetchSchedule(), onDutyQuery.refetch(), snapshotQuery.refetch()])}
      />
      {canEditShifts && (
        <FloatingButton
          label={t('schedule.addShift')}
          onPress={() => navigation.navigate('ShiftForm', { date })}
        />
      )}
    </TabScreen>
  );
}
