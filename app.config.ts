// The app's identity and native configuration.
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Zulfa',
  slug: 'zulfa',
  version: '1.0.0',
  scheme: 'zulfa',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.zulfa' },
  android: {
    package: 'app.zulfa',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#00797B',
    },
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#00797B',
        dark: { backgroundColor: '#17494B' },
      },
    ],
  ],
};

export default config;
