// The RecitationHost adapter, against a loopback server.
import type { ServerResponse } from 'node:http';
import { createHttpRecitationHost, MAX_FILE_BYTES } from '../../Adapters/httpRecitationHost';
import { createSilentMp3 } from '../standIns/fakeRecitationHost';
import { startMockServer, type MockServer } from '../support/mockServer';

const AUDIO = createSilentMp3(2000);
const { signal } = new AbortController();
let server: MockServer;

function createHost(handleRequest: (response: ServerResponse) => void, idleTimeoutMs?: number) {
  server.setHandler(handleRequest);
  return createHttpRecitationHost(server.url, idleTimeoutMs);
}

beforeEach(async () => {
  server = await startMockServer();
});

afterEach(() => server.close());

test('fetchAudio returns the whole body', async () => {
  const host = createHost((response) => response.end(AUDIO));
  expect(Buffer.compare(await host.fetchAudio('001001.mp3', signal), AUDIO)).toBe(0);
});

test.each([
  [404, 'notFound'],
  [502, 'hostError'],
  [206, 'hostError'],
])('status %d fails as %s', async (status, failure) => {
  const host = createHost((response) => response.writeHead(status).end(AUDIO));
  await expect(host.fetchAudio('001001.mp3', signal)).rejects.toMatchObject({ failure });
});

test('a connection that closes before Content-Length bytes fails as unreachable', async () => {
  const host = createHost((response) => {
    response.writeHead(200, { 'Content-Length': AUDIO.length });
    response.write(AUDIO.subarray(0, 5000), () => response.destroy());
  });
  await expect(host.fetchAudio('001001.mp3', signal)).rejects.toMatchObject({ failure: 'unreachable' });
});

test('a host that sends no headers fails as timeout', async () => {
  const host = createHost(() => {}, 50);
  await expect(host.fetchAudio('001001.mp3', signal)).rejects.toMatchObject({ failure: 'timeout' });
});

test('a body that stalls fails as timeout', async () => {
  const host = createHost((response) => response.write(AUDIO.subarray(0, 5000)), 200);
  await expect(host.fetchAudio('001001.mp3', signal)).rejects.toMatchObject({ failure: 'timeout' });
});

test('a body over MAX_FILE_BYTES fails as invalidAudio', async () => {
  const host = createHost((response) => response.end(Buffer.alloc(MAX_FILE_BYTES + 1)));
  await expect(host.fetchAudio('001001.mp3', signal)).rejects.toMatchObject({ failure: 'invalidAudio' });
});

test('aborting the signal ends the request', async () => {
  const controller = new AbortController();
  const host = createHost(() => controller.abort());
  await expect(host.fetchAudio('001001.mp3', controller.signal)).rejects.toMatchObject({ failure: 'unreachable' });
});

test('the base URL may have surrounding spaces and a trailing slash', () => {
  const host = createHttpRecitationHost(' http://127.0.0.1/alafasy/ ');
  expect(host.getAudioUrl('002255.mp3')).toBe('http://127.0.0.1/alafasy/002255.mp3');
});

test.each([undefined, '', ' '])('base URL %p leaves the host unconfigured', (baseUrl) => {
  expect(createHttpRecitationHost(baseUrl).isConfigured).toBe(false);
});
