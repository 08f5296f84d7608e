import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { App } from './App';
import { appStateMonitor } from './src/services/device/app-state-monitor';
import { appearance } from './src/services/device/appearance';
import { backButton } from './src/services/device/back-button';
import { createBiometricAuthenticator } from './src/services/device/biometric-authenticator';
import { createCrashReporter } from './src/services/device/crash-reporter';
import { dateTimePicker } from './src/services/device/date-time-picker';
import { deviceClock } from './src/services/device/device-clock';
import { deviceLocale } from './src/services/device/device-locale';
import { haptics } from './src/services/device/haptics';
import { localDatabase } from './src/services/device/local-database';
import { networkMonitor } from './src/services/device/network-monitor';
import { createNfcReader } from './src/services/device/nfc-reader';
import { createPhotoService } from './src/services/device/photo-service';
import { createPushService } from './src/services/device/push-service';
import { secureStorage } from './src/services/device/secure-storage';

const { version, extra } = Constants.expoConfig;

const services = {
  apiConfig: { baseUrl: extra.apiUrl },
  appearance,
  appStateMonitor,
  appVersion: version,
  backButton,
  biometricAuthenticator: createBiometricAuthenticator(),
  crashReporter: createCrashReporter(extra.sentryDsn),
  createUuid: randomUUID,
  dateTimePicker,
  deviceClock,
  deviceLocale,
  haptics,
  localDatabase,
  networkMonitor,
  nfcReader: createNfcReader(),
  photoService: createPhotoService(),
  pushService: createPushService(),
  secureStorage,
};

function Root() {
  return <App services={services} onReady={SplashScreen.hide} />;
}

SplashScreen.preventAutoHideAsync();
registerRootComponent(Root);
