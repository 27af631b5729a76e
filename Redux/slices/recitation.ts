// Playback of the recitation: the verse being played, the player's status, repeat and speed.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VerseReference } from '../../Rules/quran/verseReference';
import type { RecitationFailure } from '../../Rules/recitation/failure';
import {
  createCursor,
  getNextCursor,
  isInRange,
  type PlaylistCursor,
  type Repeat,
} from '../../Rules/recitation/playlist';
import { DEFAULT_RECITATION_SETTINGS, type RecitationSettings } from '../../Rules/recitation/settings';
import type { RootState } from '../types';

export type PlaybackStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'failed';

export interface RecitationState {
  status: PlaybackStatus;
  /** Null if and only if `status` is idle. */
  cursor: PlaylistCursor | null;
  /** A preview plays one verse, with no highlight and no change to the reading position. */
  isPreview: boolean;
  failure: RecitationFailure | null;
  repeat: Repeat;
  /** The only stored field. */
  settings: RecitationSettings;
}

const IDLE_PLAYBACK = { status: 'idle', cursor: null, isPreview: false, failure: null } as const;

const initialState: RecitationState = {
  ...IDLE_PLAYBACK,
  repeat: { mode: 'off' },
  settings: DEFAULT_RECITATION_SETTINGS,
};

function startLoading(state: RecitationState, cursor: PlaylistCursor) {
  state.status = 'loading';
  state.cursor = cursor;
  state.failure = null;
}

export const recitationSlice = createSlice({
  name: 'recitation',
  initialState,
  reducers: {
    recitationRequested(state, { payload: reference }: PayloadAction<VerseReference>) {
      if (state.repeat.mode === 'range' && !isInRange(reference, state.repeat.range)) state.repeat = { mode: 'off' };
      // Skipping within a repeated range or surah stays in the current pass.
      const isSamePass = state.repeat.mode !== 'verse' && state.cursor?.reference.surah === reference.surah;
      startLoading(state, createCursor(reference, isSamePass ? state.cursor?.iteration : 1));
      state.isPreview = false;
    },
    versePreviewRequested(state, { payload: reference }: PayloadAction<VerseReference>) {
      startLoading(state, { ...createCursor(reference), isBasmala: false });
      state.isPreview = true;
    },
    recitationAdvanced(state, action: PayloadAction<PlaylistCursor>) {
      startLoading(state, action.payload);
    },
    recitationPaused(state) {
      if (state.isPreview) Object.assign(state, IDLE_PLAYBACK);
      else if (state.status === 'loading' || state.status === 'playing') state.status = 'paused';
    },
    /** Continues after a pause, or retries after a failure. */
    recitationResumed(state) {
      if (state.cursor && state.status !== 'playing') startLoading(state, state.cursor);
    },
    recitationStopped(state) {
      Object.assign(state, IDLE_PLAYBACK);
    },
    recitationFailed(state, action: PayloadAction<RecitationFailure>) {
      state.status = 'failed';
      state.failure = action.payload;
    },
    versePreviewFailed(state, _action: PayloadAction<{ failure: RecitationFailure; reference: VerseReference }>) {
      Object.assign(state, IDLE_PLAYBACK);
    },
    playerStatusChanged(state, action: PayloadAction<'playing' | 'paused'>) {
      state.status = action.payload;
    },
    repeatChanged(state, action: PayloadAction<Repeat>) {
      state.repeat = action.payload;
      if (state.cursor) state.cursor.iteration = 1;
    },
    recitationSettingsChanged(state, action: PayloadAction<Partial<RecitationSettings>>) {
      Object.assign(state.settings, action.payload);
    },
  },
});

export const {
  recitationRequested,
  versePreviewRequested,
  recitationAdvanced,
  recitationPaused,
  recitationResumed,
  recitationStopped,
  recitationFailed,
  versePreviewFailed,
  playerStatusChanged,
  repeatChanged,
  recitationSettingsChanged,
} = recitationSlice.actions;

/** Returns the verse that the player is on, also while it is paused or has failed. Null for a preview. */
export function selectPlayingVerse({ recitation }: RootState): VerseReference | null {
  return recitation.isPreview ? null : (recitation.cursor?.reference ?? null);
}

/** Returns the verse of the preview that is loading or playing. */
export function selectPreviewVerse({ recitation }: RootState): VerseReference | null {
  return recitation.isPreview && isActiveStatus(recitation.status) ? (recitation.cursor?.reference ?? null) : null;
}

export function selectIsRecitationPlaying({ recitation }: RootState): boolean {
  return !recitation.isPreview && isActiveStatus(recitation.status);
}

export function selectNextCursor({ recitation }: RootState): PlaylistCursor | null {
  const { cursor, isPreview, repeat, settings } = recitation;
  return cursor && !isPreview ? getNextCursor(cursor, repeat, settings) : null;
}

export function isActiveStatus(status: PlaybackStatus): boolean {
  return status === 'loading' || status === 'playing';
}
