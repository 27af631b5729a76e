// The app's identity and native configuration.
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const USAGE_DESCRIPTIONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Zulfa uses your location to work out prayer times and the Qibla. It stays on your phone.',
    NSMicrophoneUsageDescription:
      'Zulfa records your recitation and sends it to its server to check your memorization. It is then deleted.',
    NSMotionUsageDescription: 'Zulfa uses the motion sensors to point the compass toward the Qibla.',
  },
  ar: {
    NSLocationWhenInUseUsageDescription: 'يستخدم زلفى موقعك لحساب مواقيت الصلاة واتجاه القبلة، ويبقى موقعك على هاتفك.',
    NSMicrophoneUsageDescription: 'يسجّل زلفى تلاوتك ويرسلها إلى خادمه لاختبار حفظك، ثم يُحذف التسجيل.',
    NSMotionUsageDescription: 'يستخدم زلفى مستشعرات الحركة لتوجيه البوصلة نحو القبلة.',
  },
};

// The adhan files exist only after `npm run adhan`. withReleaseCheck stops a release build that lacks them.
const SOUND_PATHS = [
  './assets/sounds/tone.wav',
  './assets/sounds/generated/adhan.mp3',
  './assets/sounds/generated/adhan_opening.wav',
];

const createConfig = ({ projectRoot }: ConfigContext): ExpoConfig => ({
  name: 'Zulfa',
  slug: 'zulfa',
  version: '1.0.0',
  scheme: 'zulfa',
  experiments: { reactCompiler: true },
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { CFBundleDisplayName: 'Zulfa', ...USAGE_DESCRIPTIONS.en }, android: { app_name: 'Zulfa' } },
    ar: { ios: { CFBundleDisplayName: 'زلفى', ...USAGE_DESCRIPTIONS.ar }, android: { app_name: 'زلفى' } },
  },
  ios: {
    bundleIdentifier: 'app.zulfa',
    buildNumber: '1',
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { ...USAGE_DESCRIPTIONS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.zulfa',
    versionCode: 1,
    allowBackup: false,
    // Without it, expo-sensors samples at about 5 Hz on Android 12+, too slowly for the compass.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#00797B',
    },
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    // The first plugin's changes are applied last, so it can remove what the others add.
    './plugins/withoutPush',
    './plugins/withoutUnusedPermissions',
    './plugins/withoutDatabaseBackup',
    './plugins/withExactAlarms',
    './plugins/withReleaseCheck',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#00797B',
        sounds: SOUND_PATHS.filter((path) => existsSync(join(projectRoot, path))),
      },
    ],
    ['expo-audio', { enableBackgroundPlayback: true, enableBackgroundRecording: false }],
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    'expo-background-task',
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
});

export default createConfig;
