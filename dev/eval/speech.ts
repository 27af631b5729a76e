// `npm run eval:speech -- DIR`: sends the clips of DIR/recitations through /transcribe and the comparison.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createHttpRemoteAI } from '../../Adapters/httpRemoteAI';
import { compareRecitation } from '../../Rules/memorization/compare';
import { listVerseWords, type VerseSpellings } from '../../Rules/memorization/expectedWords';
import { encodeWav } from '../../scripts/adhan/wav';
import type { RemoteAI } from '../../Services/RemoteAI';
import { parseSettings } from '../../server/settings';
import { startServer } from '../../server/startServer';
import { concatenateSamples, MAX_AUDIO_SECONDS, SAMPLE_RATE } from '../../server/transcribe/audio';
import { decodeAudio } from '../../server/transcribe/decodeAudio';
import { createTranscribeEndpoint } from '../../server/transcribe/endpoint';
import { readVerseTexts } from '../../test/memorization/verseTexts';
import { readRows } from '../../test/reference/referenceFiles';

interface Clip {
  fileName: string;
  speaker: string;
  durationSeconds: number;
  verses: VerseSpellings[];
  audio: Uint8Array<ArrayBuffer>;
}

interface ClipResult extends Clip {
  /** One entry for each expected word. All are false if the request failed. */
  isWordCorrect: boolean[];
  latencySeconds: number;
  failure?: string;
}

const MIN_CORRECT_RATES: Record<string, number | undefined> = { studio: 0.97, phone: 0.92, learner: undefined };
const MIN_CUT_DETECTION_RATE = 0.9;
const MAX_LATENCY_SECONDS = 10;

function readDataRows(path: string): string[][] {
  return readRows(path).slice(1);
}

function readClips(directory: string): Clip[] {
  return readDataRows(join(directory, 'manifest.tsv'))
    .filter((row) => !row.at(-1)?.startsWith('DELIBERATELY WRONG'))
    .map(([fileName = '', surah, fromVerse, toVerse, speaker = '', seconds]) => ({
      fileName,
      speaker,
      durationSeconds: Number(seconds),
      verses: readVerseTexts(Number(surah), Number(fromVerse), Number(toVerse)),
      audio: readFileSync(join(directory, fileName)),
    }));
}

async function evaluateClip(remoteAI: RemoteAI, clip: Clip): Promise<ClipResult> {
  const startTime = performance.now();
  const response = await remoteAI.transcribeAudio(clip.audio);
  const latencySeconds = (performance.now() - startTime) / 1000;
  const diff = response.ok ? compareRecitation(clip.verses, response.value.words) : null;
  return {
    ...clip,
    isWordCorrect: clip.verses.flatMap(listVerseWords).map((_, index) => diff?.[index]?.status === 'correct'),
    latencySeconds,
    failure: response.ok ? undefined : (response.errorCode ?? response.failure),
  };
}

async function cutInterval(clip: Clip, startMs: number, endMs: number): Promise<Clip> {
  const decoded = await decodeAudio(clip.audio);
  if ('error' in decoded) throw new Error(`Cannot decode ${clip.fileName}: ${decoded.error}`);
  const samplesPerMs = SAMPLE_RATE / 1000;
  const parts = [decoded.samples.subarray(0, startMs * samplesPerMs), decoded.samples.subarray(endMs * samplesPerMs)];
  return { ...clip, audio: encodeWav(concatenateSamples(parts), SAMPLE_RATE) };
}

/** Returns whether each cut word is flagged. It skips a word that is flagged in the intact clip too. */
async function evaluateCuts(remoteAI: RemoteAI, directory: string, results: ClipResult[]): Promise<boolean[]> {
  const isFlagged: boolean[] = [];
  for (const [fileName, wordNumber, , startMs, endMs] of readDataRows(join(directory, 'word_timings.tsv'))) {
    const wordIndex = Number(wordNumber) - 1;
    const intactResult = results.find((result) => result.fileName === fileName);
    if (!intactResult?.isWordCorrect[wordIndex]) continue;
    const cutResult = await evaluateClip(remoteAI, await cutInterval(intactResult, Number(startMs), Number(endMs)));
    isFlagged.push(!cutResult.failure && !cutResult.isWordCorrect[wordIndex]);
  }
  return isFlagged;
}

function reportTarget(description: string, isMet: boolean): void {
  console.log(`${description}: ${isMet ? 'met' : 'MISSED'}`);
  if (!isMet) process.exitCode = 1;
}

function reportRate(label: string, outcomes: boolean[], minimumRate?: number): void {
  const count = outcomes.filter(Boolean).length;
  const rate = count / Math.max(1, outcomes.length);
  const description = `${label}: ${count} of ${outcomes.length} (${(100 * rate).toFixed(1)}%)`;
  if (minimumRate === undefined) console.log(description);
  else reportTarget(`${description}, target ${100 * minimumRate}%`, rate >= minimumRate);
}

async function evaluateDirectory(remoteAI: RemoteAI, directory: string): Promise<void> {
  const results: ClipResult[] = [];
  for (const clip of readClips(directory)) {
    const result = await evaluateClip(remoteAI, clip);
    if (clip.durationSeconds > MAX_AUDIO_SECONDS) {
      reportTarget(`${clip.fileName} is refused as too long`, result.failure === 'audioTooLong');
      continue;
    }
    const correctCount = result.isWordCorrect.filter(Boolean).length;
    console.log(`${clip.fileName}: ${result.failure ?? `${correctCount} of ${result.isWordCorrect.length}`}`);
    results.push(result);
  }

  for (const [speaker, minimumRate] of Object.entries(MIN_CORRECT_RATES)) {
    const outcomes = results.filter((result) => result.speaker === speaker).flatMap((result) => result.isWordCorrect);
    reportRate(`Words correct, ${speaker} clips`, outcomes, minimumRate);
  }
  reportRate('Cut words flagged', await evaluateCuts(remoteAI, directory, results), MIN_CUT_DETECTION_RATE);

  const { latencySeconds, durationSeconds } = results.reduce((slowest, result) =>
    result.latencySeconds > slowest.latencySeconds ? result : slowest,
  );
  reportTarget(
    `Slowest response: ${latencySeconds.toFixed(1)} s for ${durationSeconds} s of audio, target ${MAX_LATENCY_SECONDS} s`,
    latencySeconds < MAX_LATENCY_SECONDS,
  );
}

async function main(): Promise<void> {
  const referenceDirectory = process.argv[2];
  if (!referenceDirectory) throw new Error('Usage: npm run eval:speech -- DIR');

  const transcribe = await createTranscribeEndpoint(process.env);
  const server = await startServer(parseSettings({ PORT: '0', RATE_LIMIT_PER_MINUTE: '100000' }), { transcribe });
  try {
    if (!transcribe.isAvailable) {
      const response = await fetch(`${server.url}/transcribe`, { method: 'POST' });
      throw new Error((await response.json()).message);
    }
    await evaluateDirectory(createHttpRemoteAI(server.url), join(referenceDirectory, 'recitations'));
  } finally {
    await server.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
