// Runs a recitation check: records, transcribes with retries, scores and stores. Audio is held only in memory.
import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';
import { saveAttempt } from '../../Database/queries/memorization';
import { SECOND_MS } from '../../Rules/dates';
import { MAX_RECORDING_SECONDS, sliceVerses } from '../../Rules/memorization/range';
import { calculateScore } from '../../Rules/memorization/score';
import type { VerseRange } from '../../Rules/quran/verseReference';
import type { Recording } from '../../Services/Recorder';
import { dataReset, persistChange } from '../persistence';
import { appForegrounded } from '../slices/device';
import {
  attemptScored,
  checkAborted,
  checkDiscarded,
  recordingRequested,
  recordingStarted,
  recordingStopped,
  selectCheck,
  transcriptionFailed,
  transcriptionRetried,
  type AbortReason,
} from '../slices/memorization';
import { recitationPaused } from '../slices/recitation';
import type { AppDispatch, RootState, StartListening, StoreContext } from '../types';

type EffectApi = ListenerEffectAPI<RootState, AppDispatch, StoreContext>;

type RecordingOutcome = { recording: Recording } | { abortReason: AbortReason };

/** The limit applies to the recorder's own duration, which a phone call or the background suspends. */
async function waitForStopOrLimit(api: EffectApi): Promise<void> {
  while (selectCheck(api.getState()).status === 'recording') {
    const remainingMs = MAX_RECORDING_SECONDS * SECOND_MS - api.extra.services.recorder.getProgress().durationMs;
    if (remainingMs > 0) await api.condition(recordingStopped.match, Math.min(remainingMs, SECOND_MS));
    else api.dispatch(recordingStopped());
  }
}

/** Settles only after the microphone is released, also if the listener is cancelled. */
async function recordAudio(api: EffectApi): Promise<RecordingOutcome> {
  const { recorder, haptics } = api.extra.services;
  const permission = await api.pause(recorder.requestPermission());
  if (permission !== 'granted') {
    return { abortReason: permission === 'denied' ? 'microphoneDenied' : 'microphoneUnavailable' };
  }

  api.dispatch(recitationPaused());
  await recorder.startRecording();
  try {
    api.throwIfCancelled();
    api.dispatch(recordingStarted());
    await waitForStopOrLimit(api);
  } catch (error) {
    await recorder.stopRecording();
    throw error;
  }
  const recording = await recorder.stopRecording();
  haptics.playVibration('tick');
  return { recording };
}

/** Sends `recording` once, and again at each retry. Returns null if the check ends without a transcript. */
async function transcribeWithRetries(api: EffectApi, recording: Recording): Promise<string[] | null> {
  while (api.getState().preferences.hasRemoteConsent) {
    const result = api.getState().device.isOnline
      ? await api.pause(api.extra.services.remoteAI.transcribeAudio(recording, api.signal))
      : ({ ok: false, failure: 'offline' } as const);
    if (result.ok) return result.value.words;
    if (result.failure === 'cancelled') return null;
    if (result.failure === 'invalidInput') {
      api.dispatch(checkAborted('invalidRecording'));
      return null;
    }
    api.dispatch(transcriptionFailed(result.failure));
    await api.take(transcriptionRetried.match);
  }
  api.dispatch(checkDiscarded());
  return null;
}

async function scoreTranscript(api: EffectApi, range: VerseRange, transcript: string[]): Promise<void> {
  const { clock, device } = api.extra.services;
  const { loadVerseTexts } = await import('../../Content/Quran/verseTexts');
  const { compareRecitation } = await import('../../Rules/memorization/compare');
  const diff = compareRecitation(sliceVerses(await api.pause(loadVerseTexts(range.surah)), range), transcript);
  if (!diff) {
    api.dispatch(checkAborted('nothingHeard'));
    return;
  }
  const attempt = { ...range, id: device.createUuid(), score: calculateScore(diff), diff, createdAt: clock.getTime() };
  api.dispatch(attemptScored(attempt));
  await api.dispatch(persistChange((sql) => saveAttempt(sql, attempt)));
}

export function addMemorizationListeners(startListening: StartListening): void {
  let latestRecording: Promise<RecordingOutcome> | undefined;

  startListening({
    matcher: isAnyOf(recordingRequested, checkDiscarded, dataReset),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      if (!recordingRequested.match(action)) return;

      // A cancelled recording may still hold the microphone.
      await latestRecording;
      api.throwIfCancelled();
      latestRecording = recordAudio(api).catch(() => ({ abortReason: 'microphoneUnavailable' }));
      const outcome = await api.pause(latestRecording);
      if ('abortReason' in outcome) {
        api.dispatch(checkAborted(outcome.abortReason));
        return;
      }
      const transcript = await transcribeWithRetries(api, outcome.recording);
      if (transcript) await scoreTranscript(api, action.payload, transcript);
    },
  });

  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { extra, unsubscribe }) => {
      unsubscribe();
      await extra.services.recorder.deleteOrphanedFiles();
    },
  });
}
