// The real store and HTTP adapters, against a loopback server that closes the connection in mid-response.
import { createHttpRecitationHost } from '../../Adapters/httpRecitationHost';
import { createHttpRemoteAI } from '../../Adapters/httpRemoteAI';
import { loadChatPage } from '../../Database/queries/assistant';
import { downloadsRequested, selectDownloadStatus } from '../../Redux/slices/downloads';
import {
  recordingRequested,
  recordingStopped,
  selectCheck,
  transcriptionRetried,
} from '../../Redux/slices/memorization';
import { preferencesChanged } from '../../Redux/slices/preferences';
import { askQuestion, retryQuestion } from '../../Redux/thunks/assistant';
import type { RootState } from '../../Redux/types';
import { createSilentMp3 } from '../standIns/fakeRecitationHost';
import { createFakeRemoteAI, FIXED_ANSWER, FIXED_WORDS } from '../standIns/fakeRemoteAI';
import { startMockServer, type MockServer } from '../support/mockServer';
import { createTestServices, dispatchAndFlush, flushPromises, startTestApp, type TestApp } from '../support/testApp';

let server: MockServer;
let app: TestApp;

async function waitForState(predicate: (state: RootState) => boolean): Promise<void> {
  await new Promise<void>((resolve) => {
    const checkState = () => {
      if (predicate(app.store.getState())) resolve();
    };
    app.store.subscribe(checkState);
    checkState();
  });
  await flushPromises();
}

beforeEach(async () => {
  server = await startMockServer();
  server.setHandler((response) => {
    response.writeHead(200, { 'Content-Length': 1000 }).write('partial body', () => response.destroy());
  });
  const services = createTestServices();
  services.remoteAI = createFakeRemoteAI(createHttpRemoteAI(server.url));
  services.recitationHost.fetchAudio = createHttpRecitationHost(server.url).fetchAudio;
  app = await startTestApp(services);
  await dispatchAndFlush(app, preferencesChanged({ hasRemoteConsent: true }));
});

afterEach(() => server.close());

describe('a question whose connection drops', () => {
  const waitForResponse = () => waitForState((state) => state.assistant.requestStatus !== 'waiting');

  async function loadStoredTexts(): Promise<string[]> {
    const { messages } = await app.database.runQuery((sql) => loadChatPage(sql));
    return messages.map(({ text }) => text);
  }

  beforeEach(async () => {
    app.store.dispatch(askQuestion('Who must fast?'));
    await waitForResponse();
  });

  test('is stored without a partial answer', async () => {
    expect(await loadStoredTexts()).toEqual(['Who must fast?']);
  });

  test('is stored once, with its answer, after a retry', async () => {
    server.setResponse(200, FIXED_ANSWER);
    app.store.dispatch(retryQuestion());
    await waitForResponse();
    expect(await loadStoredTexts()).toEqual(['Who must fast?', FIXED_ANSWER.answer]);
  });
});

test('a recording whose connection drops is scored after a retry', async () => {
  await dispatchAndFlush(app, recordingRequested({ surah: 112, fromVerse: 1, toVerse: 4 }));
  await dispatchAndFlush(app, recordingStopped());
  await waitForState((state) => selectCheck(state).status === 'failed');

  server.setResponse(200, { words: FIXED_WORDS });
  app.store.dispatch(transcriptionRetried());
  await waitForState((state) => selectCheck(state).status === 'scored');
  expect(selectCheck(app.store.getState())).toMatchObject({ attempt: { score: (14 / 15) * 100 } });
});

describe('a download whose connection drops', () => {
  const waitForDownload = () => waitForState((state) => selectDownloadStatus(state, 1) !== 'downloading');

  beforeEach(async () => {
    app.store.dispatch(downloadsRequested([1]));
    await waitForDownload();
    app.services.network.setOnline(false);
  });

  test('leaves no partial file', () => {
    expect(app.services.files.listPaths()).toEqual([]);
  });

  test('completes when the network returns', async () => {
    server.setHandler((response) => response.end(createSilentMp3()));
    app.services.network.setOnline(true);
    await waitForDownload();
    expect(selectDownloadStatus(app.store.getState(), 1)).toBe('complete');
  });
});
