import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { joinDetails } from '@dutytap/domain/formatting';
import { InitialsAvatar } from '../../components/Avatars';
import { ListRow } from '../../components/ListRow';
import { SecondaryText } from '../../components/SecondaryText';
import { BadgeRow, StatusBadge } from '../../components/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useLocations';
import { useMember } from '../../hooks/useMember';

export const ShiftRow = memo(function ShiftRow({ shift, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatTime, formatTimeRange } = useFormatters();
  const { getLocationName } = useLocations();
  const isOwnShift = useMember().userId === shift.userId;
  const breakTexts = shift.breaks.map(
    ({ startsAt, minutes }) => `${formatTime(startsAt)} (${formatDuration(minutes)})`,
  );
  return (
    <ListRow
      leading={<InitialsAvatar name={shift.displayName} tone={isOwnShift ? 'primary' : 'neutral'} />}
      title={formatTimeRange(shift.startsAt, shift.endsAt)}
      description={joinDetails([shift.displayName, getLocationName(shift.locationId)])}
      trailing={isOwnShift ? <StatusBadge tone="primary" label={t('common.you')} /> : null}
      onPress={isEditable ? () => navigation.navigate('ShiftForm', { shift }) : null}
    >
      {breakTexts.length > 0 && (
        <SecondaryText>
          {t('schedule.breakTimes', { count: breakTexts.length, times: breakTexts.join(', ') })}
        </SecondaryText>
      )}
      {Boolean(shift.note) && <Text variant="bodyMedium">{shift.note}</Text>}
      {!shift.isMemberActive && (
        <BadgeRow>
          <StatusBadge tone="warning" icon="account-off-outline" label={t('schedule.memberDeactivated')} />
        </BadgeRow>
      )}
    </ListRow>
  );
});
