// A silent player that records what it was asked to play. A track lasts until `emitEvent('finished')`.
import type { Player, PlayerEvent, PlayerTrack } from '../../Services/Player';

export interface FakePlayer extends Player {
  readonly playedTracks: PlayerTrack[];
  readonly preloadedUris: string[];
  isPlaying(): boolean;
  getSpeed(): number;
  /** Simulates the end of a file, a decoding error, a phone call or a lock-screen button. */
  emitEvent(event: PlayerEvent): void;
}

export function createFakePlayer(): FakePlayer {
  const listeners = new Set<(event: PlayerEvent) => void>();
  const playedTracks: PlayerTrack[] = [];
  const preloadedUris: string[] = [];
  let state: 'idle' | 'playing' | 'paused' = 'idle';
  let speed = 1;

  function emitEvent(event: PlayerEvent) {
    state = event === 'playing' || event === 'paused' ? event : 'idle';
    listeners.forEach((listener) => listener(event));
  }

  return {
    playedTracks,
    preloadedUris,
    emitEvent,
    isPlaying: () => state === 'playing',
    getSpeed: () => speed,
    playTrack(track) {
      playedTracks.push(track);
      emitEvent('playing');
    },
    async preloadTrack(uri) {
      preloadedUris.push(uri);
    },
    pausePlayback() {
      if (state === 'playing') state = 'paused';
    },
    resumePlayback() {
      if (state === 'paused') emitEvent('playing');
    },
    stopPlayback() {
      state = 'idle';
    },
    setSpeed(nextSpeed) {
      speed = nextSpeed;
    },
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
