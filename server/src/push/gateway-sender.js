import { ANDROID_CHANNEL_ID } from '@dutytap/domain/schemas/push';

const REQUEST_TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };
// Must equal ios.bundleIdentifier in mobile/app.config.js.
const IOS_BUNDLE_IDENTIFIER = 'com.dutytap.app';

// Gorush reports APNs' reason and FCM's message. APNs' BadDeviceToken is left out, because a gateway
// that uses the wrong APNs environment gets it for valid tokens too.
const INVALID_TOKEN_PATTERN =
  /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

/** APNs or FCM will never accept the token again, for example because the app was uninstalled. */
export class InvalidDeviceTokenError extends Error {}

// expo-notifications reads custom data from the key `body`: an object on iOS, a JSON string on Android.
function buildGorushNotification({ token, platform, title, body, data }) {
  const notification = { tokens: [token], platform: GORUSH_PLATFORMS[platform], title, message: body };
  if (platform === 'ios') {
    return {
      ...notification,
      topic: IOS_BUNDLE_IDENTIFIER,
      push_type: 'alert',
      sound: 'default',
      data: { body: data },
    };
  }
  return {
    ...notification,
    android: { priority: 'high', notification: { channel_id: ANDROID_CHANNEL_ID } },
    // After a tap in the background, Android passes only `data` to the app.
    data: { title, message: body, body: JSON.stringify(data) },
  };
}

async function postNotification(gatewayUrl, notification) {
  const response = await fetch(`${gatewayUrl}/api/push`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ notifications: [notification] }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((error) => {
    throw new Error(`Request to PUSH_GATEWAY_URL failed (${error.cause?.code ?? error.name})`);
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`Push gateway responded with status ${response.status}`);
  }
  return response.json();
}

/** Sends through the Gorush server at `gatewayUrl`, which reports failures only with `core.sync: true`. */
export function createGatewayPushSender(gatewayUrl) {
  // One token per request, because Gorush masks the tokens in `logs`.
  async function sendPush(push) {
    const { counts, logs } = await postNotification(gatewayUrl, buildGorushNotification(push));
    if (counts === 0) {
      throw new Error(`Platform ${push.platform} is disabled in the push gateway`);
    }
    const failure = logs?.find((logEntry) => logEntry.type === 'failed-push');
    if (!failure) {
      return;
    }
    if (INVALID_TOKEN_PATTERN.test(failure.error)) {
      throw new InvalidDeviceTokenError(failure.error);
    }
    throw new Error(`Push gateway failed to send to platform ${push.platform}: ${failure.error}`);
  }

  return { sendPush };
}
