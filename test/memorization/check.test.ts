// A recitation check, through the real store and database.
import { loadRecentAttempts } from '../../Database/queries/memorization';
import { resetData } from '../../Redux/persistence';
import {
  checkDiscarded,
  recordingRequested,
  recordingStopped,
  selectCheck,
  transcriptionRetried,
} from '../../Redux/slices/memorization';
import { preferencesChanged } from '../../Redux/slices/preferences';
import { recitationRequested, selectIsRecitationPlaying } from '../../Redux/slices/recitation';
import { SIMULATED_AUDIO_BYTES } from '../standIns/fakeRecorder';
import { dispatchAndFlush, flushPromises, startTestApp, type TestApp } from '../support/testApp';

const IKHLAS = { surah: 112, fromVerse: 1, toVerse: 4 };

let app: TestApp;

const recordAndStop = () => dispatchAndFlush(app, recordingRequested(IKHLAS), recordingStopped());
const getCheck = () => selectCheck(app.store.getState());
const loadAttempts = () => app.database.runQuery((sql) => loadRecentAttempts(sql, 10));

beforeEach(async () => {
  app = await startTestApp();
  await dispatchAndFlush(app, preferencesChanged({ hasRemoteConsent: true }));
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a recitation with one word omitted is scored 14 of 15', async () => {
  await recordAndStop();
  expect(getCheck()).toMatchObject({ status: 'scored', attempt: { ...IKHLAS, score: (14 / 15) * 100 } });
});

test('a scored attempt persists across a restart', async () => {
  await recordAndStop();
  const check = getCheck();
  app = await startTestApp(app.services);
  expect(check).toEqual({ status: 'scored', attempt: (await loadAttempts())[0] });
});

test('the result stays in the state if it cannot be stored', async () => {
  app.services.sqlFile.setDiskFull(true);
  await recordAndStop();
  expect(getCheck().status).toBe('scored');
});

test('an empty transcript aborts with nothingHeard', async () => {
  app.services.remoteAI.setWords([]);
  await recordAndStop();
  expect(getCheck()).toEqual({ status: 'idle', abortReason: 'nothingHeard' });
});

test('an empty transcript is not stored', async () => {
  app.services.remoteAI.setWords([]);
  await recordAndStop();
  expect(await loadAttempts()).toEqual([]);
});

describe('recording', () => {
  test('stops at 120 s', async () => {
    await dispatchAndFlush(app, recordingRequested(IKHLAS));
    await jest.advanceTimersByTimeAsync(119_900);
    expect(app.services.recorder.isRecording()).toBe(true);
    await jest.advanceTimersByTimeAsync(100);
    expect(app.services.recorder.isRecording()).toBe(false);
  });

  test('pauses a playing recitation', async () => {
    await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 1 }));
    expect(selectIsRecitationPlaying(app.store.getState())).toBe(true);
    await dispatchAndFlush(app, recordingRequested(IKHLAS));
    expect(selectIsRecitationPlaying(app.store.getState())).toBe(false);
  });

  test.each([
    ['denied', 'microphoneDenied'],
    ['busy', 'microphoneUnavailable'],
  ] as const)('with a %s microphone aborts with %s', async (mode, abortReason) => {
    app.services.recorder.setMode(mode);
    await dispatchAndFlush(app, recordingRequested(IKHLAS));
    expect(getCheck()).toEqual({ status: 'idle', abortReason });
  });

  test('requested twice yields one attempt', async () => {
    await dispatchAndFlush(app, recordingRequested(IKHLAS));
    await recordAndStop();
    expect(await loadAttempts()).toHaveLength(1);
  });
});

describe('the recording file is deleted', () => {
  test('after scoring', async () => {
    await recordAndStop();
    expect(app.services.recorder.fileCount).toBe(0);
  });

  test('when the check is discarded', async () => {
    await dispatchAndFlush(app, recordingRequested(IKHLAS), checkDiscarded());
    expect(app.services.recorder.fileCount).toBe(0);
  });

  test('when the check is discarded while the microphone is starting', async () => {
    const { recorder } = app.services;
    const { startRecording } = recorder;
    jest.spyOn(recorder, 'startRecording').mockImplementation(() => {
      app.store.dispatch(checkDiscarded());
      return startRecording();
    });
    await dispatchAndFlush(app, recordingRequested(IKHLAS));
    expect([recorder.fileCount, getCheck().status]).toEqual([0, 'idle']);
  });

  test('on a data reset', async () => {
    await dispatchAndFlush(app, recordingRequested(IKHLAS));
    await app.store.dispatch(resetData());
    await flushPromises();
    expect(app.services.recorder.fileCount).toBe(0);
  });

  test('at the next start after a crash', async () => {
    app.services.recorder.fileCount = 1;
    await startTestApp(app.services);
    expect(app.services.recorder.fileCount).toBe(0);
  });
});

describe('nothing is sent', () => {
  test('without consent', async () => {
    await dispatchAndFlush(app, preferencesChanged({ hasRemoteConsent: false }));
    await recordAndStop();
    expect(app.services.remoteAI.getCalls()).toEqual([]);
  });

  test('while offline', async () => {
    app.services.network.setOnline(false);
    await recordAndStop();
    expect(app.services.remoteAI.getCalls()).toEqual([]);
  });

  test('for a discarded recording', async () => {
    await dispatchAndFlush(
      app,
      recordingRequested(IKHLAS),
      checkDiscarded(),
      recordingStopped(),
      transcriptionRetried(),
    );
    expect(app.services.remoteAI.getCalls()).toEqual([]);
  });
});

describe('transcription', () => {
  test('fails as offline without a connection', async () => {
    app.services.network.setOnline(false);
    await recordAndStop();
    expect(getCheck()).toEqual({ status: 'failed', failure: 'offline' });
  });

  test('fails with a timeout after 30 s', async () => {
    app.services.remoteAI.setMode('timeout');
    await recordAndStop();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(getCheck()).toEqual({ status: 'failed', failure: 'timeout' });
  });

  test('is retried with the same recording', async () => {
    const transcribeAudio = jest.spyOn(app.services.remoteAI, 'transcribeAudio');
    transcribeAudio.mockResolvedValueOnce({ ok: false, failure: 'refused' });
    await recordAndStop();
    await dispatchAndFlush(app, transcriptionRetried());
    expect(transcribeAudio.mock.calls.map(([audio]) => audio)).toEqual([SIMULATED_AUDIO_BYTES, SIMULATED_AUDIO_BYTES]);
  });

  test('is scored after a successful retry', async () => {
    const transcribeAudio = jest.spyOn(app.services.remoteAI, 'transcribeAudio');
    transcribeAudio.mockResolvedValueOnce({ ok: false, failure: 'refused' });
    await recordAndStop();
    await dispatchAndFlush(app, transcriptionRetried());
    expect(getCheck().status).toBe('scored');
  });

  test('offers no retry if the server rejects the audio', async () => {
    jest.spyOn(app.services.remoteAI, 'transcribeAudio').mockResolvedValue({ ok: false, failure: 'invalidInput' });
    await recordAndStop();
    expect(getCheck()).toEqual({ status: 'idle', abortReason: 'invalidRecording' });
  });

  test('is aborted when the check is discarded', async () => {
    app.services.remoteAI.setMode('timeout');
    const transcribeAudio = jest.spyOn(app.services.remoteAI, 'transcribeAudio');
    await recordAndStop();
    await dispatchAndFlush(app, checkDiscarded());
    expect(transcribeAudio.mock.calls[0]?.[1]?.aborted).toBe(true);
  });
});
