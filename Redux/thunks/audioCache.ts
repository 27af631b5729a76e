// Thunks over the store's audio cache.
import { SURAHS } from '../../Content/Quran/surahs';
import { createAudioCache, type AudioCache } from '../../Rules/recitation/audioCache';
import { allDownloadsCancelled, audioFileStored, downloadCancelled, usageRead } from '../slices/downloads';
import { recitationStopped } from '../slices/recitation';
import type { AppThunk, StoreContext } from '../types';

const cachesByContext = new WeakMap<StoreContext, AudioCache>();

/** Returns the one cache of this store, so that playback and downloads share their requests. */
export function getAudioCache(): AppThunk<AudioCache> {
  return (dispatch, getState, context) => {
    let cache = cachesByContext.get(context);
    if (!cache) {
      cache = createAudioCache({
        files: context.services.files,
        host: context.services.recitationHost,
        isOnline: () => getState().device.isOnline,
        onFileStored: (surah, byteCount) => dispatch(audioFileStored({ surah, byteCount })),
      });
      cachesByContext.set(context, cache);
    }
    return cache;
  };
}

/** Reads the file count and size of `surahs` into the store. */
export function readAudioUsage(surahs = SURAHS.map((surah) => surah.number)): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const cache = dispatch(getAudioCache());
    dispatch(usageRead(await Promise.all(surahs.map((surah) => cache.getSurahUsage(surah)))));
  };
}

export function deleteSurahAudio(surah: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().recitation.cursor?.reference.surah === surah) dispatch(recitationStopped());
    dispatch(downloadCancelled(surah));
    await dispatch(getAudioCache()).deleteSurah(surah);
    await dispatch(readAudioUsage([surah]));
  };
}

export function deleteAllAudio(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(recitationStopped());
    dispatch(allDownloadsCancelled());
    await dispatch(getAudioCache()).deleteAllSurahs();
    await dispatch(readAudioUsage());
  };
}
