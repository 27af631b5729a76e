// The model installer, against a loopback server.
import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installModel } from '../../server/transcribe/installModel';
import { startMockServer, type MockServer } from '../support/mockServer';

const ARCHIVE_BYTES = readFileSync(join(__dirname, 'fixtures/model.tar.bz2'));
const ARCHIVE_SHA256 = createHash('sha256').update(ARCHIVE_BYTES).digest('hex');

function handleRequest(response: ServerResponse): void {
  const path = response.req.url;
  if (path === '/release') response.writeHead(302, { Location: '/archive' }).end();
  else if (path === '/archive') response.end(ARCHIVE_BYTES);
  else if (path === '/interrupted') response.write(ARCHIVE_BYTES.subarray(0, 50), () => response.destroy());
  else response.writeHead(404).end();
}

let server: MockServer;
let parentDirectory: string;

beforeAll(async () => {
  server = await startMockServer();
  server.setHandler(handleRequest);
});
afterAll(() => server.close());
beforeEach(() => {
  parentDirectory = mkdtempSync(join(tmpdir(), 'zulfa-models-'));
});
afterEach(() => rmSync(parentDirectory, { recursive: true }));

function installFromPath(path: string, { sha256 = ARCHIVE_SHA256, onProgress = jest.fn() } = {}) {
  const url = server.url + path;
  return installModel({ url, sha256, byteCount: ARCHIVE_BYTES.length }, join(parentDirectory, 'model'), onProgress);
}

test('installs only the model, its vocabulary and its licence', async () => {
  await installFromPath('/release');
  expect(readdirSync(join(parentDirectory, 'model')).sort()).toEqual(['LICENSE', 'model.int8.onnx', 'tokens.txt']);
});

test('extracts the model file intact', async () => {
  await installFromPath('/release');
  expect(readFileSync(join(parentDirectory, 'model/model.int8.onnx'), 'utf8')).toBe('weights\n');
});

test('reports the progress of each stage', async () => {
  const onProgress = jest.fn();
  await installFromPath('/archive', { onProgress });
  expect(onProgress).toHaveBeenCalledWith('Downloading', 1);
  expect(onProgress).toHaveBeenLastCalledWith('Extracting', 1);
});

test.each([
  ['a hash mismatch', '/archive', '0'.repeat(64), 'Expected SHA-256'],
  ['an error status', '/absent', ARCHIVE_SHA256, 'status 404'],
  ['an interrupted download', '/interrupted', ARCHIVE_SHA256, 'terminated'],
])('rejects and leaves no file after %s', async (_description, path, sha256, expectedMessage) => {
  await expect(installFromPath(path, { sha256 })).rejects.toThrow(expectedMessage);
  expect(readdirSync(parentDirectory)).toEqual([]);
});
