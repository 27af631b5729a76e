// Checks the generated iOS project's usage descriptions, entitlements, background modes, backup and release phase.
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPECTED_USAGE_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
];
/** expo-dev-launcher removes this key from release builds. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';
const LETTER_PATTERNS = { en: '[A-Z]', ar: '\\p{Script=Arabic}' };

function readAppFile(projectRoot: string, path: string): string {
  return readFileSync(join(projectRoot, 'ios/Zulfa', path), 'utf8');
}

function checkUsageDescriptions(projectRoot: string, infoPlist: object): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription') && key !== DEBUG_USAGE_KEY);
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const [language, letterPattern] of Object.entries(LETTER_PATTERNS)) {
    const strings = readAppFile(projectRoot, `Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of usageKeys) assert.match(strings, new RegExp(`${key}"? = "${letterPattern}`, 'u'));
  }
}

function checkReleasePhase(projectRoot: string): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const { shellScript } = project.pbxItemByComment('Check release inputs', 'PBXShellScriptBuildPhase');
  const runPhase = (configuration: string, url: string) =>
    spawnSync('sh', ['-c', JSON.parse(shellScript)], {
      encoding: 'utf8',
      env: {
        ...process.env,
        CONFIGURATION: configuration,
        PROJECT_DIR: join(projectRoot, 'ios'),
        EXPO_PUBLIC_SERVER_URL: url,
        EXPO_PUBLIC_RECITATION_URL: url,
      },
    });

  assert.equal(runPhase('Debug', '').status, 0, 'A debug build must not need release inputs.');
  assert.equal(runPhase('Release', 'https://zulfa.invalid').status, 0, 'A complete release build must pass.');
  const incompleteRelease = runPhase('Release', '');
  assert.equal(incompleteRelease.status, 1, 'A release build without both URLs must fail.');
  assert.match(incompleteRelease.stderr, /^error: EXPO_PUBLIC_SERVER_URL/m);
}

export function checkIosProject(projectRoot: string): void {
  const infoPlist = plist.parse(readAppFile(projectRoot, 'Info.plist'));
  const entitlements = plist.parse(readAppFile(projectRoot, 'Zulfa.entitlements'));

  checkUsageDescriptions(projectRoot, infoPlist);
  assert.deepEqual([...infoPlist.UIBackgroundModes].sort(), ['audio', 'processing']);
  assert.deepEqual({ ...entitlements }, { 'com.apple.developer.usernotifications.time-sensitive': true });
  assert.match(readAppFile(projectRoot, 'AppDelegate.swift'), /isExcludedFromBackup = true/);
  checkReleasePhase(projectRoot);
}
