// Runs the first download in the queue.
import { getRecitationFailure, type RecitationFailure } from '../../Rules/recitation/failure';
import { getAudioCache, readAudioUsage } from '../thunks/audioCache';
import { downloadCompleted, downloadFailed, selectActiveDownload } from '../slices/downloads';
import type { StartListening } from '../types';

export function addDownloadListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => selectActiveDownload(state) !== selectActiveDownload(previousState),
    effect: async (_action, { cancelActiveListeners, dispatch, getState, signal }) => {
      cancelActiveListeners();
      const download = selectActiveDownload(getState());
      if (!download) return;

      const { surah, startVerse } = download;
      let failure: RecitationFailure | null = null;
      try {
        await dispatch(readAudioUsage([surah]));
        await dispatch(getAudioCache()).downloadSurah(surah, startVerse, signal);
        await dispatch(readAudioUsage([surah]));
      } catch (error) {
        failure = getRecitationFailure(error);
      }
      if (!signal.aborted) dispatch(failure ? downloadFailed(failure) : downloadCompleted(surah));
    },
  });
}
