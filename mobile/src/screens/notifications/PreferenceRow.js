import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/ToastHost';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePreferenceMutation } from './useNotificationSettings';

/** Shows the new value while it is being saved, and the saved value again after a failure. */
export function PreferenceRow({ type, icon, savedValue }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const mutation = usePreferenceMutation(type, {
    onError: (error) => showToast(t('notifications.saveFailed', { reason: getErrorMessage(error) }), 'error'),
  });
  const isEnabled = mutation.isPending ? mutation.variables : savedValue;

  function togglePreference() {
    // Two requests in flight could reach the server in either order.
    if (!mutation.isPending) {
      mutation.mutate(!isEnabled);
    }
  }

  return (
    <SwitchRow
      isChecked={isEnabled}
      icon={icon}
      title={t(`notifications.types.${type}.title`)}
      description={t(`notifications.types.${type}.description`)}
      onPress={togglePreference}
    />
  );
}
