import { mdiNoteTextOutline, mdiWeatherNight } from '@mdi/js';
import { getZonedDate, getZonedTime } from '@dutytap/domain/time';
import { Icon } from '../../components/Icon';
import { useMember } from '../../hooks/useMember';

/** The content of the button of a `shift` that starts on `date`. */
export function ShiftSummary({ shift: { startsAt, endsAt, note }, date, locationName }) {
  const { timeZone } = useMember();
  return (
    <>
      <span className="shift-times">
        {[startsAt, endsAt].map((instant) => getZonedTime(instant, timeZone)).join('–')}
      </span>
      <span className="shift-details">
        {locationName}
        {getZonedDate(endsAt, timeZone) !== date && <Icon path={mdiWeatherNight} fontSize="inherit" />}
        {note && <Icon path={mdiNoteTextOutline} fontSize="inherit" />}
      </span>
    </>
  );
}
