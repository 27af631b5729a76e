// Plays one audio file at a time, also in the background, with lock-screen controls.
import type { Unsubscribe } from './types';

export interface PlayerTrack {
  uri: string;
  /** Shown on the lock screen. */
  title: string;
  artist: string;
}

/** `playing` and `paused` also report changes made by the system, such as a phone call or a lock-screen button. */
export type PlayerEvent = 'playing' | 'paused' | 'finished' | 'failed';

export interface Player {
  /** Replaces the current track and plays `track` from its start. The outcome arrives as a PlayerEvent. */
  playTrack(track: PlayerTrack): void;
  /** Buffers `uri` so that the next `playTrack` call starts without a gap. */
  preloadTrack(uri: string): Promise<void>;
  pausePlayback(): void;
  resumePlayback(): void;
  /** Stops playback and removes the lock-screen controls. */
  stopPlayback(): void;
  /** Applies to the current track and to later ones. 1 is normal speed. */
  setSpeed(speed: number): void;
  subscribeToEvents(listener: (event: PlayerEvent) => void): Unsubscribe;
}
