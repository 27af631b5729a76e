// The status sequences here follow expo-audio's iOS, Android and web sources.
import { type AudioStatus, clearPreloadedSource, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createExpoPlayer, LOAD_TIMEOUT_MS } from '../../Adapters/expoPlayer';
import type { PlayerEvent } from '../../Services/Player';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  preload: jest.fn(async () => {}),
  clearPreloadedSource: jest.fn(async () => {}),
}));

const FIRST_TRACK = { uri: 'file:///001001.mp3', title: 'Verse 1', artist: 'Reciter' };
const SECOND_TRACK = { uri: 'file:///001002.mp3', title: 'Verse 2', artist: 'Reciter' };

function createFixture() {
  const audioPlayer = {
    addListener: jest.fn(),
    replace: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    setPlaybackRate: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(audioPlayer);
  const player = createExpoPlayer();
  const events: PlayerEvent[] = [];
  player.subscribeToEvents((event) => events.push(event));

  /** Emits `statuses` in one tick, then lets pending promises settle. */
  async function emitStatuses(...statuses: Partial<AudioStatus>[]) {
    const [, handleStatus] = audioPlayer.addListener.mock.calls[0];
    for (const status of statuses)
      handleStatus({ isLoaded: true, playing: false, currentTime: 0, duration: 5, ...status });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { audioPlayer, player, events, emitStatuses };
}

async function createPlayingFixture() {
  const fixture = createFixture();
  fixture.player.playTrack(FIRST_TRACK);
  await fixture.emitStatuses({ isLoaded: true });
  await fixture.emitStatuses({ playing: true });
  fixture.events.length = 0;
  return fixture;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('creating the service creates no native player', () => {
  createExpoPlayer().setSpeed(1.5);
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('playback is configured for the background and for interruption by calls', async () => {
  await createPlayingFixture();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: 'doNotMix' }),
  );
});

test('lock-screen controls are activated once and then updated', async () => {
  const { audioPlayer, player } = await createPlayingFixture();
  player.playTrack(SECOND_TRACK);
  expect(audioPlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(audioPlayer.updateLockScreenMetadata).toHaveBeenCalledWith({ title: 'Verse 2', artist: 'Reciter' });
});

test('the end of a file is reported once, and not as a pause', async () => {
  const { events, emitStatuses } = await createPlayingFixture();
  await emitStatuses({ currentTime: 5 }, { didJustFinish: true }, { didJustFinish: true });
  expect(events).toEqual(['finished']);
});

test('an interruption and its end are reported', async () => {
  const { events, emitStatuses } = await createPlayingFixture();
  await emitStatuses({ currentTime: 2 }, { currentTime: 2, playing: true });
  expect(events).toEqual(['paused', 'playing']);
});

test('the start of a file is not reported as a pause', async () => {
  const { events, emitStatuses } = await createPlayingFixture();
  await emitStatuses({ currentTime: 0, playing: false });
  expect(events).toEqual([]);
});

test('buffering is not reported as a pause', async () => {
  const { events, emitStatuses } = await createPlayingFixture();
  await emitStatuses({ currentTime: 2, isBuffering: true });
  expect(events).toEqual([]);
});

test('the file after a finished one starts in the same tick', async () => {
  const { audioPlayer, player, emitStatuses } = await createPlayingFixture();
  await emitStatuses({ didJustFinish: true });
  player.playTrack(SECOND_TRACK);
  expect(audioPlayer.play).toHaveBeenCalledTimes(2);
});

test('a file that is paused while it loads stays paused', async () => {
  const { audioPlayer, player, emitStatuses } = createFixture();
  player.playTrack(FIRST_TRACK);
  player.pausePlayback();
  await emitStatuses({ isLoaded: true });
  expect(audioPlayer.play).not.toHaveBeenCalled();
});

test('resuming sets the audio mode again', async () => {
  const { player } = await createPlayingFixture();
  player.pausePlayback();
  player.resumePlayback();
  expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
});

test('the speed applies to a later file', async () => {
  const { audioPlayer, player, emitStatuses } = createFixture();
  player.setSpeed(1.5);
  player.playTrack(FIRST_TRACK);
  await emitStatuses({ isLoaded: true }, { playing: true });
  expect(audioPlayer.setPlaybackRate).toHaveBeenLastCalledWith(1.5, 'high');
});

test('a decoding error is reported as a failure', async () => {
  const { events, emitStatuses } = await createPlayingFixture();
  await emitStatuses({ error: 'Source error' });
  expect(events).toEqual(['failed']);
});

test('a file that never loads fails after LOAD_TIMEOUT_MS', () => {
  const { player, events } = createFixture();
  player.playTrack(FIRST_TRACK);
  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
  expect(events).toEqual(['failed']);
});

test('preloaded files other than the current one are released', async () => {
  const { player } = createFixture();
  await player.preloadTrack(FIRST_TRACK.uri);
  await player.preloadTrack(SECOND_TRACK.uri);
  player.playTrack(SECOND_TRACK);
  expect(jest.mocked(clearPreloadedSource).mock.calls).toEqual([[{ uri: FIRST_TRACK.uri }]]);
});

test('a preloaded file that fails is released, so that a retry reads it again', async () => {
  const { player, emitStatuses } = createFixture();
  await player.preloadTrack(FIRST_TRACK.uri);
  player.playTrack(FIRST_TRACK);
  await emitStatuses({ error: 'Source error' });
  expect(clearPreloadedSource).toHaveBeenCalledWith({ uri: FIRST_TRACK.uri });
});
