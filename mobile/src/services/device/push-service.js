import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { ANDROID_CHANNEL_ID } from '@dutytap/domain/schemas/push';

const FOREGROUND_PRESENTATION = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function toPush(notification) {
  const { title, body, data } = notification.request.content;
  return { title, body, data };
}

// `status` is not used, because Android 13 reports 'denied' before the first prompt.
function toPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canRequest: !granted && canAskAgain };
}

/** Each `on…` method returns its unsubscribe function. A push is `{ title, body, data }`. */
export function createPushService() {
  let lastOpenedIdentifier;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_PRESENTATION });

  /** Creates or renames the Android channel. Android 13 shows no permission prompt without a channel. */
  async function configureChannel(name) {
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, { name, importance });
    }
  }

  async function getPermission() {
    return toPermission(await Notifications.getPermissionsAsync());
  }

  async function requestPermission() {
    return toPermission(await Notifications.requestPermissionsAsync());
  }

  /** Resolves with the APNs or FCM token, or with null without permission. On iOS it may never settle. */
  async function register() {
    const { isGranted } = await getPermission();
    if (!isGranted) {
      return null;
    }
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    return token;
  }

  /** `handler` also runs after each register(), so it must not call register(). */
  function onToken(handler) {
    const subscription = Notifications.addPushTokenListener(({ data: token }) => handler(token));
    return () => subscription.remove();
  }

  /** `handler` gets each push that arrives while the app is in the foreground. */
  function onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      handler(toPush(notification)),
    );
    return () => subscription.remove();
  }

  /** `handler` gets each tapped push once, including the one that launched the app. */
  function onOpen(handler) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      // The launching tap can arrive both as the last response and as an event.
      if (notification.request.identifier !== lastOpenedIdentifier) {
        lastOpenedIdentifier = notification.request.identifier;
        handler(toPush(notification));
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  }

  return {
    platform: Platform.OS,
    configureChannel,
    getPermission,
    requestPermission,
    register,
    onToken,
    onReceive,
    onOpen,
    dismissPushes: () => Notifications.dismissAllNotificationsAsync(),
    openSettings: () => Linking.openSettings(),
  };
}
