// The stored playback settings and their allowed values.
export const SPEEDS = [0.75, 1, 1.25, 1.5, 2];
export const REPEAT_COUNTS = [2, 3, 5, 10, null];

export interface RecitationSettings {
  speed: number;
  /** Total plays, including the first. Null repeats until the user stops. */
  repeatCount: number | null;
  continuesToNextSurah: boolean;
}

export const DEFAULT_RECITATION_SETTINGS: RecitationSettings = {
  speed: 1,
  repeatCount: 3,
  continuesToNextSurah: false,
};
