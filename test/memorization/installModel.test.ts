import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installModel } from '../../server/transcribe/installModel';

const ARCHIVE_BYTES = readFileSync(join(__dirname, 'fixtures/model.tar.bz2'));
const ARCHIVE_SHA256 = createHash('sha256').update(ARCHIVE_BYTES).digest('hex');

const server = createServer((request, response) => {
  if (request.url === '/release') return response.writeHead(302, { Location: '/archive' }).end();
  if (request.url === '/archive') return response.end(ARCHIVE_BYTES);
  if (request.url === '/interrupted') return response.write(ARCHIVE_BYTES.subarray(0, 50), () => response.destroy());
  return response.writeHead(404).end();
});
let parentDirectory: string;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
beforeEach(() => {
  parentDirectory = mkdtempSync(join(tmpdir(), 'zulfa-models-'));
});
afterEach(() => rmSync(parentDirectory, { recursive: true }));

function installFromPath(path: string, { sha256 = ARCHIVE_SHA256, onProgress = jest.fn() } = {}) {
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
  return installModel({ url, sha256, byteCount: ARCHIVE_BYTES.length }, join(parentDirectory, 'model'), onProgress);
}

test('installs only the model, its vocabulary and its licence', async () => {
  await installFromPath('/release');
  expect(readdirSync(join(parentDirectory, 'model')).sort()).toEqual(['LICENSE', 'model.int8.onnx', 'tokens.txt']);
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
