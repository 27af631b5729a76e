// Runs `expo prebuild` in a temporary copy of the project and checks the native projects. It needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { checkAndroidProject } from './prebuild/checkAndroidProject';
import { checkIosProject } from './prebuild/checkIosProject';
import { ADHAN_DIRECTORY, ADHAN_FILE_NAMES, NATIVE_SOUND_DIRECTORIES } from './releaseInputs';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'scripts'];

function generateNativeProjects(projectRoot: string): void {
  for (const path of PREBUILD_INPUTS) cpSync(path, join(projectRoot, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectRoot, 'node_modules'), 'junction');
  // Prebuild copies sounds without decoding them, so any file shows whether the recording would be included.
  for (const fileName of ADHAN_FILE_NAMES) {
    cpSync('assets/sounds/tone.wav', join(projectRoot, ADHAN_DIRECTORY, fileName));
  }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkSounds(projectRoot: string): void {
  for (const directory of Object.values(NATIVE_SOUND_DIRECTORIES)) {
    for (const fileName of ['tone.wav', ...ADHAN_FILE_NAMES]) {
      assert(existsSync(join(projectRoot, directory, fileName)), `${directory} lacks ${fileName}.`);
    }
  }
}

async function main(): Promise<void> {
  const projectRoot = mkdtempSync(join(tmpdir(), 'zulfa-prebuild-'));
  try {
    generateNativeProjects(projectRoot);
    checkSounds(projectRoot);
    await checkAndroidProject(projectRoot);
    checkIosProject(projectRoot);
    console.log('The generated Android and iOS projects passed all checks.');
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

void main();
