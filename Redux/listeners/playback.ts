// Drives the player from the recitation state, and reports the player's events back to it.
import { isAnyOf } from '@reduxjs/toolkit';
import { formatVerseLabel } from '../../Language/quranLabels';
import { getRecitationFailure, type RecitationFailure } from '../../Rules/recitation/failure';
import { getCursorAudioKey, type PlaylistCursor } from '../../Rules/recitation/playlist';
import type { PlayerEvent } from '../../Services/Player';
import { getAudioCache, readAudioUsage } from '../thunks/audioCache';
import { selectLocale } from '../slices/preferences';
import {
  playerStatusChanged,
  recitationAdvanced,
  recitationFailed,
  recitationPaused,
  recitationRequested,
  recitationResumed,
  recitationStopped,
  selectNextCursor,
  versePreviewFailed,
  versePreviewRequested,
} from '../slices/recitation';
import type { AppThunk, StartListening } from '../types';

function loadCursorAudio(cursor: PlaylistCursor, signal: AbortSignal): AppThunk<Promise<string>> {
  return (dispatch) => dispatch(getAudioCache()).loadAudio(cursor.reference.surah, getCursorAudioKey(cursor), signal);
}

function reportFailure(failure: RecitationFailure): AppThunk {
  return (dispatch, getState) => {
    const { cursor, isPreview } = getState().recitation;
    dispatch(
      cursor && isPreview ? versePreviewFailed({ failure, reference: cursor.reference }) : recitationFailed(failure),
    );
  };
}

function handlePlayerFailure(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { device, recitation } = getState();
    const isStreamOffline = !device.isOnline && !services.files.isSupported;
    dispatch(reportFailure(isStreamOffline ? 'offline' : 'playback'));
    if (!recitation.cursor || !device.isOnline) return;

    // The cached file may be corrupt, so a retry downloads it again.
    const { surah } = recitation.cursor.reference;
    await dispatch(getAudioCache()).deleteAudio(surah, getCursorAudioKey(recitation.cursor));
    await dispatch(readAudioUsage([surah]));
  };
}

export function addPlaybackListeners(startListening: StartListening): void {
  // False while the player still holds the previous file, or none.
  let isCursorLoaded = false;
  let preloadedFile: { audioKey: string; uri: string } | null = null;

  function handlePlayerEvent(event: PlayerEvent): AppThunk {
    return (dispatch, getState) => {
      if (!isCursorLoaded) {
        // The lock screen's play button restarted the previous file.
        if (event === 'playing') dispatch(recitationResumed());
      } else if (event === 'finished') {
        const nextCursor = selectNextCursor(getState());
        dispatch(nextCursor ? recitationAdvanced(nextCursor) : recitationStopped());
      } else if (event === 'failed') {
        isCursorLoaded = false;
        void dispatch(handlePlayerFailure());
      } else {
        dispatch(playerStatusChanged(event));
      }
    };
  }

  function preloadNextTrack(signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
      const nextCursor = selectNextCursor(getState());
      if (!nextCursor) return;
      try {
        const uri = await dispatch(loadCursorAudio(nextCursor, signal));
        preloadedFile = { audioKey: getCursorAudioKey(nextCursor), uri };
        await services.player.preloadTrack(uri);
      } catch {
        // Playback continues. `playCursor` requests the file again and reports any failure.
      }
    };
  }

  function playCursor(cursor: PlaylistCursor, signal: AbortSignal): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services: { player } }) => {
      isCursorLoaded = false;
      // A preloaded file starts synchronously, before React renders the verse change.
      const preloadedUri = preloadedFile?.audioKey === getCursorAudioKey(cursor) ? preloadedFile.uri : null;
      preloadedFile = null;
      const uri = preloadedUri ?? (await dispatch(loadCursorAudio(cursor, signal)));
      const { status, settings } = getState().recitation;
      if (signal.aborted || status !== 'loading') return;

      const locale = selectLocale(getState());
      isCursorLoaded = true;
      player.setSpeed(settings.speed);
      player.playTrack({
        uri,
        title: formatVerseLabel(cursor.reference, locale),
        artist: locale.t('recitation.reciter'),
      });
    };
  }

  startListening({
    matcher: isAnyOf(recitationRequested, versePreviewRequested),
    effect: (_action, { dispatch, extra, unsubscribe }) => {
      unsubscribe();
      extra.services.player.subscribeToEvents((event) => dispatch(handlePlayerEvent(event)));
    },
  });

  // No timer may run between two files: Android suspends JavaScript timers while the screen is locked.
  startListening({
    matcher: isAnyOf(
      recitationRequested,
      versePreviewRequested,
      recitationAdvanced,
      recitationResumed,
      recitationStopped,
    ),
    effect: async (action, { cancelActiveListeners, dispatch, extra, getState, signal }) => {
      cancelActiveListeners();
      const { player } = extra.services;
      const { cursor } = getState().recitation;
      if (!cursor) return;

      try {
        if (recitationResumed.match(action) && isCursorLoaded) {
          player.resumePlayback();
        } else {
          if (!recitationAdvanced.match(action)) player.pausePlayback();
          await dispatch(playCursor(cursor, signal));
        }
        await dispatch(preloadNextTrack(signal));
      } catch (error) {
        const isCurrent = !signal.aborted && getState().recitation.status === 'loading';
        if (isCurrent) dispatch(reportFailure(getRecitationFailure(error)));
      }
    },
  });

  startListening({
    actionCreator: recitationPaused,
    effect: (_action, { extra }) => extra.services.player.pausePlayback(),
  });

  startListening({
    predicate: (_action, state, previousState) => !state.recitation.cursor && previousState.recitation.cursor !== null,
    effect: (_action, { extra }) => {
      isCursorLoaded = false;
      preloadedFile = null;
      extra.services.player.stopPlayback();
    },
  });
}
