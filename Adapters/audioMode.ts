// The audio session's settings, which are global and shared by recitation, alert sounds and recording.
import type { AudioMode } from 'expo-audio';

export const AUDIO_MODE: Partial<AudioMode> = {
  // The user starts all in-app audio, so it ignores the silent switch and continues when the screen locks.
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // `doNotMix` makes a call pause playback, and the lock-screen controls require it.
  interruptionMode: 'doNotMix',
};
