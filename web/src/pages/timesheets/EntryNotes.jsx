import { Stack, Typography } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { isEntryOpen, isEntryOverdue } from '@dutytap/domain/entry-review';
import { StatusBadge } from '../../components/StatusBadge';

/** The status, flags and edit reason of `entry` at the instant `now`. */
export function EntryNotes({ entry, now }) {
  const { t } = useTranslation();
  const needsReview = !entry.isVoided && (entry.needsReview || isEntryOverdue(entry, now));
  const badges = [
    needsReview && { tone: 'warning', label: t('timesheets.needsReview') },
    isEntryOpen(entry) && { tone: 'success', label: t('timesheets.running') },
    entry.isVoided && { tone: 'error', label: t('timesheets.voided') },
    entry.editedBy && !entry.isVoided && { tone: 'primary', label: t('timesheets.edited') },
    ...entry.flags.map((flag) => ({ tone: 'neutral', label: t(`timesheets.flags.${flag}`) })),
  ].filter(Boolean);

  if (badges.length === 0) {
    return null;
  }
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 0.5, maxWidth: 280 }}>
      {badges.map((badge) => (
        <StatusBadge key={badge.label} {...badge} />
      ))}
      {entry.editReason && (
        <Typography variant="body2" color="textSecondary" sx={{ width: '100%', overflowWrap: 'anywhere' }}>
          {entry.editReason}
        </Typography>
      )}
    </Stack>
  );
}
