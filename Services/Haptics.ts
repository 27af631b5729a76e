// Vibration: a light tick for a counted tap, and a distinct pattern for a reached goal.
export type VibrationKind = 'tick' | 'success';

export interface Haptics {
  playVibration(kind: VibrationKind): void;
}
