// Connects playback to the reading position, the download queue and the stored settings.
import { isAnyOf } from '@reduxjs/toolkit';
import { saveRecitationSettings } from '../../Database/queries/recitation';
import { isSameVerse } from '../../Rules/quran/verseReference';
import { deleteAllAudio } from '../thunks/audioCache';
import { dataReset, persistChange } from '../persistence';
import { automaticDownloadRequested } from '../slices/downloads';
import { readingPositionChanged, readingPositionScrolled, selectReadingPosition } from '../slices/quran';
import {
  playerStatusChanged,
  recitationAdvanced,
  recitationFailed,
  recitationRequested,
  recitationSettingsChanged,
  recitationStopped,
  selectIsRecitationPlaying,
  selectPlayingVerse,
} from '../slices/recitation';
import type { StartListening } from '../types';

function addPositionListeners(startListening: StartListening) {
  startListening({
    matcher: isAnyOf(recitationRequested, recitationAdvanced),
    effect: (_action, { dispatch, getState }) => {
      const playingVerse = selectPlayingVerse(getState());
      if (playingVerse) dispatch(readingPositionChanged(playingVerse));
    },
  });

  // A position change while paused ends playback, so that Play starts from the new position.
  startListening({
    matcher: isAnyOf(readingPositionChanged, readingPositionScrolled),
    effect: (_action, { dispatch, getState }) => {
      const position = selectReadingPosition(getState());
      const pausedVerse = selectIsRecitationPlaying(getState()) ? null : selectPlayingVerse(getState());
      if (pausedVerse && position && !isSameVerse(pausedVerse, position)) dispatch(recitationStopped());
    },
  });
}

/** Downloads a surah once its first file plays. Later verses do not restart a download that the user cancelled. */
function addAutomaticDownloadListener(startListening: StartListening) {
  let requestedSurah: number | null = null;
  startListening({
    matcher: isAnyOf(playerStatusChanged, recitationStopped, recitationFailed),
    effect: (action, { dispatch, extra, getState }) => {
      const playingVerse = selectPlayingVerse(getState());
      if (!playerStatusChanged.match(action)) {
        requestedSurah = null;
      } else if (playingVerse && playingVerse.surah !== requestedSurah && extra.services.files.isSupported) {
        requestedSurah = playingVerse.surah;
        dispatch(automaticDownloadRequested(playingVerse));
      }
    },
  });
}

export function addRecitationListeners(startListening: StartListening): void {
  addPositionListeners(startListening);
  addAutomaticDownloadListener(startListening);

  startListening({
    actionCreator: recitationSettingsChanged,
    effect: async (_action, { dispatch, extra, getState }) => {
      const { settings } = getState().recitation;
      extra.services.player.setSpeed(settings.speed);
      await dispatch(persistChange((sql) => saveRecitationSettings(sql, settings)));
    },
  });

  startListening({
    actionCreator: dataReset,
    effect: (_action, { dispatch }) => dispatch(deleteAllAudio()),
  });
}
