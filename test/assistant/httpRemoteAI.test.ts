// The RemoteAI adapter, against a loopback server.
import { createHttpRemoteAI } from '../../Adapters/httpRemoteAI';
import { REMOTE_TIMEOUT_MS } from '../../Services/RemoteAI';
import { startMockServer, type MockServer } from '../support/mockServer';

const ANSWER = { answer: 'An answer', sources: ['Quran 2:183'] };

let server: MockServer;

beforeEach(async () => {
  server = await startMockServer();
});

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

test('askQuestion returns the answer', async () => {
  server.setResponse(200, ANSWER);

  const result = await createHttpRemoteAI(`${server.url}/`).askQuestion('ما "الصيام"؟');

  expect(result).toEqual({ ok: true, value: ANSWER });
});

test('askQuestion sends only the question, to /assistant', async () => {
  server.setResponse(200, ANSWER);

  await createHttpRemoteAI(`${server.url}/`).askQuestion('ما "الصيام"؟');

  expect(server.requests[0]?.path).toBe('/assistant');
  expect(JSON.parse(String(server.requests[0]?.body))).toEqual({ question: 'ما "الصيام"؟' });
});

test('transcribeAudio returns the words', async () => {
  server.setResponse(200, { words: ['قل'] });

  const result = await createHttpRemoteAI(server.url).transcribeAudio(new Uint8Array([0, 255, 7]));

  expect(result).toEqual({ ok: true, value: { words: ['قل'] } });
});

test('transcribeAudio sends the audio bytes as the body', async () => {
  server.setResponse(200, { words: ['قل'] });

  await createHttpRemoteAI(server.url).transcribeAudio(new Uint8Array([0, 255, 7]));

  expect([...server.requests[0]!.body]).toEqual([0, 255, 7]);
});

test.each([
  ['assistant', { ok: true, value: null }],
  ['transcribe', { ok: false, failure: 'refused' }],
] as const)('checkHealth reports whether the server lists %s', async (feature, expected) => {
  server.setResponse(200, { status: 'ok', features: ['assistant'] });
  expect(await createHttpRemoteAI(server.url).checkHealth(feature)).toEqual(expected);
});

test.each([
  [400, { error: 'emptyQuestion' }, { failure: 'invalidInput', errorCode: 'emptyQuestion' }],
  [429, { error: 'tooManyRequests' }, { failure: 'refused', errorCode: 'tooManyRequests' }],
  [502, '<html>Bad gateway</html>', { failure: 'refused' }],
  [200, '<html>Sign in to this network</html>', { failure: 'unreachable' }],
  [200, { answer: 'An answer', sources: [1] }, { failure: 'unreachable' }],
  [200, 'null', { failure: 'unreachable' }],
])('status %d with body %j fails as %j', async (status, body, expected) => {
  server.setResponse(status, body);
  expect(await createHttpRemoteAI(server.url).askQuestion('A question')).toEqual({ ok: false, ...expected });
});

test('a connection that drops in mid-response fails as unreachable', async () => {
  server.setHandler((response) => response.write('{"answer":', () => response.destroy()));
  expect(await createHttpRemoteAI(server.url).askQuestion('A question')).toEqual({ ok: false, failure: 'unreachable' });
});

test('a request fails as timeout after REMOTE_TIMEOUT_MS', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const result = createHttpRemoteAI(server.url).askQuestion('A question');
  await server.waitForRequest();

  jest.advanceTimersByTime(REMOTE_TIMEOUT_MS);

  expect(await result).toEqual({ ok: false, failure: 'timeout' });
});

test('an aborted request fails as cancelled', async () => {
  const controller = new AbortController();
  const result = createHttpRemoteAI(server.url).askQuestion('A question', controller.signal);
  await server.waitForRequest();

  controller.abort();

  expect(await result).toEqual({ ok: false, failure: 'cancelled' });
});

test.each([undefined, '', ' '])('base URL %j means no server', async (baseUrl) => {
  const remoteAI = createHttpRemoteAI(baseUrl);
  expect(remoteAI.hasServer()).toBe(false);
  expect(await remoteAI.askQuestion('A question')).toEqual({ ok: false, failure: 'noServer' });
});
