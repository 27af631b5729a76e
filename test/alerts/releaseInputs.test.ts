// The validation that stops an incomplete release build.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  ADHAN_DIRECTORY,
  ADHAN_FILE_NAMES,
  findReleaseErrors,
  NATIVE_SOUND_DIRECTORIES,
} from '../../scripts/releaseInputs';

const ENVIRONMENT = {
  EXPO_PUBLIC_SERVER_URL: 'https://server.invalid',
  EXPO_PUBLIC_RECITATION_URL: 'https://audio.invalid/alafasy',
};

let projectRoot: string;

function writeAdhanFiles(directory: string, contents = 'recording'): void {
  mkdirSync(join(projectRoot, directory), { recursive: true });
  for (const fileName of ADHAN_FILE_NAMES) writeFileSync(join(projectRoot, directory, fileName), contents);
}

beforeEach(() => {
  projectRoot = mkdtempSync(join(tmpdir(), 'zulfa-release-'));
  writeAdhanFiles(ADHAN_DIRECTORY);
  writeAdhanFiles(NATIVE_SOUND_DIRECTORIES.android);
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

test('accepts a project with the recording and both URLs', () => {
  expect(findReleaseErrors(projectRoot, 'android', ENVIRONMENT)).toEqual([]);
});

test('names `npm run adhan` when the recording is missing', () => {
  rmSync(join(projectRoot, ADHAN_DIRECTORY), { recursive: true });
  expect(findReleaseErrors(projectRoot, 'android', ENVIRONMENT)).toEqual([expect.stringContaining('npm run adhan')]);
});

test('rejects a native project that was generated before the recording', () => {
  expect(findReleaseErrors(projectRoot, 'ios', ENVIRONMENT)).toEqual([expect.stringContaining('expo prebuild')]);
});

test('rejects a native project that holds a previous recording', () => {
  writeAdhanFiles(ADHAN_DIRECTORY, 'new recording');
  expect(findReleaseErrors(projectRoot, 'android', ENVIRONMENT)).toEqual([expect.stringContaining('expo prebuild')]);
});

describe.each(Object.keys(ENVIRONMENT))('%s', (name) => {
  test.each([undefined, '', 'server.invalid', 'http://server.invalid'])('rejects the value %p', (value) => {
    const errors = findReleaseErrors(projectRoot, 'android', { ...ENVIRONMENT, [name]: value });
    expect(errors).toEqual([expect.stringContaining(name)]);
  });
});
