// The app's development entry point: the production App with fakes, beside the panel that operates them.
import '@expo/metro-runtime';
import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import { App } from '../mobile/App';
import { deviceLocale } from '../mobile/src/services/device/device-locale';
import { localDatabase } from '../mobile/src/services/device/local-database';
import { createFakeServices } from './fake-services.js';
import { PreviewLayout } from './panel/PreviewLayout.js';
import { PushBanner } from './panel/PushBanner.js';
import { relayPushes } from './push-relay.js';

const PUSH_POLL_INTERVAL_MS = 2000;

const sendRequest = getAdapter('xhr');
const services = createFakeServices({
  apiUrl: new URLSearchParams(window.location.search).get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL,
  sendRequest,
  localDatabase,
  deviceLocale,
  persistentValues: window.localStorage,
});
// Playwright operates the fakes through this global.
window.fakeServices = services;

// Each browser profile is its own device.
window.localStorage.pushToken ??= crypto.randomUUID();
services.pushService.setToken(window.localStorage.pushToken);
setInterval(() => {
  relayPushes(services, sendRequest).catch((error) => console.debug(`Push polling failed: ${error.message}`));
}, PUSH_POLL_INTERVAL_MS);

function PreviewRoot() {
  return (
    <PreviewLayout services={services}>
      <App services={services} />
      <PushBanner pushService={services.pushService} />
    </PreviewLayout>
  );
}

registerRootComponent(PreviewRoot);
