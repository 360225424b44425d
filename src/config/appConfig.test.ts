import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import packageLock from '../../package-lock.json';
import packageJson from '../../package.json';
import { insertBackupExclusion } from '../../plugins/withoutIosBackup';

function runExpo(commandLine, env = {}) {
  return execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandLine.split(' ')],
    {
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

const config = JSON.parse(runExpo('config --type introspect --json'));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const applicationAttributes = manifest.application[0].$;

function readPurposeStrings(language) {
  return JSON.parse(readFileSync(config.locales[language], 'utf8')).ios;
}

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('Android', () => {
  test('declares only the permissions in use', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_CALENDAR',
      'READ_CONTACTS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  test.each([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'WRITE_EXTERNAL_STORAGE',
  ])('blocks %s, which the manifest of a library adds', permission => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  test('keeps DETECT_SCREEN_CAPTURE, which expo-screen-capture requires at launch', () => {
    expect(listPermissions({ isBlocked: true })).not.toContain('DETECT_SCREEN_CAPTURE');
  });

  test('refuses cleartext traffic', () => {
    expect(applicationAttributes['android:usesCleartextTraffic']).toBe('false');
  });

  test('excludes the data from backup and device transfer', () => {
    expect(applicationAttributes).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('compiles expo-camera without its ML Kit scanners', () => {
    const properties = Object.fromEntries(
      android.gradleProperties.map(({ key, value }) => [key, value]),
    );

    expect(properties).toMatchObject({
      'expo.camera.barcode-scanner-enabled': 'false',
      'expo.camera.document-scanner-enabled': 'false',
    });
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  test('has no Google services file, so Firebase is never initialized', () => {
    expect(config.android.googleServicesFile).toBeUndefined();
  });

  test('gives reminders their own icon', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });
});

describe('iOS', () => {
  test('has the English purpose strings, and none from a library', () => {
    // expo-dev-client removes its local network string from a release build.
    const entries = Object.entries(ios.infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(Object.fromEntries(entries)).toEqual(readPurposeStrings('en'));
  });

  test.each(['es', 'fr'])('declares %s, with every purpose string', language => {
    expect(ios.infoPlist.CFBundleLocalizations).toContain(language);
    expect(Object.keys(readPurposeStrings(language))).toEqual(
      Object.keys(readPurposeStrings('en')),
    );
  });

  test('allows cleartext traffic only on the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('has no push entitlement and no background mode', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('excludes Documents from backup in the launch method of the template', () => {
    const appDelegate = execFileSync(
      'tar',
      ['-xOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
      { encoding: 'utf8' },
    );

    expect(config.plugins).toContain('./plugins/withoutIosBackup.ts');
    expect(insertBackupExclusion(appDelegate)).toMatch(
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*return super\.application/s,
    );
  });
});

test('no analytics, advertising or update SDK is installed', () => {
  const pattern =
    /analytics|firebase|sentry|amplitude|mixpanel|posthog|appsflyer|fbsdk|mobile-ads|expo-(insights|observe|updates)$/;

  expect(Object.keys(packageLock.packages).filter(name => pattern.test(name))).toEqual([]);
});

test('bundling a release fails with an http: base URL', () => {
  const bundleRelease = () =>
    runExpo('export:embed --platform android --dev false --bundle-output .cache/refused.js', {
      EXPO_PUBLIC_API_BASE_URL: 'http://alongside.example',
    });

  expect(bundleRelease).toThrow('EXPO_PUBLIC_API_BASE_URL must be an https:// URL');
});
