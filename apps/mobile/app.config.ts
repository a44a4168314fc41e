import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#37349B';
const APPLICATION_ID = 'app.minuta';

const config: ExpoConfig = {
  name: 'Minuta',
  slug: 'minuta',
  scheme: 'minuta',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // A backup would restore the encrypted storage without the key, which stays in the Keystore.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
