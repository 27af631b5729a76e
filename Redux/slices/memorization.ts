// The progress of the current recitation check. None of it is stored: attempts are read from SQL.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MemorizationAttempt } from '../../Rules/memorization/history';
import type { VerseRange } from '../../Rules/quran/verseReference';
import type { RemoteFailure } from '../../Services/RemoteAI';
import type { RootState } from '../types';

/** Why a check ended with neither a score nor a recording to send again. */
export type AbortReason = 'microphoneDenied' | 'microphoneUnavailable' | 'nothingHeard' | 'invalidRecording';

export type TranscriptionFailure = Exclude<RemoteFailure, 'invalidInput' | 'cancelled'> | 'offline';

export type RecitationCheck =
  | { status: 'idle'; abortReason?: AbortReason }
  | { status: 'starting' | 'recording' | 'transcribing' }
  | { status: 'failed'; failure: TranscriptionFailure }
  | { status: 'scored'; attempt: MemorizationAttempt };

const initialState: { check: RecitationCheck } = { check: { status: 'idle' } };

export const memorizationSlice = createSlice({
  name: 'memorization',
  initialState,
  reducers: {
    recordingRequested(state, _action: PayloadAction<VerseRange>) {
      state.check = { status: 'starting' };
    },
    recordingStarted(state) {
      state.check = { status: 'recording' };
    },
    recordingStopped(state) {
      if (state.check.status === 'recording') state.check = { status: 'transcribing' };
    },
    transcriptionFailed(state, action: PayloadAction<TranscriptionFailure>) {
      state.check = { status: 'failed', failure: action.payload };
    },
    transcriptionRetried(state) {
      if (state.check.status === 'failed') state.check = { status: 'transcribing' };
    },
    attemptScored(state, action: PayloadAction<MemorizationAttempt>) {
      state.check = { status: 'scored', attempt: action.payload };
    },
    checkAborted(state, action: PayloadAction<AbortReason>) {
      state.check = { status: 'idle', abortReason: action.payload };
    },
    /** Stops any recording or request, and drops the audio. */
    checkDiscarded: () => initialState,
  },
});

export const {
  recordingRequested,
  recordingStarted,
  recordingStopped,
  transcriptionFailed,
  transcriptionRetried,
  attemptScored,
  checkAborted,
  checkDiscarded,
} = memorizationSlice.actions;

export function selectCheck(state: RootState): RecitationCheck {
  return state.memorization.check;
}
