import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { formatMinutes, joinDetails } from '@dutytap/domain/formatting';
import { computePlannedMinutes } from '@dutytap/domain/shift-lookup';
import { InitialsAvatar } from '../../components/Avatars';
import { ListRow } from '../../components/ListRow';
import { SecondaryText } from '../../components/SecondaryText';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useLocations';
import { EntryBadges } from './EntryBadges';
import { useEntryFormatters } from './useEntryFormatters';

/** A ListRow that ends in `minutes`, which is null for an open entry, above an optional `caption`. */
export function TotalRow({ minutes, caption, isVoided = false, ...rowProps }) {
  const { colors } = useTheme();
  const trailing = (
    <View style={styles.trailing}>
      <View style={styles.totalColumn}>
        {minutes !== null && (
          <Text variant="titleMedium" style={isVoided ? styles.voidedTotal : styles.total}>
            {formatMinutes(minutes)}
          </Text>
        )}
        {caption && <SecondaryText variant="bodySmall">{caption}</SecondaryText>}
      </View>
      {rowProps.onPress && <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />}
    </View>
  );
  return <ListRow trailing={trailing} {...rowProps} />;
}

function EntryLinkRow({ entry, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <TotalRow
      minutes={entry.workedMinutes}
      isVoided={entry.isVoided}
      onPress={() => navigation.navigate('EntryDetail', { entry })}
      {...rowProps}
    >
      <EntryBadges entry={entry} />
    </TotalRow>
  );
}

export function EntryRow({ entry, showsDate = false }) {
  const { formatDate } = useFormatters();
  const { formatBreakDuration, formatInterval } = useEntryFormatters();
  const { getLocationName } = useLocations();
  const description = joinDetails([
    showsDate && formatDate(entry.workDate, 'medium'),
    getLocationName(entry.locationId),
    formatBreakDuration(entry),
  ]);
  return (
    <EntryLinkRow
      entry={entry}
      title={formatInterval(entry.clockInAt, entry.clockOutAt)}
      description={description}
    />
  );
}

export function TeamEntryRow({ entry }) {
  const { formatEntryTimes } = useEntryFormatters();
  return (
    <EntryLinkRow
      entry={entry}
      leading={<InitialsAvatar name={entry.displayName} />}
      title={entry.displayName}
      description={formatEntryTimes(entry)}
    />
  );
}

/** One member's `day`, from groupEntriesByDay. A single entry opens directly; several call `onOpenDay`. */
export function DayRow({ day: { date, entries, workedMinutes, entryCount }, onOpenDay }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatEntryTimes } = useEntryFormatters();
  const openEntry = () => navigation.navigate('EntryDetail', { entry: entries[0] });
  return (
    <TotalRow
      title={formatDate(date, 'medium')}
      minutes={entryCount > 0 ? workedMinutes : null}
      onPress={entries.length === 1 ? openEntry : onOpenDay}
    >
      {entries.map((entry) => (
        <Fragment key={entry.clientId}>
          <SecondaryText>{formatEntryTimes(entry)}</SecondaryText>
          <EntryBadges entry={entry} />
        </Fragment>
      ))}
    </TotalRow>
  );
}

/** Worked beside planned time. `shift` is null for the unscheduled entries. Team lists add `displayName`. */
export function ShiftTotalRow({
  total: { shift, workDate, workedMinutes, entryCount, displayName },
  onPress,
}) {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const { getLocationName } = useLocations();
  const shiftLines = shift
    ? [
        joinDetails([formatDate(workDate, 'medium'), getLocationName(shift.locationId)]),
        t('hours.shiftTimes', { times: formatTimeRange(shift.startsAt, shift.endsAt) }),
      ]
    : [t('hours.unscheduled')];
  const [title, ...descriptionLines] = [displayName, ...shiftLines].filter(Boolean);
  return (
    <TotalRow
      title={title}
      description={descriptionLines.join('\n')}
      minutes={entryCount > 0 ? workedMinutes : null}
      caption={shift && t('hours.plannedTotal', { planned: formatMinutes(computePlannedMinutes(shift)) })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  totalColumn: { alignItems: 'flex-end' },
  total: { fontWeight: '700' },
  voidedTotal: { textDecorationLine: 'line-through' },
});
