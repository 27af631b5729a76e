// Declares the exact alarm permissions. Without them, expo-notifications silently uses inexact alarms on Android 12+.
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSIONS = [
  // Android 13+. It is granted at installation and cannot be revoked.
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  // Android 12 and 12L.
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !permission.$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [...otherPermissions, ...PERMISSIONS.map((attributes) => ({ $: attributes }))];
    return modConfig;
  });

export default withExactAlarms;
