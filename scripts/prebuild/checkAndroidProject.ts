// Checks the generated Android project's permissions, backup, push, background audio and release task.
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** docs/releasing.md gives the purpose of each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

function listPackageDirectories(parentDirectory: string): string[] {
  return readdirSync(parentDirectory).flatMap((name) =>
    name.startsWith('@') ? listPackageDirectories(join(parentDirectory, name)) : join(parentDirectory, name),
  );
}

function readLibraryManifests(projectRoot: string): Promise<AndroidManifest[]> {
  const manifestPaths = listPackageDirectories(join(projectRoot, 'node_modules'))
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path) && readFileSync(path, 'utf8').includes('<uses-permission'));
  return Promise.all(manifestPaths.map((path) => readAndroidManifestAsync(path)));
}

/** Returns the permissions that remain after Gradle merges `manifests`, sorted. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const permissions = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(permissions.map((permission) => permission.$['android:name']));
  for (const permission of permissions) {
    if (permission.$['tools:node'] === 'remove') names.delete(permission.$['android:name']);
  }
  return [...names].sort();
}

export async function checkAndroidProject(projectRoot: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(join(projectRoot, 'android/app/src/main/AndroidManifest.xml'));
  const application = getMainApplicationOrThrow(manifest);

  assert.deepEqual(mergePermissions([manifest, ...(await readLibraryManifests(projectRoot))]), EXPECTED_PERMISSIONS);
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup must be false.');
  for (const flag of ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled']) {
    assert.equal(getMainApplicationMetaDataValue(manifest, flag), 'false', `${flag} must be false.`);
  }
  assert.deepEqual(
    application.service?.map((service) => service.$['android:foregroundServiceType']),
    ['mediaPlayback'],
  );
  assert(
    readFileSync(join(projectRoot, 'android/app/build.gradle'), 'utf8').includes('scripts/checkRelease.ts'),
    'build.gradle does not run scripts/checkRelease.ts.',
  );
}
