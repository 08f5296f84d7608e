const { ios: usageTexts } = require('./locales/en.json');
const { version } = require('./package.json');

const BRAND_COLOR = '#1565C0';
const NDEF_APPLICATION_ID = 'D2760000850101';

if (!process.env.API_URL) {
  throw new Error(
    'Set API_URL to the address of the Dutytap server, for example https://dutytap.example.com',
  );
}

module.exports = {
  name: 'Dutytap',
  slug: 'dutytap',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', de: './locales/de.json', pl: './locales/pl.json' },
  ios: { bundleIdentifier: 'com.dutytap.app' },
  android: {
    package: 'com.dutytap.app',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de', 'pl'] }],
    ['expo-secure-store', { faceIDPermission: usageTexts.NSFaceIDUsageDescription }],
    ['expo-local-authentication', { faceIDPermission: usageTexts.NSFaceIDUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: usageTexts.NSCameraUsageDescription,
        photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: usageTexts.NFCReaderUsageDescription,
        // App Store validation rejects the NDEF entitlement, and reading a UID needs only TAG.
        includeNdefEntitlement: false,
        // iOS detects a Type 4 tag, such as NTAG 424 DNA, only if its application ID is declared.
        selectIdentifiers: [NDEF_APPLICATION_ID],
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-sqlite',
  ],
  extra: { apiUrl: process.env.API_URL.replace(/\/+$/, ''), sentryDsn: process.env.SENTRY_DSN },
};
