import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isEntryOpen } from '@dutytap/domain/entry-review';
import { BadgeRow, PendingUploadBadge, StatusBadge } from '../../components/StatusBadge';
import { SPACING } from '../../constants/theme';
import { listFlagAppearances } from './flag-appearances';

export function EntryBadges({ entry }) {
  const { t } = useTranslation();
  const { isVoided, editedBy, syncState } = entry;
  const badges = [
    isEntryOpen(entry) && <StatusBadge key="open" tone="success" icon="play" label={t('hours.running')} />,
    syncState === 'pending' && <PendingUploadBadge key="pending" />,
    isVoided && <StatusBadge key="voided" tone="error" icon="cancel" label={t('hours.voided')} />,
    editedBy && !isVoided && <StatusBadge key="edited" icon="pencil-outline" label={t('hours.edited')} />,
    ...listFlagAppearances(entry).map(({ flag, tone, icon }) => (
      <StatusBadge key={flag} tone={tone} icon={icon} label={t(`hours.flags.${flag}.label`)} />
    )),
  ].filter(Boolean);
  return badges.length > 0 && <BadgeRow style={styles.row}>{badges}</BadgeRow>;
}

const styles = StyleSheet.create({
  row: { marginVertical: SPACING.xs },
});
