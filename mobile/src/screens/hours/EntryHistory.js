import { useTranslation } from 'react-i18next';
import { joinDetails } from '@dutytap/domain/formatting';
import { getZonedDate } from '@dutytap/domain/time';
import { IconAvatar } from '../../components/Avatars';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useEntryFormatters } from './useEntryFormatters';

const EVENT_ICONS = {
  created: 'plus',
  edited: 'pencil-outline',
  voided: 'cancel',
  restored: 'restore',
  reviewed: 'check',
};

/** Returns one line for each change that `event` made. */
function useEventLines({ type, previousValues, newValues }) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDateTime, formatTime } = useFormatters();
  const { formatBreaks, formatEntryTimes } = useEntryFormatters();

  function describeChange(field, formatValue) {
    const from = formatValue(previousValues[field]);
    const to = formatValue(newValues[field]);
    return from === to ? null : t(`hours.history.changes.${field}`, { from, to });
  }

  function describeInstantChange(field) {
    const isSameDate =
      getZonedDate(previousValues[field], timeZone) === getZonedDate(newValues[field], timeZone);
    return describeChange(field, isSameDate ? formatTime : formatDateTime);
  }

  function describeEndChange() {
    if (previousValues.clockOutAt) {
      return describeInstantChange('clockOutAt');
    }
    return newValues.clockOutAt && t('hours.history.endSet', { time: formatTime(newValues.clockOutAt) });
  }

  const typeLine = t(`hours.history.types.${type}`, { times: newValues && formatEntryTimes(newValues) });
  if (!previousValues) {
    return [typeLine];
  }
  const changeLines = [
    describeInstantChange('clockInAt'),
    describeEndChange(),
    describeChange('breaks', formatBreaks),
  ].filter(Boolean);
  return type === 'edited' && changeLines.length > 0 ? changeLines : [typeLine, ...changeLines];
}

function EventRow({ event }) {
  const { formatDateTime } = useFormatters();
  const lines = useEventLines(event);
  return (
    <ListRow
      leading={<IconAvatar icon={EVENT_ICONS[event.type]} />}
      title={lines.join('\n')}
      description={event.reason}
    >
      <SecondaryText>{joinDetails([event.actorName, formatDateTime(event.at)])}</SecondaryText>
    </ListRow>
  );
}

export function EntryHistory({ events }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('hours.history.title')}</SectionTitle>
      <ListCard>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </ListCard>
    </>
  );
}
