// The display preferences and their allowed values.
export const LANGUAGES = ['ar', 'en'] as const;
export const THEME_CHOICES = ['system', 'day', 'night'] as const;
export const ACCENTS = ['teal', 'green', 'blue', 'indigo', 'plum', 'brown'] as const;
export const FONT_SCALE = { min: 0.8, max: 2, step: 0.1, initial: 1 } as const;

export type Language = (typeof LANGUAGES)[number];
export type ThemeChoice = (typeof THEME_CHOICES)[number];
export type Accent = (typeof ACCENTS)[number];

/** One text in each supported language. */
export type LocalizedText = Record<Language, string>;

export interface Preferences {
  theme: ThemeChoice;
  accent: Accent;
  fontScale: number;
  /** Null until the user chooses: the device's language applies. */
  language: Language | null;
  isOnboarded: boolean;
  /** Whether questions and recordings may be sent to the server. */
  hasRemoteConsent: boolean;
}

/** Rounds `fontScale` to one decimal and limits it to the allowed range. */
export function clampFontScale(fontScale: number): number {
  return Math.min(FONT_SCALE.max, Math.max(FONT_SCALE.min, Math.round(fontScale * 10) / 10));
}

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  accent: 'teal',
  fontScale: FONT_SCALE.initial,
  language: null,
  isOnboarded: false,
  hasRemoteConsent: false,
};
