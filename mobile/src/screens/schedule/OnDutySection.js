import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { joinDetails } from '@dutytap/domain/formatting';
import { InitialsAvatar } from '../../components/Avatars';
import { LoadingIndicator } from '../../components/QueryStatus';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionCard } from '../../components/SectionCard';
import { SPACING } from '../../constants/theme';
import { useLocations } from '../../hooks/useLocations';
import { ScheduleHeading } from './ScheduleHeading';

function MemberTile({ displayName, locationId, isOnBreak }) {
  const { t } = useTranslation();
  const locationText = useLocations().getLocationName(locationId) ?? t('schedule.onDuty.working');
  const statusText = isOnBreak ? t('schedule.onDuty.onBreak') : locationText;
  const [firstName] = displayName.split(' ');
  return (
    <View accessible aria-label={`${displayName}, ${statusText}`} style={styles.tile}>
      <InitialsAvatar name={displayName} tone={isOnBreak ? 'warning' : 'success'} />
      <Text variant="labelMedium" numberOfLines={1} style={styles.name}>
        {firstName}
      </Text>
      <SecondaryText variant="bodySmall" numberOfLines={1}>
        {statusText}
      </SecondaryText>
    </View>
  );
}

function PreviewContent({ query }) {
  const { t } = useTranslation();
  // Cached data is not shown after an error, because it no longer describes the present.
  if (query.isError) {
    return <SecondaryText>{t('schedule.onDuty.unavailable')}</SecondaryText>;
  }
  if (query.isPending) {
    return <LoadingIndicator />;
  }
  if (query.data.items.length === 0) {
    return <SecondaryText>{t('schedule.onDuty.nobody')}</SecondaryText>;
  }
  return (
    <View style={styles.tiles}>
      {query.data.items.map((member) => (
        <MemberTile key={member.userId} {...member} />
      ))}
    </View>
  );
}

/** `query` is the result of useOnDutyPreview. */
export function OnDutySection({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totalCount = query.isSuccess ? query.data.totalCount : 0;
  return (
    <>
      <ScheduleHeading
        title={joinDetails([t('schedule.onDuty.title'), totalCount])}
        actionLabel={totalCount > 0 ? t('schedule.onDuty.showAll') : null}
        onAction={() => navigation.navigate('OnDuty')}
      />
      <SectionCard style={styles.card}>
        <PreviewContent query={query} />
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.gap },
  tiles: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  tile: { flex: 1, alignItems: 'center' },
  name: { marginTop: SPACING.xs, fontWeight: '700' },
});
