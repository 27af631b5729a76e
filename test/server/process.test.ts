// The server as a process: its output, files and exit code.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMockServer } from '../support/mockServer';
import { startServerProcess } from './serverProcess';

const MARKER = randomUUID().replaceAll('-', '');
const SERVER_DIRECTORY = join(__dirname, '../../server');

function findFilesWithMarker(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => readFileSync(path).includes(MARKER));
}

describe('a server process that handled marked requests', () => {
  const homeDirectory = mkdtempSync(join(tmpdir(), 'zulfa-server-'));
  let statuses: number[];
  let modelRequestBody: string;
  let outputAfterStart: string;
  let exitCode: number | null;

  beforeAll(async () => {
    const model = await startMockServer();
    model.setResponse(500, `Could not process ${MARKER}`);
    const environment = { HOME: homeDirectory, TMPDIR: homeDirectory, SPEECH_MODEL_DIR: homeDirectory };
    const server = await startServerProcess({ ...environment, ASSISTANT_MODEL_URL: model.url }, homeDirectory);
    await fetch(`${server.url}/health`);
    const startOutput = server.getOutput();

    const requests = [
      ['/assistant', JSON.stringify({ question: `Quran 2:255 ${MARKER}` })],
      ['/assistant', `{"question": ${MARKER}`],
      ['/assistant', MARKER.repeat(1000)],
      ['/transcribe', MARKER],
      [`/${MARKER}`, MARKER],
    ];
    const responses = requests.map(([path, body]) => fetch(server.url + path, { method: 'POST', body }));
    statuses = (await Promise.all(responses)).map((response) => response.status);

    exitCode = await server.stop();
    outputAfterStart = server.getOutput().slice(startOutput.length);
    modelRequestBody = String(model.requests[0]?.body);
    await model.close();
  }, 120_000);

  afterAll(() => rmSync(homeDirectory, { recursive: true }));

  test('responded with each success and error status', () => {
    expect(statuses).toEqual([200, 400, 413, 503, 404]);
  });

  test('sent the marker to the model', () => {
    expect(modelRequestBody).toContain(MARKER);
  });

  test('printed nothing', () => {
    expect(outputAfterStart).toBe('');
  });

  test('wrote the marker to no file in its working, home, temporary or source directory', () => {
    expect([homeDirectory, SERVER_DIRECTORY].flatMap(findFilesWithMarker)).toEqual([]);
  });

  test('exits with code 0 on SIGTERM', () => {
    expect(exitCode).toBe(0);
  });
});

test('an invalid setting stops the server at start', async () => {
  await expect(startServerProcess({ PORT: 'eighty' })).rejects.toThrow(/code 1: Invalid server settings.*PORT/s);
});
