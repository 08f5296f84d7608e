import mobilePackage from '../mobile/package.json';
import { createAppStateMonitorFake } from './fakes/app-state-monitor-fake.js';
import { createAppearanceFake } from './fakes/appearance-fake.js';
import { createBackButtonFake } from './fakes/back-button-fake.js';
import { createBiometricAuthenticatorFake } from './fakes/biometric-authenticator-fake.js';
import { createCrashReporterFake } from './fakes/crash-reporter-fake.js';
import { dateTimePickerFake } from './fakes/date-time-picker-fake.js';
import { createDeviceClockFake } from './fakes/device-clock-fake.js';
import { createHapticsFake } from './fakes/haptics-fake.js';
import { createNetworkMonitorFake } from './fakes/network-monitor-fake.js';
import { createNfcReaderFake } from './fakes/nfc-reader-fake.js';
import { createPhotoServiceFake } from './fakes/photo-service-fake.js';
import { createSecureStorageFake } from './fakes/secure-storage-fake.js';
import { createFaultInjector } from './fault-injector.js';
import { createPushServiceFake } from './push-fake.js';

/**
 * Returns the `services` for App with a fake for each device adapter, plus the `faultInjector`.
 * `sendRequest` is the axios adapter that reaches the API. `persistentValues` holds the strings that must
 * survive a restart: localStorage in the preview.
 */
export function createFakeServices({
  apiUrl,
  sendRequest,
  localDatabase,
  deviceLocale,
  persistentValues = {},
}) {
  const networkMonitor = createNetworkMonitorFake(persistentValues);
  const faultInjector = createFaultInjector(networkMonitor);
  return {
    apiConfig: { baseUrl: apiUrl, adapter: faultInjector.wrapAdapter(sendRequest) },
    appearance: createAppearanceFake(),
    appStateMonitor: createAppStateMonitorFake(),
    appVersion: mobilePackage.version,
    backButton: createBackButtonFake(),
    biometricAuthenticator: createBiometricAuthenticatorFake(persistentValues),
    crashReporter: createCrashReporterFake(),
    createUuid: () => crypto.randomUUID(),
    dateTimePicker: dateTimePickerFake,
    deviceClock: createDeviceClockFake(),
    deviceLocale,
    faultInjector,
    haptics: createHapticsFake(),
    localDatabase,
    networkMonitor,
    nfcReader: createNfcReaderFake(),
    photoService: createPhotoServiceFake(persistentValues),
    pushService: createPushServiceFake(),
    secureStorage: createSecureStorageFake(persistentValues),
  };
}
