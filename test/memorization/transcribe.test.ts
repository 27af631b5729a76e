// POST /transcribe, with the tone model.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeWav } from '../../scripts/adhan/wav';
import { parseSettings } from '../../server/settings';
import { startServer, type RunningServer } from '../../server/startServer';
import { concatenateSamples, MAX_BODY_BYTES, SAMPLE_RATE } from '../../server/transcribe/audio';
import { createTranscribeEndpoint, DEFAULT_LIMITS, type TranscribeLimits } from '../../server/transcribe/endpoint';
import { MODEL_FILE_NAME } from '../../server/transcribe/modelFiles';
import { createToneModelDirectory, SECONDS_PER_CHARACTER, synthesizeTones } from './toneModel';
import { createPerfectTranscript, readVerseTexts } from './verseTexts';

const FIXTURE_WORDS = ['قل', 'هو', 'الله'];
const FIXTURE_SAMPLES = synthesizeTones(FIXTURE_WORDS.join(' '));

const modelDirectory = createToneModelDirectory();
const corruptModelDirectory = createToneModelDirectory();
const servers: RunningServer[] = [];
let defaultServerUrl: string;

async function startTranscribeServer(directory: string, limits: Partial<TranscribeLimits> = {}): Promise<string> {
  const transcribe = await createTranscribeEndpoint({ SPEECH_MODEL_DIR: directory }, { ...DEFAULT_LIMITS, ...limits });
  const server = await startServer(parseSettings({ PORT: '0' }), { transcribe });
  servers.push(server);
  return server.url;
}

async function postAudio(body: Uint8Array<ArrayBuffer> | string, serverUrl = defaultServerUrl) {
  const response = await fetch(`${serverUrl}/transcribe`, { method: 'POST', body });
  return { status: response.status, ...(await response.json()) };
}

function postSamples(samples: Float32Array, sampleRate = SAMPLE_RATE) {
  return postAudio(encodeWav(samples, sampleRate));
}

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, 'fixtures', fileName));
}

beforeAll(async () => {
  writeFileSync(join(corruptModelDirectory, MODEL_FILE_NAME), 'not a model');
  defaultServerUrl = await startTranscribeServer(modelDirectory);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.close()));
  rmSync(modelDirectory, { recursive: true });
  rmSync(corruptModelDirectory, { recursive: true });
});

describe('transcribes', () => {
  test.each(['tones.m4a', 'tones.webm', 'tones.mp3'])('%s', async (fileName) => {
    expect(await postAudio(readFixture(fileName))).toEqual({ status: 200, words: FIXTURE_WORDS });
  });

  test.each([8_000, 16_000, 44_100])('WAV at %i Hz', async (sampleRate) => {
    const samples = synthesizeTones(FIXTURE_WORDS.join(' '), sampleRate);
    expect(await postSamples(samples, sampleRate)).toEqual({ status: 200, words: FIXTURE_WORDS });
  });

  test('120 s with a refrain, without losing or repeating a letter between windows', async () => {
    const text = createPerfectTranscript(readVerseTexts(55, 1, 78))
      .join(' ')
      .slice(0, 120 / SECONDS_PER_CHARACTER);
    expect(await postSamples(synthesizeTones(text))).toEqual({ status: 200, words: text.trim().split(' ') });
  });

  test('speech on both sides of a long pause', async () => {
    const pause = new Float32Array(50 * SAMPLE_RATE);
    const samples = concatenateSamples([synthesizeTones('قل '), pause, synthesizeTones('هو')]);
    expect(await postSamples(samples)).toEqual({ status: 200, words: ['قل', 'هو'] });
  });
});

test.each([
  ['silence', new Float32Array(3 * SAMPLE_RATE)],
  ['a steady hum', Float32Array.from({ length: 3 * SAMPLE_RATE }, (_, index) => Math.sin(index * 0.365) / 10)],
  ['audio shorter than one frame', FIXTURE_SAMPLES.slice(1200, 1500)],
])('returns no words for %s', async (_description, samples) => {
  expect(await postSamples(samples)).toEqual({ status: 200, words: [] });
});

describe('rejects', () => {
  test('an empty body', async () => {
    expect(await postAudio('')).toMatchObject({ status: 400, error: 'emptyBody' });
  });

  test('a body that is not audio', async () => {
    expect(await postAudio('{"words": ["قل"]}')).toMatchObject({ status: 415, error: 'unsupportedAudio' });
  });

  test('an oversize body', async () => {
    expect(await postAudio(new Uint8Array(MAX_BODY_BYTES + 1))).toMatchObject({ status: 413, error: 'bodyTooLarge' });
  });

  test('a WAV file of more than 121 s', async () => {
    const samples = new Float32Array(121.5 * 8_000);
    expect(await postSamples(samples, 8_000)).toMatchObject({ status: 413, error: 'audioTooLong' });
  });

  test('an m4a file of more than 121 s', async () => {
    expect(await postAudio(readFixture('silence-125s.m4a'))).toMatchObject({ status: 413, error: 'audioTooLong' });
  });

  test('a sample rate below 8 kHz', async () => {
    expect(await postSamples(new Float32Array(100), 1)).toMatchObject({ status: 415, error: 'unsupportedAudio' });
  });

  test('a truncated m4a file', async () => {
    const truncated = readFixture('tones.m4a').subarray(0, 2000);
    expect(await postAudio(truncated)).toMatchObject({ status: 422, error: 'invalidAudio' });
  });
});

test('serves the next request after a file that exhausts the heap of the decoder', async () => {
  const crafted = readFixture('tones.m4a');
  const sampleSizeBoxOffset = crafted.indexOf('stsz');
  crafted.writeUInt32BE(1, sampleSizeBoxOffset + 8); // bytes per sample
  crafted.writeUInt32BE(2 ** 31 - 1, sampleSizeBoxOffset + 12); // sample count

  expect(await postAudio(crafted)).toMatchObject({ status: 422 });
  expect(await postAudio(readFixture('tones.m4a'))).toEqual({ status: 200, words: FIXTURE_WORDS });
});

test('responds with 503 to a request beyond the queue limit', async () => {
  const serverUrl = await startTranscribeServer(modelDirectory, { maxPendingRequests: 2 });
  const responses = await Promise.all([1, 2, 3].map(() => postAudio(readFixture('tones.mp3'), serverUrl)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 503]);
});

test('responds with 504 at the deadline', async () => {
  const serverUrl = await startTranscribeServer(modelDirectory, { deadlineMs: 1 });
  expect(await postAudio(readFixture('tones.mp3'), serverUrl)).toMatchObject({ status: 504 });
});

test('responds with 503 and the install command if no model is installed', async () => {
  const serverUrl = await startTranscribeServer(join(modelDirectory, 'absent'));
  const response = await postAudio(readFixture('tones.mp3'), serverUrl);
  expect(response).toMatchObject({ status: 503, message: expect.stringContaining('npm run model') });
});

test('responds with 503 and the cause if the model is corrupt', async () => {
  const response = await postAudio(readFixture('tones.mp3'), await startTranscribeServer(corruptModelDirectory));
  expect(response).toMatchObject({ status: 503, message: expect.stringContaining('failed to load') });
});
