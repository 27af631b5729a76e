// Downloads real recitation files from a loopback server through the app's HTTP adapter and audio cache.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createHttpRecitationHost } from '../../Adapters/httpRecitationHost';
import { createAudioCache } from '../../Rules/recitation/audioCache';
import { isMp3Audio } from '../../Rules/recitation/mp3';
import { listSurahAudioKeys } from '../../Rules/recitation/playlist';
import { createMemoryFiles } from '../standIns/memoryFiles';
import { startMockServer } from '../support/mockServer';

const COMPLETE_SURAHS = [1, 112, 113, 114];
const audioDirectory = join(process.argv[2] ?? '', 'quran/audio');
const readRecording = (audioKey: string) => readFileSync(join(audioDirectory, audioKey));

function checkMp3Detection() {
  const audioKeys = readdirSync(audioDirectory);
  for (const audioKey of audioKeys) assert.ok(isMp3Audio(readRecording(audioKey)), `${audioKey} was rejected`);
  console.log(`recitation: all ${audioKeys.length} real files are accepted as MP3 audio`);
}

async function checkOfflineCache() {
  const server = await startMockServer();
  server.setHandler((response) => response.end(readRecording(basename(response.req.url ?? ''))));
  let isOnline = true;
  const cache = createAudioCache({
    files: createMemoryFiles(),
    host: createHttpRecitationHost(server.url),
    isOnline: () => isOnline,
    onFileStored() {},
  });
  const { signal } = new AbortController();
  for (const surah of COMPLETE_SURAHS) await cache.downloadSurah(surah, 1, signal);
  await server.close();
  isOnline = false;

  for (const surah of COMPLETE_SURAHS) {
    for (const audioKey of listSurahAudioKeys(surah)) {
      const cachedFile = await fetch(await cache.loadAudio(surah, audioKey, signal));
      assert.ok(readRecording(audioKey).equals(Buffer.from(await cachedFile.arrayBuffer())), `${audioKey} differs`);
    }
  }
  console.log(`recitation: surahs ${COMPLETE_SURAHS.join(', ')} load offline, equal byte for byte to the host's files`);
}

checkMp3Detection();
void checkOfflineCache();
