import { useTranslation } from 'react-i18next';
import { addDays, addMonths } from '@dutytap/domain/calendar';
import { joinDetails } from '@dutytap/domain/formatting';
import { getZonedDate } from '@dutytap/domain/time';
import { IconAvatar } from '../../components/Avatars';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';

const MAX_AGE_WITHOUT_YEAR_MONTHS = 6;

function useLastUseText(lastUsedAt) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const { formatDate, formatTime } = useFormatters();
  const today = getZonedDate(useNow(), timeZone);

  if (!lastUsedAt) {
    return t('nfc.tags.neverUsed');
  }
  const date = getZonedDate(lastUsedAt, timeZone);
  if (date === today) {
    return t('nfc.tags.usedToday', { time: formatTime(lastUsedAt) });
  }
  if (date === addDays(today, -1)) {
    return t('nfc.tags.usedYesterday');
  }
  const needsYear = date < addMonths(today, -MAX_AGE_WITHOUT_YEAR_MONTHS);
  return t('nfc.tags.usedOn', { date: formatDate(date, needsYear ? 'dayMonthYear' : 'dayMonth') });
}

export function TagRow({ tag }) {
  const { t } = useTranslation();
  const lastUseText = useLastUseText(tag.lastUsedAt);
  return (
    <ListRow
      leading={<IconAvatar icon="nfc" tone={tag.active ? 'primary' : 'neutral'} />}
      title={tag.label}
      description={joinDetails([tag.locationName, lastUseText])}
      trailing={
        tag.active ? (
          <StatusBadge tone="success" label={t('nfc.tags.active')} />
        ) : (
          <StatusBadge label={t('nfc.tags.inactive')} />
        )
      }
    />
  );
}
