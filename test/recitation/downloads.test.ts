// The download queue, through the real store.
import { deleteSurahAudio, readAudioUsage } from '../../Redux/thunks/audioCache';
import {
  downloadCancelled,
  downloadRetried,
  downloadsRequested,
  selectDownloadStatus,
} from '../../Redux/slices/downloads';
import { recitationRequested } from '../../Redux/slices/recitation';
import { dispatchAndFlush, flushPromises } from '../support/testApp';
import { startRecitationApp } from './support';

let app: Awaited<ReturnType<typeof startRecitationApp>>;
const getStatus = (surah: number) => selectDownloadStatus(app.store.getState(), surah);

beforeEach(async () => {
  app = await startRecitationApp();
});

test('playing one verse caches its whole surah', async () => {
  await dispatchAndFlush(app, recitationRequested({ surah: 112, verse: 3 }));
  expect(getStatus(112)).toBe('complete');
});

test('playing another surah replaces the automatic download', async () => {
  app.recitationHost.setResponse('001007.mp3', 'pending');
  await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 1 }));
  await dispatchAndFlush(app, recitationRequested({ surah: 112, verse: 1 }));
  expect([getStatus(1), getStatus(112)]).toEqual(['partial', 'complete']);
});

test('the next verse does not restart a cancelled automatic download', async () => {
  app.recitationHost.setResponse('001007.mp3', 'pending');
  await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 1 }));
  await dispatchAndFlush(app, downloadCancelled(1));
  await app.finishTracks(1);
  expect(getStatus(1)).toBe('partial');
});

test('a verse that is still preloading when playback reaches it keeps its request', async () => {
  app.recitationHost.setResponse('001002.mp3', 'pending');
  await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 1 }));
  await dispatchAndFlush(app, downloadCancelled(1));
  await app.finishTracks(1);
  expect(app.recitationHost.requestedKeys.filter((audioKey) => audioKey === '001002.mp3')).toHaveLength(1);
});

test('progress counts the files stored so far', async () => {
  app.recitationHost.setResponse('001007.mp3', 'pending');
  await dispatchAndFlush(app, downloadsRequested([1]));
  expect(app.store.getState().downloads.usageBySurah[1]?.fileCount).toBe(6);
});

test('surahs download one at a time', async () => {
  app.recitationHost.setResponse('001007.mp3', 'pending');
  await dispatchAndFlush(app, downloadsRequested([1, 112]));
  expect([getStatus(1), getStatus(112)]).toEqual(['downloading', 'queued']);
});

test('cancelling a download starts the next one', async () => {
  app.recitationHost.setResponse('001007.mp3', 'pending');
  await dispatchAndFlush(app, downloadsRequested([1, 112]));
  await dispatchAndFlush(app, downloadCancelled(1));
  expect([getStatus(1), getStatus(112)]).toEqual(['partial', 'complete']);
});

test('a failure suspends the queue until a retry', async () => {
  app.recitationHost.setResponse('001007.mp3', 'hostError');
  await dispatchAndFlush(app, downloadsRequested([1, 112]));
  expect([getStatus(1), getStatus(112)]).toEqual(['failed', 'queued']);
  app.recitationHost.resetResponses();
  await dispatchAndFlush(app, downloadRetried());
  expect([getStatus(1), getStatus(112)]).toEqual(['complete', 'complete']);
});

test('a download that keeps failing does not block a new one', async () => {
  app.recitationHost.setResponse('001007.mp3', 'notFound');
  await dispatchAndFlush(app, downloadsRequested([1]));
  await dispatchAndFlush(app, downloadsRequested([112]));
  expect([getStatus(1), getStatus(112)]).toEqual(['failed', 'complete']);
});

test('a download resumes when the connection returns', async () => {
  app.network.setOnline(false);
  await dispatchAndFlush(app, downloadsRequested([1]));
  app.network.setOnline(true);
  await flushPromises();
  expect(getStatus(1)).toBe('complete');
});

test('a downloaded surah is found after a restart', async () => {
  await dispatchAndFlush(app, downloadsRequested([112]));
  app = await startRecitationApp(app.services);
  await app.store.dispatch(readAudioUsage());
  expect([getStatus(112), getStatus(113)]).toEqual(['complete', 'absent']);
});

test('deleting the surah that is playing stops playback', async () => {
  app.recitationHost.setResponse('001007.mp3', 'pending');
  await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 1 }));
  await app.store.dispatch(deleteSurahAudio(1));
  await flushPromises();
  expect(app.player.isPlaying()).toBe(false);
});

test('deleting the surah that is downloading leaves none of its files', async () => {
  app.recitationHost.setResponse('001007.mp3', 'pending');
  await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 1 }));
  await app.store.dispatch(deleteSurahAudio(1));
  await flushPromises();
  expect(getStatus(1)).toBe('absent');
  expect(app.files.listPaths()).toEqual([]);
});
