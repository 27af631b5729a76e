// Downloads and caches recitation, one directory for each surah. The files themselves are the only record.
import type { Files } from '../../Services/Files';
import type { RecitationHost } from '../../Services/RecitationHost';
import { RecitationError } from './failure';
import { isMp3Audio } from './mp3';
import { countSurahFiles, listSurahAudioKeys } from './playlist';
import { createSharedTasks } from './sharedTasks';

const ROOT_DIRECTORY = 'recitation';
const PARALLEL_REQUEST_COUNT = 3;

export interface SurahUsage {
  surah: number;
  fileCount: number;
  byteCount: number;
}

export interface AudioCache {
  /** Returns a playable URI. Downloads the file if it is not cached; without file storage, returns the host's URL. */
  loadAudio(surah: number, audioKey: string, signal: AbortSignal): Promise<string>;
  /** Downloads the files that are missing, starting at `startVerse`. Rejects on the first failure and on abort. */
  downloadSurah(surah: number, startVerse: number, signal: AbortSignal): Promise<void>;
  getSurahUsage(surah: number): Promise<SurahUsage>;
  deleteAudio(surah: number, audioKey: string): Promise<void>;
  /** The caller first aborts its own `loadAudio` and `downloadSurah` calls, which would store files again. */
  deleteSurah(surah: number): Promise<void>;
  deleteAllSurahs(): Promise<void>;
}

interface AudioCacheOptions {
  files: Files;
  host: RecitationHost;
  isOnline(): boolean;
  onFileStored(surah: number, byteCount: number): void;
}

export function isSurahComplete({ surah, fileCount }: SurahUsage): boolean {
  return fileCount >= countSurahFiles(surah);
}

const getSurahDirectory = (surah: number) => `${ROOT_DIRECTORY}/${surah}`;
const getAudioPath = (surah: number, audioKey: string) => `${getSurahDirectory(surah)}/${audioKey}`;

export function createAudioCache({ files, host, isOnline, onFileStored }: AudioCacheOptions): AudioCache {
  // Playback, preloading and a surah download often need the same file at the same time.
  const transfers = createSharedTasks();

  function assertHostAvailable() {
    if (!host.isConfigured) throw new RecitationError('notConfigured', 'EXPO_PUBLIC_RECITATION_URL is not set.');
    if (!isOnline()) throw new RecitationError('offline', 'The device has no network connection.');
  }

  /** Writes under a temporary name and then renames, so a file at `path` is always complete. */
  async function writeAtomically(path: string, bytes: Uint8Array<ArrayBuffer>) {
    const temporaryPath = `${path}.part`;
    try {
      await files.writeFile(temporaryPath, bytes);
      await files.moveFile(temporaryPath, path);
    } catch (error) {
      await files.deleteFile(temporaryPath);
      throw new RecitationError('storage', `Could not write ${bytes.length} bytes to "${path}".`, { cause: error });
    }
  }

  async function transferFile(surah: number, audioKey: string, signal: AbortSignal) {
    const path = getAudioPath(surah, audioKey);
    if ((await files.hasFile(path)) || signal.aborted) return;
    assertHostAvailable();
    const bytes = await host.fetchAudio(audioKey, signal);
    if (signal.aborted) return;
    if (!isMp3Audio(bytes)) throw new RecitationError('invalidAudio', `The body of ${audioKey} is not MP3 audio.`);
    await writeAtomically(path, bytes);
    onFileStored(surah, bytes.length);
  }

  function cacheFile(surah: number, audioKey: string, signal: AbortSignal): Promise<void> {
    const path = getAudioPath(surah, audioKey);
    return transfers.runTask(path, signal, (sharedSignal) => transferFile(surah, audioKey, sharedSignal));
  }

  return {
    async loadAudio(surah, audioKey, signal) {
      if (!files.isSupported) {
        assertHostAvailable();
        return host.getAudioUrl(audioKey);
      }
      await cacheFile(surah, audioKey, signal);
      return files.getFileUri(getAudioPath(surah, audioKey));
    },

    async downloadSurah(surah, startVerse, signal) {
      const cachedKeys = new Set((await files.getDirectoryInfo(getSurahDirectory(surah))).fileNames);
      const pendingKeys = listSurahAudioKeys(surah, startVerse).filter((audioKey) => !cachedKeys.has(audioKey));
      let hasFailed = false;

      async function runWorker() {
        for (let audioKey = pendingKeys.shift(); audioKey && !hasFailed; audioKey = pendingKeys.shift()) {
          await cacheFile(surah, audioKey, signal);
        }
      }

      try {
        await Promise.all(Array.from({ length: PARALLEL_REQUEST_COUNT }, runWorker));
      } catch (error) {
        hasFailed = true;
        throw error;
      }
    },

    async getSurahUsage(surah) {
      const { fileNames, byteCount } = await files.getDirectoryInfo(getSurahDirectory(surah));
      return { surah, fileCount: fileNames.filter((fileName) => fileName.endsWith('.mp3')).length, byteCount };
    },

    deleteAudio: (surah, audioKey) => files.deleteFile(getAudioPath(surah, audioKey)),
    deleteSurah: (surah) => files.deleteDirectory(getSurahDirectory(surah)),
    deleteAllSurahs: () => files.deleteDirectory(ROOT_DIRECTORY),
  };
}
