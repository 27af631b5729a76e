import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpRecitationHost, MAX_FILE_BYTES } from '../../Adapters/httpRecitationHost';
import { createSilentMp3 } from '../standIns/fakeRecitationHost';

const AUDIO = createSilentMp3(2000);
const { signal } = new AbortController();
let server: Server | undefined;

async function startHost(handleRequest: RequestListener, idleTimeoutMs?: number) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpRecitationHost(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, idleTimeoutMs);
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test('fetchAudio returns the whole body', async () => {
  const host = await startHost((_, response) => response.end(AUDIO));
  expect(Buffer.compare(await host.fetchAudio('001001.mp3', signal), AUDIO)).toBe(0);
});

test.each([
  [404, 'notFound'],
  [502, 'hostError'],
  [206, 'hostError'],
])('status %d fails as %s', async (status, failure) => {
  const host = await startHost((_, response) => response.writeHead(status).end(AUDIO));
  await expect(host.fetchAudio('001001.mp3', signal)).rejects.toMatchObject({ failure });
});

test('a connection that closes before Content-Length bytes fails as unreachable', async () => {
  const host = await startHost((_, response) => {
    response.writeHead(200, { 'Content-Length': AUDIO.length });
    response.write(AUDIO.subarray(0, 5000), () => response.destroy());
  });
  await expect(host.fetchAudio('001001.mp3', signal)).rejects.toMatchObject({ failure: 'unreachable' });
});

test('a host that sends no headers fails as timeout', async () => {
  const host = await startHost(() => {}, 50);
  await expect(host.fetchAudio('001001.mp3', signal)).rejects.toMatchObject({ failure: 'timeout' });
});

test('a body that stalls fails as timeout', async () => {
  const host = await startHost((_, response) => response.write(AUDIO.subarray(0, 5000)), 200);
  await expect(host.fetchAudio('001001.mp3', signal)).rejects.toMatchObject({ failure: 'timeout' });
});

test('a body over MAX_FILE_BYTES fails as invalidAudio', async () => {
  const host = await startHost((_, response) => response.end(Buffer.alloc(MAX_FILE_BYTES + 1)));
  await expect(host.fetchAudio('001001.mp3', signal)).rejects.toMatchObject({ failure: 'invalidAudio' });
});

test('aborting the signal ends the request', async () => {
  const controller = new AbortController();
  const host = await startHost(() => controller.abort());
  await expect(host.fetchAudio('001001.mp3', controller.signal)).rejects.toMatchObject({ failure: 'unreachable' });
});

test('the base URL may have surrounding spaces and a trailing slash', () => {
  const host = createHttpRecitationHost(' http://127.0.0.1/alafasy/ ');
  expect(host.getAudioUrl('002255.mp3')).toBe('http://127.0.0.1/alafasy/002255.mp3');
});

test.each([undefined, '', ' '])('base URL %p leaves the host unconfigured', (baseUrl) => {
  expect(createHttpRecitationHost(baseUrl).isConfigured).toBe(false);
});
