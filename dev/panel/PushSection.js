import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { PanelButton, PanelSection, PanelSwitch } from './PanelControls.js';

export function PushSection({ services: { appStateMonitor, pushService } }) {
  const { permissionStatus, presentedPushes } = useStore(pushService.store);

  // On a phone, the permission changes in the system settings, while the app is in the background.
  function changePermission(isDenied) {
    pushService.setPermissionStatus(isDenied ? 'denied' : 'granted');
    appStateMonitor.simulateForegrounding();
  }

  return (
    <PanelSection title="Pushes">
      <PanelSwitch
        label="Notification permission denied"
        value={permissionStatus === 'denied'}
        onChange={changePermission}
      />
      {presentedPushes.length === 0 && (
        <Text variant="bodySmall">
          To get a push, sign in as a manager in a private window and assign a defect to this user.
        </Text>
      )}
      {presentedPushes.map((push, index) => (
        <PanelButton key={index} label={push.title} onPress={() => pushService.tapPush(push)} />
      ))}
    </PanelSection>
  );
}
