// Playback, through the real store with the stand-in player.
import { resetData } from '../../Redux/persistence';
import { readingPositionScrolled, selectReadingPosition } from '../../Redux/slices/quran';
import {
  recitationPaused,
  recitationRequested,
  recitationResumed,
  recitationSettingsChanged,
  repeatChanged,
  selectPlayingVerse,
  versePreviewRequested,
} from '../../Redux/slices/recitation';
import { dispatchAndFlush, flushPromises } from '../support/testApp';
import { startRecitationApp } from './support';

async function startPlayback(surah: number, verse: number) {
  const app = await startRecitationApp();
  await dispatchAndFlush(app, recitationRequested({ surah, verse }));
  return app;
}

describe('playback', () => {
  test('a surah plays its basmala and verses in order', async () => {
    const app = await startPlayback(112, 1);
    await app.finishTracks(5);
    expect(app.listPlayedFiles()).toEqual(['001001', '112001', '112002', '112003', '112004']);
  });

  test('playback stops after the last verse', async () => {
    const app = await startPlayback(112, 1);
    await app.finishTracks(5);
    expect(selectPlayingVerse(app.store.getState())).toBeNull();
  });

  test('the first file plays before the next one has arrived', async () => {
    const app = await startRecitationApp();
    app.recitationHost.setResponse('001002.mp3', 'pending');
    await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 1 }));
    expect(app.player.isPlaying()).toBe(true);
  });

  test('the next file is preloaded', async () => {
    const app = await startPlayback(1, 1);
    expect(app.player.preloadedUris).toEqual([app.files.getFileUri('recitation/1/001002.mp3')]);
  });

  test('the preloaded file starts in the tick in which the previous one ends', async () => {
    const app = await startPlayback(1, 1);
    app.player.emitEvent('finished');
    expect(app.listPlayedFiles()).toEqual(['001001', '001002']);
  });

  test('the lock screen names the verse and the reciter', async () => {
    const app = await startPlayback(1, 2);
    expect(app.player.playedTracks[0]).toMatchObject({ title: 'Al-Fatihah, verse 2', artist: 'Mishary Alafasy' });
  });

  test('only the last of several rapid requests plays', async () => {
    const app = await startRecitationApp();
    for (const verse of [2, 3, 4, 5]) app.store.dispatch(recitationRequested({ surah: 1, verse }));
    await flushPromises();
    expect(app.listPlayedFiles()).toEqual(['001005']);
  });

  test('the previous verse is silent while the requested one loads', async () => {
    const app = await startPlayback(1, 1);
    app.recitationHost.setResponse('112002.mp3', 'pending');
    await dispatchAndFlush(app, recitationRequested({ surah: 112, verse: 2 }));
    expect(app.player.isPlaying()).toBe(false);
  });

  test('a pause during loading prevents playback', async () => {
    const app = await startRecitationApp();
    app.store.dispatch(recitationRequested({ surah: 1, verse: 3 }));
    await dispatchAndFlush(app, recitationPaused());
    expect(app.listPlayedFiles()).toEqual([]);
  });

  test('resuming continues the paused file without restarting it', async () => {
    const app = await startPlayback(1, 3);
    await dispatchAndFlush(app, recitationPaused());
    await dispatchAndFlush(app, recitationResumed());
    expect(app.player.isPlaying()).toBe(true);
    expect(app.listPlayedFiles()).toEqual(['001003']);
  });

  test('an interruption by a call shows as paused', async () => {
    const app = await startPlayback(1, 3);
    await app.emitPlayerEvent('paused');
    expect(app.store.getState().recitation.status).toBe('paused');
  });

  test('playback advances in the background', async () => {
    const app = await startPlayback(1, 3);
    app.lifecycle.setForeground(false);
    await app.finishTracks(1);
    expect(app.listPlayedFiles()).toEqual(['001003', '001004']);
  });

  test('a request outside the repeated range turns repeat off', async () => {
    const app = await startRecitationApp();
    await dispatchAndFlush(app, repeatChanged({ mode: 'range', range: { surah: 1, fromVerse: 2, toVerse: 3 } }));
    await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 5 }));
    expect(app.store.getState().recitation.repeat).toEqual({ mode: 'off' });
  });

  test('the speed persists across a restart', async () => {
    const app = await startRecitationApp();
    await dispatchAndFlush(app, recitationSettingsChanged({ speed: 1.5 }));
    app.player.setSpeed(1);
    const restartedApp = await startRecitationApp(app.services);
    await dispatchAndFlush(restartedApp, recitationRequested({ surah: 1, verse: 1 }));
    expect(app.player.getSpeed()).toBe(1.5);
  });

  test('a data reset stops playback', async () => {
    const app = await startPlayback(1, 1);
    await app.store.dispatch(resetData());
    await flushPromises();
    expect(app.player.isPlaying()).toBe(false);
  });

  test('a data reset empties the cache', async () => {
    const app = await startPlayback(1, 1);
    await app.store.dispatch(resetData());
    await flushPromises();
    expect(app.files.listPaths()).toEqual([]);
  });
});

