import { mdiNoteTextOutline, mdiWeatherNight } from '@mdi/js';
import { Box } from '@mui/material';
import { getZonedDate, getZonedTime } from '@dutytap/domain/time';
import { Icon } from '../../components/Icon';
import { useMember } from '../../hooks/useMember';

const TIME_STYLES = { display: 'block', fontSize: '0.8125rem', fontWeight: 700 };
const DETAIL_STYLES = {
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: 0.5,
  fontSize: '0.75rem',
  lineHeight: 1.3,
  overflowWrap: 'anywhere',
};

/** The content of the button of a `shift` that starts on `date`. */
export function ShiftSummary({ shift: { startsAt, endsAt, note }, date, locationName }) {
  const { timeZone } = useMember();
  return (
    <>
      <Box component="span" sx={TIME_STYLES}>
        {[startsAt, endsAt].map((instant) => getZonedTime(instant, timeZone)).join('–')}
      </Box>
      <Box component="span" sx={DETAIL_STYLES}>
        {locationName}
        {getZonedDate(endsAt, timeZone) !== date && <Icon path={mdiWeatherNight} fontSize="inherit" />}
        {note && <Icon path={mdiNoteTextOutline} fontSize="inherit" />}
      </Box>
    </>
  );
}
