// In-app playback of the alert sounds, for previews and for the whole adhan.
import type { AudibleSound } from '../Rules/alerts/scheduledAlert';

export interface AlertSounds {
  /** False in a build that was made without `npm run adhan`. */
  hasAdhanRecording(): boolean;
  /** True on iOS, where a notification plays only the opening of the adhan. */
  isAdhanTruncated(): boolean;
  /** Stops the current sound and plays `sound`. Resolves when playback finishes or is stopped. */
  playSound(sound: AudibleSound): Promise<void>;
  stopSound(): void;
}
