import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { countMinutesBetween } from '@dutytap/domain/entry-duration';
import { joinDetails } from '@dutytap/domain/formatting';
import { getZonedDate } from '@dutytap/domain/time';
import { IconAvatar } from '../../components/Avatars';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SecondaryText } from '../../components/SecondaryText';
import { useSnapshotList } from '../../hooks/useSnapshotList';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useLocations';
import { useMember } from '../../hooks/useMember';
import { CLOCK_ACTION_ICONS } from '../clock/clock-action-icons';

function TimelineRow({ icon, tone, title, description, instant, workDate }) {
  const { formatDate, formatTime } = useFormatters();
  const date = getZonedDate(instant, useMember().timeZone);
  const trailing = (
    <View style={styles.timeColumn}>
      <Text variant="labelLarge" style={styles.time}>
        {formatTime(instant)}
      </Text>
      {date !== workDate && <SecondaryText variant="bodySmall">{formatDate(date, 'dayMonth')}</SecondaryText>}
    </View>
  );
  return (
    <ListRow
      leading={<IconAvatar icon={icon} tone={tone} />}
      title={title}
      description={description}
      trailing={trailing}
    />
  );
}

export function EntryTimeline({ entry }) {
  const { t } = useTranslation();
  const tags = useSnapshotList('tags');
  const { formatDuration } = useFormatters();
  const { getLocationName } = useLocations();

  function describeSource(tagId, locationId) {
    if (!tagId) {
      return t('hours.detail.withoutTag');
    }
    const tagLabel = tags.find(({ id }) => id === tagId)?.label ?? t('hours.detail.withTag');
    return joinDetails([getLocationName(locationId), tagLabel]);
  }

  return (
    <ListCard>
      <TimelineRow
        icon={entry.tagId ? 'nfc' : CLOCK_ACTION_ICONS.clock_in}
        tone="success"
        title={t('hours.detail.clockedIn')}
        description={describeSource(entry.tagId, entry.locationId)}
        instant={entry.clockInAt}
        workDate={entry.workDate}
      />
      {entry.breaks.map(({ startAt, endAt }, index) => (
        <TimelineRow
          key={index}
          icon={CLOCK_ACTION_ICONS.start_break}
          tone="warning"
          title={t('hours.detail.break')}
          description={endAt ? formatDuration(countMinutesBetween(startAt, endAt)) : t('hours.running')}
          instant={startAt}
          workDate={entry.workDate}
        />
      ))}
      {entry.clockOutAt && (
        <TimelineRow
          icon={entry.clockOutTagId ? 'nfc' : CLOCK_ACTION_ICONS.clock_out}
          title={t('hours.detail.clockedOut')}
          description={describeSource(entry.clockOutTagId, entry.clockOutLocationId)}
          instant={entry.clockOutAt}
          workDate={entry.workDate}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  timeColumn: { alignItems: 'flex-end' },
  time: { fontWeight: '700' },
});
