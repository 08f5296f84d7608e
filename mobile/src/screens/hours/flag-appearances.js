import { ENTRY_FLAGS, REVIEW_FLAGS } from '@dutytap/domain/entry-flags';

const FLAG_ICONS = {
  clock_skew: 'clock-alert-outline',
  long_duration: 'timer-sand',
  self_reported_end: 'account-edit-outline',
  inactive_tag: 'nfc-variant-off',
  recorded_offline: 'cloud-off-outline',
};

/** Returns `{ flag, icon, tone }` for each flag of `entry`. A flag is a warning until it is reviewed. */
export function listFlagAppearances({ flags, needsReview }) {
  return ENTRY_FLAGS.filter((flag) => flags.includes(flag)).map((flag) => ({
    flag,
    icon: FLAG_ICONS[flag],
    tone: needsReview && REVIEW_FLAGS.includes(flag) ? 'warning' : 'neutral',
  }));
}
