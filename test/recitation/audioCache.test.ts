// The audio cache, with the stand-in host and files.
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createExpoFiles as createBrowserFiles } from '../../Adapters/expoFiles.web';
import { createAudioCache, isSurahComplete } from '../../Rules/recitation/audioCache';
import { createFakeRecitationHost, createSilentMp3 } from '../standIns/fakeRecitationHost';
import { createMemoryFiles } from '../standIns/memoryFiles';

const FILE_BYTES = createSilentMp3().length;
const { signal } = new AbortController();

function createFixture() {
  const files = createMemoryFiles();
  const host = createFakeRecitationHost();
  const isOnline = jest.fn(() => true);
  const onFileStored = jest.fn();
  return { files, host, isOnline, onFileStored, cache: createAudioCache({ files, host, isOnline, onFileStored }) };
}

test('a download stores every verse and the basmala', async () => {
  const { cache } = createFixture();
  await cache.downloadSurah(112, 1, signal);
  expect(await cache.getSurahUsage(112)).toEqual({ surah: 112, fileCount: 5, byteCount: 5 * FILE_BYTES });
});

test('a download reports each stored file', async () => {
  const { cache, onFileStored } = createFixture();
  await cache.downloadSurah(1, 1, signal);
  expect(onFileStored.mock.calls).toEqual(Array(7).fill([1, FILE_BYTES]));
});

test('a cached file loads offline', async () => {
  const { cache, files, isOnline } = createFixture();
  await cache.downloadSurah(112, 1, signal);
  isOnline.mockReturnValue(false);
  expect(await cache.loadAudio(112, '112004.mp3', signal)).toBe(files.getFileUri('recitation/112/112004.mp3'));
});

test('an uncached file fails offline without a request', async () => {
  const { cache, host, isOnline } = createFixture();
  isOnline.mockReturnValue(false);
  await expect(cache.loadAudio(112, '112004.mp3', signal)).rejects.toMatchObject({ failure: 'offline' });
  expect(host.requestedKeys).toEqual([]);
});

test('a download that was aborted resumes with only the missing files', async () => {
  const { cache, host } = createFixture();
  const controller = new AbortController();
  host.setResponse('112003.mp3', 'pending');
  const download = cache.downloadSurah(112, 1, controller.signal);
  await flushPromises();
  controller.abort();
  await expect(download).rejects.toThrow('aborted');

  host.resetResponses();
  host.requestedKeys.length = 0;
  await cache.downloadSurah(112, 1, signal);
  expect(host.requestedKeys).toEqual(['112003.mp3']);
});

test('a failure stops the rest of the download', async () => {
  const { cache, host } = createFixture();
  host.setResponse('002002.mp3', 'hostError');
  await expect(cache.downloadSurah(2, 1, signal)).rejects.toMatchObject({ failure: 'hostError' });
  await flushPromises();
  expect(host.requestedKeys).not.toContain('002010.mp3');
});

test('playback and a download share one request for a file', async () => {
  const { cache, host } = createFixture();
  await Promise.all([cache.loadAudio(1, '001001.mp3', signal), cache.downloadSurah(1, 1, signal)]);
  expect(host.requestedKeys).toHaveLength(7);
});

test('a shared request continues when only one of its callers aborts', async () => {
  const { cache } = createFixture();
  const controller = new AbortController();
  const loads = [cache.loadAudio(1, '001002.mp3', controller.signal), cache.loadAudio(1, '001002.mp3', signal)];
  controller.abort();
  expect((await Promise.allSettled(loads)).map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

test('an error page sent with status 200 is not stored', async () => {
  const { cache, files, host } = createFixture();
  host.setResponse('001002.mp3', new TextEncoder().encode('<html>Sign in to this network</html>'));
  await expect(cache.loadAudio(1, '001002.mp3', signal)).rejects.toMatchObject({ failure: 'invalidAudio' });
  expect(files.listPaths()).toEqual([]);
});

test('a full disk leaves no partial file', async () => {
  const { cache, files } = createFixture();
  files.setCapacity(FILE_BYTES / 2);
  await expect(cache.loadAudio(1, '001002.mp3', signal)).rejects.toMatchObject({ failure: 'storage' });
  expect(files.listPaths()).toEqual([]);
});

test('a temporary file left by a crash is not counted as audio', async () => {
  const { cache, files } = createFixture();
  await files.writeFile('recitation/1/001002.mp3.part', createSilentMp3(5));
  expect((await cache.getSurahUsage(1)).fileCount).toBe(0);
});

test('deleting Al-Fatihah leaves other surahs their basmala', async () => {
  const { cache } = createFixture();
  await cache.downloadSurah(1, 1, signal);
  await cache.downloadSurah(112, 1, signal);
  await cache.deleteSurah(1);
  expect((await cache.getSurahUsage(1)).fileCount).toBe(0);
  expect(isSurahComplete(await cache.getSurahUsage(112))).toBe(true);
});

test('without file storage, audio streams from the host', async () => {
  const fixture = createFixture();
  const cache = createAudioCache({ ...fixture, files: createBrowserFiles() });
  expect(await cache.loadAudio(1, '001002.mp3', signal)).toBe(fixture.host.getAudioUrl('001002.mp3'));
});

test('a build without a host URL fails as notConfigured', async () => {
  const fixture = createFixture();
  const cache = createAudioCache({ ...fixture, host: { ...fixture.host, isConfigured: false } });
  await expect(cache.loadAudio(1, '001002.mp3', signal)).rejects.toMatchObject({ failure: 'notConfigured' });
});
