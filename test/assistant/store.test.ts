// The chat, through the real store and database.
import { CHAT_PAGE_SIZE } from '../../Database/queries/assistant';
import { resetData } from '../../Redux/persistence';
import { draftChanged, requestCancelled } from '../../Redux/slices/assistant';
import { preferencesChanged } from '../../Redux/slices/preferences';
import {
  askQuestion,
  clearHistory,
  loadEarlierMessages,
  loadHistoryOnce,
  retryQuestion,
} from '../../Redux/thunks/assistant';
import { FIXED_ANSWER } from '../standIns/fakeRemoteAI';
import { flushPromises, startTestApp, type TestApp } from '../support/testApp';

const QUESTION = 'Is fasting required?';

async function startConsentingApp(): Promise<TestApp> {
  const app = await startTestApp();
  app.store.dispatch(preferencesChanged({ hasRemoteConsent: true }));
  await app.store.dispatch(loadHistoryOnce());
  return app;
}

async function restartApp({ services }: TestApp): Promise<TestApp> {
  const app = await startTestApp(services);
  await app.store.dispatch(loadHistoryOnce());
  return app;
}

async function sendQuestion({ store }: TestApp, question = QUESTION): Promise<void> {
  store.dispatch(askQuestion(question));
  await flushPromises();
}

function getMessageTexts({ store }: TestApp): string[] {
  return store.getState().assistant.messages.map((message) => message.text);
}

/** Holds the next answer until the returned function is called, whether or not its request was aborted. */
function delayAnswer({ services }: TestApp): () => Promise<void> {
  let resolveAnswer = () => {};
  jest.spyOn(services.remoteAI, 'askQuestion').mockReturnValueOnce(
    new Promise((resolve) => {
      resolveAnswer = () => resolve({ ok: true, value: FIXED_ANSWER });
    }),
  );
  return () => {
    resolveAnswer();
    return flushPromises();
  };
}

test('a question and its answer persist verbatim across a restart', async () => {
  const app = await startConsentingApp();
  const question = "ما حكم '); DROP TABLE chat_messages; --";
  await sendQuestion(app, question);

  expect((await restartApp(app)).store.getState().assistant.messages).toMatchObject([
    { role: 'user', text: question, sources: [] },
    { role: 'assistant', text: FIXED_ANSWER.answer, sources: FIXED_ANSWER.sources },
  ]);
});

test('nothing is sent without consent', async () => {
  const app = await startTestApp();
  await sendQuestion(app);
  expect(app.services.remoteAI.getCalls()).toEqual([]);
});

test('a retry is not sent after consent is withdrawn', async () => {
  const app = await startConsentingApp();
  app.services.remoteAI.setMode('refused');
  await sendQuestion(app);

  app.store.dispatch(preferencesChanged({ hasRemoteConsent: false }));
  app.store.dispatch(retryQuestion());

  expect(app.services.remoteAI.getCalls()).toEqual(['assistant']);
});

test('nothing is sent offline', async () => {
  const app = await startConsentingApp();
  app.services.network.setOnline(false);
  await sendQuestion(app);
  expect(app.services.remoteAI.getCalls()).toEqual([]);
});

test.each([0, 501])('a question of %d characters is not sent', async (length) => {
  const app = await startConsentingApp();
  await sendQuestion(app, 'a'.repeat(length));
  expect(app.services.remoteAI.getCalls()).toEqual([]);
});

test('a double tap sends one question', async () => {
  const app = await startConsentingApp();
  app.store.dispatch(askQuestion(QUESTION));
  await sendQuestion(app);
  expect(getMessageTexts(app)).toEqual([QUESTION, FIXED_ANSWER.answer]);
});

test('a starter question keeps the draft', async () => {
  const app = await startConsentingApp();
  app.store.dispatch(draftChanged('Half a quest'));
  await sendQuestion(app);
  expect(app.store.getState().assistant.draft).toBe('Half a quest');
});

test('a failed question can be retried after a restart', async () => {
  const firstApp = await startConsentingApp();
  firstApp.services.remoteAI.setMode('unreachable');
  await sendQuestion(firstApp);
  const app = await restartApp(firstApp);
  app.services.remoteAI.setMode('fixed');

  app.store.dispatch(retryQuestion());
  await flushPromises();

  expect(getMessageTexts(app)).toEqual([QUESTION, FIXED_ANSWER.answer]);
});

test('stopping aborts the request', async () => {
  const app = await startConsentingApp();
  app.services.remoteAI.setMode('timeout');
  const askSpy = jest.spyOn(app.services.remoteAI, 'askQuestion');
  await sendQuestion(app);

  app.store.dispatch(requestCancelled());

  expect(askSpy.mock.calls[0]?.[1]?.aborted).toBe(true);
});

test.each([
  ['clearing the history', clearHistory],
  ['a data reset', resetData],
])('an answer that arrives after %s is dropped', async (_name, createAction) => {
  const app = await startConsentingApp();
  const deliverAnswer = delayAnswer(app);
  await sendQuestion(app);

  await app.store.dispatch(createAction());
  await deliverAnswer();

  expect(getMessageTexts(app)).toEqual([]);
  expect(getMessageTexts(await restartApp(app))).toEqual([]);
});

test('a question whose write failed is stored with its answer', async () => {
  const app = await startConsentingApp();
  const deliverAnswer = delayAnswer(app);
  app.services.sqlFile.setDiskFull(true);
  await sendQuestion(app);
  app.services.sqlFile.setDiskFull(false);

  await deliverAnswer();

  expect(getMessageTexts(await restartApp(app))).toEqual([QUESTION, FIXED_ANSWER.answer]);
});

test('history that could not be deleted stays in the state', async () => {
  const app = await startConsentingApp();
  await sendQuestion(app);
  app.services.sqlFile.setDiskFull(true);

  await app.store.dispatch(clearHistory());

  expect(getMessageTexts(app)).toHaveLength(2);
});

test('history loads a page at a time, in order and without repeats', async () => {
  const firstApp = await startConsentingApp();
  for (let index = 0; index < CHAT_PAGE_SIZE; index++) await sendQuestion(firstApp, `Question ${index}`);
  const app = await restartApp(firstApp);
  expect(getMessageTexts(app)).toHaveLength(CHAT_PAGE_SIZE);

  await Promise.all([app.store.dispatch(loadEarlierMessages()), app.store.dispatch(loadEarlierMessages())]);

  expect(getMessageTexts(app)).toEqual(getMessageTexts(firstApp));
  expect(app.store.getState().assistant.hasEarlierMessages).toBe(false);
});

test('unreadable stored sources load as no sources', async () => {
  const app = await startConsentingApp();
  await sendQuestion(app);
  await app.database.runTransaction((sql) => sql.runStatement("UPDATE chat_messages SET sources = '{'"));

  expect((await restartApp(app)).store.getState().assistant.messages[1]?.sources).toEqual([]);
});
