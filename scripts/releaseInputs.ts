// Validates what a release build needs beyond the repository: the adhan recording and two URLs.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export type NativePlatform = 'android' | 'ios';

export const ADHAN_DIRECTORY = 'assets/sounds/generated';
export const ADHAN_FILE_NAMES = ['adhan.mp3', 'adhan_opening.wav'];
export const NATIVE_SOUND_DIRECTORIES: Record<NativePlatform, string> = {
  android: 'android/app/src/main/res/raw',
  ios: 'ios/Zulfa',
};

const URL_VARIABLES = {
  EXPO_PUBLIC_SERVER_URL: 'the assistant and transcription server',
  EXPO_PUBLIC_RECITATION_URL: 'the recitation audio host',
};

function findAdhanErrors(projectRoot: string, platform: NativePlatform): string[] {
  const files = ADHAN_FILE_NAMES.map((fileName) => ({
    sourcePath: join(projectRoot, ADHAN_DIRECTORY, fileName),
    nativePath: join(projectRoot, NATIVE_SOUND_DIRECTORIES[platform], fileName),
  }));
  if (!files.every(({ sourcePath }) => existsSync(sourcePath))) {
    return ['The adhan recording is missing. Run `npm run adhan`, then `npx expo prebuild --clean`.'];
  }
  const isNativeProjectCurrent = files.every(
    ({ sourcePath, nativePath }) => existsSync(nativePath) && readFileSync(nativePath).equals(readFileSync(sourcePath)),
  );
  return isNativeProjectCurrent
    ? []
    : [`The ${platform} project lacks the current adhan recording. Run \`npx expo prebuild --clean\`.`];
}

/** Release builds block cleartext HTTP on both platforms. */
function isHttpsUrl(value: string | undefined): boolean {
  return value !== undefined && URL.canParse(value) && new URL(value).protocol === 'https:';
}

export function findReleaseErrors(
  projectRoot: string,
  platform: NativePlatform,
  environment: Record<string, string | undefined>,
): string[] {
  const urlErrors = Object.entries(URL_VARIABLES)
    .filter(([name]) => !isHttpsUrl(environment[name]))
    .map(([name, purpose]) => `${name} is not an https URL. Set it in .env to the URL of ${purpose}.`);
  return [...findAdhanErrors(projectRoot, platform), ...urlErrors];
}
