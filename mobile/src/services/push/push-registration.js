import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import { resolveLanguage, SYSTEM_LOCALE } from '@dutytap/domain/languages';

const HAS_PROMPTED_KEY = 'push.has-prompted';

/** Keeps the device's push token registered in the current session. `permission` is null until it is read. */
export function createPushRegistration(runtime, getChannelName) {
  const { apiClient, appStateMonitor, deviceLocale, keyValueStorage, networkMonitor } = runtime;
  const { pushService, runInBackground, sessionStore, tokenManager } = runtime;
  const store = createStore(() => ({ permission: null }));
  const permissionMutex = new Mutex();
  let lastUploadKey = null;

  async function uploadToken(token) {
    const userId = sessionStore.getState().user?.id;
    if (!userId || !token) {
      return;
    }
    const locale = resolveLanguage(SYSTEM_LOCALE, deviceLocale.getLanguageCodes());
    // The server deletes the token with its session. The refresh token differs in every new session.
    const uploadKey = JSON.stringify([tokenManager.getTokens(userId).refreshToken, token, locale]);
    if (uploadKey === lastUploadKey) {
      return;
    }
    lastUploadKey = uploadKey;
    try {
      const api = apiClient.createScopedApi({ userId });
      await api.post('/device-tokens', { token, platform: pushService.platform, locale });
    } catch (error) {
      lastUploadKey = null;
      throw error;
    }
  }

  /** Shows the system prompt once per installation. After a refusal, only enablePushes asks again. */
  async function resolvePermission() {
    const permission = await pushService.getPermission();
    if (!permission.canRequest || (await keyValueStorage.getValue(HAS_PROMPTED_KEY))) {
      return permission;
    }
    await keyValueStorage.setValue(HAS_PROMPTED_KEY, true);
    return pushService.requestPermission();
  }

  async function registerDevice() {
    const { user, lock, isBiometricOfferOpen } = sessionStore.getState();
    // The permission prompt must not interrupt a biometric prompt.
    if (!user || lock || isBiometricOfferOpen) {
      return;
    }
    await pushService.configureChannel(getChannelName());
    store.setState({ permission: await permissionMutex.runExclusive(resolvePermission) });
    await uploadToken(await pushService.register());
  }

  /** Shows the system prompt again or, when the system no longer allows that, the app's system settings. */
  async function enablePushes() {
    const { canRequest } = await pushService.getPermission();
    await (canRequest ? pushService.requestPermission() : pushService.openSettings());
    await registerDevice();
  }

  /** Registers at start, sign-in, reconnection and foregrounding. Returns its stop function. */
  function startRegistration() {
    const registerInBackground = () => runInBackground(registerDevice());
    const stopFunctions = [
      sessionStore.subscribe(registerInBackground),
      networkMonitor.subscribe((isConnected) => isConnected && registerInBackground()),
      appStateMonitor.subscribe((appState) => appState === 'active' && registerInBackground()),
      pushService.onToken((token) => runInBackground(uploadToken(token))),
    ];
    registerInBackground();
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }

  return { store, enablePushes, startRegistration };
}