describe('reading position', () => {
  test('the verse being played persists across a restart', async () => {
    const app = await startPlayback(1, 1);
    await app.finishTracks(3);
    const restartedApp = await startRecitationApp(app.services);
    expect(selectReadingPosition(restartedApp.store.getState())).toEqual({ surah: 1, verse: 4 });
  });

  test('scrolling while paused ends playback', async () => {
    const app = await startPlayback(1, 1);
    await dispatchAndFlush(app, recitationPaused());
    await dispatchAndFlush(app, readingPositionScrolled({ surah: 1, verse: 5 }));
    expect(selectPlayingVerse(app.store.getState())).toBeNull();
  });
});

describe('preview', () => {
  test('a preview plays only its verse', async () => {
    const app = await startRecitationApp();
    await dispatchAndFlush(app, versePreviewRequested({ surah: 112, verse: 1 }));
    await app.finishTracks(1);
    expect(app.listPlayedFiles()).toEqual(['112001']);
  });

  test('a preview fetches only its verse', async () => {
    const app = await startRecitationApp();
    await dispatchAndFlush(app, versePreviewRequested({ surah: 112, verse: 1 }));
    await app.finishTracks(1);
    expect(app.recitationHost.requestedKeys).toEqual(['112001.mp3']);
  });

  test('a preview leaves the reading position unchanged', async () => {
    const app = await startPlayback(1, 3);
    await dispatchAndFlush(app, versePreviewRequested({ surah: 112, verse: 1 }));
    expect(selectReadingPosition(app.store.getState())).toEqual({ surah: 1, verse: 3 });
  });
});

describe('failures', () => {
  test.each(['notFound', 'hostError', 'timeout'] as const)('%s stops on the verse that failed', async (failure) => {
    const app = await startRecitationApp();
    app.recitationHost.setResponse('001002.mp3', failure);
    await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 1 }));
    await app.finishTracks(1);
    expect(app.store.getState().recitation).toMatchObject({ status: 'failed', failure });
    expect(selectReadingPosition(app.store.getState())).toEqual({ surah: 1, verse: 2 });
  });

  test('a full disk is reported', async () => {
    const app = await startRecitationApp();
    app.files.setCapacity(0);
    await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 1 }));
    expect(app.store.getState().recitation.failure).toBe('storage');
  });

  test('a retry plays the verse that failed', async () => {
    const app = await startRecitationApp();
    app.network.setOnline(false);
    await dispatchAndFlush(app, recitationRequested({ surah: 1, verse: 4 }));
    app.network.setOnline(true);
    await dispatchAndFlush(app, recitationResumed());
    expect(app.listPlayedFiles()).toEqual(['001004']);
  });

  test('a retry downloads a file again if the player could not decode it', async () => {
    const app = await startPlayback(1, 4);
    await app.emitPlayerEvent('failed');
    await dispatchAndFlush(app, recitationResumed());
    expect(app.recitationHost.requestedKeys.filter((audioKey) => audioKey === '001004.mp3')).toHaveLength(2);
  });
});
