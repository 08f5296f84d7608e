import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { SecondaryText } from '../../components/SecondaryText';
import { SectionCard } from '../../components/SectionCard';
import { BadgeRow, StatusBadge } from '../../components/StatusBadge';
import { SPACING } from '../../constants/theme';
import { useMember } from '../../hooks/useMember';
import { DefectStatusBadge, PriorityBadge } from './DefectBadges';
import { DefectTransitions } from './DefectTransitions';

function describeAssignee({ assigneeId, assigneeName }, userId, t) {
  if (!assigneeId) {
    return t('defects.assignee.none');
  }
  return assigneeId === userId
    ? t('defects.assignee.you')
    : t('defects.assignee.member', { name: assigneeName });
}

export function DefectSummary({ defect }) {
  const { t } = useTranslation();
  const { userId } = useMember();
  const { title, description, status, priority, locationName } = defect;
  return (
    <SectionCard style={styles.card}>
      <Text variant="headlineSmall" role="heading">
        {title}
      </Text>
      <BadgeRow>
        <DefectStatusBadge status={status} />
        <PriorityBadge priority={priority} />
        {locationName && <StatusBadge icon="map-marker-outline" label={locationName} />}
      </BadgeRow>
      {Boolean(description) && (
        <Text selectable variant="bodyLarge">
          {description}
        </Text>
      )}
      <SecondaryText>{describeAssignee(defect, userId, t)}</SecondaryText>
      <DefectTransitions defect={defect} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
