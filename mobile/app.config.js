const { ios: usageTexts } = require('./locales/en.json');
const { version } = require('./package.json');

const BRAND_COLOR = '#1565C0';
const NDEF_APPLICATION_ID = 'D2760000850101';

// The Expo CLI sets NODE_ENV to development for debug builds only.
const isDebugBuild = process.env.NODE_ENV === 'development';

function readApiUrl() {
  const apiUrl = process.env.API_URL?.trim() ?? '';
  const allowedPrefixes = isDebugBuild ? ['https://', 'http://'] : ['https://'];
  if (!allowedPrefixes.some((prefix) => apiUrl.startsWith(prefix))) {
    throw new Error(
      `API_URL must be the server's address and start with ${allowedPrefixes.join(' or ')}; got "${apiUrl}"`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Sentry's plugin uploads source maps during a release build, and fails that build without a token. */
function listSentryPlugins() {
  if (!process.env.SENTRY_AUTH_TOKEN) {
    return [];
  }
  return [
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
  ];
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
  ios: {
    bundleIdentifier: 'com.dutytap.app',
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: 'com.dutytap.app',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these for features that the app does not use. WRITE_EXTERNAL_STORAGE stays, because
    // expo-image-picker needs it for the camera up to Android 9.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    ...listSentryPlugins(),
  ],
  extra: { apiUrl: readApiUrl(), sentryDsn: process.env.SENTRY_DSN },
};
