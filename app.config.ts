import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Alongside',
  slug: 'alongside',
  scheme: 'alongside',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'church.alongside.app' },
  android: {
    package: 'church.alongside.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0B6B5A' },
  },
  plugins: [
    ['expo-router', { root: './src/routes', sitemap: false }],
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
  ],
};

export default config;
