import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { LANGUAGES } from '@dutytap/domain/languages';

const MOBILE_DIRECTORY = path.join(__dirname, '..');

function runInMobileDirectory(command, commandArguments, variables) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables };
  return execFileSync(command, commandArguments, {
    cwd: MOBILE_DIRECTORY,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function loadApiUrl(variables) {
  return runInMobileDirectory(
    process.execPath,
    ['--print', "require('./app.config.js').extra.apiUrl"],
    variables,
  ).trim();
}

test('a release build refuses an HTTP API address', () => {
  expect(() => loadApiUrl({ NODE_ENV: 'production', API_URL: 'http://localhost:3000' })).toThrow(
    /start with https:/,
  );
});

test('a debug build accepts an HTTP API address', () => {
  expect(loadApiUrl({ NODE_ENV: 'development', API_URL: 'http://localhost:3000/' })).toBe(
    'http://localhost:3000',
  );
});

describe('the generated native configuration', () => {
  let nativeConfig;

  beforeAll(() => {
    const output = runInMobileDirectory('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      API_URL: 'https://dutytap.example.com',
    });
    nativeConfig = JSON.parse(output)._internal.modResults;
  });

  test('requests only the Android permissions that the app uses', () => {
    const permissionNames = nativeConfig.android.manifest.manifest['uses-permission']
      .map((element) => element.$)
      .filter((attributes) => attributes['tools:node'] !== 'remove')
      .map((attributes) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'INTERNET',
      'NFC',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has the iOS entitlement for reading tag UIDs', () => {
    expect(nativeConfig.ios.entitlements['com.apple.developer.nfc.readersession.formats']).toEqual(['TAG']);
  });

  test.each(LANGUAGES)('has every iOS usage text in %s', (language) => {
    // expo-dev-launcher adds the local network text and removes it from release builds.
    const { NSLocalNetworkUsageDescription, ...infoPlist } = nativeConfig.ios.infoPlist;
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    const translatedKeys = Object.keys(jest.requireActual(`../locales/${language}.json`).ios);

    expect(translatedKeys.sort()).toEqual(usageKeys.sort());
  });
});
