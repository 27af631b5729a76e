// Writes the whole adhan for Android and in-app playback, and its faded opening for iOS notifications.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { parseDecimal } from '../../Rules/digits';
import { cutOpening, decodeToMono, encodeMp3, getDurationSeconds } from './audio';
import { readRecording } from './source';
import { encodeWav } from './wav';

const USAGE = 'Usage: npm run adhan -- [FILE or URL] [--sha256 HEX] [--cut SECONDS] [--output-directory DIRECTORY]';

/** Reported as CC0 and 154 s long. The license, checksum and end of the opening takbir are unconfirmed. */
const DEFAULT_RECORDING = {
  url: 'https://upload.wikimedia.org/wikipedia/commons/b/b0/Beautiful_adhan.ogg',
  sha256: '35fe06b08fe80505c550c33fed8a783fa9901ddc81ac884958b4be048f5b2a79',
  cutSeconds: 16.6,
};

/** iOS replaces a notification sound of 30 s or more with the default sound. The fade follows the cut. */
const CUT_SECONDS_RANGE = { min: 1, max: 28 };
const DURATION_SECONDS_RANGE = { min: 1, max: 600 };

function parseCutSeconds(input: string): number {
  const { min, max } = CUT_SECONDS_RANGE;
  const cutSeconds = parseDecimal(input);
  if (cutSeconds === null || cutSeconds < min || cutSeconds > max) {
    throw new Error(`--cut must be a number of seconds from ${min} to ${max}; received "${input}".`);
  }
  return cutSeconds;
}

function validateDuration(durationSeconds: number): void {
  const { min, max } = DURATION_SECONDS_RANGE;
  if (durationSeconds < min || durationSeconds > max) {
    throw new Error(`The recording lasts ${durationSeconds.toFixed(1)} s; expected ${min} to ${max} s.`);
  }
}

async function main(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sha256: { type: 'string' },
      cut: { type: 'string' },
      'output-directory': { type: 'string', default: 'assets/sounds/generated' },
      help: { type: 'boolean' },
    },
  });
  if (options.help) return console.log(USAGE);
  if (positionals.length > 1) throw new Error(USAGE);

  const source = positionals[0] ?? DEFAULT_RECORDING.url;
  const expectedSha256 = options.sha256 ?? (source === DEFAULT_RECORDING.url ? DEFAULT_RECORDING.sha256 : undefined);
  const cutSecondsOption = options.cut === undefined ? undefined : parseCutSeconds(options.cut);

  const { bytes, sha256 } = await readRecording(source, expectedSha256);
  const audio = await decodeToMono(bytes);
  validateDuration(getDurationSeconds(audio));
  const defaultCutSeconds = sha256 === DEFAULT_RECORDING.sha256 ? DEFAULT_RECORDING.cutSeconds : CUT_SECONDS_RANGE.max;
  const opening = cutOpening(audio, cutSecondsOption ?? defaultCutSeconds);

  const outputs = [
    { fileName: 'adhan.mp3', data: await encodeMp3(audio), durationSeconds: getDurationSeconds(audio) },
    {
      fileName: 'adhan_opening.wav',
      data: encodeWav(opening.samples, opening.sampleRate),
      durationSeconds: getDurationSeconds(opening),
    },
  ];
  await mkdir(options['output-directory'], { recursive: true });
  for (const { fileName, data, durationSeconds } of outputs) {
    const outputPath = join(options['output-directory'], fileName);
    await writeFile(outputPath, data);
    console.log(`Wrote ${outputPath} (${durationSeconds.toFixed(1)} s, ${data.length} bytes)`);
  }
  console.log('Listen to both files, then run `npx expo prebuild --clean` to copy them into the native projects.');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
