import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from '../../components/ListRow';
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
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      icon={icon}
      title={t(`notifications.types.${type}.title`)}
      description={t(`notifications.types.${type}.description`)}
      onPress={togglePreference}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch value={isEnabled} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The whole row is the touch target.
  switch: { pointerEvents: 'none' },
});
