// Runs `npm run adhan` on a synthesized recording. Every run names its source, so none uses the default URL.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createOggEncoder } from 'wasm-media-encoders';
import { encodeWav } from '../../scripts/adhan/wav';
import { startMockServer, type MockServer } from '../support/mockServer';

const SAMPLE_RATE = 16_000;
const RECORDING_SECONDS = 35;
const MP3_BYTES_PER_SECOND = 64_000 / 8;

interface ScriptResult {
  exitCode: number;
  stderr: string;
  outputDirectory: string;
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'zulfa-adhan-'));
let server: MockServer;
let recording: Buffer;

async function synthesizeRecording(): Promise<Buffer> {
  const samples = new Float32Array(RECORDING_SECONDS * SAMPLE_RATE).map((_, index) => 0.3 * Math.sin(index / 5));
  const encoder = await createOggEncoder();
  encoder.configure({ sampleRate: SAMPLE_RATE, channels: 2 });
  return Buffer.concat([Buffer.from(encoder.encode([samples, samples])), encoder.finalize()]);
}

function writeSourceFile(fileName: string, data: Buffer | string): string {
  const path = join(temporaryDirectory, fileName);
  writeFileSync(path, data);
  return path;
}

function runScript(source: string, ...options: string[]): Promise<ScriptResult> {
  const outputDirectory = join(mkdtempSync(join(temporaryDirectory, 'run-')), 'sounds');
  const scriptArguments = ['scripts/adhan/main.ts', source, '--output-directory', outputDirectory, ...options];
  return new Promise((resolve) => {
    execFile(process.execPath, ['--import', 'tsx', ...scriptArguments], (error, _stdout, stderr) =>
      resolve({ exitCode: Number(error?.code ?? 0), stderr, outputDirectory }),
    );
  });
}

function readOpeningSamples({ outputDirectory }: ScriptResult): Int16Array {
  const wav = readFileSync(join(outputDirectory, 'adhan_opening.wav'));
  return new Int16Array(Uint8Array.from(wav.subarray(44)).buffer);
}

function expectRefusal(result: ScriptResult, expectedMessage: string): void {
  expect(result.stderr).toContain(expectedMessage);
  expect(result.exitCode).toBe(1);
  expect(existsSync(result.outputDirectory)).toBe(false);
}

beforeAll(async () => {
  recording = await synthesizeRecording();
  server = await startMockServer();
  server.setHandler((response) => {
    if (response.req.url === '/adhan.ogg') response.end(recording);
    else response.writeHead(404).end();
  });
});

afterAll(async () => {
  await server.close();
  rmSync(temporaryDirectory, { recursive: true });
});

describe('a download with the expected checksum', () => {
  let result: ScriptResult;

  beforeAll(async () => {
    result = await runScript(
      `${server.url}/adhan.ogg`,
      '--sha256',
      createHash('sha256').update(recording).digest('hex'),
    );
  });

  test('writes the whole recording as MP3', () => {
    const mp3 = readFileSync(join(result.outputDirectory, 'adhan.mp3'));
    expect(mp3.length / MP3_BYTES_PER_SECOND).toBeCloseTo(RECORDING_SECONDS, 0);
  });

  test('writes an opening shorter than the 30 s limit of iOS', () => {
    expect(readOpeningSamples(result).length / SAMPLE_RATE).toBe(29);
  });

  test('normalizes the volume', () => {
    expect(Math.max(...readOpeningSamples(result).subarray(0, SAMPLE_RATE))).toBeGreaterThan(25_000);
  });

  test('fades the opening to silence', () => {
    expect(Math.max(...readOpeningSamples(result).subarray(-100))).toBeLessThan(300);
  });
});

test('cuts a local file at --cut seconds plus the fade', async () => {
  const result = await runScript(writeSourceFile('local adhan.ogg', recording), '--cut', '16.6');
  expect(readOpeningSamples(result).length / SAMPLE_RATE).toBeCloseTo(17.6);
});

test('refuses a checksum mismatch', async () => {
  expectRefusal(await runScript(`${server.url}/adhan.ogg`, '--sha256', '0'.repeat(64)), `expected ${'0'.repeat(64)}`);
});

test('reports a failed download', async () => {
  expectRefusal(await runScript(`${server.url}/missing.ogg`), 'HTTP status 404');
});

test('refuses a file that is not audio', async () => {
  expectRefusal(await runScript(writeSourceFile('page.ogg', '<html></html>')), 'not decodable audio');
});

test('refuses a silent recording', async () => {
  const silence = encodeWav(new Float32Array(2 * SAMPLE_RATE), SAMPLE_RATE);
  expectRefusal(await runScript(writeSourceFile('silence.wav', silence)), 'no audible samples');
});

test('refuses a cut that would exceed the limit of iOS', async () => {
  expectRefusal(await runScript(`${server.url}/adhan.ogg`, '--cut', '30'), 'from 1 to 28');
});
