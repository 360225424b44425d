// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { parseApiBaseUrl } from './src/config/apiBaseUrl';
import purposeStrings from './src/i18n/locales/en/native.json';

const LANGUAGES = ['en', 'es', 'fr'];
const ACCENT_COLOR = '#0B6B5A';

/**
 * The permissions that libraries add and the app does not use. DETECT_SCREEN_CAPTURE must stay:
 * expo-screen-capture registers its callback at launch, which throws on Android 14 without it.
 */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  // The system's photo picker needs none of these, and portraits are taken with expo-camera.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // From the dependencies of expo-notifications: push messages, install attribution and badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Expo CLI sets production mode to bundle a release, also when Gradle or Xcode runs it, so a
// missing or http: URL fails the build instead of the app's first launch.
if (process.env.NODE_ENV === 'production') {
  parseApiBaseUrl(process.env.EXPO_PUBLIC_API_BASE_URL, false);
}

const config: ExpoConfig = {
  name: 'Alongside',
  slug: 'alongside',
  scheme: 'alongside',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map(language => [language, `./src/i18n/locales/${language}/native.json`]),
  ),
  ios: {
    bundleIdentifier: 'church.alongside.app',
    infoPlist: {
      // A plugin keeps a purpose string that is already here.
      ...purposeStrings.ios,
      // A development build reaches Metro and the API on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'church.alongside.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-calendar', { remindersPermission: false }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-contacts',
    'expo-image-picker',
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    ['expo-router', { root: './src/routes', sitemap: false }],
    // Its rules also keep the app's files out of Android's device-to-device transfer.
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 144,
        backgroundColor: '#EFEFE9',
        dark: { backgroundColor: '#121211' },
      },
    ],
    './plugins/withoutCleartextTraffic.ts',
    './plugins/withoutDocumentScanner.ts',
    './plugins/withoutIosBackup.ts',
  ],
};

export default config;
