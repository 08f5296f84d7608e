import { useTranslation } from 'react-i18next';

const APPEARANCE_BY_CODE = {
  timeout: { icon: 'timer-outline', tone: 'warning' },
  tag_lost: { icon: 'nfc-tap', tone: 'warning' },
  unsupported_tag: { icon: 'tag-remove-outline', tone: 'error' },
  reader_busy: { icon: 'timer-sand', tone: 'warning' },
  nfc_disabled: { icon: 'cellphone-nfc-off', tone: 'warning' },
  permission_denied: { icon: 'lock-outline', tone: 'warning' },
  nfc_unsupported: { icon: 'cellphone-nfc-off', tone: 'error' },
  unexpected: { icon: 'alert-circle-outline', tone: 'error' },
  tag_not_registered: { icon: 'tag-off-outline', tone: 'error' },
  tag_list_missing: { icon: 'cloud-off-outline', tone: 'warning' },
  clock_state_changed: { icon: 'sync-alert', tone: 'warning' },
  not_saved: { icon: 'content-save-alert-outline', tone: 'error' },
  confirmation_required: { icon: 'nfc-tap', tone: 'primary' },
  uid_confirmed: { icon: 'check-bold', tone: 'success' },
  random_uid: { icon: 'shuffle-variant', tone: 'error' },
  uid_mismatch: { icon: 'tag-multiple-outline', tone: 'error' },
};

/** Returns a function that gives the StateMessage props for the `code` of a scan outcome. */
export function useScanMessage() {
  const { t } = useTranslation();
  return (code, textValues) => ({
    ...APPEARANCE_BY_CODE[code],
    title: t(`nfc.outcomes.${code}.title`),
    description: t(`nfc.outcomes.${code}.description`, textValues),
  });
}
