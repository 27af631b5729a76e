// The Player service on expo-audio. It reuses one AudioPlayer, because AudioPlaylist has no lock-screen controls.
import {
  type AudioPlayer,
  type AudioStatus,
  clearPreloadedSource,
  createAudioPlayer,
  preload,
  setAudioModeAsync,
} from 'expo-audio';
import type { Player, PlayerEvent } from '../Services/Player';
import { AUDIO_MODE } from './audioMode';

export const LOAD_TIMEOUT_MS = 15_000;
const END_TOLERANCE_SECONDS = 0.05;

type PlayerState = 'idle' | 'loading' | 'starting' | 'playing' | 'paused' | 'finished';

/** `playing` is also false before a file's first sample, and at its end until didJustFinish arrives. */
function isPausedStatus(status: AudioStatus): boolean {
  const isAtEnd = status.duration > 0 && status.duration - status.currentTime < END_TOLERANCE_SECONDS;
  return !status.playing && !status.isBuffering && status.currentTime > 0 && !isAtEnd;
}

export function createExpoPlayer(): Player {
  const listeners = new Set<(event: PlayerEvent) => void>();
  const preloadedUris = new Set<string>();
  let audioPlayer: AudioPlayer | undefined;
  let state: PlayerState = 'idle';
  let speed = 1;
  let hasLockScreenControls = false;
  let isAudioModeSet = false;
  let loadTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: PlayerState, event?: PlayerEvent) {
    state = nextState;
    clearTimeout(loadTimer);
    if (state === 'loading' || state === 'starting') loadTimer = setTimeout(failPlayback, LOAD_TIMEOUT_MS);
    // The audio mode is global, and a recording can change it while nothing plays.
    if (state === 'idle' || state === 'paused') isAudioModeSet = false;
    if (event) listeners.forEach((listener) => listener(event));
  }

  function failPlayback() {
    audioPlayer?.pause();
    releasePreloadedFiles();
    setState('idle', 'failed');
  }

  function getAudioPlayer(): AudioPlayer {
    if (!audioPlayer) {
      // Without keepAudioSessionActive, iOS ends the session after each file and suspends a background app.
      audioPlayer = createAudioPlayer(null, { keepAudioSessionActive: true });
      audioPlayer.addListener('playbackStatusUpdate', handleStatus);
    }
    return audioPlayer;
  }

  async function startPlayback() {
    setState('starting');
    try {
      if (!isAudioModeSet) await setAudioModeAsync(AUDIO_MODE);
      // Android starts the next file by itself, but requests audio focus only in `play`.
      if (state === 'starting' || state === 'playing') {
        isAudioModeSet = true;
        getAudioPlayer().play();
      }
    } catch {
      // iOS refuses to activate the audio session during a call.
      failPlayback();
    }
  }

  function handleStatus(status: AudioStatus) {
    if (state === 'idle' || state === 'finished') return;
    if (status.error) {
      failPlayback();
    } else if (state === 'loading') {
      if (status.isLoaded) void startPlayback();
    } else if (status.didJustFinish) {
      setState('finished', 'finished');
    } else if (status.playing && state !== 'playing') {
      // A new file loses the pitch correction, and iOS resumes at normal speed after a call.
      getAudioPlayer().setPlaybackRate(speed, 'high');
      setState('playing', 'playing');
    } else if (state === 'playing' && isPausedStatus(status)) {
      setState('paused', 'paused');
    }
  }

  /** expo-audio holds each preloaded file in memory until it is cleared. */
  function releasePreloadedFiles(retainedUri?: string) {
    for (const uri of preloadedUris) {
      if (uri === retainedUri) continue;
      preloadedUris.delete(uri);
      void clearPreloadedSource({ uri });
    }
  }

  return {
    playTrack({ uri, title, artist }) {
      const player = getAudioPlayer();
      const isConsecutiveLocalFile = state === 'finished' && !uri.startsWith('http');
      // `replace` restarts a playing player by itself, which would override a pause during loading.
      if (state === 'starting' || state === 'playing') player.pause();
      setState('loading');
      player.replace({ uri });
      // Waiting for the isLoaded status would add a render of the reader to the gap between two verses.
      if (isConsecutiveLocalFile) void startPlayback();
      releasePreloadedFiles(uri);
      // Each activation registers the remote command handlers again on iOS.
      if (hasLockScreenControls) player.updateLockScreenMetadata({ title, artist });
      else player.setActiveForLockScreen(true, { title, artist });
      hasLockScreenControls = true;
    },
    async preloadTrack(uri) {
      preloadedUris.add(uri);
      await preload({ uri });
    },
    pausePlayback() {
      setState(state === 'idle' || state === 'finished' ? 'idle' : 'paused');
      audioPlayer?.pause();
    },
    resumePlayback() {
      if (state === 'paused') void startPlayback();
    },
    stopPlayback() {
      setState('idle');
      audioPlayer?.pause();
      audioPlayer?.clearLockScreenControls();
      hasLockScreenControls = false;
      releasePreloadedFiles();
    },
    setSpeed(nextSpeed) {
      speed = nextSpeed;
      audioPlayer?.setPlaybackRate(speed, 'high');
    },
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
