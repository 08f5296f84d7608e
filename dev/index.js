// The app's development entry point: the production App with fakes, beside the panel that operates them.
import '@expo/metro-runtime';
import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';
import { App } from '../mobile/App';
import { deviceLocale } from '../mobile/src/services/device/device-locale';
import { localDatabase } from '../mobile/src/services/device/local-database';
import { createFakeServices } from './fake-services.js';
import { PreviewLayout } from './panel/PreviewLayout.js';

const services = createFakeServices({
  apiUrl: new URLSearchParams(window.location.search).get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL,
  sendRequest: getAdapter('xhr'),
  localDatabase,
  deviceLocale,
  persistentValues: window.localStorage,
});
// Playwright operates the fakes through this global.
window.fakeServices = services;

function PreviewRoot() {
  return (
    <PreviewLayout services={services}>
      <App services={services} />
    </PreviewLayout>
  );
}

registerRootComponent(PreviewRoot);
